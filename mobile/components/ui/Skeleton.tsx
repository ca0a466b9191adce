import { View } from "react-native";

import { RowGroup } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { t } from "@/lib/i18n";
import { contentColumn, spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

export function RowsSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <View style={styles.tile} />
            <Column fill gap="sm">
              <View style={[styles.line, styles.titleLine]} />
              <View style={styles.line} />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </View>
  );
}

/** A whole page: rows, below a summary panel unless `hasPanel` is false. */
export function PageSkeleton({ hasPanel = true }: { hasPanel?: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      {hasPanel && <View style={styles.panel} />}
      <RowsSkeleton rowCount={4} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: { ...contentColumn, gap: spacing.md, padding: spacing.lg },
  panel: { height: 120, backgroundColor: colors.divider },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  tile: { width: 40, height: 40, backgroundColor: colors.neutralTint },
  line: { width: "40%", height: 10, backgroundColor: colors.neutralTint },
  titleLine: { width: "65%", height: 14 },
}));
