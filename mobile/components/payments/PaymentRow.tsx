import { HistoryRow } from "@/components/documents/History";
import { SendSheet } from "@/components/documents/SendSheet";
import { describePayment } from "@/components/payments/describePayment";
import { PaymentMenu } from "@/components/payments/PaymentMenu";
import { findSentReceipt } from "@/components/payments/receipts";
import { Badge } from "@/components/ui/Badge";
import { Text } from "@/components/ui/Text";
import type { InvoiceDetail, PaymentDetail } from "@/lib/api/schema.generated";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { useSendReceipt } from "@/lib/queries/payments";

export function PaymentRow({ invoice, payment }: { invoice: InvoiceDetail; payment: PaymentDetail }) {
  const { formatMoney } = useFormatters();
  const sendReceipt = useSendReceipt(payment.id);
  const menu = useDisclosure();
  const sendSheet = useDisclosure();
  return (
    <>
      <HistoryRow
        title={describePayment(payment)}
        subtitle={joinDetails(payment.reference, findSentReceipt(invoice, payment.id) && t("payments.receiptSentNote"))}
        occurredAt={payment.createdAt}
        icon={payment.method.startsWith("card") ? "card-outline" : "cash-outline"}
        tone={payment.refundedAt ? "neutral" : "success"}
        trailing={
          <>
            <Text variant="rowAmount">{formatMoney(payment.amountMinor)}</Text>
            {payment.refundPending && <Badge label={t("payments.refund.pending")} tone="warning" />}
          </>
        }
        onPress={menu.open}
      />
      {menu.isOpen && <PaymentMenu payment={payment} onSend={sendSheet.open} onClose={menu.close} />}
      {sendSheet.isOpen && (
        <SendSheet kind="payments" customer={invoice.customer} onSend={sendReceipt} onClose={sendSheet.close} />
      )}
    </>
  );
}
