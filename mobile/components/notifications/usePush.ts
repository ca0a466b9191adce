import { useEffect } from "react";

import { openTarget } from "@/components/notifications/openTarget";
import { getDevice } from "@/lib/device/device";
import { useIsForeground } from "@/lib/hooks/useIsForeground";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { useAccount } from "@/lib/queries/account";
import { registerPushToken, requestPushPermission, usePushPermissionQuery } from "@/lib/queries/notifications";

/** Asks for the permission, keeps the server's copy of the push token current, and opens tapped notifications. */
export function usePush(): void {
  const canServerPush = useAccount().capabilities.push;
  const permission = usePushPermissionQuery().data;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => getDevice().push.subscribeToTaps(openTarget), []);

  // Failures below are not shown: the bell lists the same notifications, and the next start or foreground retries.
  useEffect(() => {
    if (canServerPush) requestPushPermission().catch(() => undefined);
  }, [canServerPush]);

  useEffect(() => {
    if (permission !== "granted" || !isOnline || !isForeground) return;
    return getDevice().push.subscribeToToken((token) => registerPushToken(token).catch(() => undefined));
  }, [permission, isOnline, isForeground]);
}
