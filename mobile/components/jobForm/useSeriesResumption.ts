import { useOverlapConfirmation } from "@/components/schedule/useOverlapConfirmation";
import { t } from "@/lib/i18n";
import { useRecurrenceWrites } from "@/lib/queries/jobPlanning";
import { showToast } from "@/lib/store/toast";

/** Returns the function that resumes the job's paused recurrence. */
export function useSeriesResumption(jobId: string): () => Promise<void> {
  const { resumeRecurrence } = useRecurrenceWrites(jobId);
  const saveWithOverlapCheck = useOverlapConfirmation();
  return async () => {
    if (await saveWithOverlapCheck(resumeRecurrence)) showToast(t("jobForm.menu.resumed"));
  };
}
