import { divideHalfUp, toDecimalString } from "@/lib/domain/decimal";

export const MAX_AMOUNT_MINOR = 10 ** 12;

export interface Currency {
  currency: string;
  currencyExponent: number;
}

export function createMoneyFormatter(
  locale: string,
  { currency, currencyExponent }: Currency,
): (amountMinor: number) => string {
  const numberFormat = new Intl.NumberFormat(locale, {
    style: "currency",
    currency,
    numberingSystem: "latn",
    minimumFractionDigits: currencyExponent,
    maximumFractionDigits: currencyExponent,
  });
  const fractionPattern = new RegExp(`0{${currencyExponent}}(?=\\D*$)`);

  // Intl formats the whole units, and the fraction's digits replace its zeros, so no float holds the amount.
  return (amountMinor) => {
    const [whole, fraction = ""] = toDecimalString(Math.abs(amountMinor), currencyExponent).split(".");
    return (amountMinor < 0 ? "−" : "") + numberFormat.format(Number(whole)).replace(fractionPattern, fraction);
  };
}

/** Keeps an amount's face value across exponents: 12000 at exponent 2 is 120 at exponent 0. */
export function rescaleAmount(amountMinor: number, fromExponent: number, toExponent: number): number {
  return Number(divideHalfUp(BigInt(amountMinor) * BigInt(10 ** toExponent), BigInt(10 ** fromExponent)));
}
