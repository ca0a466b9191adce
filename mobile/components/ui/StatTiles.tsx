import { View } from "react-native";

import { Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Action } from "@/lib/hooks/useAction";
import { useLayout } from "@/lib/hooks/useLayout";
import type { ColorName } from "@/lib/theme/colors";
import { halfRow, spacing, wholeRow } from "@/lib/theme/metrics";
import { createStyles, useColors } from "@/lib/theme/theme";

const MAX_HALF_ROW_VALUE_LENGTH = 10;

interface Stat {
  value: string;
  label: string;
  detail: string;
  accentColor?: ColorName;
  onPress?: Action;
}

function StatTile({ stat, isStacked }: { stat: Stat; isStacked: boolean }) {
  const { value, label, detail, accentColor = "emphasis", onPress } = stat;
  const { isCompact } = useLayout();
  const style = [useStyles().tile, isStacked ? wholeRow : halfRow, { borderTopColor: useColors()[accentColor] }];
  const content = (
    <>
      <Text variant={isCompact ? "header" : "title"}>{value}</Text>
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

/** Two equal columns, or one if a value would not fit in half the width. */
export function StatTiles({ stats }: { stats: Stat[] }) {
  const { hasLargeText, fontScale } = useLayout();
  const isStacked = hasLargeText || stats.some(({ value }) => value.length * fontScale > MAX_HALF_ROW_VALUE_LENGTH);
  return (
    <Row gap="sm" align="stretch" wrap>
      {stats.map((stat) => (
        <StatTile key={stat.label} stat={stat} isStacked={isStacked} />
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderTopWidth: 3,
    borderColor: colors.divider,
  },
}));
