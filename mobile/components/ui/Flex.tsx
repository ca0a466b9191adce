import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { spacing } from "@/lib/theme/metrics";

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({ gap, align, justify, fill, wrap, style, ...props }: FlexProps) {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && styles.fill, wrap && styles.wrap, style]} {...props} />;
}

export function Row({ align = "center", style, ...props }: FlexProps) {
  return <Column align={align} style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  fill: { flex: 1 },
  wrap: { flexWrap: "wrap" },
});
