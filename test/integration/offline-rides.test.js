import assert from "node:assert/strict";
import { after, test } from "node:test";

import { getValidUntil, isRideActive } from "@kavli/rules/ride-lifecycle";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@kavli/rules/time";

import { signIn } from "../../dev/server/api-client.js";
import { startHttpServer } from "../../dev/server/http-server.js";
import { disputeRide } from "../support/feedback-requests.js";
import { createRidingRider } from "../support/ride-requests.js";
import { createTestBackend } from "../support/test-backend.js";
import { createTestPhone, TRANSPORTS } from "../support/test-phone.js";

const backend = await createTestBackend();
after(() => backend.close());

/** Returns a phone that has synced once and then switched to `transport`, and its rider. */
async function setUpPhone(transport = TRANSPORTS.offline, { card, ...phoneOptions } = {}) {
  const rider = await createRidingRider(backend, { card });
  const phone = await createTestPhone(backend, rider, phoneOptions);
  phone.transport = transport;
  return { rider, phone };
}

async function completeRide(phone, tripName) {
  const ride = await phone.startRide(tripName);
  await backend.advanceClockBy(10 * MINUTE_MS);
  return phone.engine.endRide(ride.id);
}

/** Starts a ride to a stop that the server has never known. */
function startInvalidRide(phone, templateRide) {
  const validator = { code: templateRide.validatorCode, enabled: true };
  const { boardingCode, mode, distanceKm, durationSeconds } = templateRide;
  const trip = { boardingCode, mode, distanceKm, durationSeconds, toStopId: "unknown", toVisit: 1 };
  return phone.engine.startRide({ validator, trip });
}

const listIds = (rides) => rides.map(({ id }) => id);
const listSyncStates = (phone) => phone.getState().rides.map(({ syncState }) => syncState);
const listNoticeCodes = (phone) =>
  phone.getState().entries.flatMap(({ noticeCode }) => noticeCode ?? []);

test("a synced ride equals the ride that the phone showed offline", async () => {
  const { rider, phone } = await setUpPhone();
  const shownRide = await phone.startRide();
  await phone.reconnect();
  const [{ periodId, ...syncedRide }] = phone.getState().rides;
  assert.deepEqual(syncedRide, { ...shownRide, userId: rider.user.id, syncState: "synced" });
});

test("the outbox is empty once its events are in the standing", async () => {
  const { phone } = await setUpPhone();
  await completeRide(phone);
  await phone.reconnect();
  assert.deepEqual(
    (await phone.storage.getAllKeys()).filter((key) => key.includes("outbox")),
    []
  );
});

test("confirming twice at once gives one ride and no refusal", async () => {
  const { rider, phone } = await setUpPhone(TRANSPORTS.online);
  const [firstRide, secondRide] = await Promise.all([phone.startRide(), phone.startRide()]);
  await phone.engine.synchronize();
  assert.equal(secondRide.id, firstRide.id);
  assert.deepEqual(listIds(await rider.listRides()), [firstRide.id]);
});

test("a transfer between offline rides costs the difference", async () => {
  const { phone } = await setUpPhone();
  await completeRide(phone, "bus8Km");
  assert.equal((await phone.startRide("bus30Km")).fareAgorot, 650);
});

test("an offline ticket survives a restart", async () => {
  const { phone } = await setUpPhone();
  const ride = await phone.startRide();
  await phone.restartApp();
  assert.deepEqual(phone.getState().rides, [ride]);
});

test("a rider without a card is refused offline", async () => {
  const { phone } = await setUpPhone(TRANSPORTS.offline, { card: null });
  await assert.rejects(phone.startRide(), { code: "card_required" });
});

test("a phone that has been offline for 7 days starts no ride", async () => {
  const { phone } = await setUpPhone();
  await backend.advanceClockBy(7 * DAY_MS);
  await assert.rejects(phone.startRide(), { code: "connection_required" });
});

test("the ticket does not wait for a hanging network", async () => {
  const { phone } = await setUpPhone(TRANSPORTS.hanging);
  assert.equal((await phone.startRide()).syncState, "pending");
});

test("a captive portal's page acknowledges nothing", async (testContext) => {
  const portal = await startHttpServer((request, response) => {
    response.writeHead(200, { "Content-Type": "text/html" }).end("<h1>Log in to Wi-Fi</h1>");
  });
  testContext.after(() => portal.close());
  const { phone } = await setUpPhone((sendRequest) => sendRequest({ baseURL: portal.url }));
  await phone.startRide();
  await phone.engine.synchronize();
  assert.deepEqual(listSyncStates(phone), ["pending"]);
  assert.equal(phone.engine.needsRetry(), true);
});

