/**
 * Reads stop_times.txt without keeping its rows. Consecutive rows of one trip form a segment: a
 * string of packed integers with times relative to the segment's start. Trips that differ only in
 * their start time share one string.
 */
import { NO_DROP_OFF, NO_PICKUP, packIntegers, unpackIntegers } from "../network-file.js";
import { getReferencedItem, parseInteger, parseIntegerInRange, parseTime } from "./fields.js";

const REQUIRED_COLUMNS = ["trip_id", "arrival_time", "departure_time", "stop_id", "stop_sequence"];
const INTEGERS_PER_ROW = 5;
const SERVICE_TYPE_RANGE = { min: 0, max: 3 };

/** Reads an optional pickup_type or drop_off_type. Only 1 forbids: 2 and 3 mean "on request". */
function isForbidden(column, text = "") {
  return text.trim() !== "" && parseIntegerInRange(column, text, SERVICE_TYPE_RANGE) === 1;
}

function parseRestriction(fields, columns) {
  const isPickupForbidden = isForbidden("pickup_type", fields[columns.pickup_type]);
  const isDropOffForbidden = isForbidden("drop_off_type", fields[columns.drop_off_type]);
  return (isPickupForbidden ? NO_PICKUP : 0) | (isDropOffForbidden ? NO_DROP_OFF : 0);
}

/** Sets `segments` on each trip of `tripsById`. A trip whose rows are adjacent gets one segment. */
export async function readStopTimes(archive, { tripsById, stopsById }) {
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
    const arrival = parseTime("arrival_time", fields[columns.arrival_time]);
    const departure = parseTime("departure_time", fields[columns.departure_time]);
    if (tripId !== segment?.tripId) {
      finishSegment();
      const trip = getReferencedItem("trip_id", tripId, tripsById, "trips.txt");
      segment = { tripId, trip, integers: [], startSeconds: departure, lineNumber };
    }
    segment.integers.push(
      parseInteger("stop_sequence", fields[columns.stop_sequence]),
      getReferencedItem("stop_id", fields[columns.stop_id], stopsById, "stops.txt").rowIndex,
      parseRestriction(fields, columns),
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
