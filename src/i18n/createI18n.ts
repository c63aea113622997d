import { createInstance, type i18n } from "i18next";

import { en, type Strings } from "./en";
import { ja } from "./ja";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

/** The first of the user's preferred languages that the app has, or English. */
export function selectLanguage(languageCodes: (string | null)[]): "en" | "ja" {
  return languageCodes.find((code) => code === "en" || code === "ja") ?? "en";
}

export function createI18n(language: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // Values are rendered as native text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
