import { useState } from "react";

import type { DatePickerProps } from "@/lib/device/DatePicker";
import { toCalendarDate, toClockTime } from "@/lib/domain/dates";

export function BrowserDatePicker({ mode, value, onPick, renderSheet }: DatePickerProps) {
  const [fields, setFields] = useState({ date: toCalendarDate(value), time: toClockTime(value) });
  return renderSheet(
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={fields[mode]}
      onChange={({ target }) => target.value && setFields({ ...fields, [mode]: target.value })}
      style={{ padding: 12, font: "20px Inter_400Regular" }}
    />,
    () => onPick(new Date(`${fields.date}T${fields.time}`)),
  );
}
