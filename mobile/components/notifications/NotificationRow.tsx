import { openTarget } from "@/components/notifications/openTarget";
import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { IconTile } from "@/components/ui/Tile";
import type { NotificationDetail, NotificationKind } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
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
  const markRead = useMarkNotificationRead();
  const isUnread = notification.readAt === null;
  const { icon, tone } = TILES[notification.kind];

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
      leading={<IconTile icon={icon} tone={isUnread ? tone : "neutral"} />}
      onPress={openNotification}
    >
      <Text variant="caption" color={isUnread ? "accent" : "secondaryText"}>
        {joinDetails(isUnread && t("notifications.unread"), formatTime(notification.createdAt))}
      </Text>
    </ListRow>
  );
}
