import { Fragment, type ReactNode } from "react";

import type { SavedDocument } from "@/components/documents/documentForm";
import { MessageRow } from "@/components/messages/MessageRow";
import { isSentReceipt } from "@/components/payments/receipts";
import { RowGroup } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { IconTile } from "@/components/ui/Tile";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import type { Tone } from "@/lib/theme/colors";

interface HistoryRowProps extends ListRowProps {
  occurredAt: string;
  icon: IconName;
  tone?: Tone;
}

export function HistoryRow({ occurredAt, icon, tone, subtitle, ...rowProps }: HistoryRowProps) {
  const { formatDateTime } = useFormatters();
  return (
    <ListRow
      subtitle={joinDetails(formatDateTime(occurredAt), subtitle)}
      leading={<IconTile icon={icon} tone={tone} size={32} />}
      {...rowProps}
    />
  );
}

export interface HistoryEntry {
  key: string;
  occurredAt: string;
  row: ReactNode;
}

/** Returns no entry if the event has not occurred, so that the result can be spread into a list. */
export function buildEventEntries(
  occurredAt: string | null,
  props: Omit<HistoryRowProps, "occurredAt">,
): HistoryEntry[] {
  return occurredAt
    ? [{ key: props.title + occurredAt, occurredAt, row: <HistoryRow occurredAt={occurredAt} {...props} /> }]
    : [];
}

/** The document's creation, its messages and `entries`, newest first. */
export function History({ document, entries }: { document: SavedDocument; entries: HistoryEntry[] }) {
  // A payment's own row says that its receipt was sent.
  const messages = document.messages.filter((message) => !isSentReceipt(message));
  const allEntries = [
    ...entries,
    ...messages.map((message) => ({
      key: message.id,
      occurredAt: message.createdAt,
      row: <MessageRow message={message} />,
    })),
    ...buildEventEntries(document.createdAt, {
      title: t("documents.created"),
      icon: "create-outline",
      tone: "neutral",
    }),
  ].sort((first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt));

  return (
    <Section title={t("documents.history")}>
      <RowGroup>
        {allEntries.map(({ key, row }) => (
          <Fragment key={key}>{row}</Fragment>
        ))}
      </RowGroup>
    </Section>
  );
}
