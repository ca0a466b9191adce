import { useState } from "react";
import { reorderItems } from "react-native-reorderable-list";

import { useBatchMove } from "@/components/schedule/useBatchMove";
import { rescheduleInOrder } from "@/lib/domain/schedule";
import { t } from "@/lib/i18n";
import type { ScheduledJob } from "@/lib/queries/schedule";
import { dismissToast } from "@/lib/store/toast";

/** `savedJobs` in the order of `draftIds`, with new starts. A draft for another set of jobs is ignored. */
function applyDraft(savedJobs: ScheduledJob[], draftIds: string[]): ScheduledJob[] {
  const draftJobs = draftIds.flatMap((id) => savedJobs.filter((job) => job.id === id));
  const isReordered = draftJobs.length === savedJobs.length && draftJobs.some((job, index) => job !== savedJobs[index]);
  return isReordered ? rescheduleInOrder(draftJobs) : savedJobs;
}

/** Holds a new order for `savedJobs`, and the times that follow from it, until the user saves or discards it. */
export function useReorderDraft(savedJobs: ScheduledJob[]) {
  const [draftIds, setDraftIds] = useState<string[]>([]);
  const { saveStarts, offerUndo } = useBatchMove();
  const jobs = applyDraft(savedJobs, draftIds);
  const discardDraft = () => setDraftIds([]);

  /** The saved version of `job`, if the draft changes its start. */
  function findOriginalJob(job: ScheduledJob): ScheduledJob | undefined {
    return savedJobs.find(({ id, start }) => id === job.id && Date.parse(start) !== Date.parse(job.start));
  }

  function moveItem(fromIndex: number, toIndex: number) {
    // The Undo of an earlier move would otherwise cover the draft's Save button.
    dismissToast();
    setDraftIds(reorderItems(jobs, fromIndex, toIndex).map(({ id }) => id));
  }

  async function saveDraft() {
    if (!(await saveStarts(jobs.filter(findOriginalJob)))) return;
    const originalJobs = jobs.flatMap((job) => findOriginalJob(job) ?? []);
    discardDraft();
    offerUndo(t("schedule.reorder.done"), originalJobs);
  }

  return { jobs, hasDraft: jobs !== savedJobs, findOriginalJob, moveItem, saveDraft, discardDraft };
}
