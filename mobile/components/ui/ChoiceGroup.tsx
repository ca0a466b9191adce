import type { ViewStyle } from "react-native";

import { Chip, ChipScroller } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Flex";
import { useLayout } from "@/lib/hooks/useLayout";
import { halfRow, spacing } from "@/lib/theme/metrics";

const CHIP_STYLES_BY_LAYOUT = {
  segmented: { flex: 1, paddingHorizontal: spacing.xs },
  grid: halfRow,
  wrap: { flexGrow: 1 },
  scroll: {},
} satisfies Record<string, ViewStyle>;

export interface Choice<T> {
  value: T;
  label: string;
}

export interface ChoiceGroupProps<T> {
  choices: Choice<T>[];
  value: T | null;
  onChange: (value: T) => void;
  /** `segmented` is one line of equal widths, and `grid` is two equal columns. With large text, both wrap. */
  layout?: keyof typeof CHIP_STYLES_BY_LAYOUT;
}

export function ChoiceGroup<T>({
  choices,
  value,
  onChange,
  layout: preferredLayout = "segmented",
}: ChoiceGroupProps<T>) {
  const { hasLargeText } = useLayout();
  const layout = hasLargeText && preferredLayout !== "scroll" ? "wrap" : preferredLayout;
  const chips = choices.map((choice, index) => (
    <Chip
      key={index}
      role="radio"
      aria-checked={choice.value === value}
      label={choice.label}
      isSelected={choice.value === value}
      style={CHIP_STYLES_BY_LAYOUT[layout]}
      onPress={() => onChange(choice.value)}
    />
  ));
  const group = (
    <Row role="radiogroup" gap="sm" wrap={layout === "wrap" || layout === "grid"}>
      {chips}
    </Row>
  );
  return layout === "scroll" ? <ChipScroller>{group}</ChipScroller> : group;
}
