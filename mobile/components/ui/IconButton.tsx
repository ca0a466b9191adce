import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native-paper";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { type Action, useAction } from "@/lib/hooks/useAction";
import type { ColorName } from "@/lib/theme/colors";
import { MIN_TOUCH_SIZE } from "@/lib/theme/metrics";
import { createStyles, useColors } from "@/lib/theme/theme";

const ICON_COLORS = { header: "onPanel", back: "primary", tinted: "accent", plain: "secondaryText" } satisfies Record<
  string,
  ColorName
>;

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader announces. */
  label: string;
  onPress: Action;
  variant?: keyof typeof ICON_COLORS;
  /** Drawn over the icon, such as a count. */
  children?: ReactNode;
}

export function IconButton({ icon, label, onPress, variant = "header", children }: IconButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const { run, isPending } = useAction(onPress);
  const color = ICON_COLORS[variant];
  return (
    <Touchable aria-label={label} onPress={run} style={[styles.button, variant === "tinted" && styles.tinted]}>
      {isPending ? (
        <ActivityIndicator size={20} color={colors[color]} />
      ) : (
        <Icon name={icon} size={variant === "tinted" ? 20 : 24} color={color} />
      )}
      {children}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  tinted: { backgroundColor: colors.accentTint },
}));
