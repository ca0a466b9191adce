import { router } from "expo-router";

import { getCurrentRule } from "@/components/jobForm/jobForm";
import { useSeriesResumption } from "@/components/jobForm/useSeriesResumption";
import { UNSCHEDULED_SLOT, useMoveJob } from "@/components/schedule/useMoveJob";
import { useOverlapConfirmation } from "@/components/schedule/useOverlapConfirmation";
import type { MenuItem } from "@/components/ui/Menu";
import type { JobSummary } from "@/lib/api/schema.generated";
import { canTransitionJob } from "@/lib/domain/jobStatus";
import { isMovable } from "@/lib/domain/schedule";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";
import { useCancelJob, useRecurrenceWrites } from "@/lib/queries/jobPlanning";
import { requestConfirmation } from "@/lib/store/confirmation";
import { showToast } from "@/lib/store/toast";

const CONFIRMED_ACTIONS = {
  copy: { icon: "copy-outline", isDestructive: false },
  pause: { icon: "pause-outline", isDestructive: false },
  skip: { icon: "play-skip-forward-outline", isDestructive: true },
  end: { icon: "stop-outline", isDestructive: true },
  cancel: { icon: "close-circle-outline", isDestructive: true },
} satisfies Record<string, Partial<MenuItem>>;

/** The menu items that edit, reschedule, repeat or cancel `job`. Empty for a member who may not dispatch. */
export function useJobPlanningItems(job: JobSummary): (MenuItem | false)[] {
  const canDispatch = useHasPermission("dispatch_jobs");
  const moveJob = useMoveJob();
  const cancelJob = useCancelJob(job.id);
  const { setRecurrence, stopRecurrence } = useRecurrenceWrites(job.id);
  const resumeSeries = useSeriesResumption(job.id);
  const saveWithOverlapCheck = useOverlapConfirmation();
  if (!canDispatch) return [];

  const rule = getCurrentRule(job);
  const isEditable = job.status !== "cancelled";
  const isReschedulable = isMovable(job) && job.status !== "unscheduled";
  const editLabel = t(job.status === "unscheduled" ? "jobForm.schedule" : "jobForm.edit");

  /** `save` resolves with null if it saved nothing. */
  function createConfirmedItem(action: keyof typeof CONFIRMED_ACTIONS, save: () => Promise<object | null>): MenuItem {
    const { icon, isDestructive } = CONFIRMED_ACTIONS[action];
    const message = t(`jobForm.actions.${action}.message`, { name: job.customer.name });
    const leavesInvoice = job.invoiceId !== null && (action === "cancel" || action === "skip");

    async function confirmAndSave() {
      const isConfirmed = await requestConfirmation({
        title: t(`jobForm.actions.${action}.title`),
        message: leavesInvoice ? `${message} ${t("jobForm.invoiceRemains")}` : message,
        confirmLabel: t(`jobForm.actions.${action}.confirm`),
        cancelLabel: t("common.notNow"),
        isDestructive,
      });
      if (isConfirmed && (await save())) showToast(t(`jobForm.actions.${action}.done`));
    }
    const label = t(`jobForm.actions.${action}.label`);
    return { label, icon, isDestructive, needsConnection: true, onPress: confirmAndSave };
  }

  return [
    isEditable && {
      label: isReschedulable ? t("jobForm.menu.reschedule") : editLabel,
      icon: isMovable(job) ? "calendar-outline" : "create-outline",
      needsConnection: true,
      onPress: () => router.push(`/jobs/${job.id}/edit`),
    },
    isEditable &&
      !rule && {
        label: t("jobForm.menu.repeat"),
        icon: "repeat-outline",
        needsConnection: true,
        onPress: () => router.push(`/jobs/${job.id}/edit?field=repeat`),
      },
    isReschedulable && {
      label: t("jobForm.menu.unschedule"),
      icon: "file-tray-outline",
      needsConnection: true,
      onPress: () => moveJob(job, UNSCHEDULED_SLOT),
    },
    isEditable &&
      job.start !== null &&
      rule !== null &&
      createConfirmedItem("copy", () =>
        saveWithOverlapCheck((confirmOverlap) => setRecurrence({ recurrence: rule, confirmOverlap })),
      ),
    job.recurrence?.status === "active" && createConfirmedItem("pause", () => stopRecurrence("pause")),
    job.recurrence?.status === "paused" && {
      label: t("jobForm.menu.resume"),
      icon: "play-outline",
      needsConnection: true,
      onPress: resumeSeries,
    },
    canTransitionJob(job.status, "cancelled") && createConfirmedItem(rule ? "skip" : "cancel", cancelJob),
    rule !== null && createConfirmedItem("end", () => stopRecurrence("end")),
  ];
}
