/** Parsers for GTFS field types. Each takes the column name for its error message. */
import * as z from "zod";

import { createFieldError } from "./feed-errors.js";

const TIME_PATTERN = /^(\d{1,3}):([0-5]\d):([0-5]\d)$/;
const isoDateSchema = z.iso.date();

export function parseInteger(column, text) {
  if (!/^\s*\d{1,9}\s*$/.test(text)) throw createFieldError(column, text, "is not a whole number");
  return Number(text);
}

/** Returns the entry of `valuesByText` for `text`. */
export function parseEnum(column, text, valuesByText) {
  const key = text.trim();
  if (Object.hasOwn(valuesByText, key)) return valuesByText[key];
  const allowedTexts = Object.keys(valuesByText).filter(Boolean).join(", ");
  throw createFieldError(column, text, `is not one of ${allowedTexts}`);
}

/** Returns the seconds of an HH:MM:SS time, whose hours may pass 24. */
export function parseTime(column, text) {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) throw createFieldError(column, text, "is not a time in the form HH:MM:SS");
  return Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3]);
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
