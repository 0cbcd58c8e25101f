import assert from "node:assert/strict";
import test from "node:test";

import { DAY_MS, HOUR_MS } from "@kavli/rules/time";

import {
  listLedgerEntries,
  PERIOD_CLOSE_TIME,
  startBillingTest
} from "../../../../test/support/billed-rider.js";

/** Starts a test at the close, with a settlement of 800 agorot sent under `selectFault`. */
async function startWithSettlement(testContext, { card = "credit", selectFault = null } = {}) {
  const billingTest = await startBillingTest(testContext, card);
  const { backend, rider, gateway } = billingTest;
  const ride = await rider.takeRide();
  gateway.setFaultSelector(selectFault);
  await backend.advanceClockTo(PERIOD_CLOSE_TIME);
  return { ...billingTest, ride, chargeId: (await rider.getPeriodDetail()).charges[0].id };
}

/** Starts a test with a refund of 800 agorot. The acquirer refunds 300 before `operationName`. */
async function startWithConflictingRefund(testContext, operationName = "createRefund") {
  const billingTest = await startWithSettlement(testContext);
  const { backend, rider, gateway, ride } = billingTest;
  const chargeId = gateway.listTransactions()[0].id;
  gateway.setFaultSelector((name) => {
    if (name !== operationName) return;
    gateway.addTransaction({ kind: "refund", chargeId, amountAgorot: 300, state: "succeeded" });
  });
  await rider.disputeRide(ride);
  await backend.advanceClockBy(HOUR_MS);
  return { ...billingTest, refundId: (await rider.getPeriodDetail()).charges[1].id };
}

test("a charge is listed once the gateway has given no result for a day", async (testContext) => {
  const { backend, chargeId } = await startWithSettlement(testContext, {
    selectFault: () => "outage"
  });
  assert.match(await backend.runOffice("charges", "list"), /No charge needs a person/);
  await backend.advanceClockBy(DAY_MS);
  assert.match(await backend.runOffice("charges", "list"), new RegExp(`${chargeId}.*24 hours`));
});

test("a refund is held if the gateway has one of another amount", async (testContext) => {
  const { backend, gateway } = await startWithConflictingRefund(testContext, "listRefunds");
  assert.match(await backend.runOffice("charges", "list"), /Unexpected .*300 agorot/);
  assert.deepEqual(listLedgerEntries(gateway), ["charge 800 succeeded", "refund 300 succeeded"]);
});

test("a declined refund is listed and leaves the card active", async (testContext) => {
  const { backend, rider } = await startWithConflictingRefund(testContext);
  assert.match(await backend.runOffice("charges", "list"), /Refund \S+ was declined/);
  assert.equal((await rider.listCards())[0].status, "active");
});

test("charges confirm settles the period", async (testContext) => {
  const { backend, rider, refundId } = await startWithConflictingRefund(testContext);
  await backend.runOffice("charges", "confirm", refundId, "--transaction", "transfer-17");
  assert.equal((await rider.getPeriodDetail()).period.state, "settled");
  assert.match(await backend.runOffice("charges", "list"), /No charge needs a person/);
});

test("charges resend sends a listed charge again", async (testContext) => {
  const { backend, rider, gateway, chargeId } = await startWithSettlement(testContext, {
    selectFault: () => "outage"
  });
  gateway.setFaultSelector((name) => (name === "listCharges" ? "outage" : undefined));
  await backend.advanceClockBy(DAY_MS);
  await backend.runOffice("charges", "resend", chargeId);
  await backend.advanceClockBy(0);
  assert.deepEqual(await rider.listCharges(), ["settlement 800 succeeded"]);
});

test("charges write-off settles a period that was not paid", async (testContext) => {
  const { backend, rider, chargeId } = await startWithSettlement(testContext, {
    card: "declining"
  });
  assert.match(await backend.runOffice("charges", "unpaid"), new RegExp(chargeId));
  await backend.runOffice("charges", "write-off", chargeId);
  await backend.advanceClockBy(0);
  const { period } = await rider.getPeriodDetail();
  assert.deepEqual([period.state, period.waivedAgorot], ["settled", 800]);
});

test("charges show prints the key that the gateway received", async (testContext) => {
  const { backend, gateway, chargeId } = await startWithSettlement(testContext);
  const [{ key }] = gateway.listTransactions();
  assert.match(await backend.runOffice("charges", "show", chargeId), new RegExp(`key ${key}`));
});

test("no decision applies to a succeeded or unknown charge", async (testContext) => {
  const { backend, chargeId } = await startWithSettlement(testContext);
  await assert.rejects(backend.runOffice("charges", "resend", chargeId), /needs no review/);
  await assert.rejects(backend.runOffice("charges", "write-off", chargeId), /not "failed"/);
  await assert.rejects(backend.runOffice("charges", "resend", "unknown"), /No charge has the id/);
});
