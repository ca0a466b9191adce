import { StyleSheet, View } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { TextButton, type TextButtonProps } from "@/components/ui/TextButton";
import { spacing } from "@/lib/theme/metrics";

/** A tappable row with a second action. The two are siblings, because a screen reader skips a nested button. */
export function ActionRow({ action, ...rowProps }: ListRowProps & { action: TextButtonProps | false }) {
  return (
    <Row align="stretch">
      <Column fill>
        <ListRow {...rowProps} />
      </Column>
      {action && (
        <View style={styles.action}>
          <TextButton {...action} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { justifyContent: "center", maxWidth: "40%", paddingRight: spacing.lg } });
