import assert from "node:assert/strict";
import test from "node:test";

import {
  FIRST_DAILY_RUN_TIME,
  listLedgerEntries,
  startBillingTest
} from "../../../../test/support/billed-rider.js";

const SECOND_DAILY_RUN_TIME = "2027-01-11T23:59+02:00";

test("a debit card is charged once at 23:59, for the sum of the day's rides", async (testContext) => {
  const { backend, rider, gateway } = await startBillingTest(testContext, "debit");
  await rider.takeRide();
  await rider.takeRide("2027-01-10T17:00+02:00");

  await backend.advanceClockTo("2027-01-10T23:58:59+02:00");
  assert.deepEqual(await rider.listCharges(), []);
  await backend.advanceClockTo(FIRST_DAILY_RUN_TIME);
  assert.deepEqual(await rider.listCharges(), ["daily 1600 succeeded"]);
  assert.deepEqual(listLedgerEntries(gateway), ["charge 1600 succeeded"]);
});

test("a daily charge stops at the price of the day pass", async (testContext) => {
  const { backend, rider } = await startBillingTest(testContext, "debit");
  for (const hour of [11, 14, 17]) await rider.takeRide(`2027-01-10T${hour}:00+02:00`);
  await rider.takeRide("2027-01-11T08:00+02:00");
  await backend.advanceClockTo(SECOND_DAILY_RUN_TIME);
  assert.deepEqual(await rider.listCharges(), ["daily 1750 succeeded", "daily 800 succeeded"]);
});

test("daily charges stop at the price of the monthly pass", async (testContext) => {
  const { backend, rider } = await startBillingTest(testContext, "debit");
  for (let day = 10; day <= 22; day += 1) {
    await rider.takeRide(`2027-01-${day}T12:00+02:00`, "bus200Km");
  }
  await backend.advanceClockTo("2027-01-24T12:00+02:00");
  const fullDayCharges = Array(10).fill("daily 3050 succeeded");
  assert.deepEqual(await rider.listCharges(), [...fullDayCharges, "daily 1000 succeeded"]);
});

test("a charge that is still being collected counts towards the cap", async (testContext) => {
  const { backend, rider } = await startBillingTest(testContext, "declining");
  for (const hour of [11, 14]) await rider.takeRide(`2027-01-10T${hour}:00+02:00`);
  await backend.advanceClockTo("2027-01-11T08:00+02:00");
  await rider.syncRide("2027-01-10T18:00+02:00");
  await backend.advanceClockTo(SECOND_DAILY_RUN_TIME);
  assert.deepEqual(await rider.listCharges(), ["daily 1600 failed", "daily 150 failed"]);
});

test("a ride that is active at 23:59 is charged that day", async (testContext) => {
  const { backend, rider } = await startBillingTest(testContext, "debit");
  await backend.advanceClockTo("2027-01-10T23:40+02:00");
  await rider.startRide();
  await backend.advanceClockTo(FIRST_DAILY_RUN_TIME);
  assert.deepEqual(await rider.listCharges(), ["daily 800 succeeded"]);
});

test("a ride that is cancellable at 23:59 is charged the next day", async (testContext) => {
  const { backend, rider } = await startBillingTest(testContext, "debit");
  await backend.advanceClockTo("2027-01-10T23:58+02:00");
  await rider.startRide();

  await backend.advanceClockTo("2027-01-11T23:58+02:00");
  assert.deepEqual(await rider.listCharges(), []);
  await backend.advanceClockTo(SECOND_DAILY_RUN_TIME);
  assert.deepEqual(await rider.listCharges(), ["daily 800 succeeded"]);
});

test("a ride cancelled just after 23:59 is never charged", async (testContext) => {
  const { backend, rider, gateway } = await startBillingTest(testContext, "debit");
  await backend.advanceClockTo("2027-01-10T23:58+02:00");
  const ride = await rider.startRide();
  await backend.advanceClockTo("2027-01-10T23:59:30+02:00");
  await rider.patchRide(ride.id, { state: "cancelled" });
  await backend.advanceClockTo("2027-02-01T00:00+02:00");
  assert.deepEqual(listLedgerEntries(gateway), []);
});

test("switching to a debit card leaves earlier days to the settlement", async (testContext) => {
  const { backend, rider } = await startBillingTest(testContext, "credit");
  await rider.takeRide(undefined, "bus30Km");
  await rider.takeRide("2027-01-11T08:00+02:00");
  await rider.addCard("debit");
  const [, debitCard] = await rider.listCards();
  await rider.api.put(`/cards/${debitCard.id}/default`);
  await backend.advanceClockTo("2027-01-27T00:00+02:00");
  assert.deepEqual(await rider.listCharges(), ["daily 800 succeeded", "settlement 1450 succeeded"]);
});

test("money paid for a ride that a dispute removed pays for the next ride", async (testContext) => {
  const { backend, rider } = await startBillingTest(testContext, "debit");
  const disputedRide = await rider.takeRide();
  await rider.takeRide("2027-01-11T08:00+02:00", "bus30Km");
  await rider.disputeRide(disputedRide);
  await backend.advanceClockTo(SECOND_DAILY_RUN_TIME);
  assert.deepEqual(await rider.listCharges(), ["daily 800 succeeded", "daily 650 succeeded"]);
});

test("daily runs missed during downtime become one charge, without today", async (testContext) => {
  const { backend, rider } = await startBillingTest(testContext, "debit");
  await rider.takeRide();
  backend.clock.setTime(Date.parse("2027-01-13T12:00+02:00"));
  await rider.syncRide("2027-01-12T09:00+02:00");
  await rider.takeRide();
  await backend.advanceClockTo("2027-01-14T12:00+02:00");
  assert.deepEqual(await rider.listCharges(), ["daily 1600 succeeded", "daily 800 succeeded"]);
});
