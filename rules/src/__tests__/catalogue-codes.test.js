import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { convertCodeToSerial, convertSerialToCode, MAX_SERIAL } from "../catalogue-codes.js";

const serials = fc.integer({ min: 1, max: MAX_SERIAL });
const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

/** Returns the codes that differ from `code` by one digit or by a swap of adjacent digits. */
function listTypos(code) {
  const digits = [...code];
  const typos = digits.flatMap((digit, index) => [
    ...[..."0123456789"].map((otherDigit) => digits.with(index, otherDigit)),
    index > 0 ? digits.with(index - 1, digit).with(index, digits[index - 1]) : digits
  ]);
  return typos.map((typo) => typo.join("")).filter((typo) => typo !== code);
}

test("the codes of printed stickers never change", () => {
  assert.deepEqual([1, 2, 16].map(convertSerialToCode), ["316983", "633966", "071728"]);
});

test("a code converts back to its serial", () => {
  const isReversible = (serial) => convertCodeToSerial(convertSerialToCode(serial)) === serial;
  fc.assert(fc.property(serials, isReversible), PROPERTY_OPTIONS);
});

test("a typo is at least 59,000 serials from the intended code", () => {
  const hasOnlyDistantTypos = (serial) =>
    listTypos(convertSerialToCode(serial)).every(
      (typo) => Math.abs(convertCodeToSerial(typo) - serial) >= 59_000
    );
  fc.assert(fc.property(serials, hasOnlyDistantTypos), PROPERTY_OPTIONS);
});
