import { useOverlapConfirmation } from "@/components/schedule/useOverlapConfirmation";
import type { JobSummary } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { saveOptimistically, useRescheduleJobs } from "@/lib/queries/schedule";
import { showToast } from "@/lib/store/toast";

/** Changes the starts of several jobs in one transaction. */
export function useBatchMove() {
  const rescheduleJobs = useRescheduleJobs();
  const saveWithOverlapCheck = useOverlapConfirmation();

  /** Saves the `start` of each job. Resolves with null if the user declines an overlap. */
  function saveStarts(jobs: JobSummary[]) {
    const moves = jobs.flatMap(({ id, start }) => (start ? [{ jobId: id, start }] : []));
    return saveOptimistically(jobs, () =>
      saveWithOverlapCheck((confirmOverlap) => rescheduleJobs({ moves, confirmOverlap })),
    );
  }

  async function restoreStarts(originalJobs: JobSummary[]) {
    if (await saveStarts(originalJobs)) showToast(t("schedule.movedBack"));
  }

  function offerUndo(message: string, originalJobs: JobSummary[]) {
    showToast(message, { action: { label: t("schedule.undo"), onPress: () => restoreStarts(originalJobs) } });
  }

  return { saveStarts, offerUndo };
}
