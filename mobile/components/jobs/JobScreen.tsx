import { CheckoutSheet } from "@/components/checkout/CheckoutSheet";
import { JobBilling } from "@/components/jobs/JobBilling";
import { JobFooter } from "@/components/jobs/JobFooter";
import { JobMenu } from "@/components/jobs/JobMenu";
import { JobMessages } from "@/components/jobs/JobMessages";
import { JobNotes } from "@/components/jobs/JobNotes";
import { JobOverview } from "@/components/jobs/JobOverview";
import { JobPaymentNotice } from "@/components/jobs/JobPaymentNotice";
import { JobProgress } from "@/components/jobs/JobProgress";
import { JobSignatures } from "@/components/jobs/JobSignatures";
import { JobWork } from "@/components/jobs/JobWork";
import { PausedSeriesBanner } from "@/components/jobs/PausedSeriesBanner";
import { JobPhotos } from "@/components/jobs/photos/JobPhotos";
import { JobSyncNotices } from "@/components/sync/JobSyncNotices";
import { PendingLabel } from "@/components/sync/PendingLabel";
import { QueryScreen } from "@/components/ui/QueryBoundary";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { t } from "@/lib/i18n";
import { useJobQuery } from "@/lib/queries/jobs";

export function JobScreen({ jobId }: { jobId: string }) {
  const jobQuery = useJobQuery(jobId);
  const checkout = useDisclosure();
  // Messages move up while the newest one has failed.
  const hasFailedMessage = jobQuery.data?.messages[0]?.status === "failed";

  return (
    <QueryScreen title={t("jobs.job")} query={jobQuery}>
      {(job) => (
        <Screen
          title={job.title}
          actions={<JobMenu job={job} />}
          footer={<JobFooter job={job} onCheckout={checkout.open} />}
        >
          <ScrollContent query={jobQuery}>
            <JobSyncNotices job={job} />
            <JobProgress job={job} />
            <PendingLabel jobId={job.id} kind="status" />
            <PausedSeriesBanner job={job} />
            {job.invoice && job.invoice.balanceMinor > 0 && <JobPaymentNotice invoiceId={job.invoice.id} />}
            <JobOverview job={job} />
            {hasFailedMessage && <JobMessages messages={job.messages} />}
            <JobWork job={job} />
            <JobBilling job={job} />
            <JobNotes job={job} />
            <JobPhotos job={job} />
            <JobSignatures job={job} />
            {!hasFailedMessage && <JobMessages messages={job.messages} />}
          </ScrollContent>
          {checkout.isOpen && <CheckoutSheet job={job} onClose={checkout.close} />}
        </Screen>
      )}
    </QueryScreen>
  );
}