test("a lost answer leads to one ride after the retry", async () => {
  const { rider, phone } = await setUpPhone(TRANSPORTS.losingResponses);
  const ride = await phone.startRide();
  await phone.engine.synchronize();
  await phone.reconnect();
  assert.deepEqual(listIds(await rider.listRides()), [ride.id]);
  assert.deepEqual(listSyncStates(phone), ["synced"]);
});

test("a standing requested before a ride and answered after it does not remove the ticket", async () => {
  let releaseResponse;
  const { phone } = await setUpPhone();
  const isResponseHeld = new Promise((markHeld) => {
    phone.transport = async (sendRequest) => {
      const response = await sendRequest();
      await new Promise((resolve) => {
        releaseResponse = resolve;
        markHeld();
      });
      return response;
    };
  });
  const slowRefresh = phone.engine.refreshStanding();
  await isResponseHeld;
  phone.transport = TRANSPORTS.online;
  const ride = await phone.startRide();
  await phone.engine.synchronize();
  releaseResponse();
  await slowRefresh;
  assert.deepEqual(listIds(phone.getState().rides), [ride.id]);
});

test("a refused ride between two others is reported and blocks neither", async () => {
  const { rider, phone } = await setUpPhone();
  const firstRide = await completeRide(phone);
  await phone.engine.endRide((await startInvalidRide(phone, firstRide)).id);
  const thirdRide = await completeRide(phone);
  await phone.reconnect();
  assert.deepEqual(listIds(await rider.listRides()), [firstRide.id, thirdRide.id]);
  assert.deepEqual(listNoticeCodes(phone), ["unknown_stop"]);
});

test("a refused ride keeps its ticket after its notice is dismissed", async () => {
  const { phone } = await setUpPhone();
  await startInvalidRide(phone, await completeRide(phone));
  await phone.reconnect();
  await phone.engine.dismissNotice(phone.getState().entries[0].event.eventId);
  await phone.engine.synchronize();
  assert.deepEqual(listSyncStates(phone), ["synced", "refused"]);
});

test("a ride that POST /rides refuses stands, with a notice", async () => {
  const { rider, phone } = await setUpPhone(TRANSPORTS.online);
  await rider.startRide("brt");
  await backend.advanceClockBy(MINUTE_MS);
  const ride = await phone.startRide();
  await phone.engine.synchronize();
  assert.equal((await rider.getRide(ride.id)).state, "active");
  assert.deepEqual(listNoticeCodes(phone), ["ride_active"]);
});

test("an undismissed notice does not hide the server's later changes to its ride", async () => {
  const { rider, phone } = await setUpPhone(TRANSPORTS.online);
  await rider.startRide("brt");
  await backend.advanceClockBy(MINUTE_MS);
  const ride = await completeRide(phone);
  await phone.engine.synchronize();
  await disputeRide(rider, ride);
  await phone.engine.synchronize();
  assert.equal(phone.getState().rides.at(-1).state, "disputed");
});

test("a cancellation that the server does not honour gives a notice", async () => {
  const { phone } = await setUpPhone();
  for (let rideCount = 0; rideCount < 4; rideCount += 1) {
    await phone.engine.cancelRide((await phone.startRide()).id);
  }
  await backend.advanceClockBy(HOUR_MS);
  await phone.reconnect();
  assert.deepEqual(listNoticeCodes(phone), ["cancellation_expired"]);
});

/** Leaves the phone with a queued ride and a token that the server has rejected. */
async function setUpExpiredSession() {
  const { rider, phone } = await setUpPhone();
  await phone.startRide();
  await rider.api.post("/auth/sign-out", {});
  await phone.reconnect();
  return { rider, phone };
}

test("the next rider on a phone sees and pays nothing of the previous rider's", async () => {
  const { phone } = await setUpExpiredSession();
  const nextRider = await createRidingRider(backend);
  phone.rider = nextRider;
  await phone.engine.synchronize();
  await phone.restartApp();
  assert.deepEqual(phone.getState().rides, []);
  assert.deepEqual(await nextRider.listRides(), []);
});

test("a ride queued before a 401 syncs when its rider returns", async () => {
  const { rider, phone } = await setUpExpiredSession();
  phone.rider = await createRidingRider(backend);
  await phone.restartApp();
  phone.rider = await signIn(backend, rider.phone);
  await phone.restartApp();
  assert.deepEqual(listSyncStates(phone), ["synced"]);
});

test("a ride that cannot be saved gets no ticket", async () => {
  const { phone } = await setUpPhone();
  phone.storage.faults.isFull = true;
  await assert.rejects(phone.startRide(), { code: "storage_failed" });
  assert.deepEqual(phone.getState().rides, []);
});

test("a synced ticket survives a restart although the standing could not be saved", async () => {
  const { phone } = await setUpPhone();
  const ride = await phone.startRide();
  phone.storage.faults.isFull = true;
  await phone.reconnect();
  phone.transport = TRANSPORTS.offline;
  await phone.restartApp();
  assert.deepEqual(listIds(phone.getState().rides), [ride.id]);
});

