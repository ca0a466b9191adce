import type { PushAdapter } from "@/lib/device/push";

export const browserPush: PushAdapter = {};
