/** Stop search, shared by the server and the Destination screen. */
import { normalizeDigits } from "./digits.js";

// Latin accents, Hebrew vowel and cantillation marks, Arabic vowel marks, hamza and tatweel.
const DIACRITICS = /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\u0670\u0621\u0640]/g;
const QUOTES = /["'`\u02bb-\u02bf\u05f3\u05f4\u2018-\u201f]/g;
const INVISIBLE_MARKS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
// Runs of digits and of Latin, Cyrillic, Hebrew or Arabic letters.
const WORDS = /[0-9a-z\u0430-\u045f\u05d0-\u05ea\u0620-\u0669\u0671-\u06d3\u06f0-\u06f9]+/g;
// Hebrew is written with and without doubled yod and vav.
const DOUBLED_VOWEL_LETTERS = /([יו])\1+/g;

const BASE_LETTERS = {
  ך: "כ",
  ם: "מ",
  ן: "נ",
  ף: "פ",
  ץ: "צ",
  ٱ: "ا",
  ة: "ه",
  ى: "ي",
  ی: "ي",
  ک: "ك"
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join("")}]`, "g");

/** Returns the words of `text` without the differences in spelling that search ignores. */
export function listSearchWords(text) {
  const words = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(DIACRITICS, "")
    .replace(QUOTES, "")
    .replace(INVISIBLE_MARKS, "")
    .replace(VARIANT_LETTERS, (letter) => BASE_LETTERS[letter])
    .replace(DOUBLED_VOWEL_LETTERS, "$1")
    .match(WORDS);
  return words?.map(normalizeDigits) ?? [];
}

/** Returns the search words of `text`, joined by single spaces. */
export function foldSearchText(text) {
  return listSearchWords(text).join(" ");
}

/** Folds all languages of `localizedTexts` into one string. Null entries are skipped. */
export function foldLocalizedTexts(localizedTexts) {
  return foldSearchText(localizedTexts.flatMap((text) => Object.values(text ?? {})).join(" "));
}

/** Returns whether `foldedText` contains each of `words`. An empty `words` matches nothing. */
export function containsAllWords(foldedText, words) {
  return words.length > 0 && words.every((word) => foldedText.includes(word));
}

/**
 * Returns a predicate over an array of localized texts, such as a stop's name and town. A blank
 * `query` matches everything, and one that is only punctuation matches nothing.
 */
export function createSearchMatcher(query) {
  if (query.trim() === "") return () => true;
  const words = listSearchWords(query);
  return (localizedTexts) => containsAllWords(foldLocalizedTexts(localizedTexts), words);
}
