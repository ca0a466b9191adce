import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { spacing } from "@/lib/theme/metrics";

interface RowWithActionProps {
  action: ComponentProps<typeof IconButton> | null;
  children: ReactNode;
}

/** Puts a button beside a tappable `ListRow`. Nested inside the row, a screen reader could not reach it. */
export function RowWithAction({ action, children }: RowWithActionProps) {
  if (!action) return children;
  return (
    <Row style={styles.row}>
      <Column fill>{children}</Column>
      <IconButton variant="tinted" {...action} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.lg } });
