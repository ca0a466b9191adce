import { render, renderHook, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { ChoiceGroup } from "@/components/ui/ChoiceGroup";
import { StatTiles } from "@/components/ui/StatTiles";
import { Text } from "@/components/ui/Text";
import { useLayout } from "@/lib/hooks/useLayout";
import { wholeRow } from "@/lib/theme/metrics";

const LARGEST_IOS_FONT_SCALE = 3.571;

beforeEach(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: LARGEST_IOS_FONT_SCALE } }));

test("the layout's font scale stops where text stops growing", () => {
  expect(renderHook(useLayout).result.current.fontScale).toBe(2);
});

test("an amount grows less than body text", () => {
  render(<Text variant="amount">$1,492.40</Text>);

  expect(screen.getByText("$1,492.40")).toHaveProp("maxFontSizeMultiplier", 1.2);
});

test("a segmented choice is not held to an equal share of the width", () => {
  const choices = ["Pick a time", "Schedule later"].map((label) => ({ value: label, label }));

  render(<ChoiceGroup choices={choices} value={null} onChange={jest.fn()} />);

  expect(screen.getByRole("radio", { name: "Schedule later" })).not.toHaveStyle({ flex: 1 });
});

test("a tile with a short value has its own line", () => {
  render(<StatTiles stats={[{ value: "$0", label: "Outstanding", detail: "", onPress: jest.fn() }]} />);

  expect(screen.getByRole("button")).toHaveStyle(wholeRow);
});
