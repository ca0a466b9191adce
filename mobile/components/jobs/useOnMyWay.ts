import { openComposerIfNeeded } from "@/components/messages/composer";
import { t } from "@/lib/i18n";
import { useSendOnMyWay } from "@/lib/queries/jobActions";
import { showToast } from "@/lib/store/toast";

/** Returns the function that sets the job en route, texts its customer and reports the outcome. */
export function useOnMyWay(jobId: string): (arrivalMinutes?: number) => Promise<void> {
  const sendOnMyWay = useSendOnMyWay(jobId);

  return async (arrivalMinutes) => {
    const job = await sendOnMyWay({ arrivalMinutes });
    const { name: customer, phone } = job.customer;
    if (job.messages[0]?.status === "failed") {
      showToast(t(phone ? "jobs.onMyWay.failed" : "jobs.onMyWay.noPhone", { customer }), { isError: true });
    } else if (!(await openComposerIfNeeded(job))) {
      showToast(t("jobs.onMyWay.sent", { customer }));
    }
  };
}
