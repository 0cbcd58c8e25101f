import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";

import fc from "fast-check";

import { createSampleFeed } from "../../../../dev/network/sample-feed.js";
import { createZip, importZipBuffer } from "../../../../dev/network/sample-network.js";
import { OfficeError } from "../../core/errors.js";
import { getNetworkFileVersion } from "../network-file.js";
import { createLine, importFiles, openTestContext } from "./network-fixtures.js";

const FEED = createSampleFeed([createLine([101, 102, 103])]);

const editFeed = (fileName, pattern, replacement) => ({
  ...FEED,
  [fileName]: FEED[fileName].replace(pattern, replacement)
});

const ROW_DEFECTS = [
  ["stops.txt", "stop_lat", "latitude", "line 1: the header has no column stop_lat"],
  ["stops.txt", "32.0778", "north", 'line 3: stop_lat "north" is not a number from 29 to 34'],
  ["stops.txt", "32.0778,34.7911", "34.7911,32.0778", 'line 3: stop_lat "34.7911" is not'],
  ["stops.txt", "32.0778", "", "line 3: stop_lat is empty"],
  ["stops.txt", "102,21102", "101,21102", 'line 3: stop_id "101" appears twice'],
  ["stops.txt", "21102,", '21102,"', "line 3: a quoted field is not closed"],
  ["stops.txt", "21102,", "21102,,", "line 3: expected 7 fields, found 8"],
  ["routes.txt", "100012,5", "100012,9", 'line 3: agency_id "9" is not in agency.txt'],
  ["calendar.txt", "20991231", "20990231", 'line 2: end_date "20990231" is not a date'],
  ["trips.txt", "100011,1", "7,1", 'line 2: route_id "7" is not in routes.txt'],
  ["trips.txt", "100011,1", "100011,8", 'line 2: service_id "8" is not in calendar.txt'],
  ["stop_times.txt", ",102,", ",999,", 'line 3: stop_id "999" is not in stops.txt'],
  ["stop_times.txt", "100011_1", "other", 'line 5: trip_id "other" is not in trips.txt'],
  ["stop_times.txt", "12:00:00", "12:60:00", 'line 5: arrival_time "12:60:00" is not a time'],
  ["stop_times.txt", "12:03:00", "11:03:00", "line 6: arrival_time is before the departure"],
  ["stop_times.txt", ",102,2,", ",102,1,", "line 3: stop_sequence 1 appears twice"],
  ["stop_times.txt", ",102,2,0", ",102,2,7", 'line 3: pickup_type "7" is not a whole number']
];

for (const [fileName, pattern, replacement, cause] of ROW_DEFECTS) {
  test(`reports ${fileName}, ${cause}`, async (t) => {
    const files = editFeed(fileName, pattern, replacement);
    await assert.rejects(
      importFiles(openTestContext(t), files),
      (error) => error instanceof OfficeError && error.message.startsWith(`${fileName}, ${cause}`)
    );
  });
}

test("names a missing file", async (t) => {
  const { "trips.txt": _trips, ...files } = FEED;
  await assert.rejects(importFiles(openTestContext(t), files), /The zip has no trips\.txt/);
});

test("rejects a file that is not a zip", async (t) => {
  const page = Buffer.from("<html>Service unavailable</html>");
  await assert.rejects(importZipBuffer(openTestContext(t), page), /as a zip file/);
});

test("rejects a zip in which one digit is corrupt", async (t) => {
  const zipBuffer = await createZip(FEED);
  zipBuffer.write("32.9778", zipBuffer.indexOf("32.0778"));
  await assert.rejects(importZipBuffer(openTestContext(t), zipBuffer), /stops\.txt is damaged/);
});

test("rejects a zip whose compressed data is corrupt", async (t) => {
  const zipBuffer = await createZip(FEED, { compress: true });
  const dataOffset = zipBuffer.indexOf("stops.txt") + "stops.txt".length;
  zipBuffer.fill(0xff, dataOffset, dataOffset + 100);
  await assert.rejects(importZipBuffer(openTestContext(t), zipBuffer), /stops\.txt is damaged/);
});

test("rejects names that are not UTF-8", async (t) => {
  const agencies = Buffer.from("agency_id,agency_name\n5,\xe3\xef", "latin1");
  await assert.rejects(
    importFiles(openTestContext(t), { ...FEED, "agency.txt": agencies }),
    /agency\.txt, line 2: agency_name is not valid UTF-8/
  );
});

test("rejects a stop_times.txt that ends early", async (t) => {
  await assert.rejects(
    importFiles(openTestContext(t), editFeed("stop_times.txt", /100012_0.*/s, "")),
    /trips\.txt, line 4: the trip has no rows in stop_times\.txt/
  );
});

test("stops reading a large file soon after an unclosed quote", async (t) => {
  const files = editFeed("stop_times.txt", /$/, `\n"${"100011_0,row\n".repeat(200_000)}`);
  await assert.rejects(importFiles(openTestContext(t), files), /line 14: the row does not end/);
});

test("rejects a route whose trips run in both directions", async (t) => {
  const trips = "route_id,service_id,trip_id,direction_id\n100011,1,a,0\n100011,1,b,1";
  await assert.rejects(
    importFiles(openTestContext(t), { ...FEED, "trips.txt": trips }),
    /trips\.txt, line 3: route_id "100011" has trips in two directions/
  );
});

test("a failed import changes no file and assigns no code", async (t) => {
  const context = openTestContext(t);
  const readState = () => ({
    version: getNetworkFileVersion(context.config.dataDirectory),
    fileNames: fs.readdirSync(context.config.dataDirectory),
    blocks: context.database.all("SELECT * FROM validator_blocks")
  });
  await importFiles(context, FEED);
  const expectedState = readState();
  const files = createSampleFeed([createLine([101, 102, 103, 104])]);
  files["stop_times.txt"] += "\nbroken";
  await assert.rejects(importFiles(context, files), OfficeError);
  assert.deepEqual(readState(), expectedState);
});

test("a randomly edited feed imports or gets an OfficeError", async (t) => {
  const context = openTestContext(t);
  const edits = fc.record({
    fileName: fc.constantFrom(...Object.keys(FEED)),
    index: fc.nat(400),
    deleteCount: fc.nat(20),
    text: fc.string({ unit: fc.constantFrom(...'01,"\n:-א '), maxLength: 4 })
  });
  const property = fc.asyncProperty(edits, async ({ fileName, index, deleteCount, text }) => {
    const original = FEED[fileName];
    const edited = original.slice(0, index) + text + original.slice(index + deleteCount);
    const result = await importFiles(context, { ...FEED, [fileName]: edited }).catch(
      (error) => error
    );
    assert.ok(result instanceof OfficeError || result.lineCount > 0, result.stack);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
