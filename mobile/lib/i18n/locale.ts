import { getCalendars, getLocales } from "expo-localization";

// Xiaomi phones report a free-form system property as the region, and Intl throws on a malformed language tag.
const REGION_SUBTAG_PATTERN = /^([A-Z]{2}|\d{3})$/;

interface PhoneLocale {
  /** The locale in which amounts are written. */
  languageTag: string;
  country: string;
  decimalSeparator: string;
  timeZone: string;
  uses24HourClock: boolean;
}

export function getPhoneLocale(): PhoneLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  const country = locale.regionCode?.match(REGION_SUBTAG_PATTERN)?.[0] ?? "US";
  return {
    // English locales such as en-DE write money with a decimal point.
    languageTag: locale.decimalSeparator === "," ? `${locale.languageCode ?? "en"}-${country}` : `en-${country}`,
    country,
    decimalSeparator: locale.decimalSeparator === "," ? "," : ".",
    timeZone: calendar.timeZone ?? "UTC",
    uses24HourClock: calendar.uses24hourClock ?? false,
  };
}

/** Writes a decimal string such as "8.25" with the phone's separator. */
export function formatDecimal(decimal: string): string {
  return decimal.replace(".", getPhoneLocale().decimalSeparator);
}
