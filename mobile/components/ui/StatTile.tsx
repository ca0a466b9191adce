import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Action } from "@/lib/hooks/useAction";
import type { ColorName } from "@/lib/theme/colors";
import { spacing } from "@/lib/theme/metrics";
import { createStyles, useColors } from "@/lib/theme/theme";

interface StatTileProps {
  value: string;
  label: string;
  detail: string;
  accentColor?: ColorName;
  onPress?: Action;
}

/** Put tiles in a wrapping `Row`: a long value then takes a line of its own instead of breaking. */
export function StatTile({ value, label, detail, accentColor = "emphasis", onPress }: StatTileProps) {
  const style = [useStyles().tile, { borderTopColor: useColors()[accentColor] }];
  const content = (
    <>
      <Text variant="title">{value}</Text>
      <Text variant="label">{label}</Text>
      <Text variant="secondary">{detail}</Text>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: "47%",
    maxWidth: "100%",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderTopWidth: 3,
    borderColor: colors.divider,
  },
}));
