import { View } from "react-native";

import { formatDateParts } from "@/components/schedule/labels";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { CalendarDate } from "@/lib/domain/dates";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";
import { fonts } from "@/lib/theme/typography";

const TEXT_COLORS = {
  selected: { weekday: "primary", dayOfMonth: "onPanel" },
  today: { weekday: "accent", dayOfMonth: "accent" },
  other: { weekday: "secondaryText", dayOfMonth: "text" },
} as const;

interface DayButtonProps {
  date: CalendarDate;
  isToday: boolean;
  isSelected?: boolean;
  jobCount?: number;
  onPress: () => void;
}

export function DayButton({ date, isToday, isSelected, jobCount = 0, onPress }: DayButtonProps) {
  const styles = useStyles();
  const { formatLongDate } = useFormatters();
  const { weekday, dayOfMonth } = formatDateParts(date);
  const unselectedColors = isToday ? TEXT_COLORS.today : TEXT_COLORS.other;
  const colors = isSelected ? TEXT_COLORS.selected : unselectedColors;
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={joinDetails(formatLongDate(date), jobCount > 0 && t("schedule.jobCount", { count: jobCount }))}
      onPress={onPress}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
    >
      <Text variant="secondary" color={colors.weekday} maxFontSizeMultiplier={1.2}>
        {weekday}
      </Text>
      <Text variant="heading" color={colors.dayOfMonth} maxFontSizeMultiplier={1.2} style={styles.dayOfMonth}>
        {dayOfMonth}
      </Text>
      <View style={[styles.marker, jobCount > 0 && (isSelected ? styles.selectedMarker : styles.bookedMarker)]} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  day: { flex: 1, alignItems: "center", paddingVertical: spacing.xs },
  today: { backgroundColor: colors.accentTint },
  selected: { backgroundColor: colors.panel },
  dayOfMonth: { fontFamily: fonts.bold, lineHeight: 21 },
  marker: { width: 4, height: 4, marginTop: 1 },
  bookedMarker: { backgroundColor: colors.outline },
  selectedMarker: { backgroundColor: colors.primary },
}));
