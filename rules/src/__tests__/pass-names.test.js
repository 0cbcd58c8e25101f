import assert from "node:assert/strict";
import test from "node:test";

import { INITIAL_TARIFF } from "../initial-pricing.js";
import { LANGUAGES } from "../languages.js";
import { getPassName, getShortPassName } from "../pass-names.js";

const NAME_CASES = [
  [1, 15, 0, "Day pass, up to 15 km"],
  [1, 40, 40, "Day pass, up to 40 km, with rail"],
  [7, 0, 75, "7-day pass, up to 75 km, rail only"],
  [31, 225, 40, "Monthly pass, up to 225 km, with rail up to 40 km"],
  [31, null, null, "Monthly pass, any distance, with rail"]
];

for (const [days, maxKm, railMaxKm, expectedName] of NAME_CASES) {
  test(`getPassName returns "${expectedName}"`, () => {
    assert.equal(getPassName({ days, scope: { maxKm, railMaxKm } }, "en"), expectedName);
  });
}

test("every pass of the initial tariff has a distinct name in each language", () => {
  const names = LANGUAGES.flatMap((language) =>
    INITIAL_TARIFF.passes.map((pass) => getPassName(pass, language))
  );
  assert.equal(new Set(names).size, names.length);
});

test("Hebrew and Arabic use the dual form for two days", () => {
  assert.equal(getShortPassName({ days: 2 }, "he"), "חופשי ליומיים");
  assert.equal(getShortPassName({ days: 2 }, "ar"), "اشتراك لمدة يومين");
});
