import { createMoneyFormatter } from "@/lib/domain/money";

test.each([
  [149_240, "en-US", "USD", 2, "$1,492.40"],
  [5, "en-US", "USD", 2, "$0.05"],
  [-10_000, "en-US", "USD", 2, "−$100.00"],
  [5_500, "en-US", "JPY", 0, "¥5,500"],
  [1_000_234, "en-US", "BHD", 3, "BHD\u00a01,000.234"],
  [100_050, "de-DE", "EUR", 2, "1.000,50\u00a0€"],
])("%i minor units in %s and %s", (amountMinor, locale, currency, currencyExponent, expected) => {
  expect(createMoneyFormatter(locale, { currency, currencyExponent })(amountMinor)).toBe(expected);
});
