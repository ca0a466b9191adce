import { router, useLocalSearchParams } from "expo-router";

import { JobRow } from "@/components/jobs/JobRow";
import { SearchButton } from "@/components/search/SearchButton";
import { Button } from "@/components/ui/Button";
import { ChoiceGroup } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import type { JobStatus } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";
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

const ALL_JOBS: FilterChoice = { value: "all", label: t("common.all"), filter: {} };
const FILTER_CHOICES: FilterChoice[] = [
  ALL_JOBS,
  createStatusChoice("unscheduled"),
  { value: "unfinished", label: t("schedule.jobList.unfinished"), filter: { unfinished: true } },
  ...(["scheduled", "en_route", "in_progress", "completed", "cancelled"] as const).map(createStatusChoice),
];

export function JobListScreen() {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  const choice = FILTER_CHOICES.find(({ value }) => value === filter) ?? ALL_JOBS;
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
              choices={FILTER_CHOICES}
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
