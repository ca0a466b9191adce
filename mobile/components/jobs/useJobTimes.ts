import { addMinutes } from "date-fns/addMinutes";

import type { JobSummary } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";

/** The job's day, such as "Today", and hours, such as "10:30 AM – 12:30 PM". Null if it has no start. */
export function useJobTimes({ start, durationMin }: JobSummary): { day: string; timeRange: string } | null {
  const { formatDay, formatTime, toBusinessDate } = useFormatters();
  if (!start) return null;
  return {
    day: formatDay(toBusinessDate(start)),
    timeRange: `${formatTime(start)} – ${formatTime(addMinutes(start, durationMin))}`,
  };
}
