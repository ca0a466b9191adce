import { ActivityIndicator } from "react-native-paper";

import { Column } from "@/components/ui/Flex";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { type Action, useAction } from "@/lib/hooks/useAction";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import type { ColorName } from "@/lib/theme/colors";
import { CONTROL_HEIGHT, halfRow, spacing, wholeRow } from "@/lib/theme/metrics";
import { createStyles, useColors } from "@/lib/theme/theme";

const MAX_HALF_ROW_FONT_SCALE = 1.4;
/** A longer label and its icon do not fit in half the width of a 360-point phone. */
const MAX_LABEL_LENGTH_WITH_ICON = 15;

const LABEL_COLORS = {
  primary: "onPrimary",
  secondary: "text",
  subtle: "text",
  onPanel: "onPanel",
  destructive: "surface",
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores taps. */
  onPress: Action;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  disabled?: boolean;
  /** Disables the button, and says why, while the phone is offline. */
  needsConnection?: boolean;
  /** Shares a line of a wrapping row equally with one sibling. */
  fill?: boolean;
}

export function Button({ label, onPress, variant = "secondary", icon, disabled, needsConnection, fill }: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const { isCompact, hasSidebar, fontScale } = useLayout();
  const { run, isPending } = useAction(onPress);
  const lacksConnection = !useIsOnline() && needsConnection;
  const isDisabled = disabled || lacksConnection;
  const color = isDisabled ? "neutral" : LABEL_COLORS[variant];
  const fillStyle = [styles.fill, fontScale > MAX_HALF_ROW_FONT_SCALE ? wholeRow : halfRow];
  const hasRoomForIcon = !fill || (!isCompact && (hasSidebar || label.length <= MAX_LABEL_LENGTH_WITH_ICON));

  return (
    <Touchable
      onPress={run}
      disabled={isDisabled}
      aria-busy={isPending}
      style={[styles.button, isDisabled ? styles.disabled : styles[variant], fill && fillStyle]}
    >
      {isPending && <ActivityIndicator size={18} color={colors[color]} aria-hidden />}
      {icon && !isPending && hasRoomForIcon && <Icon name={icon} color={color} />}
      <Column style={styles.labels}>
        <Text variant="rowTitle" color={color} align="center">
          {label}
        </Text>
        {lacksConnection && (
          <Text variant="caption" color={color} align="center">
            {t("common.needsConnection")}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
  },
  fill: { flexShrink: 1, paddingHorizontal: 2 },
  labels: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderColor: colors.outline },
  subtle: { backgroundColor: colors.surface, borderColor: colors.divider },
  onPanel: { borderColor: colors.onPanelSecondary },
  destructive: { backgroundColor: colors.danger, borderColor: colors.danger },
  disabled: { backgroundColor: colors.neutralTint, borderColor: colors.neutralTint },
}));
