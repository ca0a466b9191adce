import { StyleSheet } from "react-native";

import { formatBookedHours } from "@/components/schedule/labels";
import type { Workday } from "@/components/schedule/useScheduleQuery";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { joinDetails } from "@/lib/i18n/formatters";
import { MIN_TOUCH_SIZE } from "@/lib/theme/metrics";

interface ColumnHeaderProps {
  title: string;
  workdays: Workday[];
  isToday?: boolean;
  onPress: () => void;
}

export function ColumnHeader({ title, workdays, isToday, onPress }: ColumnHeaderProps) {
  const bookedHours = formatBookedHours(workdays);
  return (
    <Touchable aria-label={joinDetails(title, bookedHours)} onPress={onPress} style={styles.header}>
      <Text variant="caption" color={isToday ? "accent" : "text"} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {title}
      </Text>
      <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {bookedHours}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
});
