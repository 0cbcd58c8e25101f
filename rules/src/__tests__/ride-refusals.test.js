import assert from "node:assert/strict";
import { test } from "node:test";

import { findRideRefusal } from "../ride-refusals.js";
import { DAY_MS } from "../time.js";

const ELIGIBLE_RIDER = { cardStatus: "active", isValidatorEnabled: true, hasActiveRide: false };

for (const [name, overrides, expectedCode] of [
  ["a phone offline for just under 7 days", { offlineMs: 7 * DAY_MS - 1 }, null],
  ["a phone offline for 7 days", { offlineMs: 7 * DAY_MS }, "connection_required"],
  ["no card", { cardStatus: "none" }, "card_required"],
  ["a declined card", { cardStatus: "declined" }, "card_declined"],
  ["an expired card", { cardStatus: "expired" }, "card_expired"],
  ["an active ride", { hasActiveRide: true }, "ride_active"],
  [
    "an active ride and a disabled validator",
    { hasActiveRide: true, isValidatorEnabled: false },
    "not_available"
  ]
]) {
  test(`${name} gives the refusal ${expectedCode}`, () => {
    assert.equal(findRideRefusal({ ...ELIGIBLE_RIDER, ...overrides }), expectedCode);
  });
}
