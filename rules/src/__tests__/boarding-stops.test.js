import assert from "node:assert/strict";
import { test } from "node:test";

import { listBoardingIndexes, locateBoardingIndex } from "../boarding-stops.js";

const getPositionAtKm = (km) => ({ lat: 32 + km / 110.9, lon: 34.8 });

const line = {
  id: "line",
  stops: [0, 0.25, 3, 6].map((km, index) => ({
    stopId: `stop-${index}`,
    code: `10000${index}`,
    canAlight: true,
    ...getPositionAtKm(km)
  }))
};

test("the last stop is no boarding stop", () => {
  assert.deepEqual(listBoardingIndexes(line), [0, 1, 2]);
});

const LOCATION_CASES = [
  { name: "a slightly nearer stop does not replace the scanned one", km: 0.25, expectedIndex: 0 },
  { name: "a clearly nearer stop replaces the scanned one", km: 2.8, expectedIndex: 2 },
  { name: "a position far from every stop indicates none", km: 200, expectedIndex: null }
];

for (const { name, km, expectedIndex } of LOCATION_CASES) {
  test(name, () => {
    assert.equal(locateBoardingIndex({ line, stopIndex: 0 }, getPositionAtKm(km)), expectedIndex);
  });
}
