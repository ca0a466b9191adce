import { useQuery } from "@tanstack/react-query";

import { api } from "@/lib/api/client";
import { getDevice } from "@/lib/device/device";
import { useAccount } from "@/lib/queries/account";
import { useApiWrite } from "@/lib/queries/useApiWrite";
import { usePagedQuery } from "@/lib/queries/usePagedQuery";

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
    queryKey: ["pushPermission"],
    queryFn: () => getDevice().push.getPermission(),
    enabled: useAccount().capabilities.push,
    networkMode: "always",
    // The user may be returning from the system's settings.
    refetchOnWindowFocus: "always",
    meta: { tables: [] },
  });
}

export async function registerPushToken(pushToken: string): Promise<void> {
  await api.put("/me/push-token", { body: { pushToken } });
}
