import type { ReactNode } from "react";

import type { CustomerSelection } from "@/components/customers/CustomerPicker";
import { QueryScreen } from "@/components/ui/QueryBoundary";
import { useCustomerQuery } from "@/lib/queries/customers";

interface InitialCustomerProps {
  title: string;
  customerId?: string;
  addressId?: string;
  children: (selection: CustomerSelection | null) => ReactNode;
}

function LoadedCustomer({ title, customerId, addressId, children }: InitialCustomerProps & { customerId: string }) {
  return (
    <QueryScreen title={title} query={useCustomerQuery(customerId)}>
      {(customer) =>
        children({
          customer,
          address: customer.addresses.find(({ id }) => id === addressId) ?? customer.addresses[0] ?? null,
        })
      }
    </QueryScreen>
  );
}

/** Loads the customer that a route's parameters name, for an editor to start with. */
export function InitialCustomer({ customerId, ...props }: InitialCustomerProps) {
  return customerId ? <LoadedCustomer customerId={customerId} {...props} /> : props.children(null);
}
