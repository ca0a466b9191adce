import { useLocalSearchParams } from "expo-router";

import { CancelledJobScreen } from "@/components/jobForm/CancelledJobScreen";
import { EditJobScreen } from "@/components/jobForm/EditJobScreen";
import { RequirePermission } from "@/components/navigation/RequirePermission";
import { QueryScreen } from "@/components/ui/QueryBoundary";
import { t } from "@/lib/i18n";
import { useJobQuery } from "@/lib/queries/jobs";

export default function EditJobRoute() {
  const { jobId, field } = useLocalSearchParams<{ jobId: string; field?: "repeat" }>();
  return (
    <RequirePermission permission="dispatch_jobs">
      <QueryScreen title={t("jobForm.edit")} query={useJobQuery(jobId)}>
        {(job) =>
          job.status === "cancelled" ? (
            <CancelledJobScreen />
          ) : (
            <EditJobScreen job={job} opensRepeat={field === "repeat"} />
          )
        }
      </QueryScreen>
    </RequirePermission>
  );
}
