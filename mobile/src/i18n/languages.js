import { LANGUAGES } from "@kavli/rules/languages";

export const DEFAULT_LANGUAGE = "en";

/** Each language's name in that language. */
export const LANGUAGE_NAMES = { he: "עברית", ar: "العربية", en: "English", ru: "Русский" };

const RIGHT_TO_LEFT_LANGUAGES = ["he", "ar"];

export function getDirection(language) {
  return RIGHT_TO_LEFT_LANGUAGES.includes(language) ? "rtl" : "ltr";
}

/** Returns the first supported language in the phone's `languageCodes`. */
export function selectLanguage(languageCodes) {
  // Android reports Hebrew by its legacy code, "iw".
  const languages = languageCodes.map((code) => (code === "iw" ? "he" : code));
  return languages.find((language) => LANGUAGES.includes(language)) ?? DEFAULT_LANGUAGE;
}
