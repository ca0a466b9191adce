import type { MenuItem } from "@/components/ui/Menu";
import type { InvoiceDetail } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";
import { useVoidInvoice } from "@/lib/queries/invoices";
import { useRefundPayment } from "@/lib/queries/payments";
import { requestConfirmation } from "@/lib/store/confirmation";
import { showToast } from "@/lib/store/toast";

/** The item that voids `invoice`, after refunding its payments. Returns false if this member cannot do that now. */
export function useVoidMenuItem(invoice: InvoiceDetail): MenuItem | false {
  const { id, number, status, paidMinor, payments, pendingAttempt } = invoice;
  const { formatMoney } = useFormatters();
  const isPermitted = useHasPermission(paidMinor > 0 ? "refund_payments" : "manage_billing");
  const refundPayment = useRefundPayment();
  const voidInvoice = useVoidInvoice();
  const action = paidMinor > 0 ? "refundAndVoid" : "void";

  async function confirmVoid() {
    const isConfirmed = await requestConfirmation({
      title: t(`billing.invoice.${action}.title`, { number, amount: formatMoney(paidMinor) }),
      message: t(`billing.invoice.${action}.message`),
      confirmLabel: t(`billing.invoice.${action}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    let refundedInvoice = invoice;
    for (const payment of payments.filter(({ refundedAt }) => !refundedAt)) {
      refundedInvoice = await refundPayment(payment.id);
    }
    if (refundedInvoice.paidMinor > 0) {
      showToast(t("billing.invoice.refundAndVoid.pending"), { isError: true });
      return;
    }
    await voidInvoice(id);
    showToast(t("billing.invoice.void.done"));
  }

  if (!isPermitted || status === "void" || pendingAttempt) return false;
  return {
    label: t(`billing.invoice.${action}.action`),
    icon: "ban-outline",
    isDestructive: true,
    needsConnection: true,
    onPress: confirmVoid,
  };
}
