import { minutesInDay, minutesInHour } from "date-fns/constants";

import type { MessageEvent } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";

function formatInLargestUnit(minutes: number): string {
  if (minutes % minutesInDay === 0) return t("settings.rules.durations.days", { count: minutes / minutesInDay });
  if (minutes % minutesInHour === 0) return t("settings.rules.durations.hours", { count: minutes / minutesInHour });
  return t("settings.rules.durations.minutes", { count: minutes });
}

/** `leadMinutes` runs back from the start for a reminder, and forward for a follow-up. */
export function describeLeadTime(event: MessageEvent, leadMinutes: number): string {
  const duration = formatInLargestUnit(leadMinutes);
  if (event === "estimate_follow_up") return t("settings.rules.afterSending", { duration });
  if (event === "invoice_follow_up") return t("settings.rules.afterDueDate", { duration });
  return t("settings.rules.beforeJob", { duration });
}
