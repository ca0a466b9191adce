import { useState } from "react";

import { CustomerRow } from "@/components/customers/CustomerRow";
import { NewCustomerSheet } from "@/components/customers/NewCustomerSheet";
import { useCustomerSearch } from "@/components/customers/useCustomerSearch";
import { OptionSheet } from "@/components/forms/OptionSheet";
import { Button } from "@/components/ui/Button";
import { EmptyState, NoResults } from "@/components/ui/EmptyState";
import { QueryList } from "@/components/ui/QueryList";
import { SearchInput } from "@/components/ui/SearchInput";
import { Sheet } from "@/components/ui/Sheet";
import type { AddressDetail, CustomerContact, CustomerSummary } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";
import { useSaveCustomer } from "@/lib/queries/customers";

/** Who the work is for, and where. An estimate, job or invoice from the API has this shape too. */
export interface CustomerSelection {
  customer: CustomerContact;
  address: AddressDetail | null;
}

function NoCustomersToPick() {
  const message = t(
    useHasPermission("manage_customers") ? "customers.pickerEmptyMessage" : "customers.technicianEmptyMessage",
  );
  return <EmptyState icon="people-outline" tone="neutral" title={t("customers.noneTitle")} message={message} />;
}

interface CustomerSearchListProps {
  onPick: (customer: CustomerSummary) => void;
  onAdd?: (name: string) => void;
}

export function CustomerSearchList({ onPick, onAdd }: CustomerSearchListProps) {
  const { searchText, customersQuery, inputProps } = useCustomerSearch();
  return (
    <QueryList
      query={customersQuery}
      header={
        <>
          <SearchInput {...inputProps} />
          {onAdd && (
            <Button
              label={t("customers.new")}
              icon="person-add-outline"
              variant="subtle"
              needsConnection
              onPress={() => onAdd(inputProps.value)}
            />
          )}
        </>
      }
      emptyState={searchText ? <NoResults query={searchText} /> : <NoCustomersToPick />}
      renderRow={(customer) => <CustomerRow customer={customer} onPress={() => onPick(customer)} />}
    />
  );
}

interface CustomerPickerProps {
  onSelect: (selection: CustomerSelection) => void;
  onClose: () => void;
}

/** Finds or adds a customer, then asks for the address if they have several. */
export function CustomerPicker({ onSelect, onClose }: CustomerPickerProps) {
  const canAdd = useHasPermission("manage_customers");
  const createCustomer = useSaveCustomer();
  const [newCustomerName, setNewCustomerName] = useState<string>();
  const [pickedCustomer, setPickedCustomer] = useState<CustomerSummary>();

  function selectAddress(customer: CustomerSummary, addressIndex: number) {
    onSelect({ customer, address: customer.addresses[addressIndex] ?? null });
    onClose();
  }

  function pickCustomer(customer: CustomerSummary) {
    if (customer.addresses.length > 1) setPickedCustomer(customer);
    else selectAddress(customer, 0);
  }

  if (newCustomerName !== undefined) {
    return (
      <NewCustomerSheet
        initialName={newCustomerName}
        onSubmit={async (input) => pickCustomer(await createCustomer(input))}
        onClose={() => setNewCustomerName(undefined)}
      />
    );
  }
  if (pickedCustomer) {
    return (
      <OptionSheet
        title={t("customers.chooseAddress")}
        options={pickedCustomer.addresses.map((address, index) => ({ value: index, label: address.line }))}
        onSelect={(addressIndex) => selectAddress(pickedCustomer, addressIndex)}
        onClose={() => setPickedCustomer(undefined)}
      />
    );
  }
  return (
    <Sheet title={t("customers.choose")} layout="list" onClose={onClose}>
      <CustomerSearchList onPick={pickCustomer} onAdd={canAdd ? setNewCustomerName : undefined} />
    </Sheet>
  );
}
