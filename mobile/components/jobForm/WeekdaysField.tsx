import { type Control, useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { FieldFrame } from "@/components/forms/FieldFrame";
import type { CustomRepeatValues } from "@/components/jobForm/customRepeatForm";
import { formatWeekday } from "@/components/jobForm/describeRecurrence";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Flex";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function WeekdaysField({ control }: { control: Control<CustomRepeatValues> }) {
  const { field, fieldState } = useController({ control, name: "weekdays" });
  const { isCompact } = useLayout();
  const isSelected = (weekday: number) => field.value.includes(weekday);

  function toggleWeekday(toggledWeekday: number) {
    field.onChange(ISO_WEEKDAYS.filter((day) => (day === toggledWeekday ? !isSelected(day) : isSelected(day))));
  }

  return (
    <FieldFrame label={t("jobForm.repeat.on")} error={fieldState.error?.message}>
      <Row wrap style={styles.row}>
        {ISO_WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, "long")}
            aria-checked={isSelected(weekday)}
            label={formatWeekday(weekday, "narrow")}
            isSelected={isSelected(weekday)}
            style={isCompact ? styles.quarterRow : styles.seventhRow}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { gap: 3 },
  seventhRow: { flex: 1, paddingHorizontal: 0 },
  quarterRow: { flexGrow: 1, flexBasis: "22%" },
});
