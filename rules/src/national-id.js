import * as z from "zod";

import { normalizeDigits } from "./digits.js";

const NATIONAL_ID_LENGTH = 9;

function hasValidChecksum(digits) {
  const products = [...digits].map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 2));
  const sum = products.reduce((total, product) => total + (product > 9 ? product - 9 : product), 0);
  return sum > 0 && sum % 10 === 0;
}

/** Returns the Israeli ID number in `text`, padded to 9 digits, or null if it is not valid. */
export function parseNationalId(text) {
  const digits = normalizeDigits(text).padStart(NATIONAL_ID_LENGTH, "0");
  return /^\d{9}$/.test(digits) && hasValidChecksum(digits) ? digits : null;
}

export const nationalIdSchema = z.string().max(64).transform(parseNationalId).pipe(z.string());
