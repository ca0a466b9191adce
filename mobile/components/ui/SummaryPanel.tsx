import type { ReactNode } from "react";

import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { useLayout } from "@/lib/hooks/useLayout";
import { spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

const MAX_LARGE_AMOUNT_LENGTH = 15;
const MAX_COMPACT_LARGE_AMOUNT_LENGTH = 12;

interface SummaryPanelProps {
  label: string;
  amount?: string;
  badge?: ReactNode;
  detail?: string;
  children?: ReactNode;
}

/** The navy panel that leads a screen with its most important fact. */
export function SummaryPanel({ label, amount, badge, detail, children }: SummaryPanelProps) {
  const maxLargeLength = useLayout().isCompact ? MAX_COMPACT_LARGE_AMOUNT_LENGTH : MAX_LARGE_AMOUNT_LENGTH;
  return (
    <Column style={useStyles().panel}>
      <Row justify="space-between" gap="sm" wrap>
        <Text variant="section" color="primary">
          {label}
        </Text>
        {badge}
      </Row>
      {amount ? (
        <Text
          variant={amount.length > maxLargeLength ? "title" : "amount"}
          color="onPanel"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {amount}
        </Text>
      ) : null}
      {detail ? <Text color="onPanelSecondary">{detail}</Text> : null}
      {children}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({ panel: { gap: 2, padding: spacing.lg, backgroundColor: colors.panel } }));
