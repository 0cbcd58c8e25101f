// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { DEFAULT_LANGUAGE } from "@/i18n/languages";
import { resources } from "@/i18n/resources";

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  ns: Object.keys(resources[DEFAULT_LANGUAGE]),
  defaultNS: "common",
  fallbackNS: "common",
  initAsync: false,
  // Text components render no markup, so values need no HTML escaping.
  interpolation: { escapeValue: false }
});
