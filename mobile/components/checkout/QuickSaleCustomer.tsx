import { type UseFormReturn, useWatch } from "react-hook-form";

import type { QuickSaleValues } from "@/components/checkout/quickSaleForm";
import { CustomerSearchList } from "@/components/customers/CustomerPicker";
import { FieldPair } from "@/components/forms/FieldPair";
import { TextField } from "@/components/forms/TextField";
import { RowGroup } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { Avatar } from "@/components/ui/Tile";
import type { CustomerContact } from "@/lib/api/schema.generated";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";

export function QuickSaleCustomer({ form: { control, setValue } }: { form: UseFormReturn<QuickSaleValues> }) {
  const { formatPhone } = useFormatters();
  const picker = useDisclosure();
  const [customerId, name, phone, email] = useWatch({ control, name: ["customerId", "name", "phone", "email"] });

  function selectCustomer(customer: CustomerContact | null) {
    setValue("customerId", customer?.id ?? null);
    for (const field of ["name", "phone", "email"] as const) {
      setValue(field, customer?.[field] ?? "", { shouldDirty: true, shouldValidate: customer !== null });
    }
    picker.close();
  }

  return (
    <Section
      title={t(customerId ? "customers.customer" : "customers.new")}
      action={
        customerId
          ? { label: t("customers.new"), onPress: () => selectCustomer(null) }
          : { label: t("payments.quickSale.chooseExisting"), onPress: picker.open }
      }
    >
      {customerId ? (
        <RowGroup>
          <ListRow
            title={name}
            subtitle={email || formatPhone(phone)}
            leading={<Avatar name={name} />}
            hasChevron
            onPress={picker.open}
          />
        </RowGroup>
      ) : (
        <>
          <TextField control={control} name="name" kind="name" label={t("customers.fields.name")} />
          <FieldPair>
            <TextField control={control} name="phone" kind="phone" label={t("customers.fields.phone")} isOptional />
            <TextField control={control} name="email" kind="email" label={t("customers.fields.email")} isOptional />
          </FieldPair>
        </>
      )}
      {picker.isOpen && (
        <Sheet title={t("customers.choose")} layout="list" onClose={picker.close}>
          <CustomerSearchList onPick={selectCustomer} />
        </Sheet>
      )}
    </Section>
  );
}
