import type { ReactNode } from "react";
import type { AccessibilityProps, StyleProp, ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { type Action, useAction } from "@/lib/hooks/useAction";
import { useColors } from "@/lib/theme/theme";

interface TouchableProps extends AccessibilityProps {
  onPress: Action;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every tappable element: shows the press, and reports a failure of `onPress`. */
export function Touchable({ onPress, role = "button", children, ...props }: TouchableProps) {
  const { pressed } = useColors();
  const { run } = useAction(onPress);
  return (
    <TouchableRipple role={role} rippleColor={pressed} underlayColor={pressed} onPress={run} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
