import { router } from "expo-router";

import { AddressFields } from "@/components/customers/AddressFields";
import { ContactFields } from "@/components/customers/ContactFields";
import { useCustomerForm } from "@/components/customers/useCustomerForm";
import { FormScreen } from "@/components/forms/FormScreen";
import { SwitchField } from "@/components/forms/SwitchField";
import { TextField } from "@/components/forms/TextField";
import { navigateBack } from "@/components/navigation/useCloseScreen";
import type { CustomerInput, CustomerSummary } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useSaveCustomer } from "@/lib/queries/customers";
import { showToast } from "@/lib/store/toast";

/** Edits `customer`, or adds one if it is undefined. */
export function CustomerFormScreen({ customer }: { customer?: CustomerSummary }) {
  const form = useCustomerForm(customer ?? {});
  const saveCustomer = useSaveCustomer(customer?.id);

  async function saveAndClose(input: CustomerInput) {
    const { id } = await saveCustomer(input);
    showToast(t("customers.saved"));
    if (customer) navigateBack();
    else router.replace(`/customers/${id}`);
  }

  return (
    <FormScreen
      title={t(customer ? "customers.edit" : "customers.new")}
      form={form}
      submitLabel={t("customers.save")}
      onSubmit={saveAndClose}
    >
      <ContactFields control={form.control} autoFocus={!customer} />
      <AddressFields control={form.control} />
      <TextField
        control={form.control}
        name="notes"
        kind="multiline"
        label={t("customers.fields.notes")}
        hint={t("customers.fields.notesHint")}
        isOptional
      />
      <SwitchField
        control={form.control}
        name="receivesMessages"
        label={t("customers.fields.automaticMessages")}
        hint={t("customers.fields.automaticMessagesHint")}
      />
    </FormScreen>
  );
}
