import assert from "node:assert/strict";
import { test } from "node:test";

import { findRide } from "../../backend/src/rides/ride-store.js";
import { startBenchServer } from "../../bench/support/bench-server.js";
import { createRidingRider } from "../support/ride-requests.js";

const RIDER_COUNT = 20;
const RIDES_BEFORE_KILL = 300;

test("killing the server under load loses no acknowledged ride", async (testContext) => {
  const server = await startBenchServer();
  testContext.after(() => server.close());
  const phones = Array.from({ length: RIDER_COUNT }, (_, index) => `0520000${100 + index}`);
  const riders = await Promise.all(phones.map((phone) => createRidingRider(server, { phone })));
  const acknowledgedIds = [];

  async function rideUntilServerDies(rider) {
    for (;;) {
      const ride = await rider.startRide();
      acknowledgedIds.push(ride.id);
      if (acknowledgedIds.length === RIDES_BEFORE_KILL) await server.stop("SIGKILL");
      await rider.patchRide(ride.id, { state: "completed" });
    }
  }
  await Promise.allSettled(riders.map(rideUntilServerDies));

  assert.ok(acknowledgedIds.length >= RIDES_BEFORE_KILL);
  assert.deepEqual(
    acknowledgedIds.filter((id) => !findRide(server.context, id)),
    []
  );
});
