import { router } from "expo-router";

import { describePayment } from "@/components/payments/describePayment";
import { MenuSheet } from "@/components/ui/Menu";
import type { PaymentDetail, PaymentMethod } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { useHasPermission } from "@/lib/queries/account";
import { sharePdf } from "@/lib/queries/documents";
import { useRefundPayment } from "@/lib/queries/payments";
import { requestConfirmation } from "@/lib/store/confirmation";
import { showToast } from "@/lib/store/toast";

const GATEWAY_METHODS: PaymentMethod[] = ["card_app", "card_phone", "card_web"];

interface PaymentMenuProps {
  payment: PaymentDetail;
  onSend: () => void;
  onClose: () => void;
}

export function PaymentMenu({ payment, onSend, onClose }: PaymentMenuProps) {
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
