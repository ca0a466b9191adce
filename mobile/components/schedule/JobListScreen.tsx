import { router, useLocalSearchParams } from "expo-router";

import { JobRow } from "@/components/jobs/JobRow";
import { SearchButton } from "@/components/search/SearchButton";
import { Button } from "@/components/ui/Button";
import { ChoiceGroup } from "@/components/ui/ChoiceGroup";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import type { JobStatus } from "@/lib/api/schema.generated";
import { type CalendarDate, getToday } from "@/lib/domain/dates";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { useAccount, useHasPermission } from "@/lib/queries/account";
import { type JobFilter, useJobListQuery } from "@/lib/queries/jobs";

interface FilterChoice {
  /** The route's `filter` parameter. */
  value: string;
  label: string;
  filter: JobFilter;
}

function createStatusChoice(status: JobStatus): FilterChoice {
  return { value: status, label: t(`statuses.job.${status}`), filter: { status: [status] } };
}

const ALL_JOBS: FilterChoice = { value: "all", label: t("common.all"), filter: { omitLaterOccurrences: true } };

function listFilterChoices(today: CalendarDate): FilterChoice[] {
  return [
    ALL_JOBS,
    createStatusChoice("unscheduled"),
    { value: "unfinished", label: t("schedule.jobList.unfinished"), filter: { unfinished: true } },
    // `fromDate` puts the list in start order. Earlier scheduled jobs are the unfinished ones.
    { ...createStatusChoice("scheduled"), filter: { status: ["scheduled"], fromDate: today } },
    ...(["en_route", "in_progress", "completed", "cancelled"] as const).map(createStatusChoice),
    { value: "paused", label: t("schedule.jobList.paused"), filter: { paused: true } },
  ];
}

export function JobListScreen() {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  const { hasSidebar } = useLayout();
  const choices = listFilterChoices(getToday(useAccount().business.timeZone));
  const choice = choices.find(({ value }) => value === filter) ?? ALL_JOBS;
  const jobsQuery = useJobListQuery(choice.filter);
  const canDispatch = useHasPermission("dispatch_jobs");
  const hasNoJobs = choice === ALL_JOBS && jobsQuery.data?.length === 0;
  const openNewJob = () => router.push("/jobs/new");

  const emptyState = hasNoJobs ? (
    <EmptyState
      icon="construct-outline"
      title={t("schedule.jobList.emptyTitle")}
      message={t("schedule.jobList.emptyMessage")}
    >
      {canDispatch && <Button label={t("jobForm.new")} icon="add" variant="primary" onPress={openNewJob} />}
    </EmptyState>
  ) : (
    <EmptyState
      icon="checkmark-done-outline"
      tone="neutral"
      title={t("schedule.jobList.noMatchesTitle")}
      message={t("schedule.jobList.noMatchesMessage")}
    />
  );

  return (
    <Screen
      title={t("navigation.jobs")}
      isRoot={hasSidebar}
      actions={
        <>
          <SearchButton />
          {canDispatch && <IconButton icon="add" label={t("jobForm.new")} onPress={openNewJob} />}
        </>
      }
    >
      <QueryList
        query={jobsQuery}
        header={
          !hasNoJobs && (
            <ChoiceGroup
              layout="scroll"
              choices={choices}
              value={choice.value}
              onChange={(value) => router.setParams({ filter: value })}
            />
          )
        }
        emptyState={emptyState}
        renderRow={(job) => <JobRow job={job} />}
      />
    </Screen>
  );
}
