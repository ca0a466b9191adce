import { router } from "expo-router";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Row } from "@/components/ui/Flex";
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
        <Row gap="sm" wrap>
          <Button fill label={t("customers.newJob")} onPress={() => router.push("/jobs/new")} />
          <Button fill label={t("customers.newEstimate")} onPress={() => router.push("/estimates/new")} />
        </Row>
      ) : (
        <Button label={t("today.openSchedule")} icon="calendar-outline" onPress={() => router.navigate("/schedule")} />
      )}
    </EmptyState>
  );
}
