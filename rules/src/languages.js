export const LANGUAGES = ["he", "ar", "en", "ru"];

/** Reads a { he, ar, en, ru } map in `language`, falling back to English and then to Hebrew. */
export function getLocalizedText(textByLanguage, language) {
  return textByLanguage?.[language] ?? textByLanguage?.en ?? textByLanguage?.he ?? "";
}

/** Wraps `text` in a bidi isolate whose direction follows its first strong character. */
export function isolateText(text) {
  return `\u2068${text}\u2069`;
}

/** Wraps `text` in a left-to-right bidi isolate, for prices, times and phone numbers. */
export function isolateLeftToRight(text) {
  return `\u2066${text}\u2069`;
}
