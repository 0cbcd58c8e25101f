/**
 * Reads stop_times.txt without keeping its rows. Consecutive rows of one trip form a segment: a
 * string of packed integers with times relative to the segment's start. Trips that differ only in
 * their start time share one string.
 */
import { NO_DROP_OFF, NO_PICKUP, packIntegers, unpackIntegers } from "../network-file.js";
import { getReferencedItem, parseEnum, parseInteger, parseTime } from "./fields.js";

const REQUIRED_COLUMNS = ["trip_id", "arrival_time", "departure_time", "stop_id", "stop_sequence"];
const INTEGERS_PER_ROW = 5;

/** Caches `parse(column, text, ...extraArguments)`: millions of rows repeat a few thousand texts. */
function createCachedParser(parse, column, ...extraArguments) {
  const valuesByText = new Map();
  return function parseText(text = "") {
    let value = valuesByText.get(text);
    if (value === undefined) {
      value = parse(column, text, ...extraArguments);
      valuesByText.set(text, value);
    }
    return value;
  };
}

/** Only type 1 forbids. Types 2 and 3 mean "on request". */
function createRestrictionParser(column, flag) {
  return createCachedParser(parseEnum, column, { "": 0, 0: 0, 1: flag, 2: 0, 3: 0 });
}

/** Sets `segments` on each trip of `tripsById`. A trip whose rows are adjacent gets one segment. */
export async function readStopTimes(archive, { tripsById, stopsById }) {
  const parseSequence = createCachedParser(parseInteger, "stop_sequence");
  const parseArrival = createCachedParser(parseTime, "arrival_time");
  const parseDeparture = createCachedParser(parseTime, "departure_time");
  const parsePickup = createRestrictionParser("pickup_type", NO_PICKUP);
  const parseDropOff = createRestrictionParser("drop_off_type", NO_DROP_OFF);
  const sharedStrings = new Map();
  let segment = null;

  function finishSegment() {
    if (!segment) return;
    const { trip, integers, startSeconds, lineNumber } = segment;
    const packedRows = packIntegers(integers).toString("latin1");
    if (!sharedStrings.has(packedRows)) sharedStrings.set(packedRows, packedRows);
    // concat allocates the exact length, where push would reserve 16 more entries for every trip.
    trip.segments = trip.segments.concat({
      packedRows: sharedStrings.get(packedRows),
      startSeconds,
      lineNumber
    });
  }

  await archive.readRows("stop_times.txt", REQUIRED_COLUMNS, (fields, columns, lineNumber) => {
    const tripId = fields[columns.trip_id];
    const arrivalText = fields[columns.arrival_time];
    const departureText = fields[columns.departure_time];
    const arrival = parseArrival(arrivalText);
    const departure = departureText === arrivalText ? arrival : parseDeparture(departureText);
    if (tripId !== segment?.tripId) {
      finishSegment();
      const trip = getReferencedItem("trip_id", tripId, tripsById, "trips.txt");
      segment = { tripId, trip, integers: [], startSeconds: departure, lineNumber };
    }
    segment.integers.push(
      parseSequence(fields[columns.stop_sequence]),
      getReferencedItem("stop_id", fields[columns.stop_id], stopsById, "stops.txt").rowIndex,
      parsePickup(fields[columns.pickup_type]) | parseDropOff(fields[columns.drop_off_type]),
      arrival - segment.startSeconds,
      departure - segment.startSeconds
    );
  });
  finishSegment();
}

/** Returns the stop times in `segments`, ordered by stop_sequence. */
export function unpackStopTimes(segments) {
  const stopTimes = [];
  for (const { packedRows, startSeconds, lineNumber } of segments) {
    const integers = unpackIntegers(Buffer.from(packedRows, "latin1"));
    for (let offset = 0; offset < integers.length; offset += INTEGERS_PER_ROW) {
      stopTimes.push({
        sequence: integers[offset],
        stopRowIndex: integers[offset + 1],
        restriction: integers[offset + 2],
        arrival: startSeconds + integers[offset + 3],
        departure: startSeconds + integers[offset + 4],
        lineNumber: lineNumber + offset / INTEGERS_PER_ROW
      });
    }
  }
  return stopTimes.sort((first, second) => first.sequence - second.sequence);
}
