import assert from "node:assert/strict";
import { test } from "node:test";

import { createTrip, findDestinationStop } from "@kavli/rules/destinations";
import { LANGUAGES } from "@kavli/rules/languages";

import { openTestContext } from "../../../backend/src/network/__tests__/network-fixtures.js";
import { iterateLiveLines } from "../../../backend/src/network/network-store.js";
import { importSampleNetwork } from "../sample-network.js";
import { getSampleTrip } from "../sample-trips.js";

const EXPECTED_TRIPS = {
  bus8Km: ["bus", 8, true],
  bus30Km: ["bus", 31, true],
  bus60Km: ["bus", 54, true],
  bus100Km: ["bus", 90, true],
  bus200Km: ["bus", 191, true],
  bus280Km: ["bus", 278, true],
  rail10Km: ["rail", 10, true],
  rail80Km: ["rail", 80, true],
  brt: ["brt", 7, true],
  funicular: ["funicular", 2, true],
  lightRail: ["lightrail", 5, false],
  cableCar: ["cablecar", 4, false],
  loopSecondVisit: ["bus", 1, true]
};

test("each sample trip has its mode, distance in km and enabled state", async (t) => {
  const context = openTestContext(t);
  await importSampleNetwork(context);
  for (const [name, expected] of Object.entries(EXPECTED_TRIPS)) {
    const sampleTrip = getSampleTrip(context, name);
    const boarding = context.network.resolveValidator(sampleTrip.validatorCode);
    const { mode, distanceKm } = createTrip(boarding, findDestinationStop(boarding, sampleTrip));
    assert.deepEqual([mode, Math.round(distanceKm), boarding.validator.enabled], expected, name);
  }
});

test("every operator, stop and town is named in four languages", async (t) => {
  const context = openTestContext(t);
  await importSampleNetwork(context);
  const texts = [...iterateLiveLines(context.network.getFile())].flatMap(({ line }) => [
    line.operatorName,
    ...line.stops.flatMap(({ name, town }) => (town ? [name, town] : [name]))
  ]);
  assert.ok(texts.length > 100);
  assert.deepEqual(
    texts.filter((text) => LANGUAGES.some((language) => !text[language])),
    []
  );
});
