import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { submitForm } from "@/components/forms/submitForm";
import { useDiscardGuard } from "@/components/forms/useDiscardGuard";
import { getCurrentRule } from "@/components/jobForm/jobForm";
import { type Pricing, pricingSchema, toPricing, toPricingInput } from "@/components/lineItems/pricing";
import { LiveTotalBar, PricingField } from "@/components/lineItems/PricingField";
import { navigateBack } from "@/components/navigation/useCloseScreen";
import { useOverlapConfirmation } from "@/components/schedule/useOverlapConfirmation";
import { Button } from "@/components/ui/Button";
import { ActionBar, Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import type { JobDetail } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";
import { useSaveJobPricing } from "@/lib/queries/jobActions";
import { useRecurrenceWrites } from "@/lib/queries/jobPlanning";
import { requestConfirmation } from "@/lib/store/confirmation";
import { showToast } from "@/lib/store/toast";

const itemsSchema = z.object({ pricing: pricingSchema });

function confirmLaterVisits(): Promise<boolean> {
  return requestConfirmation({
    title: t("jobs.work.laterTitle"),
    message: t("jobs.work.laterMessage"),
    confirmLabel: t("jobs.work.laterConfirm"),
    cancelLabel: t("jobs.work.laterCancel"),
  });
}

export function JobItemsScreen({ job }: { job: JobDetail }) {
  const canDispatch = useHasPermission("dispatch_jobs");
  const saveJobPricing = useSaveJobPricing(job.id);
  const { setRecurrence } = useRecurrenceWrites(job.id);
  const saveWithOverlapCheck = useOverlapConfirmation();
  const form = useForm({ resolver: zodResolver(itemsSchema), defaultValues: { pricing: toPricing(job) } });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  useDiscardGuard(isDirty && !isSubmitting && !isSubmitSuccessful);

  async function saveAndClose({ pricing }: { pricing: Pricing }) {
    await saveJobPricing(toPricingInput(pricing));
    const recurrence = getCurrentRule(job);
    if (canDispatch && recurrence && (await confirmLaterVisits())) {
      await saveWithOverlapCheck((confirmOverlap) => setRecurrence({ recurrence, confirmOverlap }));
    }
    showToast(t("common.saved"));
    navigateBack();
  }

  const footer = (
    <>
      <LiveTotalBar control={form.control} name="pricing" />
      <ActionBar>
        <Button
          fill
          label={t("common.save")}
          variant="primary"
          needsConnection
          onPress={() => submitForm(form, saveAndClose)}
        />
      </ActionBar>
    </>
  );
  return (
    <Screen title={job.title} footer={footer}>
      <ScrollContent>
        <PricingField control={form.control} name="pricing" />
      </ScrollContent>
    </Screen>
  );
}
