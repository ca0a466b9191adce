import { NewBookingsRow } from "@/components/bookings/NewBookingsRow";
import { AttentionSection } from "@/components/today/AttentionSection";
import { JobCard } from "@/components/today/JobCard";
import { NextJobPanel } from "@/components/today/NextJobPanel";
import { NoJobsToday } from "@/components/today/NoJobsToday";
import { TomorrowSection } from "@/components/today/TomorrowSection";
import { Banner } from "@/components/ui/Banner";
import { Column } from "@/components/ui/Flex";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { UnbilledRow } from "@/components/unbilled/UnbilledRow";
import type { JobSummary } from "@/lib/api/schema.generated";
import { buildAgenda } from "@/lib/domain/agenda";
import type { CalendarDate } from "@/lib/domain/dates";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { formatDuration, joinDetails } from "@/lib/i18n/formatters";
import { useHasPermission } from "@/lib/queries/account";

function JobSection({ title, jobs }: { title: string; jobs: JobSummary[] }) {
  if (jobs.length === 0) return null;
  return (
    <Section title={title}>
      {jobs.map((job) => (
        <JobCard key={job.id} job={job} />
      ))}
    </Section>
  );
}

export function TodayAgenda({ today, jobs }: { today: CalendarDate; jobs: JobSummary[] }) {
  const { formatLongDate } = useFormatters();
  const canViewAllWork = useHasPermission("view_all_work");
  const { nextJob, laterJobs, completedJobs, jobCount, bookedMinutes } = buildAgenda(jobs);

  return (
    <>
      <Column>
        <Text variant="title" role="heading">
          {formatLongDate(today)}
        </Text>
        <Text variant="secondary">
          {joinDetails(
            t("today.jobCount", { count: jobCount }),
            completedJobs.length > 0 && t("today.completedCount", { count: completedJobs.length }),
            jobCount > 0 && t("today.booked", { duration: formatDuration(bookedMinutes) }),
          )}
        </Text>
      </Column>
      {nextJob && <NextJobPanel key={nextJob.id} job={nextJob} />}
      {!nextJob && jobCount > 0 && <Banner tone="success" icon="checkmark-done" message={t("today.allCompleted")} />}
      {jobCount === 0 && <NoJobsToday />}
      <NewBookingsRow />
      <JobSection title={t("today.laterSection")} jobs={laterJobs} />
      {!nextJob && <TomorrowSection today={today} />}
      {canViewAllWork && <AttentionSection />}
      <UnbilledRow />
      <JobSection title={t("today.completedSection")} jobs={completedJobs} />
    </>
  );
}
