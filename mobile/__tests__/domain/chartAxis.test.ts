import * as fc from "fast-check";

import { buildAxis, listTickLabels, measureBar } from "@/lib/domain/chartAxis";

const USD = { currency: "USD", currencyExponent: 2 };
const JPY = { currency: "JPY", currencyExponent: 0 };

test.each([
  { amountsMinor: [0], currency: USD, expected: ["$1", "$0"] },
  { amountsMinor: [520_000], currency: USD, expected: ["$6k", "$4k", "$2k", "$0"] },
  { amountsMinor: [120_000], currency: USD, expected: ["$1,500", "$1,000", "$500", "$0"] },
  { amountsMinor: [-4_000, 9_000], currency: USD, expected: ["$100", "$50", "$0", "−$50"] },
  { amountsMinor: [2_500_000], currency: JPY, expected: ["¥3M", "¥2M", "¥1M", "¥0"] },
])("$amountsMinor gets the ticks $expected", ({ amountsMinor, currency, expected }) => {
  expect(listTickLabels(buildAxis(amountsMinor, currency.currencyExponent), "en-US", currency)).toEqual(expected);
});

test("an axis spans zero and every amount", () => {
  const amounts = fc.array(fc.integer({ min: -(10 ** 12), max: 10 ** 12 }));
  fc.assert(
    fc.property(amounts, fc.constantFrom(0, 2, 3), (amountsMinor, currencyExponent) => {
      const { minMinor, maxMinor } = buildAxis(amountsMinor, currencyExponent);
      return [0, ...amountsMinor].every((amountMinor) => minMinor <= amountMinor && amountMinor <= maxMinor);
    }),
  );
});

test("a negative amount extends down from the zero line", () => {
  const axis = { minMinor: -5_000, maxMinor: 5_000, stepMinor: 5_000 };

  expect(measureBar(axis, -2_000, 100)).toEqual({ bottom: 30, height: 20 });
});
