import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { parsePredictions, RealtimeFeedError } from "../realtime-parser.js";

function createVisit(callOverrides) {
  return {
    MonitoringRef: "21105",
    MonitoredVehicleJourney: {
      LineRef: "100181",
      FramedVehicleJourneyRef: { DataFrameRef: "2027-01-10" },
      OriginAimedDepartureTime: "2027-01-10T10:00:00+02:00",
      MonitoredCall: {
        Order: "5",
        ExpectedArrivalTime: "2027-01-10T10:09:00+02:00",
        ...callOverrides
      }
    }
  };
}

const createBody = (StopMonitoringDelivery) => ({
  Siri: { ServiceDelivery: { Status: "true", StopMonitoringDelivery } }
});
const parseVisits = (MonitoredStopVisit) => parsePredictions(createBody([{ MonitoredStopVisit }]));

test("a live visit becomes a prediction", () => {
  assert.deepEqual(parseVisits([createVisit()]), [
    {
      stopCode: "21105",
      order: 5,
      lineId: "100181",
      serviceDate: "2027-01-10",
      originDepartureAt: Date.parse("2027-01-10T08:00:00Z"),
      expectedAt: Date.parse("2027-01-10T08:09:00Z"),
      isCancelled: false
    }
  ]);
});

test("a lone object is read as a list of one", () => {
  assert.equal(parsePredictions(createBody({ MonitoredStopVisit: createVisit() })).length, 1);
});

test("a missing list is read as empty", () => {
  assert.deepEqual(parseVisits(undefined), []);
  assert.deepEqual(parsePredictions(createBody(undefined)), []);
});

test("a repeated visit gives one prediction", () => {
  assert.equal(parseVisits([createVisit(), createVisit()]).length, 1);
});

test("a visit with AimedArrivalTime is not a prediction", () => {
  assert.deepEqual(
    parseVisits([createVisit({ AimedArrivalTime: "2027-01-10T10:07:00+02:00" })]),
    []
  );
});

test("a cancellation counts before the vehicle has left its first stop", () => {
  const visit = createVisit({
    AimedArrivalTime: "2027-01-10T10:07:00+02:00",
    ArrivalStatus: "cancelled"
  });
  assert.equal(parseVisits([visit])[0].isCancelled, true);
});

test("a malformed visit does not discard the others", () => {
  assert.equal(
    parseVisits([null, createVisit({ ExpectedArrivalTime: "soon" }), createVisit()]).length,
    1
  );
});

for (const [field, ErrorCondition] of [
  ["ErrorText", { OtherError: { ErrorText: "No such stop" } }],
  ["Description", { Description: "No such stop" }]
]) {
  test(`an error status throws with the text in ${field}`, () => {
    assert.throws(
      () => parsePredictions(createBody([{ Status: "false", ErrorCondition }])),
      /No such stop/
    );
  });
}

/** Returns a [parent, key] pair for every value nested in `node`. */
function listProperties(node) {
  if (typeof node !== "object") return [];
  return Object.keys(node).flatMap((key) => [[node, key], ...listProperties(node[key])]);
}

test("a corrupted response gives well-formed predictions or a RealtimeFeedError", () => {
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(undefined, "false", "cancelled", "2027-02-31T25:00:00+02:00", "-1", {
      toString: 1
    })
  );
  const mutations = fc.array(fc.tuple(fc.nat(), value), { minLength: 1, maxLength: 4 });
  const property = fc.property(mutations, (replacements) => {
    const MonitoredStopVisit = [createVisit(), createVisit({ ArrivalStatus: "cancelled" })];
    const ErrorCondition = { OtherError: { ErrorText: "" } };
    const body = createBody([{ Status: "true", ErrorCondition, MonitoredStopVisit }]);
    const properties = listProperties(body);
    for (const [index, replacement] of replacements) {
      const [parent, key] = properties[index % properties.length];
      parent[key] = replacement;
    }
    try {
      return parsePredictions(body).every(
        ({ stopCode, lineId, order, originDepartureAt, expectedAt, isCancelled }) =>
          [stopCode, lineId].every((text) => typeof text === "string") &&
          [order, originDepartureAt].every(Number.isInteger) &&
          (isCancelled || Number.isInteger(expectedAt))
      );
    } catch (error) {
      return error instanceof RealtimeFeedError;
    }
  });
  fc.assert(property, { seed: 28, numRuns: 3000 });
});
