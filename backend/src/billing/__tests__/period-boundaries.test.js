import assert from "node:assert/strict";
import test from "node:test";

import { startBillingTest } from "../../../../test/support/billed-rider.js";

async function listChargeTimes(rider) {
  const { charges } = await rider.getPeriodDetail();
  return charges.map(({ amountAgorot, createdAt }) => `${amountAgorot} ${createdAt}`);
}

test("a ride at 00:20 on the 26th in Israel is in the new period", async (testContext) => {
  const { rider } = await startBillingTest(testContext, "credit");
  await rider.takeRide();
  const ride = await rider.takeRide("2027-01-25T22:20Z");
  const { period } = await rider.getPeriodDetail(ride.periodId);
  assert.deepEqual([period.start, period.end], ["2027-01-26", "2027-02-25"]);
});

test("the 25-hour day that closes a period has one day pass and settles at its end", async (testContext) => {
  const { backend, rider } = await startBillingTest(testContext, "credit", {
    now: "2026-10-24T12:00Z"
  });
  await rider.takeRide("2026-10-25T00:10+03:00");
  await rider.takeRide("2026-10-25T12:00+02:00");
  await rider.takeRide("2026-10-25T23:30+02:00");
  await backend.advanceClockTo("2026-10-27T00:00Z");
  assert.deepEqual(await listChargeTimes(rider), ["1750 2026-10-25T22:00:00.000Z"]);
});

test("the 23-hour day that opens a period is charged at 23:59 summer time", async (testContext) => {
  const { backend, rider } = await startBillingTest(testContext, "debit", {
    now: "2027-03-25T12:00Z"
  });
  await rider.takeRide("2027-03-26T01:30+02:00");
  await rider.takeRide("2027-03-26T03:30+03:00", "bus30Km");
  await backend.advanceClockTo("2027-03-28T00:00Z");
  assert.deepEqual(await listChargeTimes(rider), ["1450 2027-03-26T20:59:00.000Z"]);
});
