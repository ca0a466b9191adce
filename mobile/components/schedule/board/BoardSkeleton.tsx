import { View } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { GUTTER_WIDTH } from "@/lib/domain/dragGeometry";
import { t } from "@/lib/i18n";
import { spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

const COLUMN_OFFSETS = [60, 124, 92];
const BLOCK_HEIGHTS = [94, 62, 126];

export function BoardSkeleton() {
  const styles = useStyles();
  return (
    <Row fill align="stretch" accessible role="progressbar" aria-label={t("common.loading")} style={styles.board}>
      {COLUMN_OFFSETS.map((paddingTop) => (
        <Column key={paddingTop} fill gap="xxl" style={[styles.column, { paddingTop }]}>
          {BLOCK_HEIGHTS.map((height) => (
            <View key={height} style={[styles.block, { height }]} />
          ))}
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  board: { overflow: "hidden", paddingLeft: GUTTER_WIDTH, backgroundColor: colors.surface },
  column: { paddingHorizontal: spacing.xs, borderLeftWidth: 1, borderColor: colors.divider },
  block: { backgroundColor: colors.neutralTint },
}));
