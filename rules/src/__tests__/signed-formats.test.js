// The expected values are the test vectors of docs/formats.md, computed with Python's hmac module.
import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import {
  deriveInspectionSeed,
  formatInspectionCode,
  getInspectionSlot,
  isInspectionCodeAuthentic,
  parseInspectionCode
} from "../inspection-code.js";
import { hasValidSignature, signRideEvent } from "../ride-events.js";

const DEVICE_KEY = "000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f";
const START_EVENT = {
  eventId: "11111111-1111-4111-8111-111111111111",
  rideId: "22222222-2222-4222-8222-222222222222",
  deviceId: "33333333-3333-4333-8333-333333333333",
  type: "start",
  occurredAt: "2027-01-10T08:00:00.000Z",
  validatorCode: "482913",
  boardingCode: "482913",
  toVisit: 1,
  toStopId: "12345"
};
const INSPECTION_SEED = "fe4dd9ed7ee6154ffeb5baba5d2002f8905eb8b7d8a0ca3c0448994d27490745";
const INSPECTION_CODE =
  "K1:22222222222242228222222222222222:33333333333343338333333333333333:482913:482913:12345:1:1799568000000:59985615:06439C4FBB4E63F6269F1C3074168679";

function isAuthentic(code) {
  const claims = parseInspectionCode(code);
  return claims !== null && isInspectionCodeAuthentic(code, claims, DEVICE_KEY);
}

function buildTicketRide(overrides) {
  const startedAt = Date.parse(START_EVENT.occurredAt);
  return {
    ...START_EVENT,
    id: START_EVENT.rideId,
    startedAt,
    inspectionSeed: INSPECTION_SEED,
    ...overrides
  };
}

test("a start event has the documented signature", () => {
  assert.equal(
    signRideEvent(START_EVENT, DEVICE_KEY).signature,
    "c4a5fdef1cb8a37d50efda876618b31c7234e1597b296d5a603c6eb793c435f4"
  );
});

test("an end event has the documented signature", () => {
  const { rideId, deviceId } = START_EVENT;
  const eventId = "44444444-4444-4444-8444-444444444444";
  const event = { eventId, rideId, deviceId, type: "end", occurredAt: "2027-01-10T08:20:00.000Z" };
  assert.equal(
    signRideEvent(event, DEVICE_KEY).signature,
    "d04dea81eb665646e15fb0cd68a774becce131db5746a581b888bdf09fc8844a"
  );
});

for (const field of Object.keys(START_EVENT)) {
  test(`the signature covers ${field}`, () => {
    const tamperedEvent = { ...signRideEvent(START_EVENT, DEVICE_KEY), [field]: "2" };
    assert.equal(hasValidSignature(tamperedEvent, DEVICE_KEY), false);
  });
}

test("the inspection seed is the documented one", () => {
  assert.equal(deriveInspectionSeed(DEVICE_KEY, START_EVENT.rideId), INSPECTION_SEED);
});

test("the inspection code is the documented one", () => {
  const slot = getInspectionSlot(Date.parse("2027-01-10T08:07:40Z"));
  assert.equal(formatInspectionCode(buildTicketRide(), slot), INSPECTION_CODE);
});

test("a code whose stop id holds a colon and Hebrew letters is authentic", () => {
  assert.equal(
    isAuthentic(formatInspectionCode(buildTicketRide({ toStopId: "il:אב 1" }), 1)),
    true
  );
});

test("any edit of an inspection code makes it inauthentic", () => {
  const indexes = fc.nat(INSPECTION_CODE.length - 1);
  const replacements = fc.oneof(fc.constantFrom(..."0129AFa:%"), fc.string({ unit: "binary" }));
  const property = fc.property(indexes, replacements, (index, replacement) => {
    const code = INSPECTION_CODE.slice(0, index) + replacement + INSPECTION_CODE.slice(index + 1);
    assert.equal(isAuthentic(code), code === INSPECTION_CODE);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
