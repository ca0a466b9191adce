import { useLocalSearchParams } from "expo-router";

import { CustomerFormScreen } from "@/components/customers/CustomerFormScreen";
import { RequirePermission } from "@/components/navigation/RequirePermission";
import { QueryScreen } from "@/components/ui/QueryBoundary";
import { t } from "@/lib/i18n";
import { useCustomerQuery } from "@/lib/queries/customers";

export default function EditCustomerRoute() {
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  const customerQuery = useCustomerQuery(customerId);
  return (
    <RequirePermission permission="manage_customers">
      <QueryScreen title={t("customers.edit")} query={customerQuery}>
        {(customer) => <CustomerFormScreen customer={customer} />}
      </QueryScreen>
    </RequirePermission>
  );
}
