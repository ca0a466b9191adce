import { useLocalSearchParams } from "expo-router";

import { CancelledJobScreen } from "@/components/jobForm/CancelledJobScreen";
import { EditJobScreen } from "@/components/jobForm/EditJobScreen";
import { JobLoader } from "@/components/jobs/JobLoader";
import { RequirePermission } from "@/components/navigation/RequirePermission";
import { t } from "@/lib/i18n";

export default function EditJobRoute() {
  const { field } = useLocalSearchParams<{ field?: "repeat" }>();
  return (
    <RequirePermission permission="dispatch_jobs">
      <JobLoader title={t("jobForm.edit")}>
        {(job) =>
          job.status === "cancelled" ? (
            <CancelledJobScreen />
          ) : (
            <EditJobScreen job={job} opensRepeat={field === "repeat"} />
          )
        }
      </JobLoader>
    </RequirePermission>
  );
}
