import assert from "node:assert/strict";
import { after, before, beforeEach, describe, test } from "node:test";

import { getPeriodAt, getPeriodCloseTimestamp } from "@kavli/rules/periods";
import { DAY_MS, formatIsoTimestamp, HOUR_MS, MINUTE_MS } from "@kavli/rules/time";

import {
  completeRide,
  disputeRide,
  postFareReport
} from "../../../../test/support/feedback-requests.js";
import { createRidingRider } from "../../../../test/support/ride-requests.js";
import { createTestBackend } from "../../../../test/support/test-backend.js";

describe("disputes", () => {
  let backend;
  let rider;
  let ride;

  function advanceToNextPeriod() {
    const { utcOffsets } = backend.context.getPricing();
    const period = getPeriodAt(backend.clock.now(), utcOffsets);
    return backend.advanceClockTo(formatIsoTimestamp(getPeriodCloseTimestamp(period, utcOffsets)));
  }

  before(async () => {
    backend = await createTestBackend();
  });
  // Each test starts as a period opens, so that all of its rides are on one bill.
  beforeEach(async () => {
    await advanceToNextPeriod();
    rider = await createRidingRider(backend);
    ride = await completeRide(rider, "bus30Km");
    await backend.advanceClockBy(HOUR_MS);
  });
  after(() => backend.close());

  const advancePastRideEnd = (durationMs) =>
    backend.advanceClockTo(formatIsoTimestamp(Date.parse(ride.endedAt) + durationMs));
  const getPeriodDetail = async () => (await rider.api.get(`/periods/${ride.periodId}`)).body;
  const getBillAgorot = async () => (await getPeriodDetail()).period.optimalAgorot;
  const decideDispute = (command, { id }, ...options) =>
    backend.runOffice("disputes", command, id, "--reason", "We checked the log", ...options);

  function getStopOptions(tripName) {
    const { validatorCode, toStopId } = rider.getTripFields(tripName);
    const { stopId } = backend.context.network.resolveValidator(validatorCode).validator;
    return ["--from", stopId, "--to", toStopId];
  }

  test("a fare report on an ended ride disputes it, and it stays billed", async () => {
    assert.equal((await disputeRide(rider, ride)).kind, "dispute");
    assert.equal((await rider.getRide(ride.id)).state, "disputed");
    assert.equal(await getBillAgorot(), 1450);
  });

  test("a ride that closed by itself can be disputed", async () => {
    const unendedRide = await rider.startRide("bus8Km");
    await backend.advanceClockTo(unendedRide.validUntil);
    assert.equal((await disputeRide(rider, unendedRide)).kind, "dispute");
  });

  test("a fare report on an active ride is a message, and the ticket stays live", async () => {
    const activeRide = await rider.startRide("bus8Km");
    assert.equal((await disputeRide(rider, activeRide)).kind, "message");
    assert.equal((await rider.getRide(activeRide.id)).state, "active");
  });

  test("a fare report on a cancelled ride is a message, and bills nothing", async () => {
    const { id } = await rider.startRide("bus60Km");
    await rider.patchRide(id, { state: "cancelled" });
    assert.equal((await disputeRide(rider, { id })).kind, "message");
    assert.equal(await getBillAgorot(), 1450);
  });

  test("a ride can be disputed exactly 30 days after it ended", async () => {
    await advancePastRideEnd(30 * DAY_MS);
    assert.equal((await disputeRide(rider, ride)).kind, "dispute");
  });

  test("a ride is locked after 30 days", async () => {
    await advancePastRideEnd(30 * DAY_MS + 1);
    const { status, body } = await postFareReport(rider, ride);
    assert.deepEqual([status, body.error.code], [409, "dispute_locked"]);
  });

  test("a locked ride still takes a report on its vehicle", async () => {
    await advancePastRideEnd(31 * DAY_MS);
    const report = { category: "vehicle", text: "No ramp", rideId: ride.id };
    assert.equal((await rider.api.post("/feedback", report)).status, 200);
  });

  test("a ride has one open dispute", async () => {
    await disputeRide(rider, ride);
    const { status, body } = await postFareReport(rider, ride, "Another complaint");
    assert.deepEqual([status, body.error.code], [409, "dispute_open"]);
  });

  test("a retried dispute returns the first one", async () => {
    const dispute = await disputeRide(rider, ride);
    assert.equal((await disputeRide(rider, ride)).id, dispute.id);
  });

  test("cancelling takes the ride off the bill", async () => {
    await decideDispute("cancel", await disputeRide(rider, ride));
    assert.equal((await rider.getRide(ride.id)).state, "cancelled");
    assert.equal(await getBillAgorot(), 0);
  });

  test("cancelling a ride of a settled period refunds it", async () => {
    const dispute = await disputeRide(rider, ride);
    await advanceToNextPeriod();
    await decideDispute("cancel", dispute);
    await backend.advanceClockBy(MINUTE_MS);
    const { kind, amountAgorot, state } = (await getPeriodDetail()).charges.at(-1);
    assert.deepEqual([kind, amountAgorot, state], ["refund", 1450, "succeeded"]);
  });

  test("cancelling the middle ride of a transfer chain does not raise the bill", async () => {
    const middleRide = await completeRide(rider, "bus8Km");
    await backend.advanceClockBy(HOUR_MS);
    await completeRide(rider, "bus8Km");
    await decideDispute("cancel", await disputeRide(rider, middleRide));
    assert.equal(await getBillAgorot(), 1450);
  });

  test("the standing reports the amount that a decision waived", async () => {
    const middleRide = await completeRide(rider, "bus8Km");
    await backend.advanceClockBy(HOUR_MS);
    await completeRide(rider, "bus8Km");
    await decideDispute("cancel", await disputeRide(rider, middleRide));
    const { waivers } = (await rider.api.get("/standing")).body;
    assert.deepEqual(
      waivers.map(({ waivedAgorot }) => waivedAgorot),
      [800]
    );
  });

  test("correcting the stops to a shorter trip lowers the bill", async () => {
    await decideDispute("correct", await disputeRide(rider, ride), ...getStopOptions("bus8Km"));
    const { state, toStopId } = await rider.getRide(ride.id);
    assert.deepEqual([state, toStopId], ["completed", rider.getTripFields("bus8Km").toStopId]);
    assert.equal(await getBillAgorot(), 800);
  });

  test("correcting the stops to a longer trip does not raise the bill", async () => {
    await decideDispute("correct", await disputeRide(rider, ride), ...getStopOptions("bus200Km"));
    assert.equal(await getBillAgorot(), 1450);
  });

  test("a correction with an unknown stop leaves the dispute open", async () => {
    const dispute = await disputeRide(rider, ride);
    await assert.rejects(decideDispute("correct", dispute, "--to", "nowhere"), /nowhere/);
    assert.ok((await backend.runOffice("disputes", "list")).includes(dispute.id));
  });

  test("rejecting leaves the ride as it was", async () => {
    await decideDispute("reject", await disputeRide(rider, ride));
    assert.deepEqual(await rider.getRide(ride.id), ride);
  });

  test("a rejected ride can be disputed again", async () => {
    await decideDispute("reject", await disputeRide(rider, ride));
    const { body } = await postFareReport(rider, ride, "I have new evidence");
    assert.deepEqual([body.feedback.kind, body.feedback.status], ["dispute", "open"]);
  });

  test("the rider gets the decision and its reason in the app and by mail", async () => {
    await decideDispute("reject", await disputeRide(rider, ride));
    await backend.advanceClockBy(0);
    const [{ decision, answerText }] = (await rider.api.get("/feedback")).body.feedback;
    const [notice] = (await rider.api.get("/notices")).body.notices;
    assert.deepEqual([decision, answerText], ["rejected", "We checked the log"]);
    assert.match(`${notice.title.en} ${notice.body.en}`, /fare stands We checked the log/);
    assert.match(backend.fakes.mail.messages.at(-1).text, /We checked the log\s+Ride date/);
  });

  test("a decision needs a reason", async () => {
    const { id } = await disputeRide(rider, ride);
    await assert.rejects(backend.runOffice("disputes", "cancel", id, "--reason", " "), /1 to 1000/);
  });

  test("a dispute cannot be closed by a plain answer", async () => {
    const { id } = await disputeRide(rider, ride);
    await assert.rejects(backend.runOffice("feedback", "answer", id, "Noted"), /is a dispute/);
  });

  test("the office sees the stops that a correction can name", async () => {
    const { id } = await disputeRide(rider, ride);
    const text = await backend.runOffice("disputes", "show", id);
    assert.match(text, new RegExp(`^${ride.toStopId} +${ride.toStopName.en}`, "m"));
  });

  test("a late cancellation beyond the quota is a dispute that the office can uphold", async () => {
    await backend.advanceClockBy(DAY_MS);
    for (const ageMs of [8 * HOUR_MS, 6 * HOUR_MS, 4 * HOUR_MS, 2 * HOUR_MS]) {
      const start = rider.signEvent("start", { ageMs });
      const cancel = rider.signEvent("cancel", { rideId: start.rideId, ageMs: ageMs - MINUTE_MS });
      await rider.syncEvents(start, cancel);
    }
    const [dispute] = (await rider.api.get("/feedback")).body.feedback;
    assert.deepEqual([dispute.kind, await getBillAgorot()], ["late_cancellation", 2250]);
    await decideDispute("cancel", dispute);
    assert.equal(await getBillAgorot(), 1450);
  });
});
