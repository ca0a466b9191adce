import { type FieldValues, useController } from "react-hook-form";

import { FieldFrame, type FieldProps } from "@/components/forms/FieldFrame";
import { ChoiceGroup, type ChoiceGroupProps } from "@/components/ui/ChoiceGroup";

type ChoiceFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Pick<ChoiceGroupProps<unknown>, "choices" | "layout">;

/** For a few choices, all visible at once. `SelectField` is for many. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  choices,
  layout = "wrap",
  ...frameProps
}: ChoiceFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error?.message} {...frameProps}>
      <ChoiceGroup choices={choices} layout={layout} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
