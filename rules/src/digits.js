const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const WHITESPACE_AND_DASHES = /[\s\-\u00ad\u05be\u2010-\u2015\u2212]/g;
const BIDI_AND_ZERO_WIDTH_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

// Both Arabic-Indic digit ranges start at a code point that is a multiple of 16.
const convertToLatinDigit = (digit) => String(digit.charCodeAt(0) % 16);

/**
 * Converts Arabic-Indic digits in `text` to Latin digits and removes whitespace, dashes and bidi
 * marks. Other characters are kept, so that the caller's validation rejects them.
 */
export function normalizeDigits(text) {
  return text
    .replace(ARABIC_INDIC_DIGITS, convertToLatinDigit)
    .replace(WHITESPACE_AND_DASHES, "")
    .replace(BIDI_AND_ZERO_WIDTH_MARKS, "");
}
