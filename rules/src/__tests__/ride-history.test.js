import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { insertRide } from "../ride-history.js";
import { buildHistory, buildRide, getTimeAtMinute } from "./ride-fixtures.js";

const listFares = (rides) => rides.map(({ fareAgorot }) => fareAgorot);

// Each boarding is [minute, distanceKm].
for (const [name, boardings, expectedFares] of [
  [
    "a transfer to a higher band pays the difference",
    [
      [0, 8],
      [60, 30]
    ],
    [800, 650]
  ],
  [
    "a transfer to a lower band is free",
    [
      [0, 30],
      [60, 8]
    ],
    [1450, 0]
  ],
  [
    "a boarding at exactly 90 minutes is a transfer",
    [
      [0, 8],
      [90, 8]
    ],
    [800, 0]
  ],
  [
    "a boarding just after 90 minutes pays in full",
    [
      [0, 8],
      [90.01, 8]
    ],
    [800, 800]
  ],
  [
    "each boarding extends the transfer window",
    [
      [0, 8],
      [80, 8],
      [160, 8]
    ],
    [800, 0, 0]
  ],
  [
    "a chain pays its highest band once",
    [
      [0, 30],
      [30, 8],
      [60, 60]
    ],
    [1450, 0, 450]
  ]
]) {
  test(name, () => {
    const rides = boardings.map(([minute, distanceKm]) => buildRide(minute, { distanceKm }));
    assert.deepEqual(listFares(buildHistory(rides)), expectedFares);
  });
}

test("cancelling a ride reprices the rest of its chain", () => {
  const rides = buildHistory([buildRide(0), buildRide(80), buildRide(160)]);
  assert.deepEqual(
    listFares(insertRide(rides, { ...rides[1], state: "cancelled" })),
    [800, 0, 800]
  );
});

test("the later of two overlapping rides ends the earlier", () => {
  const rides = buildHistory([buildRide(10), buildRide(0)]);
  assert.deepEqual(
    rides.map(({ state, endedAt }) => [state, endedAt]),
    [
      ["completed", getTimeAtMinute(10)],
      ["active", null]
    ]
  );
});

test("the order in which rides are inserted changes nothing", () => {
  const boarding = fc.record({ minute: fc.nat(600), distanceKm: fc.nat(300) });
  const boardings = fc.uniqueArray(boarding, { selector: ({ minute }) => minute });
  const property = fc.property(boardings, (values) => {
    const rides = values.map(({ minute, distanceKm }) => buildRide(minute, { distanceKm }));
    const sortedRides = rides.toSorted((left, right) => left.startedAt - right.startedAt);
    assert.deepEqual(buildHistory(rides), buildHistory(sortedRides));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