test("failed reads at launch overwrite nothing", async () => {
  const { phone } = await setUpPhone();
  await phone.startRide();
  const storedValues = new Map(phone.storage.valuesByKey);
  phone.storage.faults.unreadableKeyPattern = /./;
  await phone.restartApp();
  await phone.engine.clock.saveState();
  assert.deepEqual(phone.storage.valuesByKey, storedValues);
});

test("a ride that was unreadable at launch is read at the next sync", async () => {
  const { phone } = await setUpPhone();
  const ride = await phone.startRide();
  phone.storage.faults.unreadableKeyPattern = /outbox/;
  await phone.restartApp();
  phone.storage.faults.unreadableKeyPattern = null;
  await phone.engine.synchronize();
  assert.deepEqual(listIds(phone.getState().rides), [ride.id]);
});

test("a corrupt entry does not block its neighbours", async () => {
  const { rider, phone } = await setUpPhone();
  phone.storage.valuesByKey.set(`kavli.outbox.${rider.user.id}.corrupt`, '{"version":1,"eve');
  const ride = await phone.startRide();
  await phone.restartApp();
  await phone.reconnect();
  assert.deepEqual(listIds(await rider.listRides()), [ride.id]);
});

test("a corrupt entry does not keep the retry timer running", async () => {
  const { rider, phone } = await setUpPhone(TRANSPORTS.online);
  phone.storage.valuesByKey.set(`kavli.outbox.${rider.user.id}.corrupt`, '{"version":1,"eve');
  await phone.restartApp();
  assert.equal(phone.engine.needsRetry(), false);
});

for (const clockErrorMs of [4 * MINUTE_MS, -4 * MINUTE_MS]) {
  const setUpSkewedPhone = async () => {
    const setup = await setUpPhone(TRANSPORTS.offline, { clockErrorMs });
    await setup.phone.restartApp();
    return setup;
  };

  test(`a phone off by ${clockErrorMs} ms reads the server's time offline`, async () => {
    const { phone } = await setUpSkewedPhone();
    await backend.advanceClockBy(HOUR_MS);
    assert.equal(phone.engine.clock.now(), backend.clock.now());
  });

  test(`a phone off by ${clockErrorMs} ms cancels for free at 1:59`, async () => {
    const { rider, phone } = await setUpSkewedPhone();
    const ride = await phone.startRide();
    await backend.advanceClockBy(119 * SECOND_MS);
    await phone.engine.cancelRide(ride.id);
    await phone.reconnect();
    assert.equal((await rider.getRide(ride.id)).state, "cancelled");
  });

  for (const [minutes, expectedAgorot] of [
    [88, 0],
    [92, 800]
  ]) {
    test(`a phone off by ${clockErrorMs} ms charges ${expectedAgorot} after ${minutes} minutes`, async () => {
      const { rider, phone } = await setUpSkewedPhone();
      await rider.patchRide((await rider.startRide()).id, { state: "completed" });
      await phone.reconnect();
      phone.transport = TRANSPORTS.offline;
      await backend.advanceClockBy(minutes * MINUTE_MS);
      assert.equal((await phone.startRide()).fareAgorot, expectedAgorot);
    });
  }
}

test("setting the clock back does not revive a closed ticket", async () => {
  const { phone } = await setUpPhone();
  const ride = await phone.startRide();
  await backend.advanceClockBy(getValidUntil(ride) - ride.startedAt);
  await phone.engine.clock.saveState();
  phone.clockErrorMs = -HOUR_MS;
  await phone.restartApp();
  assert.equal(isRideActive(phone.getState().rides[0], phone.engine.clock.now()), false);
});

/** Queues a ride dated an hour ahead, corrects the clock, and starts another ride offline. */
async function startRideAfterClockCorrection() {
  const { rider, phone } = await setUpPhone();
  phone.clockErrorMs = HOUR_MS;
  await completeRide(phone);
  await phone.engine.synchronize();
  phone.transport = TRANSPORTS.online;
  await phone.engine.refreshStanding();
  phone.transport = TRANSPORTS.offline;
  return { rider, phone, ride: await phone.startRide("brt") };
}

test("a ride started after the clock was corrected backwards has a live ticket", async () => {
  const { ride } = await startRideAfterClockCorrection();
  assert.equal(ride.state, "active");
});

test("a ride started after the clock was corrected backwards stays live once synced", async () => {
  const { rider, phone, ride } = await startRideAfterClockCorrection();
  await backend.advanceClockBy(MINUTE_MS);
  await phone.reconnect();
  assert.equal((await rider.getRide(ride.id)).state, "active");
});
