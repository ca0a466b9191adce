import * as z from "zod/mini";

import { parseDecimal, RATE_SCALE, toDecimalString, toScaledInteger } from "@/lib/domain/decimal";
import { MAX_AMOUNT_MINOR } from "@/lib/domain/money";
import { MAX_QUANTITY } from "@/lib/domain/totals";
import { t } from "@/lib/i18n";
import { formatDecimal, getPhoneLocale } from "@/lib/i18n/locale";

// These check only what a form needs before it can build a request. The server's field errors cover the rest.

export const requiredText = z.string().check(z.trim(), z.minLength(1, t("common.validation.required")));
export const password = z.string().check(z.minLength(1, t("common.validation.required")));
export const newPassword = z.string().check(z.minLength(8, t("common.validation.newPassword")));

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
export const optionalEmail = z.string().check(
  z.trim(),
  z.refine((text) => text === "" || EMAIL_PATTERN.test(text), t("common.validation.email")),
);
export const email = z.pipe(requiredText, optionalEmail);

/** Turns typed text into a decimal string. Blank text becomes `blankValue`, or is refused without one. */
function createDecimalSchema(maxDecimals: number, blankValue = "") {
  return z.pipe(
    z.string(),
    z.transform((text: string, context) => {
      const parsed = parseDecimal(text.trim() || blankValue, getPhoneLocale().decimalSeparator, maxDecimals);
      if ("value" in parsed) return parsed.value;
      const example = formatDecimal(maxDecimals > 0 ? "12.5" : "12");
      const message = t(`common.validation.${parsed.error}`, { example, count: maxDecimals });
      context.issues.push({ code: "custom", input: text, message });
      return z.NEVER;
    }),
  );
}

export const quantity = createDecimalSchema(RATE_SCALE).check(
  z.refine((value) => Number(value) > 0 && Number(value) <= MAX_QUANTITY, t("common.validation.quantityRange")),
);

export const percentage = createDecimalSchema(RATE_SCALE, "0").check(
  z.refine((value) => Number(value) <= 100, t("common.validation.percentageRange")),
);

/** Turns typed text into minor units. */
export function createAmountSchema(currencyExponent: number, blankValue?: string) {
  return z
    .pipe(
      createDecimalSchema(currencyExponent, blankValue),
      z.transform((value: string) => Number(toScaledInteger(value, currencyExponent))),
    )
    .check(z.refine((amountMinor) => amountMinor <= MAX_AMOUNT_MINOR, t("common.validation.amountTooLarge")));
}

/** The text that an amount field starts with. */
export function toAmountText(amountMinor: number, currencyExponent: number): string {
  return formatDecimal(toDecimalString(amountMinor, currencyExponent));
}
