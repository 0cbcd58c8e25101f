import assert from "node:assert/strict";
import test from "node:test";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "@kavli/rules/time";

import {
  FIRST_DAILY_RUN_TIME,
  injectFaultOnce,
  listLedgerEntries,
  PERIOD_CLOSE_TIME,
  startBillingTest
} from "../../../../test/support/billed-rider.js";

/** Starts a test whose rider has paid 1600 agorot for two `rides` in one settlement. */
async function startWithSettledRides(testContext) {
  const billingTest = await startBillingTest(testContext, "credit");
  const { backend, rider } = billingTest;
  const rides = [await rider.takeRide(), await rider.takeRide("2027-01-11T08:00+02:00")];
  await backend.advanceClockTo(PERIOD_CLOSE_TIME);
  return { ...billingTest, rides };
}

function addUnrecordedRefund(gateway) {
  const chargeId = gateway.listTransactions()[0].id;
  gateway.addTransaction({ kind: "refund", chargeId, amountAgorot: 800, state: "succeeded" });
}

for (const fault of ["dropResponse", "dropRequest", "outage"]) {
  test(`a charge is paid once after the fault ${fault}`, async (testContext) => {
    const { backend, rider, gateway } = await startBillingTest(testContext, "debit");
    await rider.takeRide();
    injectFaultOnce(gateway, fault);
    await backend.advanceClockTo(FIRST_DAILY_RUN_TIME);
    assert.deepEqual(await rider.listCharges(), ["daily 800 pending"]);

    await backend.advanceClockBy(HOUR_MS);
    assert.deepEqual(await rider.listCharges(), ["daily 800 succeeded"]);
    assert.deepEqual(listLedgerEntries(gateway), ["charge 800 succeeded"]);
  });
}

for (const faults of [
  ["dropResponse", "dropRequest"],
  ["dropRequest", "dropResponse"],
  ["dropResponse", "dropResponse"]
]) {
  test(`two equal refunds of one charge are each paid once after ${faults}`, async (testContext) => {
    const { backend, rider, gateway, rides } = await startWithSettledRides(testContext);
    const remainingFaults = [...faults];
    gateway.setFaultSelector((name) =>
      name === "createRefund" ? remainingFaults.shift() : undefined
    );
    for (const ride of rides) {
      await rider.disputeRide(ride);
      await backend.advanceClockBy(0);
    }
    await backend.advanceClockBy(HOUR_MS);

    const expectedRefunds = Array(2).fill("refund 800 succeeded");
    assert.deepEqual(listLedgerEntries(gateway).slice(1), expectedRefunds);
    assert.deepEqual((await rider.listCharges()).slice(1), expectedRefunds);
  });
}

test("a refund that the gateway records a minute late is not sent again", async (testContext) => {
  const { backend, rider, gateway, rides } = await startWithSettledRides(testContext);
  injectFaultOnce(gateway, "dropRequest");
  await rider.disputeRide(rides[0]);
  await backend.advanceClockBy(MINUTE_MS);
  addUnrecordedRefund(gateway);
  await backend.advanceClockBy(HOUR_MS);
  assert.deepEqual(listLedgerEntries(gateway), ["charge 1600 succeeded", "refund 800 succeeded"]);
  assert.equal((await rider.getPeriodDetail()).period.state, "settled");
});

test("a refund that was paid before a restore from backup is not sent", async (testContext) => {
  const { backend, rider, gateway, rides } = await startWithSettledRides(testContext);
  addUnrecordedRefund(gateway);
  await rider.disputeRide(rides[0]);
  await backend.advanceClockBy(0);
  assert.deepEqual(listLedgerEntries(gateway), ["charge 1600 succeeded", "refund 800 succeeded"]);
  assert.equal((await rider.listCharges())[1], "refund 800 succeeded");
});

test("a four-day outage uses no attempt and leaves the card active", async (testContext) => {
  const { backend, rider, gateway } = await startBillingTest(testContext, "debit");
  await rider.takeRide();
  gateway.setFaultSelector(() => "outage");
  await backend.advanceClockBy(5 * DAY_MS);
  gateway.setFaultSelector(null);
  await backend.advanceClockBy(HOUR_MS);

  const [{ state, attempt }] = (await rider.getPeriodDetail()).charges;
  assert.deepEqual([state, attempt], ["succeeded", 1]);
  assert.equal((await rider.listCards())[0].status, "active");
});

test("a lookup does not count an earlier decline a second time", async (testContext) => {
  const { backend, rider, gateway } = await startBillingTest(testContext, "declining");
  await rider.takeRide();
  await backend.advanceClockTo(FIRST_DAILY_RUN_TIME);
  injectFaultOnce(gateway, "dropRequest");
  await backend.advanceClockBy(5 * DAY_MS);
  assert.deepEqual(listLedgerEntries(gateway), Array(3).fill("charge 800 failed"));
});

test("a charge in doubt that took the money is refunded, not voided", async (testContext) => {
  const { backend, rider, gateway } = await startBillingTest(testContext, "credit");
  const ride = await rider.takeRide();
  injectFaultOnce(gateway, "dropResponse");
  await backend.advanceClockTo(PERIOD_CLOSE_TIME);
  await rider.disputeRide(ride);
  await backend.advanceClockBy(HOUR_MS);
  assert.deepEqual(await rider.listCharges(), ["settlement 800 succeeded", "refund 800 succeeded"]);
});

test("a charge in doubt that took nothing is voided, not sent again", async (testContext) => {
  const { backend, rider, gateway } = await startBillingTest(testContext, "credit");
  const ride = await rider.takeRide();
  injectFaultOnce(gateway, "dropRequest");
  await backend.advanceClockTo(PERIOD_CLOSE_TIME);
  await rider.disputeRide(ride);
  await backend.advanceClockBy(HOUR_MS);
  assert.deepEqual(listLedgerEntries(gateway), []);
  assert.equal((await rider.getPeriodDetail()).period.state, "settled");
});

test("the gateway is called after the attempt is committed", async (testContext) => {
  const { backend, rider, gateway } = await startBillingTest(testContext, "debit");
  const { database } = backend.context;
  const observations = [];
  await rider.takeRide();
  gateway.setFaultSelector(() => {
    const attemptCount = database.all("SELECT * FROM charge_attempts").length;
    observations.push({ attemptCount, inTransaction: database.connection.inTransaction });
  });
  await backend.advanceClockTo(FIRST_DAILY_RUN_TIME);
  assert.deepEqual(observations, [{ attemptCount: 1, inTransaction: false }]);
});
