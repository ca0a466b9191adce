import { router } from "expo-router";

import { CustomerRow } from "@/components/customers/CustomerRow";
import { useCustomerSearch } from "@/components/customers/useCustomerSearch";
import type { ListSelection } from "@/components/navigation/SplitView";
import { Button } from "@/components/ui/Button";
import { EmptyState, NoResults } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { SearchInput } from "@/components/ui/SearchInput";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";

const openNewCustomer = () => router.push("/customers/new");

function NoCustomers() {
  const canAdd = useHasPermission("manage_customers");
  const canImport = useHasPermission("manage_settings");
  if (!canAdd) {
    return (
      <EmptyState
        icon="people-outline"
        title={t("customers.noneTitle")}
        message={t("customers.technicianEmptyMessage")}
      />
    );
  }
  return (
    <EmptyState icon="people-outline" title={t("customers.emptyTitle")} message={t("customers.emptyMessage")}>
      <Button label={t("customers.add")} icon="add" variant="primary" onPress={openNewCustomer} />
      {canImport && (
        <Button label={t("customers.import")} icon="document-outline" onPress={() => router.push("/settings/import")} />
      )}
    </EmptyState>
  );
}

export function CustomerListScreen({ selected, select }: ListSelection<string>) {
  const canAdd = useHasPermission("manage_customers");
  const { searchText, customersQuery, inputProps } = useCustomerSearch();
  const hasNoCustomers = !searchText && customersQuery.data?.length === 0 && !customersQuery.isPlaceholderData;

  return (
    <Screen
      isRoot
      title={t("navigation.customers")}
      actions={canAdd && <IconButton icon="add" label={t("customers.new")} onPress={openNewCustomer} />}
    >
      {hasNoCustomers ? (
        <ScrollContent query={customersQuery}>
          <NoCustomers />
        </ScrollContent>
      ) : (
        <QueryList
          query={customersQuery}
          header={<SearchInput {...inputProps} />}
          emptyState={<NoResults query={searchText} />}
          renderRow={(customer) => (
            <CustomerRow
              customer={customer}
              hasChevron
              isSelected={customer.id === selected}
              onPress={() => select(customer.id)}
            />
          )}
        />
      )}
    </Screen>
  );
}
