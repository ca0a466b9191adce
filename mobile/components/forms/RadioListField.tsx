import { type FieldValues, useController } from "react-hook-form";

import { FieldFrame, type FieldProps } from "@/components/forms/FieldFrame";
import type { Option } from "@/components/forms/OptionSheet";
import { RowGroup } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";

/** For a few choices that each need a description. */
export function RadioListField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frameProps
}: FieldProps<Values, Output> & { options: Option<string>[] }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error?.message} {...frameProps}>
      <RowGroup>
        {options.map(({ value, label, description }) => {
          const isSelected = value === field.value;
          return (
            <ListRow
              key={value}
              role="radio"
              aria-checked={isSelected}
              title={label}
              subtitle={description}
              leading={
                <Icon
                  name={isSelected ? "radio-button-on" : "radio-button-off"}
                  size={22}
                  color={isSelected ? "accent" : "outline"}
                />
              }
              isSelected={isSelected}
              onPress={() => void field.onChange(value)}
            />
          );
        })}
      </RowGroup>
    </FieldFrame>
  );
}
