import * as z from "zod";

import { normalizeDigits } from "./digits.js";

export const VALIDATOR_CODE_LENGTH = 6;

const VALIDATOR_CODE_PATTERN = /^\d{6}$/;
const STICKER_PAYLOAD_PATTERN = /^kavli:\/\/v\/(\d{6})\/?$/i;

export const validatorCodeSchema = z
  .string()
  .max(64)
  .overwrite(normalizeDigits)
  .regex(VALIDATOR_CODE_PATTERN);

/** Returns the text encoded in the QR sticker of validator `code`. */
export function formatStickerPayload(code) {
  return `kavli://v/${code}`;
}

/** Returns the validator code in a scanned QR `payload`, or null for any other QR. */
export function parseStickerPayload(payload) {
  return STICKER_PAYLOAD_PATTERN.exec(payload.trim())?.[1] ?? null;
}

/** Returns the validator code in typed or pasted `text`, or null if it is not six digits. */
export function parseValidatorCode(text) {
  return validatorCodeSchema.safeParse(text).data ?? null;
}
