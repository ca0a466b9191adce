import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";

export interface DatePickerProps {
  mode: "date" | "time";
  /** Only the wall-clock fields of `value` and of the picked date count, not the instant. */
  value: Date;
  accentColor: string;
  onPick: (date: Date) => void;
  onCancel: () => void;
  /** Puts an inline picker in the app's sheet, on a platform that has no picker dialog. */
  renderSheet: (picker: ReactNode, onDone: () => void) => ReactElement;
}

function AndroidDatePicker({ mode, value, onPick, onCancel }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ mode, value, onValueChange: (_event, date) => onPick(date), onDismiss: onCancel }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker({ mode, value, accentColor, onPick, renderSheet }: DatePickerProps) {
  const [selectedDate, setSelectedDate] = useState(value);
  return renderSheet(
    <DateTimePicker
      mode={mode}
      display={mode === "date" ? "inline" : "spinner"}
      value={selectedDate}
      accentColor={accentColor}
      onValueChange={(_event, date) => setSelectedDate(date)}
    />,
    () => onPick(selectedDate),
  );
}

export const NativeDatePicker = Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;
