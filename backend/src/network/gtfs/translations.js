import { LANGUAGES } from "@kavli/rules/languages";

/** Collapses blanks and control characters, and writes the abbreviation marks ('', " and ״) as one. */
const normalizeName = (text) =>
  text
    .replace(/''|״/g, '"')
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();

/** Reads translations.txt, if present, and returns `localize(hebrewText)`. */
export async function readTranslations(archive) {
  const translationsByName = new Map();
  if (archive.hasFile("translations.txt")) {
    await archive.readRecords("translations.txt", ["trans_id", "lang"], (record) => {
      const language = record.lang.toLowerCase();
      if (!record.translation || language === "he" || !LANGUAGES.includes(language)) return;
      const name = normalizeName(record.trans_id);
      const translation = normalizeName(record.translation);
      translationsByName.set(name, { ...translationsByName.get(name), [language]: translation });
    });
  }
  return function localize(hebrewText) {
    const name = normalizeName(hebrewText);
    return { he: name, ...translationsByName.get(name) };
  };
}
