import { useSeriesResumption } from "@/components/jobForm/useSeriesResumption";
import { Banner } from "@/components/ui/Banner";
import type { JobSummary } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";

/** Renders nothing unless the job's recurrence is paused and the member may resume it. */
export function PausedSeriesBanner({ job }: { job: JobSummary }) {
  const canDispatch = useHasPermission("dispatch_jobs");
  const resumeSeries = useSeriesResumption(job.id);
  if (!canDispatch || job.recurrence?.status !== "paused") return null;

  const action = { label: t("jobs.resume"), needsConnection: true, onPress: resumeSeries };
  return <Banner tone="warning" icon="pause-outline" message={t("jobs.pausedNotice")} action={action} />;
}
