import { NotificationBell } from "@/components/notifications/NotificationBell";
import { SearchButton } from "@/components/search/SearchButton";
import { AddButton, AddButtonSpacer } from "@/components/today/AddButton";
import { TodayAgenda } from "@/components/today/TodayAgenda";
import { useDayJobsQuery } from "@/components/today/useDayJobsQuery";
import { useEarlyJobs } from "@/components/today/useEarlyJobs";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { useNow } from "@/lib/hooks/useNow";
import { t } from "@/lib/i18n";

export function TodayScreen() {
  const today = useFormatters().toBusinessDate(useNow());
  const jobsQuery = useDayJobsQuery(today);
  const earlyJobs = useEarlyJobs(today);
  return (
    <Screen
      isRoot
      title={t("navigation.today")}
      actions={
        <>
          <SearchButton />
          <NotificationBell />
        </>
      }
    >
      <QueryBoundary query={jobsQuery}>
        {(jobs) => (
          <ScrollContent query={jobsQuery}>
            <TodayAgenda today={today} jobs={[...jobs, ...earlyJobs]} />
            <AddButtonSpacer />
          </ScrollContent>
        )}
      </QueryBoundary>
      <AddButton />
    </Screen>
  );
}
