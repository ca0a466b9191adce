import { useQuery } from "@tanstack/react-query";

import { api } from "@/lib/api/client";
import { queryClient } from "@/lib/api/queryClient";
import { getDevice } from "@/lib/device/device";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";
import { useApiWrite } from "@/lib/queries/useApiWrite";
import { usePagedQuery } from "@/lib/queries/usePagedQuery";

const PUSH_PERMISSION_KEY = ["pushPermission"];
const tables = ["notifications"];

export function useNotificationsQuery() {
  return usePagedQuery(["notifications", "list"], (query) => api.get("/notifications", { query }), { tables });
}

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: ["notifications", "unreadCount"],
    queryFn: () => api.get("/notifications/unread-count"),
    meta: { tables },
  });
  return data?.unreadCount ?? 0;
}

export function useMarkNotificationRead() {
  return useApiWrite((id: string) => api.post("/notifications/{id}/read", { id }));
}

export function useMarkAllNotificationsRead() {
  return useApiWrite(() => api.post("/notifications/read"));
}

/** Stays idle if the server cannot send push notifications. */
export function usePushPermissionQuery() {
  return useQuery({
    queryKey: PUSH_PERMISSION_KEY,
    queryFn: () => getDevice().push.getPermission(),
    enabled: useAccount().capabilities.push,
    networkMode: "always",
    // The user may be returning from the system's settings.
    refetchOnWindowFocus: "always",
    meta: { tables: [] },
  });
}

export async function requestPushPermission(): Promise<void> {
  await getDevice().push.requestPermission(t("notifications.channelName"));
  // Unlike a refetch, a reset also discards a first read that started before the answer.
  await queryClient.resetQueries({ queryKey: PUSH_PERMISSION_KEY });
}

export async function registerPushToken(pushToken: string): Promise<void> {
  await api.put("/me/push-token", { body: { pushToken } });
}
