import assert from "node:assert/strict";
import { test } from "node:test";

import { parseNationalId } from "../national-id.js";

const CASES = [
  ["123456782", "123456782"],
  ["000000018", "000000018"],
  ["39337423", "039337423"],
  ["\u200e1234 5678-2", "123456782"],
  ["١٢٣٤٥٦٧٨٢", "123456782"],
  ["123456789", null],
  ["000000000", null],
  ["", null],
  ["0123456782", null],
  ["12345678x", null]
];

for (const [text, expected] of CASES) {
  test(`parses the ID ${JSON.stringify(text)} as ${expected}`, () => {
    assert.equal(parseNationalId(text), expected);
  });
}

test("the checksum detects every single-digit error", () => {
  const validDigits = [..."123456782"];
  const variants = validDigits.flatMap((_, index) =>
    [..."0123456789"].map((digit) => validDigits.with(index, digit).join(""))
  );
  assert.deepEqual(new Set(variants.filter(parseNationalId)), new Set(["123456782"]));
});
