import { formatDistanceToNowStrict } from "date-fns/formatDistanceToNowStrict";

import { t } from "@/lib/i18n";

/** "40 minutes ago" or "3 days ago". */
export function formatAge(timestamp: string): string {
  return t("bookings.age", { duration: formatDistanceToNowStrict(timestamp) });
}
