import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";

import { ScheduleActions } from "@/components/schedule/ScheduleActions";
import { ScheduleContent } from "@/components/schedule/ScheduleContent";
import type { ScheduleSelection } from "@/components/schedule/selection";
import { Screen } from "@/components/ui/Screen";
import { getToday, getWeekRange, isCalendarDate } from "@/lib/domain/dates";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";

/** Opens on `initialDate`, or on today if that is not a valid date. */
export function ScheduleScreen({ initialDate }: { initialDate?: string }) {
  const { formatDate, formatLongDate } = useFormatters();
  const { hasSidebar } = useLayout();
  const today = getToday(useAccount().business.timeZone);
  const [selection, setSelection] = useState<ScheduleSelection>({
    view: "day",
    date: isCalendarDate(initialDate) ? initialDate : today,
    assigneeId: null,
  });

  function updateSelection(change: Partial<ScheduleSelection>) {
    setSelection((current) => ({ ...current, ...change }));
  }

  function getTitle(): string {
    const day = parseISO(selection.date);
    if (!hasSidebar) return format(day, isSameYear(day, parseISO(today)) ? "MMMM" : "MMM yyyy");
    if (selection.view !== "week") return formatLongDate(selection.date);
    const { fromDate, toDate } = getWeekRange(selection.date);
    return t("schedule.timeRange", { start: formatDate(fromDate), end: formatDate(toDate) });
  }

  return (
    <Screen isRoot title={getTitle()} actions={<ScheduleActions selection={selection} onSelect={updateSelection} />}>
      <ScheduleContent selection={selection} onSelect={updateSelection} />
    </Screen>
  );
}
