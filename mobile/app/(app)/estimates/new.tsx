import { useLocalSearchParams } from "expo-router";

import { InitialCustomer } from "@/components/customers/InitialCustomer";
import { EstimateEditor } from "@/components/estimates/EstimateEditor";
import { t } from "@/lib/i18n";

export default function NewEstimateRoute() {
  const { customerId, addressId } = useLocalSearchParams<{ customerId?: string; addressId?: string }>();
  return (
    <InitialCustomer title={t("documents.estimates.new")} customerId={customerId} addressId={addressId}>
      {(selection) => <EstimateEditor selection={selection} />}
    </InitialCustomer>
  );
}
