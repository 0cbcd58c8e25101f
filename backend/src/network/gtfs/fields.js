/** Parsers for GTFS field types. Each takes the column name for its error message. */
import * as z from "zod";

import { createFieldError } from "./feed-errors.js";

const ZERO_CHAR_CODE = "0".charCodeAt(0);
const MAX_INTEGER = 2 ** 31 - 1;
const MAX_HOURS = 99;
const isoDateSchema = z.iso.date();

/**
 * Returns the number in `text` from index `start` up to `end`, or NaN unless it is all digits.
 * It runs millions of times an import, where a regular expression costs seconds.
 */
function readDigits(text, start, end) {
  let value = start < end ? 0 : NaN;
  for (let index = start; index < end; index += 1) {
    const digit = text.charCodeAt(index) - ZERO_CHAR_CODE;
    value = digit >= 0 && digit <= 9 ? value * 10 + digit : NaN;
  }
  return value;
}

export function parseInteger(column, text) {
  const digits = text.trim();
  const value = readDigits(digits, 0, digits.length);
  if (value <= MAX_INTEGER) return value;
  throw createFieldError(column, text, "is not a whole number");
}

export function parseIntegerInRange(column, text, { min, max }) {
  const value = parseInteger(column, text);
  if (value >= min && value <= max) return value;
  throw createFieldError(column, text, `is not a whole number from ${min} to ${max}`);
}

/** Returns the seconds of an H:MM:SS or HH:MM:SS time, whose hours may pass 24. */
export function parseTime(column, text) {
  const time = text.trim();
  const hoursEnd = time.length - ":MM:SS".length;
  const hours = readDigits(time, 0, hoursEnd);
  const minutes = readDigits(time, hoursEnd + 1, hoursEnd + 3);
  const seconds = readDigits(time, hoursEnd + 4, time.length);
  const hasColons = time[hoursEnd] === ":" && time[hoursEnd + 3] === ":";
  if (hasColons && hours <= MAX_HOURS && minutes < 60 && seconds < 60) {
    return hours * 3600 + minutes * 60 + seconds;
  }
  throw createFieldError(column, text, "is not a time in the form HH:MM:SS");
}

/** Converts a YYYYMMDD date to YYYY-MM-DD. */
export function parseDate(column, text) {
  const { data: date } = isoDateSchema.safeParse(text.replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3"));
  if (!date) throw createFieldError(column, text, "is not a date in the form YYYYMMDD");
  return date;
}

export function parseCoordinate(column, text, { min, max }) {
  const degrees = Number(text);
  if (degrees >= min && degrees <= max) return degrees;
  throw createFieldError(column, text, `is not a number from ${min} to ${max}`);
}

/** Returns the entry of `itemsById` that the foreign key `id` refers to in `fileName`. */
export function getReferencedItem(column, id, itemsById, fileName) {
  const item = itemsById.get(id.trim());
  if (item === undefined) throw createFieldError(column, id, `is not in ${fileName}`);
  return item;
}

/** Adds `item` to `itemsById` under the primary key `id`. */
export function addUniqueItem(column, id, itemsById, item) {
  if (itemsById.has(id)) throw createFieldError(column, id, "appears twice");
  itemsById.set(id, item);
}
