import { CustomerFormScreen } from "@/components/customers/CustomerFormScreen";
import { RequirePermission } from "@/components/navigation/RequirePermission";

export default function NewCustomerRoute() {
  return (
    <RequirePermission permission="manage_customers">
      <CustomerFormScreen />
    </RequirePermission>
  );
}
