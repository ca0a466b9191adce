import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { router } from "expo-router";
import type { ComponentProps } from "react";
import { View } from "react-native";
import { useDebounce } from "use-debounce";

import { useInvoiceCreation } from "@/components/jobs/useInvoiceCreation";
import { useOnMyWay } from "@/components/jobs/useOnMyWay";
import { Button } from "@/components/ui/Button";
import { ActionBar } from "@/components/ui/Screen";
import type { JobDetail, JobStatus } from "@/lib/api/schema.generated";
import { canInvoiceJob, needsCheckout } from "@/lib/domain/jobBilling";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";
import { queueJobStatus } from "@/lib/queries/jobWrites";

const DOUBLE_TAP_INTERVAL_MS = 400;

type FooterAction = ComponentProps<typeof Button>;

interface JobFooterProps {
  job: JobDetail;
  onCheckout: () => void;
}

/** The buttons for each status. The last one is the next step. */
function useFooterActions({ job, onCheckout }: JobFooterProps): Record<JobStatus, (FooterAction | false)[]> {
  const isOnline = useIsOnline();
  const { isCompact } = useLayout();
  const canDispatch = useHasPermission("dispatch_jobs");
  const notifyCustomer = useOnMyWay(job.id);
  const createInvoice = useInvoiceCreation(job.id);

  async function completeJob() {
    await queueJobStatus(job, "completed");
    void notificationAsync(NotificationFeedbackType.Success);
    if (isOnline && needsCheckout(job)) onCheckout();
  }

  const actions = {
    schedule: {
      label: t("jobs.schedule"),
      icon: "calendar-outline",
      needsConnection: true,
      onPress: () => router.push(`/jobs/${job.id}/edit`),
    },
    onMyWay: {
      label: t("jobs.onMyWay.action"),
      icon: "chatbubble-outline",
      needsConnection: true,
      onPress: () => notifyCustomer(),
    },
    start: { label: t("jobs.start"), icon: "play-outline", onPress: () => queueJobStatus(job, "in_progress") },
    sign: {
      label: t(isCompact ? "jobs.signatures.captureShort" : "jobs.signatures.capture"),
      icon: "create-outline",
      onPress: () => router.push(`/jobs/${job.id}/signature`),
    },
    complete: { label: t("jobs.complete"), icon: "checkmark", onPress: completeJob },
    addItems: {
      label: t("jobs.work.add"),
      icon: "add",
      needsConnection: true,
      onPress: () => router.push(`/jobs/${job.id}/items`),
    },
    invoice: { label: t("jobs.createInvoice"), icon: "receipt-outline", needsConnection: true, onPress: createInvoice },
    checkout: { label: t("jobs.getPaid"), icon: "cash-outline", needsConnection: true, onPress: onCheckout },
    close: { label: t("common.states.goToToday"), onPress: () => router.dismissTo("/") },
  } satisfies Record<string, FooterAction>;
  const invoiceAction = canInvoiceJob(job) && (job.lineItems.length > 0 ? actions.invoice : actions.addItems);

  return {
    unscheduled: [invoiceAction, actions.start, canDispatch && actions.schedule],
    scheduled: [actions.start, actions.onMyWay],
    en_route: [actions.start],
    in_progress: [actions.sign, actions.complete],
    completed: [
      job.signatures.length === 0 && actions.sign,
      invoiceAction,
      needsCheckout(job) ? actions.checkout : actions.close,
    ],
    cancelled: [actions.close],
  };
}

export function JobFooter(props: JobFooterProps) {
  // A status cannot be undone, so the second half of a double tap on Start must not land on Complete.
  const [shownStatus] = useDebounce(props.job.status, DOUBLE_TAP_INTERVAL_MS);
  const actions = useFooterActions(props)[shownStatus].filter((action) => action !== false);
  return (
    <View style={{ pointerEvents: shownStatus === props.job.status ? "auto" : "none" }}>
      <ActionBar>
        {actions.map((action) => (
          <Button key={action.label} fill variant={action === actions.at(-1) ? "primary" : "secondary"} {...action} />
        ))}
      </ActionBar>
    </View>
  );
}
