import { router } from "expo-router";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";

export function NoJobsToday() {
  const canDispatch = useHasPermission("dispatch_jobs");
  return (
    <EmptyState
      icon="sunny-outline"
      title={t("today.emptyTitle")}
      message={t(canDispatch ? "today.emptyMessage" : "today.technicianEmptyMessage")}
    >
      {canDispatch ? (
        <>
          <Button label={t("customers.newJob")} icon="calendar-outline" onPress={() => router.push("/jobs/new")} />
          <Button
            label={t("customers.newEstimate")}
            icon="document-text-outline"
            onPress={() => router.push("/estimates/new")}
          />
        </>
      ) : (
        <Button label={t("today.openSchedule")} icon="calendar-outline" onPress={() => router.navigate("/schedule")} />
      )}
    </EmptyState>
  );
}
