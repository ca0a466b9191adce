import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import type { Tone } from "@/lib/theme/colors";
import { spacing } from "@/lib/theme/metrics";
import { useColors } from "@/lib/theme/theme";

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="caption" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { paddingHorizontal: spacing.sm, paddingVertical: 3 } });
