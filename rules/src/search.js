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

/** Abbreviations in the Ministry's names, with the full forms that riders type. */
const SYNONYM_GROUPS = [
  ["ת. מרכזית", "תחנה מרכזית", "התחנה המרכזית"],
  ["ת. רכבת", "תחנת רכבת", "תחנת הרכבת"],
  ["בי״ח", "ביה״ח", "בית חולים", "בית החולים"],
  ["בי״ס", "ביה״ס", "בית ספר", "בית הספר"],
  ["שד׳", "שדרות"],
  ["ת״א", "תל אביב"],
  ["י-ם", "ירושלים"],
  ["ב״ש", "באר שבע"],
  ["פ״ת", "פתח תקווה"],
  ["רשל״צ", "ראשל״צ", "ראשון לציון"],
  ["נתב״ג", "נת-בג", "נמל תעופה בן גוריון"]
].map((phrases) => phrases.map((phrase) => ` ${foldSearchText(phrase)} `));

/** Folds all languages of `localizedTexts`, and their synonyms, into one string. Nulls are skipped. */
export function foldLocalizedTexts(localizedTexts) {
  const text = foldSearchText(
    localizedTexts.flatMap((item) => Object.values(item ?? {})).join(" ")
  );
  const paddedText = ` ${text} `;
  const groups = SYNONYM_GROUPS.filter((group) =>
    group.some((phrase) => paddedText.includes(phrase))
  );
  return text + groups.flat().join("");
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
