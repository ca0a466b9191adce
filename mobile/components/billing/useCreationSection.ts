import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { countDaysBetween, getToday } from "@/lib/domain/dates";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";

const RECENT_DAY_COUNT = 7;

/** Returns the function that files a document under "Last 7 days" or its month. */
export function useCreationSection(): (document: { createdAt: string }) => string {
  const { toBusinessDate } = useFormatters();
  const today = getToday(useAccount().business.timeZone);
  return ({ createdAt }) => {
    const date = toBusinessDate(createdAt);
    return countDaysBetween(date, today) < RECENT_DAY_COUNT
      ? t("billing.thisWeek")
      : format(parseISO(date), "MMMM yyyy");
  };
}
