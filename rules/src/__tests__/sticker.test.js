import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { formatStickerPayload, parseStickerPayload, parseValidatorCode } from "../sticker.js";

test("a sticker's payload parses to its code", () => {
  assert.equal(parseStickerPayload(formatStickerPayload("012345")), "012345");
});

for (const [name, payload] of [
  ["a web address", "https://example.org/v/123456"],
  ["a Wi-Fi code", "WIFI:S:Bus;T:WPA;P:123456;;"],
  ["3 KB of text", "kavli://v/123456".repeat(200)],
  ["bare digits", "123456"],
  ["a code of seven digits", "kavli://v/1234567"]
]) {
  test(`${name} is not a sticker`, () => assert.equal(parseStickerPayload(payload), null));
}

for (const [name, text] of [
  ["Arabic-Indic digits", "١٢٣٤٥٦"],
  ["extended Arabic-Indic digits", "۱۲۳۴۵۶"],
  ["spaces and hyphens", " 123-4\u00a056\n"],
  ["direction marks", "\u200f\u202a123456\u202c"]
]) {
  test(`a typed code with ${name} is read as its digits`, () => {
    assert.equal(parseValidatorCode(text), "123456");
  });
}

test("a typed code with a letter is invalid", () => {
  assert.equal(parseValidatorCode("123a456"), null);
});

test("arbitrary text parses to six digits or to null", () => {
  const property = fc.property(fc.string({ unit: "binary" }), (text) => {
    assert.match(parseStickerPayload(`kavli://v/${text}`) ?? "000000", /^\d{6}$/);
    assert.match(parseValidatorCode(text) ?? "000000", /^\d{6}$/);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
