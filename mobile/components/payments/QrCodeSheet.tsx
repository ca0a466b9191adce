import { copyLink } from "@/components/documents/copyLink";
import { PaidSheet } from "@/components/payments/PaidSheet";
import { QrCodeImage } from "@/components/payments/QrCode";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { Sheet } from "@/components/ui/Sheet";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import type { InvoiceDetail } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { useInvoiceQrCodeQuery, useInvoiceQuery } from "@/lib/queries/invoices";

/** Opens an issued invoice's page on the customer's phone, and shows their payment once it arrives. */
export function QrCodeSheet({ invoice, onClose }: { invoice: InvoiceDetail; onClose: () => void }) {
  const { formatMoney } = useFormatters();
  const codeQuery = useInvoiceQrCodeQuery(invoice.id);
  const { status, payments, balanceMinor, publicUrl } = useInvoiceQuery(invoice.id).data ?? invoice;
  const lastPayment = payments.at(-1);

  if (status === "paid" && lastPayment) {
    return <PaidSheet invoiceId={invoice.id} payment={lastPayment} onClose={onClose} />;
  }
  return (
    <Sheet
      title={t("payments.qrCode.title")}
      footer={<Button fill label={t("documents.copyLink")} icon="link-outline" onPress={() => copyLink(publicUrl)} />}
      onClose={onClose}
    >
      <Column gap="xs">
        <Text variant="amount" align="center">
          {formatMoney(balanceMinor)}
        </Text>
        <Text color="secondaryText" align="center">
          {t("payments.qrCode.message")}
        </Text>
      </Column>
      <QueryBoundary query={codeQuery} skeleton={<RowsSkeleton rowCount={4} />}>
        {(code) => <QrCodeImage code={code} />}
      </QueryBoundary>
    </Sheet>
  );
}
