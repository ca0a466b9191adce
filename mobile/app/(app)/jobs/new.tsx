import { useLocalSearchParams } from "expo-router";

import { InitialCustomer } from "@/components/customers/InitialCustomer";
import { NewJobScreen } from "@/components/jobForm/NewJobScreen";
import { RequirePermission } from "@/components/navigation/RequirePermission";
import { t } from "@/lib/i18n";

export default function NewJobRoute() {
  const { customerId, start, assigneeId } = useLocalSearchParams<{
    customerId?: string;
    start?: string;
    assigneeId?: string;
  }>();
  return (
    <RequirePermission permission="dispatch_jobs">
      <InitialCustomer title={t("jobForm.new")} customerId={customerId}>
        {(selection) => <NewJobScreen selection={selection} start={start} assigneeId={assigneeId} />}
      </InitialCustomer>
    </RequirePermission>
  );
}
