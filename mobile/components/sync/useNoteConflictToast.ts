import { router } from "expo-router";
import { useEffect } from "react";

import type { JobDetail } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useConflictedJob } from "@/lib/offline/noteConflicts";
import { showToast } from "@/lib/store/toast";

function showConflictToast({ id, customer }: JobDetail): void {
  showToast(t("sync.conflict.toast", { customer: customer.name }), {
    isError: true,
    action: { label: t("today.openJob"), onPress: () => router.navigate(`/jobs/${id}`) },
  });
}

/** Notes often sync after the member has left the job, whose screen holds the conflict notice. */
export function useNoteConflictToast(): void {
  useEffect(() => useConflictedJob.subscribe(({ job }) => job && showConflictToast(job)), []);
}
