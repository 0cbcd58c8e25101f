import assert from "node:assert/strict";
import test from "node:test";

import { PERIOD_CLOSE_TIME, startBillingTest } from "../../../../test/support/billed-rider.js";

const listLines = (text) =>
  text
    .replace(/[\u2066-\u2069]/g, "")
    .split("\n")
    .filter(Boolean);

test("the statement names the passes and the totals", async (testContext) => {
  const { backend, rider } = await startBillingTest(testContext, "credit");
  for (const hour of [11, 14, 17]) await rider.takeRide(`2027-01-10T${hour}:00+02:00`);
  await rider.takeRide("2027-01-12T08:00+02:00");
  await backend.advanceClockTo(PERIOD_CLOSE_TIME);

  const [mail] = backend.fakes.mail.messages;
  assert.deepEqual(listLines(mail.text), [
    "Period: 26.12.2026 – 25.01.2027",
    "Rides: 4",
    "Paying per ride: ₪32.00",
    "Passes that lowered your bill:",
    "- 10.01.2027 Day pass, up to 15 km: ₪17.50",
    "Rides outside these passes: ₪8.00",
    "Your total: ₪25.50",
    "You saved: ₪6.50",
    "To be charged to your card: ₪25.50",
    "Every ride and charge is listed under Trips in the Kavli app."
  ]);
});

test("the statement is in the rider's language", async (testContext) => {
  const { backend, rider } = await startBillingTest(testContext, "credit");
  await rider.api.patch("/me/settings", { language: "he" });
  await rider.takeRide();
  await backend.advanceClockTo(PERIOD_CLOSE_TIME);
  assert.equal(backend.fakes.mail.messages[0].subject, "פירוט החיוב שלך בקוולי");
});

test("a settled period gets a new statement only when its total changes", async (testContext) => {
  const { backend, rider } = await startBillingTest(testContext, "credit");
  await rider.takeRide("2027-01-24T09:00+02:00");
  await backend.advanceClockTo(PERIOD_CLOSE_TIME);

  await rider.syncRide("2027-01-24T09:30+02:00");
  await backend.advanceClockBy(0);
  assert.deepEqual(await rider.listNoticeTitles(), ["Your Kavli statement"]);
  await rider.syncRide("2027-01-25T09:00+02:00");
  await backend.advanceClockBy(0);
  assert.equal((await rider.listNoticeTitles())[0], "Your Kavli statement was updated");
});

test("a revised statement replaces the notice of its own period only", async (testContext) => {
  const { backend, rider } = await startBillingTest(testContext, "credit");
  await rider.takeRide("2027-02-24T09:00+02:00");
  await backend.advanceClockTo("2027-02-26T00:00+02:00");
  for (const time of ["2027-01-20T09:00+02:00", "2027-01-21T09:00+02:00"]) {
    await rider.syncRide(time);
    await backend.advanceClockBy(0);
  }
  assert.deepEqual(await rider.listNoticeTitles(), [
    "Your Kavli statement was updated",
    "Your Kavli statement"
  ]);
});

test("a period with only a cancelled ride settles without a statement", async (testContext) => {
  const { backend, rider } = await startBillingTest(testContext, "credit");
  await rider.patchRide((await rider.startRide()).id, { state: "cancelled" });
  await backend.advanceClockTo(PERIOD_CLOSE_TIME);
  assert.equal((await rider.getPeriodDetail()).period.state, "settled");
  assert.deepEqual(backend.fakes.mail.messages, []);
});
