import { router } from "expo-router";

import { confirmDiscardWrite } from "@/components/sync/confirmDiscardWrite";
import { describeChange, WriteRow } from "@/components/sync/WriteRow";
import { RowGroup } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow, ValueRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { IconTile } from "@/components/ui/Tile";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import type { Agenda } from "@/lib/offline/agenda";
import { type Draft, useDrafts } from "@/lib/offline/drafts";
import { useWriteQueue } from "@/lib/offline/writeQueue";
import { useCatalogQuery } from "@/lib/queries/catalog";
import { useCustomerDirectoryQuery } from "@/lib/queries/customerDirectory";

export function PendingWrites() {
  const { pendingWrites } = useWriteQueue();
  if (pendingWrites.length === 0) return null;
  return (
    <Section title={t("sync.waiting")}>
      <RowGroup>
        {pendingWrites.map((write) => (
          <WriteRow
            key={write.id}
            write={write}
            trailing={
              <IconButton
                icon="trash-outline"
                label={t("sync.discard.label", { change: describeChange(write.change) })}
                variant="plain"
                onPress={() => confirmDiscardWrite(write)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function getEditorPath({ kind, document, customer }: Draft): string {
  if (document) return `/${kind}/${document.id}/edit`;
  return customer ? `/${kind}/new?customerId=${customer.id}` : `/${kind}/new`;
}

export function Drafts() {
  const { formatDateTime } = useFormatters();
  const { drafts } = useDrafts();
  if (drafts.length === 0) return null;
  return (
    <Section title={t("sync.drafts.title")}>
      <RowGroup>
        {drafts.map((draft) => (
          <ListRow
            key={draft.id}
            title={t(`sync.drafts.${draft.kind}`)}
            subtitle={joinDetails(draft.customer?.name, formatDateTime(draft.updatedAt))}
            leading={<IconTile icon="receipt-outline" tone="neutral" />}
            hasChevron
            onPress={() => router.push(getEditorPath(draft))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function formatCount(items: unknown[] | undefined): string {
  return items ? items.length.toLocaleString() : t("sync.available.missing");
}

export function OfflineAvailability({ agenda }: { agenda: Agenda | undefined }) {
  const { formatDate } = useFormatters();
  const customers = useCustomerDirectoryQuery().data;
  const catalogItems = useCatalogQuery().data;
  const dates =
    agenda && t("sync.available.dates", { fromDate: formatDate(agenda.fromDate), toDate: formatDate(agenda.toDate) });
  return (
    <Section title={t("sync.available.title")}>
      <RowGroup>
        <ValueRow title={t("sync.available.jobs")} subtitle={dates} value={formatCount(agenda?.jobs)} />
        <ValueRow title={t("sync.available.customers")} value={formatCount(customers)} />
        <ValueRow title={t("sync.available.catalog")} value={formatCount(catalogItems)} />
      </RowGroup>
    </Section>
  );
}
