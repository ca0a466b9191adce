import { Children, type ReactNode } from "react";

import { Column, Row } from "@/components/ui/Flex";
import { useLayout } from "@/lib/hooks/useLayout";

/** Two fields side by side, or stacked on a compact screen. */
export function FieldPair({ children }: { children: ReactNode }) {
  if (useLayout().isCompact) return children;
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (child) => (child ? <Column fill>{child}</Column> : null))}
    </Row>
  );
}
