import assert from "node:assert/strict";
import { test } from "node:test";

import { createSampleFeed } from "../../../../dev/network/sample-feed.js";
import { unpackIntegers } from "../network-file.js";
import { listStickers } from "../stickers.js";
import {
  createLine,
  getLine,
  importFiles,
  importLines,
  LINE_ID,
  listStopIds,
  openTestContext
} from "./network-fixtures.js";

const FEED = createSampleFeed([createLine([101, 102, 103])]);

/** Returns FEED with other trips on LINE_ID. Each trip is an array of "stopId HH:MM". */
function createFeedWithTrips(trips, headsign = "") {
  const tripRows = trips.map((_, tripId) => `${LINE_ID},1,${tripId},${headsign}`);
  const stopTimeRows = trips.flatMap((calls, tripId) =>
    calls.map((call, index) => {
      const [stopId, time] = call.split(" ");
      return `${tripId},${stopId},${index},${time}:00,${time}:00`;
    })
  );
  const stopTimeHeader = "trip_id,stop_id,stop_sequence,arrival_time,departure_time";
  return {
    ...FEED,
    "trips.txt": ["route_id,service_id,trip_id,trip_headsign", ...tripRows].join("\n"),
    "stop_times.txt": [stopTimeHeader, ...stopTimeRows].join("\n")
  };
}

async function importIntoNewContext(t, files) {
  const context = openTestContext(t);
  await importFiles(context, files);
  return context;
}

const mapFiles = (mapEntry) => Object.fromEntries(Object.entries(FEED).map(mapEntry));
const mapTexts = (mapText) => mapFiles(([name, text]) => [name, mapText(text)]);

function sortRowsByStop(text) {
  const [header, ...rows] = text.split("\n");
  const getStopId = (row) => row.split(",")[3];
  return [header, ...rows.sort((first, second) => getStopId(second) - getStopId(first))].join("\n");
}

const EQUIVALENT_FEEDS = {
  "a BOM and CRLF": mapTexts((text) => `\ufeff${text.replaceAll("\n", "\r\n")}\r\n`),
  "mixed line endings": mapTexts((text) => text.replace("\n", "\r\n")),
  "blank lines": mapTexts((text) => text.replaceAll("\n", "\n\n")),
  "quoted fields and CRLF": mapTexts((text) =>
    text.replace(/[^,\n]+/g, '"$&"').replaceAll("\n", "\r\n")
  ),
  "spaces after commas": mapTexts((text) => text.replaceAll(",", ", ")),
  "reversed columns": mapTexts((text) =>
    text.replace(/.+/g, (row) => row.split(",").reverse().join(","))
  ),
  "a directory in the zip": mapFiles(([name, text]) => [`gtfs/${name}`, text]),
  "interleaved trips": { ...FEED, "stop_times.txt": sortRowsByStop(FEED["stop_times.txt"]) }
};

for (const [description, files] of Object.entries(EQUIVALENT_FEEDS)) {
  test(`a feed with ${description} gives the same network`, async (t) => {
    const readNetwork = ({ network }) =>
      ["catalogue_parts", "patterns", "timings", "trips"].map((table) =>
        network.getFile().all(`SELECT * FROM ${table}`)
      );
    const expected = readNetwork(await importIntoNewContext(t, FEED));
    assert.deepEqual(readNetwork(await importIntoNewContext(t, files)), expected);
  });
}

test("a bare quote in a name joins a translation that has two apostrophes", async (t) => {
  const files = createSampleFeed([createLine([321, 322])]);
  files["stops.txt"] = files["stops.txt"].replace("בי''ח רמב''ם", 'בי"ח רמב״ם');
  const { name } = (await importIntoNewContext(t, files)).network.getStop("321");
  assert.deepEqual([name.he, name.en], ['בי"ח רמב"ם', "Rambam Hospital"]);
});

test("without translations.txt, names are in Hebrew only", async (t) => {
  const { "translations.txt": _translations, ...files } = FEED;
  const { network } = await importIntoNewContext(t, files);
  assert.deepEqual(network.getStop("101").town, { he: "תל אביב יפו" });
});

test("shared taxis and on-demand routes get no validators", async (t) => {
  const context = openTestContext(t);
  const lines = [3, 8, 715].map((routeType) =>
    createLine([101, 102], { routeType, catalogueNumber: routeType })
  );
  await importLines(context, lines);
  assert.deepEqual(
    listStickers(context).map((sticker) => sticker.lineId),
    ["31", "32"]
  );
});

test("times may pass 24:00:00", async (t) => {
  const files = createFeedWithTrips([["101 24:50", "102 25:10"]]);
  const { network } = await importIntoNewContext(t, files);
  const trip = network.getFile().get("SELECT * FROM trips JOIN timings ON timings.id = timingId");
  assert.deepEqual([trip.startSeconds, ...unpackIntegers(trip.arrivalOffsets)], [89_400, 0, 1200]);
});

test("a service may exist only in calendar_dates.txt", async (t) => {
  const { "calendar.txt": _calendar, ...files } = FEED;
  files["calendar_dates.txt"] = "service_id,date,exception_type\n1,20270301,1\n1,20270302,2";
  const summary = await importFiles(openTestContext(t), files);
  assert.equal(summary.lastServiceDate, "2027-03-01");
});

test("a headsign of town and stop is translated in parts", async (t) => {
  const files = createFeedWithTrips([["101 08:00", "123 08:40"]], "בת ים_הקוממיות");
  const line = getLine(await importIntoNewContext(t, files));
  assert.equal(line.headsign.en, "HaKomemiyut, Bat Yam");
});

test("a line's running time is that of its slowest trip", async (t) => {
  const files = createFeedWithTrips([
    ["101 05:00", "102 05:10"],
    ["101 08:00", "102 08:25"]
  ]);
  assert.equal(getLine(await importIntoNewContext(t, files)).stops[1].offsetSeconds, 25 * 60);
});

test("a line has the stops of all its patterns, in order and with rising times", async (t) => {
  const files = createFeedWithTrips([
    ["102 08:00", "104 08:10"],
    ["102 09:00", "104 09:10"],
    ["101 10:00", "102 10:05", "103 10:09", "104 10:15", "105 10:20"]
  ]);
  const line = getLine(await importIntoNewContext(t, files));
  assert.deepEqual(listStopIds(line), [101, 102, 103, 104, 105]);
  assert.deepEqual(
    line.stops.map((stop) => stop.offsetSeconds / 60),
    [0, 5, 9, 15, 20]
  );
});
