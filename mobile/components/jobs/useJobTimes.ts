import type { JobSummary } from "@/lib/api/schema.generated";
import { getEndMs } from "@/lib/domain/schedule";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";

/** The job's day, such as "Today", and hours, such as "10:30 AM – 12:30 PM". Null if it has no start. */
export function useJobTimes({ start, durationMin }: JobSummary): { day: string; timeRange: string } | null {
  const { formatDay, formatTime, toBusinessDate } = useFormatters();
  if (!start) return null;
  return {
    day: formatDay(toBusinessDate(start)),
    timeRange: t("schedule.timeRange", { start: formatTime(start), end: formatTime(getEndMs({ start, durationMin })) }),
  };
}
