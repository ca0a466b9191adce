import { router } from "expo-router";

import { HistoryRow } from "@/components/documents/History";
import { SendSheet } from "@/components/documents/SendSheet";
import { MenuSheet } from "@/components/ui/Menu";
import { Text } from "@/components/ui/Text";
import type { InvoiceDetail, PaymentDetail } from "@/lib/api/schema.generated";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { sharePdf } from "@/lib/queries/documents";
import { useSendReceipt } from "@/lib/queries/payments";

export function PaymentRow({ invoice, payment }: { invoice: InvoiceDetail; payment: PaymentDetail }) {
  const { formatMoney } = useFormatters();
  const sendReceipt = useSendReceipt(payment.id);
  const menu = useDisclosure();
  const sendSheet = useDisclosure();
  const title = t("payments.entry", { method: t(`statuses.paymentMethod.${payment.method}`) });
  return (
    <>
      <HistoryRow
        title={title}
        subtitle={payment.reference}
        occurredAt={payment.createdAt}
        icon={payment.method.startsWith("card") ? "card-outline" : "cash-outline"}
        tone="success"
        trailing={<Text variant="rowAmount">{formatMoney(payment.amountMinor)}</Text>}
        onPress={menu.open}
      />
      {menu.isOpen && (
        <MenuSheet
          title={title}
          onClose={menu.close}
          items={[
            {
              label: t("payments.viewReceipt"),
              icon: "eye-outline",
              onPress: () => router.push(`/preview/payments/${payment.id}`),
            },
            {
              label: t("documents.payments.send"),
              icon: "paper-plane-outline",
              needsConnection: true,
              onPress: sendSheet.open,
            },
            {
              label: t("payments.shareReceipt"),
              icon: "share-outline",
              needsConnection: true,
              onPress: () => sharePdf("payments", payment.id),
            },
          ]}
        />
      )}
      {sendSheet.isOpen && (
        <SendSheet kind="payments" customer={invoice.customer} onSend={sendReceipt} onClose={sendSheet.close} />
      )}
    </>
  );
}
