import { parseDecimal } from "@/lib/domain/decimal";

test.each([
  ["123,00", ",", 2, "123"],
  ["1,5", ",", 3, "1.5"],
  ["1,5", ".", 3, "1.5"],
  ["1.5", ",", 3, "1.5"],
  [".5", ".", 2, "0.5"],
  ["12.", ".", 2, "12"],
  ["0,125", ".", 3, "0.125"],
  ["9.975", ".", 3, "9.975"],
  ["8.25 %", ".", 3, "8.25"],
  ["$1,150.00", ".", 2, "1150"],
  ["1,150", ".", 2, "1150"],
  ["1.150,50 €", ",", 2, "1150.5"],
  ["1 150,50", ",", 2, "1150.5"],
  ["1,23,456", ".", 2, "123456"],
  ["5,000", ".", 0, "5000"],
  ["5000.00", ".", 0, "5000"],
])("%j with separator %j and %i decimals reads as %s", (text, separator, maxDecimals, value) => {
  expect(parseDecimal(text, separator, maxDecimals)).toEqual({ value });
});

test.each([
  ["1,500", ".", 3, "ambiguous"],
  ["1.500", ",", 3, "ambiguous"],
  ["1.150", ".", 2, "tooManyDecimals"],
  ["12.5", ".", 0, "tooManyDecimals"],
  ["1,2,3", ".", 2, "invalid"],
  ["1 5", ".", 2, "invalid"],
  ["-5", ".", 2, "invalid"],
  ["1e3", ".", 2, "invalid"],
  ["", ".", 2, "invalid"],
])("%j with separator %j and %i decimals is refused as %s", (text, separator, maxDecimals, error) => {
  expect(parseDecimal(text, separator, maxDecimals)).toEqual({ error });
});
