/** Quantities and tax rates have up to this many decimals. */
export const RATE_SCALE = 3;

/** Converts a decimal string such as "1.5" to an integer count of 10^-`scale` units. */
export function toScaledInteger(decimal: string, scale: number): bigint {
  const [whole = "", fraction = ""] = decimal.split(".");
  return BigInt(whole + fraction.padEnd(scale, "0"));
}

/** The inverse of `toScaledInteger`, for a non-negative `value`. */
export function toDecimalString(value: number | bigint, scale: number): string {
  const digits = String(value).padStart(scale + 1, "0");
  return scale === 0 ? digits : `${digits.slice(0, -scale)}.${digits.slice(-scale)}`;
}

export function divideHalfUp(numerator: bigint, denominator: bigint): bigint {
  return (2n * numerator + denominator) / (2n * denominator);
}

type DecimalError = "invalid" | "ambiguous" | "tooManyDecimals";
type ParsedDecimal = { value: string } | { error: DecimalError };

// Groups of two digits before the last group allow the Indian style, 1,23,456.
const POINT_DECIMAL_PATTERN = /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/;
const COMMA_DECIMAL_PATTERN = /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;
const IGNORED_CHARACTERS = /[\s'’%$€£¥₹]/g;

function readDecimal(text: string, pattern: RegExp, maxDecimals: number): ParsedDecimal | null {
  const match = pattern.exec(text);
  if (!match) return null;
  const whole = BigInt((match[1] ?? "").replace(/\D/g, "") || "0");
  const fraction = match[2] ?? "";
  // Three digits after a separator may be a thousands group, so their trailing zeros are significant.
  const significantFraction = fraction.replace(/0+$/, "");
  if ((fraction.length === 3 ? fraction : significantFraction).length > maxDecimals)
    return { error: "tooManyDecimals" };
  return { value: significantFraction ? `${whole}.${significantFraction}` : `${whole}` };
}

/**
 * Reads a typed, non-negative number as a decimal string. Either separator is accepted where the text has one
 * valid reading. Text with two, such as "1,500", is accepted only if it uses the locale's `decimalSeparator`.
 */
export function parseDecimal(input: string, decimalSeparator: string, maxDecimals: number): ParsedDecimal {
  const text = input.replace(IGNORED_CHARACTERS, "");
  // A space inside a number is only a thousands separator: "1 5" is not 15.
  if (!/\d/.test(text) || /\d\s+(?!\d{3}(\D|$))\d/.test(input)) return { error: "invalid" };

  const pointReading = readDecimal(text, POINT_DECIMAL_PATTERN, maxDecimals);
  const commaReading = readDecimal(text, COMMA_DECIMAL_PATTERN, maxDecimals);
  const [localReading, foreignReading] =
    decimalSeparator === "," ? [commaReading, pointReading] : [pointReading, commaReading];
  if (!localReading || !foreignReading) return localReading ?? foreignReading ?? { error: "invalid" };

  const hasTwoValues =
    "value" in localReading && "value" in foreignReading && localReading.value !== foreignReading.value;
  return hasTwoValues && !text.includes(decimalSeparator) ? { error: "ambiguous" } : localReading;
}
