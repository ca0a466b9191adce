import { type FieldValues, useController } from "react-hook-form";

import { FieldFrame, type FieldProps, PickerButton } from "@/components/forms/FieldFrame";
import { type Option, OptionSheet } from "@/components/forms/OptionSheet";
import { useDisclosure } from "@/lib/hooks/useDisclosure";

interface SelectFieldProps<Values extends FieldValues, Output, T> extends FieldProps<Values, Output> {
  options: Option<T>[];
  disabled?: boolean;
  /** Runs after the user picks an option, to update fields that depend on this one. */
  onSelect?: (value: T) => void;
}

export function SelectField<Values extends FieldValues, Output, T>({
  control,
  name,
  options,
  disabled,
  onSelect,
  ...frameProps
}: SelectFieldProps<Values, Output, T>) {
  const { field, fieldState } = useController({ control, name });
  const sheet = useDisclosure();

  function selectValue(value: T) {
    field.onChange(value);
    onSelect?.(value);
  }

  return (
    <FieldFrame error={fieldState.error?.message} {...frameProps}>
      <PickerButton
        label={frameProps.label}
        valueText={options.find((option) => option.value === field.value)?.label}
        icon="chevron-down"
        hasError={fieldState.invalid}
        disabled={disabled}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet<T>
          title={frameProps.label}
          options={options}
          value={field.value}
          onSelect={selectValue}
          onClose={sheet.close}
        />
      )}
    </FieldFrame>
  );
}
