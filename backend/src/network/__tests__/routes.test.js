import assert from "node:assert/strict";
import { after, test } from "node:test";

import { getSampleTrip } from "../../../../dev/network/sample-trips.js";
import { createTestBackend } from "../../../../test/support/test-backend.js";
import { listLineCodes } from "./network-fixtures.js";

const backend = await createTestBackend();
after(() => backend.close());
const { api } = await backend.createRider({ card: null });

const getTripCode = (name) => getSampleTrip(backend.context, name).validatorCode;
const getValidator = (code) => api.get(`/validators/${encodeURIComponent(code)}`);
// Line 66 calls at 201, 202, 203, 202 and 204.
const loopCodes = listLineCodes(backend.context, "100661");

async function listDestinationIds(code) {
  return (await getValidator(code)).body.destinations.map(({ stopId }) => stopId);
}

async function searchStopIds(query) {
  const { body } = await api.get(`/stops?q=${encodeURIComponent(query)}`);
  return body.stops.map((stop) => stop.id);
}

test("a bus validator names its operator, mode, line and stop", async () => {
  const code = getTripCode("bus8Km");
  assert.deepEqual((await getValidator(code)).body.validator, {
    code,
    operatorId: "5",
    mode: "bus",
    lineId: "100181",
    stopId: "101",
    enabled: true
  });
});

test("a destination has its straight-line distance from the boarding stop", async () => {
  const { destinations } = (await getValidator(getTripCode("bus8Km"))).body;
  assert.equal(destinations.find(({ stopId }) => stopId === "116").distanceKm, 8);
});

test("destinations are in line order", async () => {
  assert.deepEqual(await listDestinationIds(loopCodes[0]), ["202", "203", "202", "204"]);
});

test("on a loop, the boarding stop is not a destination", async () => {
  assert.deepEqual(await listDestinationIds(loopCodes[1]), ["203", "204"]);
});

test("on a loop, the second visit offers only the stops after it", async () => {
  assert.deepEqual(await listDestinationIds(loopCodes[3]), ["204"]);
});

test("a station has no line, and offers every other station of its network", async () => {
  const { validator, destinations } = (await getValidator(getTripCode("rail10Km"))).body;
  assert.equal(validator.lineId, null);
  assert.equal(new Set(destinations.map(({ stopId }) => stopId)).size, 15);
});

test("a line links to the first stop of its other direction", async () => {
  const { line } = (await getValidator(getTripCode("bus8Km"))).body;
  const { validator } = (await getValidator(line.otherDirections[0].code)).body;
  assert.deepEqual([validator.lineId, validator.stopId], ["100182", "123"]);
});

test("a code may have Arabic-Indic digits, spaces and direction marks", async () => {
  const code = getTripCode("brt");
  const typedCode = `\u200f${code.replace(/\d/g, (digit) => `${"٠١٢٣٤٥٦٧٨٩"[digit]} `)}`;
  assert.equal((await getValidator(typedCode)).body.validator.code, code);
});

for (const code of ["000000", "999999", "31698", "3169830", "1e5", "' OR 1=1"]) {
  test(`the code ${code} is unknown`, async () => {
    const { status, body } = await getValidator(code);
    assert.deepEqual([status, body.error.code], [404, "unknown_validator"]);
  });
}

for (const query of ['רמב"ם', "רמב״ם", "רמבם", "רַמְבַּ״ם", "RAMBAM", "رمبام", "рамбам", "21321"]) {
  test(`the query ${query} finds Rambam Hospital`, async () => {
    assert.deepEqual(await searchStopIds(query), ["321"]);
  });
}

for (const query of ["", '"', "%", "_", ".*", "\0"]) {
  test(`the query ${JSON.stringify(query)} finds no stop`, async () => {
    assert.deepEqual(await searchStopIds(query), []);
  });
}

test("a station ranks above the busier bus terminal beside it", async () => {
  assert.deepEqual(await searchStopIds("חוף הכרמל"), ["505", "301"]);
});

test("a station is found by the words for a station, which its name lacks", async () => {
  assert.deepEqual(await searchStopIds("תחנת רכבת נתניה"), ["507"]);
});

test("the town narrows a search", async () => {
  assert.deepEqual(await searchStopIds("balfour bat yam"), ["116"]);
});

test("a search returns at most 20 stops", async () => {
  assert.equal((await searchStopIds("a")).length, 20);
});

test("a query of more than 100 characters is refused", async () => {
  assert.equal((await api.get(`/stops?q=${"a".repeat(101)}`)).status, 400);
});

test("a catalogue part is compressed and immutable", async () => {
  const { parts } = (await api.get("/catalogue")).body;
  const { headers } = await api.get(`/catalogue/stops-0/${parts["stops-0"]}`);
  assert.equal(headers.get("Content-Encoding"), "gzip");
  assert.match(headers.get("Cache-Control"), /immutable/);
});

test("a client without gzip gets the same part", async () => {
  const path = `/catalogue/lines-0/${backend.context.network.getManifest().parts["lines-0"]}`;
  const response = await api.get(path, { "Accept-Encoding": "identity" });
  assert.equal(response.headers.get("Content-Encoding"), null);
  assert.deepEqual(response.body, (await api.get(path)).body);
});

test("a part with an outdated checksum is not found", async () => {
  assert.equal((await api.get("/catalogue/stops-0/0123456789")).status, 404);
});

for (const path of ["/validators/316983", "/stops?q=a", "/catalogue", "/catalogue/stops-0/0"]) {
  test(`GET ${path} needs a token`, async () => {
    assert.equal((await backend.api.get(path)).status, 401);
  });
}
