import Constants from "expo-constants";

import { resolveServerUrl } from "@/lib/device/serverUrl";
import { createMoneyFormatter } from "@/lib/domain/money";
import { getPhoneLocale } from "@/lib/i18n/locale";

import { setPhoneLocale } from "../support/phoneLocale";

jest.mock("expo-constants", () => ({ expoConfig: {} }));

function loadAppConfig(environment) {
  const replacedEnvironment = jest.replaceProperty(process, "env", environment);
  try {
    jest.resetModules();
    return jest.requireActual("@/app.config").default;
  } finally {
    replacedEnvironment.restore();
  }
}

test.each([undefined, "http://dayrig.example"])("a release build fails with an API_URL of %s", (apiUrl) => {
  expect(() => loadAppConfig({ NODE_ENV: "production", API_URL: apiUrl })).toThrow(/API_URL must start with https/);
});

test("a release build calls API_URL, without its trailing slash", () => {
  Constants.expoConfig = loadAppConfig({ NODE_ENV: "production", API_URL: "https://dayrig.example/" });

  expect(resolveServerUrl(false)).toBe("https://dayrig.example");
});

test("iOS refuses plain http outside the local network", () => {
  const { ios } = loadAppConfig({ NODE_ENV: "production", API_URL: "https://dayrig.example" });

  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test("a development build calls the server on Metro's host", () => {
  Constants.expoConfig = { ...loadAppConfig({ NODE_ENV: "development" }), hostUri: "192.0.2.7:8081" };

  expect(resolveServerUrl(true)).toBe("http://192.0.2.7:8000");
});

test.each([
  ["DE", "en-DE"],
  ["419", "en-419"],
  ["EEA", "en-US"],
  [null, "en-US"],
])("the region %s gives the language tag %s", (regionCode, expectedTag) => {
  setPhoneLocale({ regionCode });

  expect(getPhoneLocale().languageTag).toBe(expectedTag);
});

test("a phone with a decimal comma writes amounts with it", () => {
  setPhoneLocale({ languageCode: "de", regionCode: "DE", decimalSeparator: "," });

  const formatMoney = createMoneyFormatter(getPhoneLocale().languageTag, { currency: "EUR", currencyExponent: 2 });

  expect(formatMoney(125_050)).toMatch(/^1\.250,50\s€$/);
});
