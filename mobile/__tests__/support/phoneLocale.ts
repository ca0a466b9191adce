import { getCalendars, getLocales } from "expo-localization";

export function setPhoneLocale({
  languageCode = "en",
  regionCode = "US",
  decimalSeparator = ".",
  timeZone = "America/New_York",
} = {}) {
  jest.mocked(getLocales).mockReturnValue([{ languageCode, regionCode, decimalSeparator }]);
  jest.mocked(getCalendars).mockReturnValue([{ timeZone, uses24hourClock: false }]);
}
