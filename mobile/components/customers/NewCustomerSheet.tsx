import { ContactFields } from "@/components/customers/ContactFields";
import { useCustomerForm } from "@/components/customers/useCustomerForm";
import { FormSheet } from "@/components/forms/FormSheet";
import { TextField } from "@/components/forms/TextField";
import type { CustomerInput } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";

interface NewCustomerSheetProps {
  initialName: string;
  onSubmit: (input: CustomerInput) => unknown;
  onClose: () => void;
}

export function NewCustomerSheet({ initialName, onSubmit, onClose }: NewCustomerSheetProps) {
  const form = useCustomerForm({ name: initialName });
  return (
    <FormSheet
      title={t("customers.new")}
      form={form}
      submitLabel={t("customers.save")}
      needsConnection
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <ContactFields control={form.control} autoFocus />
      <TextField
        control={form.control}
        name="addresses.0.line"
        kind="name"
        label={t("customers.fields.address")}
        isOptional
      />
    </FormSheet>
  );
}
