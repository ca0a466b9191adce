import { CustomerListScreen } from "@/components/customers/CustomerListScreen";
import { CustomerScreen } from "@/components/customers/CustomerScreen";
import { SplitView } from "@/components/navigation/SplitView";
import { EmptyState } from "@/components/ui/EmptyState";
import { t } from "@/lib/i18n";

export default function CustomersRoute() {
  return (
    <SplitView<string>
      getPath={(customerId) => `/customers/${customerId}`}
      renderList={(selection) => <CustomerListScreen {...selection} />}
      renderDetail={(customerId) => <CustomerScreen customerId={customerId} />}
      emptyDetail={
        <EmptyState
          icon="person-outline"
          tone="neutral"
          title={t("customers.choose")}
          message={t("customers.historyEmptyMessage")}
        />
      }
    />
  );
}
