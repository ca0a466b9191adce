import { formatBookedHours } from "@/components/schedule/labels";
import { DayJobRow } from "@/components/schedule/list/DayJobRow";
import { ReorderableDayList } from "@/components/schedule/list/ReorderableDayList";
import { openNewJobOn } from "@/components/schedule/openNewJob";
import { listJobs, type ScheduleSelection } from "@/components/schedule/selection";
import type { Workday } from "@/components/schedule/useScheduleQuery";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { toLoadedQuery } from "@/components/ui/QueryBoundary";
import { QueryList } from "@/components/ui/QueryList";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { useAccount, useHasPermission } from "@/lib/queries/account";
import type { ScheduledJob } from "@/lib/queries/schedule";

/** The day's jobs by assignee. A dispatcher who has selected one assignee can reorder them. */
export function DayList({ workdays, selection }: { workdays: Workday[]; selection: ScheduleSelection }) {
  const { timeZone } = useAccount().business;
  const { formatLongDate } = useFormatters();
  const canDispatch = useHasPermission("dispatch_jobs");
  const jobs = listJobs(workdays);
  const onlyWorkday = workdays.length === 1 ? workdays[0] : undefined;

  if (canDispatch && onlyWorkday && jobs.length > 0) {
    return <ReorderableDayList key={`${selection.date} ${onlyWorkday.assignee.id}`} workday={onlyWorkday} />;
  }

  function getSectionTitle(job: ScheduledJob): string {
    const assigneeWorkdays = workdays.filter(({ assignee }) => assignee.id === job.assigneeId);
    return joinDetails(assigneeWorkdays[0]?.assignee.name, formatBookedHours(assigneeWorkdays));
  }

  return (
    <QueryList
      query={toLoadedQuery(jobs)}
      header={canDispatch && jobs.length > 1 && <Text variant="secondary">{t("schedule.reorder.chooseAssignee")}</Text>}
      getSectionTitle={getSectionTitle}
      renderRow={(job) => <DayJobRow job={job} />}
      emptyState={
        <EmptyState
          icon="calendar-clear-outline"
          title={t("schedule.emptyDayTitle")}
          message={t("schedule.emptyDayMessage", { date: formatLongDate(selection.date) })}
        >
          {canDispatch && (
            <Button
              label={t("jobForm.new")}
              icon="add"
              variant="primary"
              onPress={() => openNewJobOn(selection, timeZone)}
            />
          )}
        </EmptyState>
      }
    />
  );
}
