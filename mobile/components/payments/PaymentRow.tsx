import { router } from "expo-router";

import { HistoryRow } from "@/components/documents/History";
import { SendSheet } from "@/components/documents/SendSheet";
import { findSentReceipt } from "@/components/payments/receipts";
import { Badge } from "@/components/ui/Badge";
import { MenuSheet } from "@/components/ui/Menu";
import { Text } from "@/components/ui/Text";
import type { InvoiceDetail, PaymentDetail, PaymentMethod } from "@/lib/api/schema.generated";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { useHasPermission } from "@/lib/queries/account";
import { sharePdf } from "@/lib/queries/documents";
import { useRefundPayment, useSendReceipt } from "@/lib/queries/payments";
import { requestConfirmation } from "@/lib/store/confirmation";
import { showToast } from "@/lib/store/toast";

const GATEWAY_METHODS: PaymentMethod[] = ["card_app", "card_phone", "card_web"];

function describePayment({ method, isDeposit }: PaymentDetail): string {
  if (isDeposit) return joinDetails(t("billing.deposit.name"), t(`statuses.paymentMethod.${method}`));
  return t(`payments.entries.${method}`);
}

function PaymentMenu({
  payment,
  onSend,
  onClose,
}: {
  payment: PaymentDetail;
  onSend: () => void;
  onClose: () => void;
}) {
  const { id, method, refundedAt, refundPending } = payment;
  const amount = useFormatters().formatMoney(payment.amountMinor);
  const canRefund = useHasPermission("refund_payments") && !refundedAt && !refundPending;
  const refundPayment = useRefundPayment();

  async function confirmRefund() {
    const isConfirmed = await requestConfirmation({
      title: t("payments.refund.title", { amount }),
      message: t(GATEWAY_METHODS.includes(method) ? "payments.refund.cardMessage" : "payments.refund.manualMessage"),
      confirmLabel: t("payments.refund.action"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { payments } = await refundPayment(id);
    const isPending = payments.some((other) => other.id === id && other.refundPending);
    showToast(t(isPending ? "payments.refund.requested" : "payments.refund.done", { amount }));
  }

  return (
    <MenuSheet
      title={joinDetails(describePayment(payment), amount)}
      onClose={onClose}
      items={[
        {
          label: t("payments.viewReceipt"),
          icon: "eye-outline",
          onPress: () => router.push(`/preview/payments/${id}`),
        },
        { label: t("documents.payments.send"), icon: "paper-plane-outline", needsConnection: true, onPress: onSend },
        {
          label: t("payments.shareReceipt"),
          icon: "share-outline",
          needsConnection: true,
          onPress: () => sharePdf("payments", id),
        },
        canRefund && {
          label: t("payments.refund.action"),
          icon: "arrow-undo-outline",
          isDestructive: true,
          needsConnection: true,
          onPress: confirmRefund,
        },
      ]}
    />
  );
}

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
