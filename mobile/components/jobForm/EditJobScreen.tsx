import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { CustomerField } from "@/components/customers/CustomerField";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { JobAddressField } from "@/components/jobForm/JobAddressField";
import {
  getCurrentRule,
  getDefaultAssigneeId,
  jobSchema,
  type JobValues,
  suggestStart,
  toRecurrenceInput,
  toSlot,
  type ValidJobValues,
} from "@/components/jobForm/jobForm";
import { RepeatField } from "@/components/jobForm/RepeatField";
import { DurationField, SlotFields } from "@/components/jobForm/SlotFields";
import { toPricing } from "@/components/lineItems/pricing";
import { navigateBack } from "@/components/navigation/useCloseScreen";
import { useOverlapConfirmation } from "@/components/schedule/useOverlapConfirmation";
import { Banner } from "@/components/ui/Banner";
import type { JobDetail, JobSlot } from "@/lib/api/schema.generated";
import { toWallClock } from "@/lib/domain/dates";
import { isMovable } from "@/lib/domain/schedule";
import { t } from "@/lib/i18n";
import { type MemberAccount, useAccount } from "@/lib/queries/account";
import { useUpdateJob } from "@/lib/queries/jobPlanning";
import { showToast } from "@/lib/store/toast";

const SLOT_FIELD_NAMES = ["isScheduled", "date", "time", "assigneeId"] as const;

function toJobValues(job: JobDetail, { business: { timeZone }, member }: MemberAccount): JobValues {
  const startValues = job.start ? toWallClock(job.start, timeZone) : suggestStart(timeZone, job.preferredDate);
  const rule = getCurrentRule(job);
  return {
    selection: { customer: job.customer, address: job.address },
    title: job.title,
    isScheduled: true,
    ...startValues,
    durationMin: job.durationMin,
    assigneeId: job.assigneeId ?? getDefaultAssigneeId(member),
    repeat: rule && { rule, anchorDate: startValues.date },
    appliesToSeries: rule === null,
    pricing: toPricing(job),
    notes: job.notes,
  };
}

export function EditJobScreen({ job, opensRepeat }: { job: JobDetail; opensRepeat: boolean }) {
  const account = useAccount();
  const updateJob = useUpdateJob(job.id);
  const saveWithOverlapCheck = useOverlapConfirmation();
  const [defaultValues] = useState(() => toJobValues(job, account));
  const form = useForm({ resolver: zodResolver(jobSchema), defaultValues });
  const { control } = form;
  const [isScheduled, appliesToSeries] = useWatch({ control, name: ["isScheduled", "appliesToSeries"] });
  const isRecurring = defaultValues.repeat !== null;

  /** Untouched fields keep the job's current slot, which someone else may have changed since the form opened. */
  function getSlot(values: ValidJobValues): JobSlot {
    const isEdited = SLOT_FIELD_NAMES.some((name) => values[name] !== defaultValues[name]);
    if (job.status === "unscheduled" || (isEdited && isMovable(job))) return toSlot(values, account.business.timeZone);
    return { assigneeId: job.assigneeId, start: job.start, durationMin: values.durationMin };
  }

  async function saveAndClose(values: ValidJobValues) {
    const input = {
      title: values.title || job.title,
      addressId: values.selection.address?.id,
      slot: getSlot(values),
      recurrence: toRecurrenceInput(values),
    };
    const savedJob = await saveWithOverlapCheck((confirmOverlap) => updateJob({ ...input, confirmOverlap }));
    if (!savedJob) return form.setError("time", { message: t("errors.job_overlap") });
    showToast(t("common.saved"));
    navigateBack();
  }

  return (
    <FormScreen
      title={t(job.status === "unscheduled" ? "jobForm.schedule" : "jobForm.edit")}
      form={form}
      submitLabel={t("jobForm.save")}
      onSubmit={saveAndClose}
    >
      {!isMovable(job) && <Banner tone="info" icon="lock-closed-outline" message={t("jobForm.startedNotice")} />}
      <CustomerField control={control} name="selection" isLocked />
      {isRecurring && isScheduled && (
        <ChoiceField
          control={control}
          name="appliesToSeries"
          layout="segmented"
          label={t("jobForm.fields.scope")}
          hint={appliesToSeries ? t("jobForm.fields.laterVisitsHint") : undefined}
          choices={[
            { value: false, label: t("jobForm.fields.thisVisit") },
            { value: true, label: t("jobForm.fields.laterVisits") },
          ]}
        />
      )}
      <JobAddressField control={control} job={job} />
      <TextField
        control={control}
        name="title"
        label={t("jobForm.fields.title")}
        inputProps={{ placeholder: job.title }}
      />
      {isMovable(job) ? <SlotFields control={control} /> : <DurationField control={control} />}
      <RepeatField control={control} isRequired={isRecurring} isInitiallyOpen={opensRepeat} />
    </FormScreen>
  );
}
