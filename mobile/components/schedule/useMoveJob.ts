import { useOverlapConfirmation } from "@/components/schedule/useOverlapConfirmation";
import type { JobSummary } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { saveOptimistically, useSetJobSlot } from "@/lib/queries/schedule";
import { showToast } from "@/lib/store/toast";

export type Slot = Pick<JobSummary, "assigneeId" | "start">;

export const UNSCHEDULED_SLOT: Slot = { assigneeId: null, start: null };

/** Returns a function that shows a job in its new slot at once, saves it, and offers Undo. */
export function useMoveJob() {
  const { formatDateTime } = useFormatters();
  const setJobSlot = useSetJobSlot();
  const saveWithOverlapCheck = useOverlapConfirmation();

  function saveSlot(job: JobSummary, { assigneeId, start }: Slot) {
    const status = assigneeId && start ? "scheduled" : "unscheduled";
    return saveOptimistically([{ ...job, assigneeId, start, status }], () =>
      saveWithOverlapCheck((confirmOverlap) => setJobSlot({ id: job.id, assigneeId, start, confirmOverlap })),
    );
  }

  async function restoreSlot(originalJob: JobSummary) {
    if (await saveSlot(originalJob, originalJob)) showToast(t("schedule.movedBack"));
  }

  return async function moveJob(job: JobSummary, slot: Slot): Promise<void> {
    const savedJob = await saveSlot(job, slot);
    if (!savedJob) return;
    const newAssigneeName = slot.assigneeId !== job.assigneeId && savedJob.assignee?.name;
    const message = slot.start
      ? t("schedule.moved", { slot: joinDetails(formatDateTime(slot.start), newAssigneeName) })
      : t("schedule.unscheduled.done");
    showToast(message, { action: { label: t("schedule.undo"), onPress: () => restoreSlot(job) } });
  };
}
