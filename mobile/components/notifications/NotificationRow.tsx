import { openTarget } from "@/components/notifications/openTarget";
import { Badge } from "@/components/ui/Badge";
import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { IconTile } from "@/components/ui/Tile";
import type { NotificationDetail, NotificationKind } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { useMarkNotificationRead } from "@/lib/queries/notifications";
import type { Tone } from "@/lib/theme/colors";

const TILES: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  job_assigned: { icon: "construct-outline", tone: "info" },
  job_moved: { icon: "swap-horizontal-outline", tone: "warning" },
  job_unassigned: { icon: "person-remove-outline", tone: "neutral" },
  job_cancelled: { icon: "close-circle-outline", tone: "danger" },
  job_reminder: { icon: "alarm-outline", tone: "info" },
  estimate_approved: { icon: "checkmark-circle-outline", tone: "success" },
  estimate_declined: { icon: "close-circle-outline", tone: "danger" },
  revision_not_applied: { icon: "alert-circle-outline", tone: "warning" },
  payment_received: { icon: "cash-outline", tone: "success" },
  overpayment: { icon: "alert-circle-outline", tone: "warning" },
  booking_received: { icon: "mail-outline", tone: "accent" },
};

export function NotificationRow({ notification }: { notification: NotificationDetail }) {
  const { formatTime } = useFormatters();
  const { isCompact } = useLayout();
  const markRead = useMarkNotificationRead();
  const isUnread = notification.readAt === null;

  function openNotification() {
    // Offline the target still opens from the cache, and the notification stays unread.
    if (isUnread) markRead(notification.id).catch(() => undefined);
    openTarget(notification);
  }

  return (
    <ListRow
      title={notification.title}
      titleVariant={isUnread ? "rowTitle" : "body"}
      subtitle={notification.body}
      leading={!isCompact && <IconTile {...TILES[notification.kind]} />}
      trailing={
        <>
          <Text variant="secondary">{formatTime(notification.createdAt)}</Text>
          {isUnread && <Badge label={t("notifications.unread")} tone="accent" />}
        </>
      }
      onPress={openNotification}
    />
  );
}
