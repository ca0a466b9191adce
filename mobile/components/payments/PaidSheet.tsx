import { useRecipientFormatter } from "@/components/messages/messageTexts";
import { findSentReceipt } from "@/components/payments/receipts";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { sharePdf } from "@/lib/queries/documents";
import { useInvoiceQuery } from "@/lib/queries/invoices";

interface PaidSheetProps {
  invoiceId: string;
  payment: { id: string; amountMinor: number };
  onClose: () => void;
}

export function PaidSheet({ invoiceId, payment, onClose }: PaidSheetProps) {
  const { formatMoney } = useFormatters();
  const formatRecipient = useRecipientFormatter();
  // The cached invoice may predate the payment, and a technician cannot read a deposit's invoice at all.
  const { data } = useInvoiceQuery(invoiceId);
  const invoice = data?.payments.some(({ id }) => id === payment.id) ? data : undefined;
  const receipt = invoice && findSentReceipt(invoice, payment.id);

  const footer = (
    <>
      <Button
        fill
        label={t("payments.shareReceipt")}
        icon="share-outline"
        needsConnection
        onPress={() => sharePdf("payments", payment.id)}
      />
      <Button fill label={t("common.done")} variant="primary" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t("payments.paid.title")} footer={footer} onClose={onClose}>
      <EmptyState
        icon="checkmark"
        tone="success"
        title={t("payments.paid.amount", { amount: formatMoney(payment.amountMinor) })}
        message={
          receipt ? t("payments.paid.receiptSent", { to: formatRecipient(receipt) }) : t("payments.paid.receiptReady")
        }
      >
        {invoice?.status === "partially_paid" && (
          <Text variant="rowTitle" color="warning" align="center">
            {t("payments.paid.stillDue", { amount: formatMoney(invoice.balanceMinor) })}
          </Text>
        )}
      </EmptyState>
    </Sheet>
  );
}
