import { type FieldValues, useController } from "react-hook-form";

import { DateTimePrompt } from "@/components/forms/DateTimePrompt";
import { FieldFrame, type FieldProps, PickerButton } from "@/components/forms/FieldFrame";
import { getToday } from "@/lib/domain/dates";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { useAccount } from "@/lib/queries/account";

const DEFAULT_TIME = "09:00";

/** The field's value is a `CalendarDate` or a `ClockTime`, by `mode`, or null until one is picked. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  mode,
  ...frameProps
}: FieldProps<Values, Output> & { mode: "date" | "time" }) {
  const { field, fieldState } = useController({ control, name });
  const { formatDay, formatClockTime } = useFormatters();
  const { timeZone } = useAccount().business;
  const prompt = useDisclosure();
  const formatValue = mode === "date" ? formatDay : formatClockTime;

  return (
    <FieldFrame error={fieldState.error?.message} {...frameProps}>
      <PickerButton
        label={frameProps.label}
        valueText={field.value ? formatValue(field.value) : undefined}
        icon={mode === "date" ? "calendar-outline" : "time-outline"}
        hasError={fieldState.invalid}
        onPress={prompt.open}
      />
      {prompt.isOpen && (
        <DateTimePrompt
          title={frameProps.label}
          mode={mode}
          value={field.value ?? (mode === "date" ? getToday(timeZone) : DEFAULT_TIME)}
          onPick={field.onChange}
          onClose={prompt.close}
        />
      )}
    </FieldFrame>
  );
}
