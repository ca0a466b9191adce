import { StyleSheet } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { type Action, useAction } from "@/lib/hooks/useAction";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import type { ColorName } from "@/lib/theme/colors";
import { MIN_TOUCH_SIZE, spacing } from "@/lib/theme/metrics";
import { textVariants } from "@/lib/theme/typography";

export interface TextButtonProps {
  label: string;
  onPress: Action;
  color?: ColorName;
  needsConnection?: boolean;
}

/** A link-like action beside a label or heading. */
export function TextButton({ label, onPress, color = "accent", needsConnection }: TextButtonProps) {
  const { run, isPending } = useAction(onPress);
  const lacksConnection = !useIsOnline() && needsConnection;
  const { fontScale } = useLayout();
  // The negative margins keep the touch target from moving the text out of line with its neighbors.
  const marginVertical = (textVariants.label.lineHeight * fontScale - MIN_TOUCH_SIZE) / 2;
  return (
    <Touchable
      onPress={run}
      disabled={lacksConnection}
      aria-busy={isPending}
      style={[styles.button, { marginVertical }]}
    >
      <Text variant="label" color={lacksConnection || isPending ? "secondaryText" : color}>
        {joinDetails(label, lacksConnection && t("common.needsConnection"))}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: "center",
    alignItems: "flex-end",
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    marginHorizontal: -spacing.sm,
    zIndex: 1,
  },
});
