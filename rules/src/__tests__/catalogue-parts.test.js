import assert from "node:assert/strict";
import { test } from "node:test";

import { convertSerialToCode } from "../catalogue-codes.js";
import { encodeLineRecord } from "../catalogue-lines.js";
import { encodeCatalogueParts, readBoarding, roundCoordinate } from "../catalogue-parts.js";

// Large enough for several parts of each kind.
const LINE_COUNT = 1000;
const STOPS_PER_LINE = 40;

const getSerial = (lineIndex, callIndex) => 1 + lineIndex * STOPS_PER_LINE + callIndex;

const stops = Array.from({ length: LINE_COUNT + STOPS_PER_LINE }, (_, index) => ({
  id: `stop${index}`,
  name: { he: `תחנה ${index}` },
  town: null,
  lat: roundCoordinate(31 + index / 7000),
  lon: roundCoordinate(35 - index / 9000)
}));

const lines = Array.from({ length: LINE_COUNT }, (_, lineIndex) => {
  const calls = Array.from({ length: STOPS_PER_LINE }, (_, callIndex) => ({
    stopIndex: lineIndex + callIndex,
    serial: getSerial(lineIndex, callIndex),
    offsetSeconds: callIndex * 60,
    canAlight: true
  }));
  const record = encodeLineRecord({
    id: `line${lineIndex}`,
    mode: "bus",
    otherDirections: [],
    calls
  });
  return { lineIndex, record, serials: calls.map((call) => call.serial) };
});

const parts = encodeCatalogueParts({ lines, stops });
const textsByName = Object.fromEntries(parts.map(({ name, text }) => [name, text]));
const manifest = { parts: textsByName, enabledModes: ["bus"], disabledCodes: [] };

async function scanSerial(serial) {
  const partNames = [];
  const boarding = await readBoarding(convertSerialToCode(serial), manifest, async (name) => {
    partNames.push(name);
    return JSON.parse(textsByName[name]);
  });
  return { boarding, partNames };
}

test("lines at the boundaries of parts decode to the stops that were encoded", async () => {
  for (const lineIndex of [0, 95, 96, 500, 819, LINE_COUNT - 1]) {
    for (let callIndex = 0; callIndex < STOPS_PER_LINE; callIndex += 1) {
      const { line, stopIndex } = (await scanSerial(getSerial(lineIndex, callIndex))).boarding;
      const { stopId: id, name, town, lat, lon } = line.stops[stopIndex];
      assert.equal(line.id, `line${lineIndex}`);
      assert.deepEqual({ id, name, town, lat, lon }, stops[lineIndex + callIndex]);
    }
  }
});

test("a scan reads only the parts that its line needs", async () => {
  const { partNames } = await scanSerial(getSerial(900, 0));
  assert.deepEqual(partNames, ["codes-1", "lines-9", "stops-1"]);
});

for (const serial of [0, getSerial(LINE_COUNT, 0), 900_000]) {
  test(`the unassigned serial ${serial} has no boarding`, async () => {
    assert.equal((await scanSerial(serial)).boarding, null);
  });
}

test("renaming a stop changes one part", () => {
  const renamedStops = stops.with(600, { ...stops[600], name: { he: "שם חדש" } });
  const changedParts = encodeCatalogueParts({ lines, stops: renamedStops }).filter(
    ({ name, text }) => text !== textsByName[name]
  );
  assert.deepEqual(
    changedParts.map((part) => part.name),
    ["stops-1"]
  );
});
