import assert from "node:assert/strict";
import { test } from "node:test";

import { codeVerificationSchema, formatPhone, parsePhone } from "../phone.js";

const EQUIVALENT_INPUTS = [
  "0501234567",
  " 050-123 4567 ",
  "(050) 123.4567",
  "+972 50-123-4567",
  "+972 (0)50 1234567",
  "00972501234567",
  "٠٥٠١٢٣٤٥٦٧",
  "\u202a+972\u00a050\u2011123\u20114567\u202c"
];

for (const text of EQUIVALENT_INPUTS) {
  test(`parses the phone number ${JSON.stringify(text)}`, () => {
    assert.equal(parsePhone(text), "+972501234567");
  });
}

for (const text of ["", "031234567", "050123456", "05012345678", "+15501234567", "050123456x"]) {
  test(`rejects the phone number ${JSON.stringify(text)}`, () => {
    assert.equal(parsePhone(text), null);
  });
}

test("formats a phone number in local form", () => {
  assert.equal(formatPhone("+972501234567"), "050-123-4567");
});

for (const code of ["١٢٣٤٥٦", "123 456", "\u200f123-456\u200e"]) {
  test(`parses the sign-in code ${JSON.stringify(code)}`, () => {
    assert.equal(codeVerificationSchema.parse({ phone: "0501234567", code }).code, "123456");
  });
}
