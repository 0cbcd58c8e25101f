import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { isDeepStrictEqual } from "node:util";

import { listRides } from "../../backend/src/rides/ride-store.js";
import { createFaultyNetwork } from "../simulation/faulty-network.js";
import { simulateRider } from "../simulation/rider-simulation.js";
import { createSeededRandom } from "../support/seeded-random.js";
import { createTestBackend } from "../support/test-backend.js";

const RIDE_COUNT = Number(process.env.KAVLI_SIMULATION_RIDES ?? 150);
const SEED = process.env.KAVLI_SIMULATION_SEED ?? "1";
const RIDES_PER_RIDER = 50;
const TRANSFER_WINDOW_MS = 90 * 60 * 1000;

/** Returns the inputs to the fare of `ride`: it and the earlier boardings of its chain in `rides`. */
function describeChain(rides, ride) {
  const previousRide = rides.findLast(
    ({ state, startedAt }) => state !== "cancelled" && startedAt < ride.startedAt
  );
  const isTransfer = previousRide && ride.startedAt - previousRide.startedAt <= TRANSFER_WINDOW_MS;
  const boarding = [ride.id, ride.toStopId, ride.state === "cancelled"];
  return isTransfer ? [...describeChain(rides, previousRide), boarding] : [boarding];
}

describe(`${RIDE_COUNT} rides on two phones over a faulty network, seed ${SEED}`, () => {
  const random = createSeededRandom(SEED);
  const network = createFaultyNetwork(random);
  const results = [];
  let backend;

  before(async () => {
    backend = await createTestBackend();
    while (results.length * RIDES_PER_RIDER < RIDE_COUNT) {
      const result = await simulateRider({ backend, random, network, rideCount: RIDES_PER_RIDER });
      results.push({ ...result, serverRides: listRides(backend.context, result.rider.user.id, 0) });
    }
  });
  after(() => backend.close());

  test("every kind of fault occurred", (testContext) => {
    testContext.diagnostic(JSON.stringify(network.faultCounts));
    assert.ok(Object.values(network.faultCounts).every((count) => count > 0));
  });

  test("every ticket shown is exactly one ride", () => {
    for (const { ticketIds, serverRides } of results) {
      assert.deepEqual(
        serverRides.map(({ id }) => id),
        ticketIds
      );
    }
  });

  test("the fare shown is the fare billed whenever the phone knew the same rides", (testContext) => {
    let comparisonCount = 0;
    for (const { shownFares, serverRides } of results) {
      for (const { ride, knownRides } of shownFares) {
        const billedRide = serverRides.find(({ id }) => id === ride.id);
        const billedChain = describeChain(serverRides, billedRide);
        if (!isDeepStrictEqual(describeChain(knownRides, ride), billedChain)) continue;
        assert.equal(billedRide.fareAgorot, ride.fareAgorot, `fare of ride ${ride.id}`);
        comparisonCount += 1;
      }
    }
    testContext.diagnostic(`${comparisonCount} fares compared`);
    assert.ok(comparisonCount > RIDE_COUNT / 4);
  });

  test("both phones end with an empty outbox and the server's rides", () => {
    for (const { phones, serverRides } of results) {
      for (const { entries, rides } of phones.map((phone) => phone.getState())) {
        const expectedRides = serverRides.slice(-rides.length);
        assert.deepEqual(entries, []);
        assert.deepEqual(
          rides,
          expectedRides.map((ride) => ({ ...ride, syncState: "synced" }))
        );
      }
    }
  });
});
