/** Parsers for the values of office arguments and options, in commander's form. */
import { InvalidArgumentError } from "commander";
import * as z from "zod";

export function parsePositiveInteger(text) {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError("Expected a positive integer.");
  return Number(text);
}

export function parseDate(text) {
  if (!z.iso.date().safeParse(text).success) {
    throw new InvalidArgumentError("Expected a date in the form YYYY-MM-DD.");
  }
  return text;
}
