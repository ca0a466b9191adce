import type { CustomerFormControl } from "@/components/customers/useCustomerForm";
import { TextField } from "@/components/forms/TextField";
import { t } from "@/lib/i18n";

export function ContactFields({ control, autoFocus }: { control: CustomerFormControl; autoFocus: boolean }) {
  return (
    <>
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t("customers.fields.name")}
        inputProps={{ autoFocus }}
      />
      <TextField control={control} name="phone" kind="phone" label={t("customers.fields.phone")} isOptional />
      <TextField control={control} name="email" kind="email" label={t("customers.fields.email")} isOptional />
    </>
  );
}
