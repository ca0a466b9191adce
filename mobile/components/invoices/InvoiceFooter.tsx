import { router } from "expo-router";

import { NextStepBar } from "@/components/documents/NextStepBar";
import type { InvoiceControlsProps } from "@/components/invoices/InvoiceSheet";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { useCanTakeCards } from "@/lib/queries/cardPayments";

export function InvoiceFooter({ invoice, onOpenSheet }: InvoiceControlsProps) {
  const { id, status, lineItems, balanceMinor, pendingAttempt } = invoice;
  const canTakeCard = useCanTakeCards() && !pendingAttempt;
  const { isCompact } = useLayout();
  const record = { label: t("payments.record"), onPress: () => onOpenSheet("record") };
  const takeCard = {
    label: t(isCompact ? "payments.card.takeShort" : "payments.card.take"),
    onPress: () => onOpenSheet("card"),
  };
  const edit = {
    label: t("billing.invoice.edit"),
    needsConnection: false,
    onPress: () => router.push(`/invoices/${id}/edit`),
  };

  if (lineItems.length === 0) return <NextStepBar primary={edit} />;
  if (status === "draft") {
    return (
      <NextStepBar
        secondary={balanceMinor > 0 && record}
        primary={{ label: t("documents.send"), icon: "paper-plane-outline", onPress: () => onOpenSheet("send") }}
      />
    );
  }
  return canTakeCard ? <NextStepBar secondary={record} primary={takeCard} /> : <NextStepBar primary={record} />;
}
