import { useLocalSearchParams } from "expo-router";

import { InitialCustomer } from "@/components/customers/InitialCustomer";
import { InvoiceEditor } from "@/components/invoices/InvoiceEditor";
import { RequirePermission } from "@/components/navigation/RequirePermission";
import { t } from "@/lib/i18n";

export default function NewInvoiceRoute() {
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
  return (
    <RequirePermission permission="manage_billing">
      <InitialCustomer title={t("documents.invoices.new")} customerId={customerId}>
        {(selection) => <InvoiceEditor selection={selection} />}
      </InitialCustomer>
    </RequirePermission>
  );
}
