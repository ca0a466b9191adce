import { useFieldArray } from "react-hook-form";

import { BLANK_ADDRESS, type CustomerFormControl } from "@/components/customers/useCustomerForm";
import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { t } from "@/lib/i18n";

export function AddressFields({ control }: { control: CustomerFormControl }) {
  const { fields, append, remove } = useFieldArray({ control, name: "addresses", keyName: "key" });
  return (
    <Section title={t("customers.addresses")}>
      {fields.map(({ key }, index) => (
        <Card key={key}>
          <TextField
            control={control}
            name={`addresses.${index}.line`}
            kind="name"
            label={
              index === 0 ? t("customers.fields.address") : t("customers.fields.numberedAddress", { number: index + 1 })
            }
            labelAction={
              fields.length > 1 && { label: t("common.remove"), color: "danger", onPress: () => remove(index) }
            }
          />
          <TextField
            control={control}
            name={`addresses.${index}.accessNotes`}
            label={t("customers.fields.accessNotes")}
            inputProps={{ placeholder: t("customers.fields.accessNotesPlaceholder") }}
          />
        </Card>
      ))}
      <Button label={t("customers.addAddress")} icon="add" variant="subtle" onPress={() => append(BLANK_ADDRESS)} />
    </Section>
  );
}
