import { ListRow } from "@/components/ui/ListRow";
import { IconTile } from "@/components/ui/Tile";
import type { MessageDetail } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";

export function MessageRow({ message }: { message: MessageDetail }) {
  const { formatDateTime } = useFormatters();
  const subject = t(`messages.subjects.${message.event}`, { defaultValue: t("messages.subjects.other") });
  return (
    <ListRow
      title={t(`messages.statuses.${message.status}`, { subject, channel: t(`messages.channels.${message.channel}`) })}
      subtitle={formatDateTime(message.createdAt)}
      leading={
        <IconTile icon="paper-plane-outline" tone={message.status === "failed" ? "danger" : "accent"} size={32} />
      }
    />
  );
}
