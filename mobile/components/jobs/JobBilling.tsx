import { router } from "expo-router";

import { RowGroup } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { InvoiceBadge } from "@/components/ui/StatusBadges";
import { IconTile } from "@/components/ui/Tile";
import type { JobDetail } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";

export function JobBilling({ job: { estimateId, invoiceId, invoice, noCharge } }: { job: JobDetail }) {
  const { formatMoney } = useFormatters();
  const invoiceTile = <IconTile icon="receipt-outline" size={32} />;

  if (!estimateId && !invoiceId && !noCharge) return null;
  return (
    <Section title={t("jobs.billing.title")}>
      <RowGroup>
        {invoice && (
          <ListRow
            title={t("documents.invoices.numbered", { number: invoice.number })}
            subtitle={
              invoice.balanceMinor > 0 ? t("jobs.billing.balance", { amount: formatMoney(invoice.balanceMinor) }) : null
            }
            leading={invoiceTile}
            trailing={<InvoiceBadge status={invoice.status} />}
            hasChevron
            onPress={() => router.push(`/invoices/${invoice.id}`)}
          />
        )}
        {invoiceId !== null && !invoice && <ListRow title={t("jobs.billing.hiddenInvoice")} leading={invoiceTile} />}
        {noCharge && (
          <ListRow
            title={t("jobs.billing.noCharge")}
            subtitle={t("jobs.billing.noChargeHint")}
            leading={<IconTile icon="gift-outline" tone="neutral" size={32} />}
          />
        )}
        {estimateId !== null && (
          <ListRow
            title={t("jobs.billing.estimate")}
            leading={<IconTile icon="document-text-outline" size={32} />}
            hasChevron
            onPress={() => router.push(`/estimates/${estimateId}`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
