import { createInstance } from "i18next";

import * as english from "@/lib/i18n/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const i18n = createInstance();

// React renders values as text, so i18next must not escape them as well.
void i18n.init({
  lng: "en",
  resources: { en: { translation: { ...english } } },
  interpolation: { escapeValue: false },
  initAsync: false,
});

export const t = i18n.t;
