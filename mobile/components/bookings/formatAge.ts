import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { formatDistanceToNowStrict } from "date-fns/formatDistanceToNowStrict";

import { t } from "@/lib/i18n";

/** "40 minutes ago" or "3 days ago". */
export function formatAge(timestamp: string): string {
  if (differenceInMinutes(Date.now(), timestamp) < 1) return t("bookings.justNow");
  return t("bookings.age", { duration: formatDistanceToNowStrict(timestamp) });
}
