import { router } from "expo-router";

import { confirmDiscardUnsent } from "@/components/sync/confirmDiscardUnsent";
import { describeChange, WriteRow } from "@/components/sync/WriteRow";
import { ActionRow } from "@/components/ui/ActionRow";
import { RowGroup } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ValueRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { IconTile } from "@/components/ui/Tile";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { deleteDraft, type Draft, useDrafts } from "@/lib/offline/drafts";
import type { JobWindow } from "@/lib/offline/jobWindow";
import { removeWrite, useWriteQueue } from "@/lib/offline/writeQueue";
import { useCatalogQuery } from "@/lib/queries/catalog";
import { useCustomerDirectoryQuery } from "@/lib/queries/customerDirectory";

function DiscardButton({ description, onDiscard }: { description: string; onDiscard: () => Promise<void> }) {
  return (
    <IconButton
      icon="trash-outline"
      label={t("sync.discard.label", { change: description })}
      variant="plain"
      onPress={() => confirmDiscardUnsent(onDiscard)}
    />
  );
}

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
            trailing={<DiscardButton description={describeChange(write.change)} onDiscard={() => removeWrite(write)} />}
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
  const { formatDay, toBusinessDate } = useFormatters();
  const { drafts } = useDrafts();
  if (drafts.length === 0) return null;
  return (
    <Section title={t("sync.drafts.title")}>
      <RowGroup>
        {drafts.map((draft) => (
          <ActionRow
            key={draft.id}
            title={t(`sync.drafts.${draft.kind}`)}
            subtitle={joinDetails(draft.customer?.name, formatDay(toBusinessDate(draft.updatedAt)))}
            leading={<IconTile icon="receipt-outline" tone="neutral" />}
            action={
              <DiscardButton description={t(`sync.drafts.${draft.kind}`)} onDiscard={() => deleteDraft(draft.id)} />
            }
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
