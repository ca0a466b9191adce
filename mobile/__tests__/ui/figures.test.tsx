import { render, screen } from "@testing-library/react-native";

import { TotalsBreakdown } from "@/components/lineItems/Totals";
import { StatTiles } from "@/components/ui/StatTiles";
import { halfRow, wholeRow } from "@/lib/theme/metrics";

jest.mock("@/lib/hooks/useFormatters", () => ({ useFormatters: () => ({ formatMoney: String }) }));
jest.mock("@/lib/hooks/useLayout", () => ({ useLayout: () => ({ isCompact: false, fontScale: 1 }) }));

function renderTiles(values: string[]) {
  render(<StatTiles stats={values.map((value) => ({ value, label: value, detail: "", onPress: jest.fn() }))} />);
  return screen.getAllByRole("button");
}

test("totals without tax or discount show the amount once", () => {
  const totals = { subtotalMinor: 12_500, discountMinor: 0, taxRatePct: "0", taxMinor: 0, totalMinor: 12_500 };

  render(<TotalsBreakdown totals={totals} hasTotalLine />);

  expect(screen.getAllByText("12500")).toHaveLength(1);
});

test("tiles with short values share a line", () => {
  for (const tile of renderTiles(["$14,055.13", "64%"])) expect(tile).toHaveStyle(halfRow);
});

test("one long value gives every tile its own line", () => {
  for (const tile of renderTiles(["$1,234,567.89", "64%"])) expect(tile).toHaveStyle(wholeRow);
});
