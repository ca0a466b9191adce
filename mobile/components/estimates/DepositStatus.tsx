import { router } from "expo-router";

import { PendingAttemptBanner } from "@/components/payments/PendingAttemptBanner";
import { RowGroup } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { IconTile } from "@/components/ui/Tile";
import type { DepositDetail, EstimateDetail } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { formatDecimal } from "@/lib/i18n/locale";

const STATE_TONES = { onApproval: "neutral", due: "warning", paid: "success", notDue: "neutral" } as const;

function getDepositState({ status }: EstimateDetail, { dueMinor, paidMinor }: DepositDetail): keyof typeof STATE_TONES {
  if (status !== "approved") return "onApproval";
  if (dueMinor > 0) return "due";
  return paidMinor > 0 ? "paid" : "notDue";
}

export function DepositStatus({ estimate, deposit }: { estimate: EstimateDetail; deposit: DepositDetail }) {
  const { depositPct, jobId } = estimate;
  const { amountMinor, dueMinor, paidMinor, invoiceId, pendingAttempt } = deposit;
  const { formatMoney } = useFormatters();
  const state = getDepositState(estimate, deposit);
  // `jobId` is null for a member who may see neither the job nor its invoice.
  const canOpenInvoice = invoiceId !== null && jobId !== null;
  return (
    <>
      {pendingAttempt && <PendingAttemptBanner attempt={pendingAttempt} />}
      <RowGroup>
        <ListRow
          title={
            depositPct ? t("billing.deposit.withRate", { rate: formatDecimal(depositPct) }) : t("billing.deposit.name")
          }
          subtitle={joinDetails(
            t(`billing.deposit.states.${state}`),
            state === "due" && paidMinor > 0 && t("payments.paid.amount", { amount: formatMoney(paidMinor) }),
          )}
          leading={<IconTile icon={state === "paid" ? "checkmark" : "wallet-outline"} tone={STATE_TONES[state]} />}
          trailing={<Text variant="rowAmount">{formatMoney(dueMinor || paidMinor || amountMinor)}</Text>}
          hasChevron={canOpenInvoice}
          onPress={canOpenInvoice ? () => router.push(`/invoices/${invoiceId}`) : undefined}
        />
      </RowGroup>
    </>
  );
}
