import { JobRow } from "@/components/jobs/JobRow";
import { useDayJobsQuery } from "@/components/today/useDayJobsQuery";
import { RowGroup } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { addCalendarDays, type CalendarDate } from "@/lib/domain/dates";
import { t } from "@/lib/i18n";

export function TomorrowSection({ today }: { today: CalendarDate }) {
  const { data: jobs } = useDayJobsQuery(addCalendarDays(today, 1));
  const firstJob = jobs?.find((job) => job.status === "scheduled");

  if (!firstJob) return null;
  return (
    <Section title={t("today.tomorrowSection")}>
      <RowGroup>
        <JobRow job={firstJob} />
      </RowGroup>
    </Section>
  );
}
