import { parseISO } from "date-fns/parseISO";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { Sheet } from "@/components/ui/Sheet";
import { getDevice } from "@/lib/device/device";
import { type CalendarDate, type ClockTime, toCalendarDate, toClockTime } from "@/lib/domain/dates";
import { t } from "@/lib/i18n";
import { useColors } from "@/lib/theme/theme";

interface DateTimePromptProps {
  title: string;
  mode: "date" | "time";
  value: CalendarDate | ClockTime;
  onPick: (value: CalendarDate | ClockTime) => void;
  onClose: () => void;
}

/** The phone's own date or time picker, open while mounted. Its values are wall-clock text with no time zone. */
export function DateTimePrompt({ title, mode, value, onPick, onClose }: DateTimePromptProps) {
  const { DatePicker } = getDevice();
  return (
    <DatePicker
      mode={mode}
      value={parseISO(mode === "date" ? `${value}T12:00` : `2000-01-01T${value}`)}
      accentColor={useColors().accent}
      onCancel={onClose}
      onPick={(date) => {
        onClose();
        onPick(mode === "date" ? toCalendarDate(date) : toClockTime(date));
      }}
      renderSheet={(picker, onDone) => (
        <Sheet
          title={title}
          onClose={onClose}
          footer={<Button fill label={t("common.done")} variant="primary" onPress={onDone} />}
        >
          <Column align="center">{picker}</Column>
        </Sheet>
      )}
    />
  );
}
