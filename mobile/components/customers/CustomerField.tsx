import { type FieldValues, useController } from "react-hook-form";

import { CustomerPicker, type CustomerSelection } from "@/components/customers/CustomerPicker";
import { FieldErrorText, type FieldProps } from "@/components/forms/FieldFrame";
import { RowGroup } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { ListRow } from "@/components/ui/ListRow";
import { Avatar, IconTile } from "@/components/ui/Tile";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { t } from "@/lib/i18n";

type CustomerFieldProps<Values extends FieldValues, Output> = Pick<FieldProps<Values, Output>, "control" | "name"> & {
  isLocked?: boolean;
};

/** The field's value is a `CustomerSelection`. If it starts as null, the picker opens at once. */
export function CustomerField<Values extends FieldValues, Output>({
  control,
  name,
  isLocked,
}: CustomerFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const selection: CustomerSelection | null = field.value;
  const picker = useDisclosure(selection === null);

  return (
    <Column gap="xs">
      <RowGroup>
        <ListRow
          title={selection?.customer.name ?? t("customers.choose")}
          subtitle={selection?.address?.line}
          leading={selection ? <Avatar name={selection.customer.name} /> : <IconTile icon="person-add-outline" />}
          hasChevron={!isLocked}
          onPress={isLocked ? undefined : picker.open}
        />
      </RowGroup>
      <FieldErrorText message={fieldState.error?.message} />
      {picker.isOpen && <CustomerPicker onSelect={field.onChange} onClose={picker.close} />}
    </Column>
  );
}
