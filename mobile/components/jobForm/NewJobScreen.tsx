import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useForm, useWatch } from "react-hook-form";

import { CustomerField } from "@/components/customers/CustomerField";
import type { CustomerSelection } from "@/components/customers/CustomerPicker";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import {
  getDefaultAssigneeId,
  jobSchema,
  suggestStart,
  toRecurrenceInput,
  toSlot,
  type ValidJobValues,
} from "@/components/jobForm/jobForm";
import { RepeatField } from "@/components/jobForm/RepeatField";
import { SlotFields } from "@/components/jobForm/SlotFields";
import { toPricing, toPricingInput } from "@/components/lineItems/pricing";
import { PricingField } from "@/components/lineItems/PricingField";
import { navigateBack } from "@/components/navigation/useCloseScreen";
import { useOverlapConfirmation } from "@/components/schedule/useOverlapConfirmation";
import { toWallClock } from "@/lib/domain/dates";
import { DEFAULT_DURATION_MIN } from "@/lib/domain/schedule";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";
import { useCreateJob } from "@/lib/queries/jobPlanning";
import { showToast } from "@/lib/store/toast";

interface NewJobScreenProps {
  selection: CustomerSelection | null;
  start?: string;
  assigneeId?: string;
}

export function NewJobScreen({ selection, start = "", assigneeId }: NewJobScreenProps) {
  const { business, member } = useAccount();
  const { timeZone } = business;
  const createJob = useCreateJob();
  const saveWithOverlapCheck = useOverlapConfirmation();
  const form = useForm({
    resolver: zodResolver(jobSchema),
    defaultValues: {
      selection,
      title: "",
      isScheduled: true,
      ...(Number.isNaN(Date.parse(start)) ? suggestStart(timeZone) : toWallClock(start, timeZone)),
      durationMin: DEFAULT_DURATION_MIN,
      assigneeId: assigneeId || getDefaultAssigneeId(member),
      repeat: null,
      appliesToSeries: true,
      pricing: toPricing(business),
      notes: "",
    },
  });
  const { control } = form;
  const [firstLine] = useWatch({ control, name: "pricing" }).lineItems;
  const defaultTitle = firstLine?.description ?? t("jobForm.defaultTitle");

  async function saveAndClose(values: ValidJobValues) {
    const input = {
      customerId: values.selection.customer.id,
      addressId: values.selection.address?.id,
      title: values.title || defaultTitle,
      notes: values.notes,
      recurrence: toRecurrenceInput(values),
      ...toSlot(values, timeZone),
      ...toPricingInput(values.pricing),
    };
    const job = await saveWithOverlapCheck((confirmOverlap) => createJob({ ...input, confirmOverlap }));
    if (!job) return form.setError("time", { message: t("errors.job_overlap") });
    showToast(t("jobForm.added"), {
      action: { label: t("jobForm.open"), onPress: () => router.push(`/jobs/${job.id}`) },
    });
    navigateBack();
  }

  return (
    <FormScreen title={t("jobForm.new")} form={form} submitLabel={t("jobForm.save")} onSubmit={saveAndClose}>
      <CustomerField control={control} name="selection" />
      <TextField
        control={control}
        name="title"
        label={t("jobForm.fields.title")}
        inputProps={{ placeholder: defaultTitle }}
      />
      <SlotFields control={control} />
      <RepeatField control={control} />
      <PricingField control={control} name="pricing" />
      <TextField control={control} name="notes" kind="multiline" label={t("jobForm.fields.notes")} isOptional />
    </FormScreen>
  );
}
