import { NotificationRow } from "@/components/notifications/NotificationRow";
import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { offerSystemSettings } from "@/lib/hooks/useAction";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";
import {
  useMarkAllNotificationsRead,
  useNotificationsQuery,
  usePushPermissionQuery,
  useUnreadCount,
} from "@/lib/queries/notifications";

export function NotificationsScreen() {
  const { formatDay, toBusinessDate } = useFormatters();
  const notificationsQuery = useNotificationsQuery();
  const markAllRead = useMarkAllNotificationsRead();
  const hasUnread = useUnreadCount() > 0;
  const isOnline = useIsOnline();
  const isPushDenied = usePushPermissionQuery().data === "denied";
  const canViewAllWork = useHasPermission("view_all_work");

  return (
    <Screen
      title={t("notifications.title")}
      actions={
        hasUnread &&
        isOnline && (
          <IconButton icon="checkmark-done-outline" label={t("notifications.markAllRead")} onPress={markAllRead} />
        )
      }
    >
      <QueryList
        query={notificationsQuery}
        header={
          isPushDenied && (
            <Banner
              tone="neutral"
              icon="notifications-off-outline"
              message={t("notifications.pushDenied")}
              action={{ label: t("notifications.turnOn"), onPress: () => offerSystemSettings("notifications") }}
            />
          )
        }
        getSectionTitle={({ createdAt }) => formatDay(toBusinessDate(createdAt))}
        renderRow={(notification) => <NotificationRow notification={notification} />}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t("notifications.emptyTitle")}
            message={t(canViewAllWork ? "notifications.emptyMessage" : "notifications.technicianEmptyMessage")}
          />
        }
      />
    </Screen>
  );
}
