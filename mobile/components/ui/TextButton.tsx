import { StyleSheet } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { type Action, useAction } from "@/lib/hooks/useAction";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import type { ColorName } from "@/lib/theme/colors";
import { MIN_TOUCH_SIZE, spacing } from "@/lib/theme/metrics";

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
  return (
    <Touchable onPress={run} disabled={lacksConnection} aria-busy={isPending} style={styles.button}>
      <Text variant="label" color={lacksConnection || isPending ? "secondaryText" : color}>
        {joinDetails(label, lacksConnection && t("common.needsConnection"))}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the touch target from moving the text out of line with its neighbors.
  button: {
    justifyContent: "center",
    alignItems: "flex-end",
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    marginHorizontal: -spacing.sm,
    marginVertical: -13,
    zIndex: 1,
  },
});
