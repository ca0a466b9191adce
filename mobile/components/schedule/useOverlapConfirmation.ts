import { hasErrorCode } from "@/lib/api/errors";
import { getEndMs } from "@/lib/domain/schedule";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import type { ScheduledJob } from "@/lib/queries/schedule";
import { requestConfirmation } from "@/lib/store/confirmation";

const MAX_NAMED_JOBS = 3;

/**
 * Returns a function that runs `save`. If the server reports an overlap, it names the other jobs and asks before
 * running `save` again with `confirmOverlap`. It resolves with null if the user declines.
 */
export function useOverlapConfirmation() {
  const { formatDateTime, formatTime } = useFormatters();

  function describeJob(job: ScheduledJob): string {
    const times = { start: formatDateTime(job.start), end: formatTime(getEndMs(job)) };
    return t("schedule.overlap.job", { customer: job.customer.name, title: job.title, ...times });
  }

  function confirmOverlap(jobs: ScheduledJob[]): Promise<boolean> {
    const paragraphs = jobs.slice(0, MAX_NAMED_JOBS).map(describeJob);
    const unnamedCount = jobs.length - paragraphs.length;
    if (unnamedCount > 0) paragraphs.push(t("schedule.overlap.more", { count: unnamedCount }));
    return requestConfirmation({
      title: t("schedule.overlap.title"),
      message: paragraphs.join("\n\n"),
      confirmLabel: t("schedule.overlap.confirm"),
    });
  }

  return async function saveWithOverlapCheck<T>(save: (confirmOverlap: boolean) => Promise<T>): Promise<T | null> {
    try {
      return await save(false);
    } catch (error) {
      if (!hasErrorCode(error, "job_overlap")) throw error;
      return (await confirmOverlap(error.details.jobs as ScheduledJob[])) ? save(true) : null;
    }
  };
}
