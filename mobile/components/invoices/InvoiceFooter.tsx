import { RecordPaymentSheet } from "@/components/payments/RecordPaymentSheet";
import { Button } from "@/components/ui/Button";
import { ActionBar } from "@/components/ui/Screen";
import type { InvoiceDetail } from "@/lib/api/schema.generated";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { t } from "@/lib/i18n";

export function InvoiceFooter({ invoice, onSend }: { invoice: InvoiceDetail; onSend: () => void }) {
  const paymentSheet = useDisclosure();
  const isDraft = invoice.status === "draft";
  return (
    <ActionBar>
      {invoice.balanceMinor > 0 && (
        <Button
          fill
          label={t("payments.record")}
          variant={isDraft ? "secondary" : "primary"}
          needsConnection
          onPress={paymentSheet.open}
        />
      )}
      {isDraft && (
        <Button
          fill
          label={t("documents.send")}
          icon="paper-plane-outline"
          variant="primary"
          needsConnection
          onPress={onSend}
        />
      )}
      {paymentSheet.isOpen && <RecordPaymentSheet invoice={invoice} onClose={paymentSheet.close} />}
    </ActionBar>
  );
}
