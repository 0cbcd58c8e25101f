/**
 * The catalogue is split into JSON parts named "<kind>-<number>". A part covers a fixed range of
 * serials, line indexes or stop indexes. Imports keep all three stable, so most parts stay the same.
 */
import { convertCodeToSerial } from "./catalogue-codes.js";
import { decodeDeltas, encodeDeltas } from "./catalogue-deltas.js";
import { createBoarding, decodeLineRecord, listRecordStopIndexes } from "./catalogue-lines.js";

const PART_SIZES = { codes: 32_768, lines: 96, stops: 512 };
const MICRODEGREES_PER_DEGREE = 1e6;

const getPartName = (kind, index) => `${kind}-${Math.floor(index / PART_SIZES[kind])}`;
const convertToMicrodegrees = (degrees) => Math.round(degrees * MICRODEGREES_PER_DEGREE);
const convertToDegrees = (microdegrees) => microdegrees / MICRODEGREES_PER_DEGREE;

/** Rounds `degrees` to the catalogue's precision, so that phone and server get equal distances. */
export const roundCoordinate = (degrees) => convertToDegrees(convertToMicrodegrees(degrees));

/** Run-length encodes line indexes as [offset of the run's first serial, lineIndex or null]. */
function encodeCodesPart(lineIndexes) {
  return lineIndexes.flatMap((lineIndex, offset) =>
    lineIndex === lineIndexes[offset - 1] ? [] : [[offset, lineIndex]]
  );
}

function encodeStopsPart(stops) {
  const townTexts = stops.map((stop) => JSON.stringify(stop.town));
  const distinctTownTexts = [...new Set(townTexts)];
  return {
    names: stops.map((stop) => stop.name),
    towns: distinctTownTexts.map((text) => JSON.parse(text)),
    townIndexes: townTexts.map((text) => distinctTownTexts.indexOf(text)),
    ids: stops.map((stop) => stop.id),
    latDeltas: encodeDeltas(stops.map((stop) => convertToMicrodegrees(stop.lat))),
    lonDeltas: encodeDeltas(stops.map((stop) => convertToMicrodegrees(stop.lon)))
  };
}

/** Returns a function that decodes the stop at an index of this part. A line needs few of them. */
function createStopDecoder({ names, towns, townIndexes, ids, latDeltas, lonDeltas }) {
  const lats = decodeDeltas(latDeltas);
  const lons = decodeDeltas(lonDeltas);
  return (index) => ({
    id: ids[index],
    name: names[index],
    town: towns[townIndexes[index]],
    lat: convertToDegrees(lats[index]),
    lon: convertToDegrees(lons[index])
  });
}

/** Splits the sparse array `items` into parts. A missing item becomes null. */
function splitIntoParts(kind, items, encodePart) {
  const parts = [];
  for (let start = 0; start < items.length; start += PART_SIZES[kind]) {
    const partItems = Array.from(
      items.slice(start, start + PART_SIZES[kind]),
      (item) => item ?? null
    );
    parts.push({ name: getPartName(kind, start), text: JSON.stringify(encodePart(partItems)) });
  }
  return parts;
}

/**
 * Returns the parts, as { name, text }. `stops` is indexed by stop index. Each of `lines` is
 * { lineIndex, record, serials }, where `serials` are the validators that resolve to that record.
 */
export function encodeCatalogueParts({ lines, stops }) {
  const lineRecords = [];
  const lineIndexesBySerial = [];
  for (const { lineIndex, record, serials } of lines) {
    lineRecords[lineIndex] = record;
    for (const serial of serials) lineIndexesBySerial[serial] = lineIndex;
  }
  // Ends the last run, which would otherwise cover the unassigned serials after it.
  lineIndexesBySerial.push(null);
  return [
    ...splitIntoParts("codes", lineIndexesBySerial, encodeCodesPart),
    ...splitIntoParts("lines", lineRecords, (records) => records),
    ...splitIntoParts("stops", stops, encodeStopsPart)
  ];
}

async function readStops(stopIndexes, readPart) {
  const partNames = [...new Set(stopIndexes.map((index) => getPartName("stops", index)))];
  const parts = await Promise.all(partNames.map((name) => readPart(name)));
  const decodersByPart = new Map(
    partNames.map((name, index) => [name, createStopDecoder(parts[index])])
  );
  return stopIndexes.map((index) =>
    decodersByPart.get(getPartName("stops", index))(index % PART_SIZES.stops)
  );
}

/**
 * Returns the boarding of `code`, or null if the catalogue of `manifest` lacks it.
 * `readPart(name)` resolves to the parsed JSON of a part.
 */
export async function readBoarding(code, manifest, readPart) {
  const serial = convertCodeToSerial(code);
  const codesPartName = getPartName("codes", serial);
  if (!manifest.parts[codesPartName]) return null;
  const runs = await readPart(codesPartName);
  const [, lineIndex] = runs.findLast(([offset]) => offset <= serial % PART_SIZES.codes);
  if (lineIndex === null) return null;

  const records = await readPart(getPartName("lines", lineIndex));
  const record = records[lineIndex % PART_SIZES.lines];
  const line = decodeLineRecord(record, await readStops(listRecordStopIndexes(record), readPart));
  const enabled =
    manifest.enabledModes.includes(line.mode) && !manifest.disabledCodes.includes(code);
  return createBoarding(line, { code, operatorId: record.operatorId, enabled });
}
