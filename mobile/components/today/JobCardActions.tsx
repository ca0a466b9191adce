import { router } from "expo-router";

import { navigateToAddress } from "@/components/customers/contactLinks";
import { useOnMyWay } from "@/components/jobs/useOnMyWay";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import type { JobSummary } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";

export function JobCardActions({ job, isOnPanel }: { job: JobSummary; isOnPanel?: boolean }) {
  const { id, address, status } = job;
  const notifyCustomer = useOnMyWay(id);
  const mainVariant = isOnPanel ? "primary" : "subtle";
  return (
    <Row gap="sm" align="stretch" wrap>
      {address && (
        <Button
          fill
          label={t("customers.navigate")}
          icon="navigate-outline"
          variant={isOnPanel ? "onPanel" : "subtle"}
          onPress={() => navigateToAddress(address)}
        />
      )}
      {status === "scheduled" ? (
        <Button
          fill
          label={t("jobs.onMyWay.action")}
          icon="chatbubble-outline"
          variant={mainVariant}
          needsConnection
          onPress={() => notifyCustomer()}
        />
      ) : (
        <Button
          fill
          label={t("today.openJob")}
          icon="clipboard-outline"
          variant={mainVariant}
          onPress={() => router.push(`/jobs/${id}`)}
        />
      )}
    </Row>
  );
}
