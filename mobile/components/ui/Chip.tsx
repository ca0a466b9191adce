import type { ReactNode } from "react";
import { type AccessibilityProps, ScrollView, type ViewStyle } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Action } from "@/lib/hooks/useAction";
import { MIN_TOUCH_SIZE, spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

interface ChipProps extends AccessibilityProps {
  label: string;
  onPress: Action;
  icon?: IconName;
  isSelected?: boolean;
  style?: ViewStyle;
}

export function Chip({ label, icon, isSelected, style, ...props }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.chip, isSelected && styles.selected, style]} {...props}>
      {icon && <Icon name={icon} size={16} />}
      <Text variant="label" color={isSelected === false ? "secondaryText" : "text"} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the edges of the page. */
export function ChipScroller({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.primary },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
