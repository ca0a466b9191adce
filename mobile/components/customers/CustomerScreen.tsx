import { router } from "expo-router";

import { CustomerMenu } from "@/components/customers/CustomerMenu";
import { CustomerOverview } from "@/components/customers/CustomerOverview";
import { TimelineRow } from "@/components/customers/TimelineRow";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryScreen } from "@/components/ui/QueryBoundary";
import { QueryList } from "@/components/ui/QueryList";
import { ActionBar, Screen } from "@/components/ui/Screen";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";
import { useCustomerQuery, useCustomerTimelineQuery } from "@/lib/queries/customers";

export function CustomerScreen({ customerId }: { customerId: string }) {
  const customerQuery = useCustomerQuery(customerId);
  const timelineQuery = useCustomerTimelineQuery(customerId);
  const canDispatch = useHasPermission("dispatch_jobs");
  const isHistoryUnavailable = timelineQuery.isPaused && !timelineQuery.data;

  const footer = (
    <ActionBar>
      {canDispatch && (
        <Button fill label={t("customers.newJob")} onPress={() => router.push(`/jobs/new?customerId=${customerId}`)} />
      )}
      <Button
        fill
        label={t("customers.newEstimate")}
        variant="primary"
        onPress={() => router.push(`/estimates/new?customerId=${customerId}`)}
      />
    </ActionBar>
  );

  return (
    <QueryScreen title={t("customers.customer")} query={customerQuery}>
      {(customer) => (
        <Screen title={customer.name} actions={<CustomerMenu customer={customer} />} footer={footer}>
          <QueryList
            query={isHistoryUnavailable ? { ...timelineQuery, data: [] } : timelineQuery}
            header={<CustomerOverview customer={customer} />}
            getSectionTitle={() => t("customers.history")}
            renderRow={(entry) => <TimelineRow entry={entry} />}
            emptyState={
              <EmptyState
                icon="time-outline"
                tone="neutral"
                title={t(isHistoryUnavailable ? "sync.history.title" : "customers.historyEmptyTitle")}
                message={t(isHistoryUnavailable ? "sync.history.message" : "customers.historyEmptyMessage")}
              />
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
