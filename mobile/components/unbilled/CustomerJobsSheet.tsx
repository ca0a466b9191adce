import { router } from "expo-router";

import { ActionRow } from "@/components/ui/ActionRow";
import { Sheet } from "@/components/ui/Sheet";
import { TextButton } from "@/components/ui/TextButton";
import type { PlannedInvoice } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { useSetNoCharge } from "@/lib/queries/unbilledWork";
import { showToast } from "@/lib/store/toast";

/** Lists the jobs of one customer's `plans`. Renders nothing once none is left. */
export function CustomerJobsSheet({ plans, onClose }: { plans: PlannedInvoice[]; onClose: () => void }) {
  const { formatMoney, formatDate } = useFormatters();
  const setNoCharge = useSetNoCharge();
  const jobs = plans.flatMap((plan) => plan.jobs.map((job) => ({ ...job, hasDraft: plan.invoiceId !== null })));

  async function markNoCharge(jobId: string) {
    await setNoCharge({ jobId, noCharge: true });
    showToast(t("billing.unbilled.markedNoCharge"), {
      action: { label: t("billing.unbilled.undo"), onPress: () => setNoCharge({ jobId, noCharge: false }) },
    });
  }

  function openJob(jobId: string) {
    onClose();
    router.push(`/jobs/${jobId}`);
  }

  if (!plans[0]) return null;
  return (
    <Sheet title={plans[0].customer.name} layout="rows" onClose={onClose}>
      {jobs.map(({ id, title, serviceDate, totalMinor, hasDraft }) => (
        <ActionRow
          key={id}
          title={title}
          subtitle={joinDetails(formatDate(serviceDate), formatMoney(totalMinor))}
          action={
            !hasDraft && (
              <TextButton label={t("billing.unbilled.noCharge")} needsConnection onPress={() => markNoCharge(id)} />
            )
          }
          onPress={() => openJob(id)}
        />
      ))}
    </Sheet>
  );
}
