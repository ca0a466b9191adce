import type { IconName } from "@/components/ui/Icon";
import type { Channel } from "@/lib/api/schema.generated";

export const CHANNEL_ICONS: Record<Channel, IconName> = {
  sms: "chatbubble-outline",
  email: "mail-outline",
  push: "notifications-outline",
};
