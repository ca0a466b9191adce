import type { PushAdapter } from "@/lib/device/push";

/** The preview receives no push. The server's `/dev/messages` page shows what a phone would get. */
export const browserPush: PushAdapter = {
  getPermission: async () => "unavailable",
  requestPermission: async () => undefined,
  subscribeToToken: () => () => undefined,
  subscribeToTaps: () => () => undefined,
};
