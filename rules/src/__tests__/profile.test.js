import assert from "node:assert/strict";
import { test } from "node:test";

import { profileSchema } from "../profile.js";

const ACCEPTED_VALUES = [
  ["firstName", "\u200f בת  שבע\u00a0", "בת שבע"],
  ["firstName", "عبد الله", "عبد الله"],
  ["lastName", "O'Test-Тестова", "O'Test-Тестова"],
  ["email", " \u202arider@kavli.example\u202c\n", "rider@kavli.example"]
];

const REJECTED_VALUES = [
  ["firstName", " \u200f "],
  ["firstName", "1234"],
  ["lastName", "a".repeat(51)],
  ["lastName", "Rider\u001b[2J"],
  ["email", "rider@kavli"],
  ["email", "rider@kavli.example\r\nBcc: other@kavli.example"],
  ["profile", "minister"]
];

for (const [field, text, expected] of ACCEPTED_VALUES) {
  test(`accepts the ${field} ${JSON.stringify(text)}`, () => {
    assert.equal(profileSchema.shape[field].parse(text), expected);
  });
}

for (const [field, text] of REJECTED_VALUES) {
  test(`rejects the ${field} ${JSON.stringify(text)}`, () => {
    assert.equal(profileSchema.shape[field].safeParse(text).success, false);
  });
}
