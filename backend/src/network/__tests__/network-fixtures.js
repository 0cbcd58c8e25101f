import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { createSampleFeed } from "../../../../dev/network/sample-feed.js";
import { createZip, importZipBuffer } from "../../../../dev/network/sample-network.js";
import { openContext } from "../../context.js";
import { listStickers } from "../stickers.js";

/** The route_id of the first direction of `createLine`. */
export const LINE_ID = "100011";

/** Returns a context with no network, closed when `testContext` ends. */
export function openTestContext(testContext) {
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "kavli-network-"));
  const context = openContext({ config: { dataDirectory } });
  testContext.after(() => {
    context.close();
    fs.rmSync(dataDirectory, { recursive: true });
  });
  return context;
}

/** Returns a bus line over sample stops, with trips at 00:00 and 12:00 in each direction. */
export function createLine(stopIds, overrides) {
  const schedule = { speedKmh: 20, headwayMinutes: 720 };
  const identity = { catalogueNumber: 10001, routeType: 3, operatorId: 5, number: "1" };
  return { ...identity, ...schedule, stopIds, ...overrides };
}

export async function importFiles(context, files) {
  return importZipBuffer(context, await createZip(files));
}

export const importLines = (context, lines) => importFiles(context, createSampleFeed(lines));

export function listLineCodes(context, lineId = LINE_ID) {
  return listStickers(context, { lineId }).map((sticker) => sticker.code);
}

export function getLine(context, lineId = LINE_ID) {
  return context.network.resolveValidator(listLineCodes(context, lineId)[0]).line;
}

export const listStopIds = (line) => line.stops.map((stop) => Number(stop.stopId));
