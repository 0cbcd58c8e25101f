/**
 * Validators are numbered in sequence, so that a line's serials compress well. The printed code is
 * serial * CODE_MULTIPLIER modulo one million. With this multiplier, one wrong digit or one swap of
 * adjacent digits moves the serial by at least 59,000, far from the rest of its line.
 * The multiplier can never change: printed stickers depend on it.
 */
import { VALIDATOR_CODE_LENGTH } from "./sticker.js";

const CODE_COUNT = 10 ** VALIDATOR_CODE_LENGTH;
const CODE_MULTIPLIER = 316_983;
const INVERSE_CODE_MULTIPLIER = 64_647;

export const MAX_SERIAL = CODE_COUNT - 1;

export function convertSerialToCode(serial) {
  return String((serial * CODE_MULTIPLIER) % CODE_COUNT).padStart(VALIDATOR_CODE_LENGTH, "0");
}

export function convertCodeToSerial(code) {
  return (Number(code) * INVERSE_CODE_MULTIPLIER) % CODE_COUNT;
}
