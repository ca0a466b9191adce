import { router } from "expo-router";

import { DiscardButton } from "@/components/sync/DiscardButton";
import { ActionRow } from "@/components/ui/ActionRow";
import { RowGroup } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { IconTile } from "@/components/ui/Tile";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { deleteDraft, type Draft, useDrafts } from "@/lib/offline/drafts";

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
