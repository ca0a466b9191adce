import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { spacing } from "@/lib/theme/metrics";

/** A tappable row with an `action` button. The two are siblings, because a screen reader skips a nested button. */
export function ActionRow({ action, ...rowProps }: ListRowProps & { action: ReactNode }) {
  return (
    <Row align="stretch">
      <Column fill>
        <ListRow {...rowProps} />
      </Column>
      {action ? <View style={styles.action}>{action}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { justifyContent: "center", maxWidth: "40%", paddingRight: spacing.lg } });
