import { RowGroup } from "@/components/ui/Card";
import { ValueRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import type { JobWindow } from "@/lib/offline/jobWindow";
import { useCatalogQuery } from "@/lib/queries/catalog";
import { useCustomerDirectoryQuery } from "@/lib/queries/customerDirectory";

function formatCount(items: unknown[] | undefined): string {
  return items ? items.length.toLocaleString() : t("sync.available.missing");
}

export function OfflineAvailability({ jobWindow }: { jobWindow: JobWindow | undefined }) {
  const { formatDate } = useFormatters();
  const customers = useCustomerDirectoryQuery().data;
  const catalogItems = useCatalogQuery().data;
  const dates =
    jobWindow &&
    t("sync.available.dates", { fromDate: formatDate(jobWindow.fromDate), toDate: formatDate(jobWindow.toDate) });
  return (
    <Section title={t("sync.available.title")}>
      <RowGroup>
        <ValueRow title={t("sync.available.jobs")} subtitle={dates} value={formatCount(jobWindow?.jobs)} />
        <ValueRow title={t("sync.available.customers")} value={formatCount(customers)} />
        <ValueRow title={t("sync.available.catalog")} value={formatCount(catalogItems)} />
      </RowGroup>
    </Section>
  );
}
