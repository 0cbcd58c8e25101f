/**
 * A line record is the stored form of a line, on the server and on the phone. It refers to stops by
 * their index in the network, and to validators by serial.
 */
import { convertSerialToCode } from "./catalogue-codes.js";
import { decodeDeltas, encodeDeltas } from "./catalogue-deltas.js";

/**
 * Returns the record of `line`. `line.calls` holds { stopIndex, serial, offsetSeconds, canAlight },
 * and `line.otherDirections` holds { serial, headsign }.
 */
export function encodeLineRecord(line) {
  const { id, mode, number, operatorId, operatorName, headsign, otherDirections, calls } = line;
  const encodeColumn = (name) => encodeDeltas(calls.map((call) => call[name]));
  return {
    id,
    number,
    mode,
    operatorId,
    operatorName,
    headsign,
    otherDirections,
    stopIndexDeltas: encodeColumn("stopIndex"),
    offsetDeltas: id === null ? null : encodeColumn("offsetSeconds"),
    serialDeltas: encodeColumn("serial"),
    noAlightIndexes: calls.flatMap((call, index) => (call.canAlight ? [] : [index]))
  };
}

export const listRecordStopIndexes = (record) => decodeDeltas(record.stopIndexDeltas);

export const listRecordSerials = (record) => decodeDeltas(record.serialDeltas);

/** Returns, for each entry of `stopIds`, how many times that stop has occurred up to there. */
export function countVisits(stopIds) {
  const countsByStopId = new Map();
  return stopIds.map((stopId) => {
    countsByStopId.set(stopId, (countsByStopId.get(stopId) ?? 0) + 1);
    return countsByStopId.get(stopId);
  });
}

/** Returns the line of `record`. `stops` are the stops at `listRecordStopIndexes(record)`. */
export function decodeLineRecord(record, stops) {
  const { id, mode, number, operatorName, headsign } = record;
  const serials = listRecordSerials(record);
  const offsets = record.offsetDeltas && decodeDeltas(record.offsetDeltas);
  const visits = countVisits(stops.map((stop) => stop.id));
  const lineStops = stops.map((stop, index) => ({
    stopId: stop.id,
    code: convertSerialToCode(serials[index]),
    visit: visits[index],
    name: stop.name,
    town: stop.town,
    lat: stop.lat,
    lon: stop.lon,
    offsetSeconds: offsets ? offsets[index] : null,
    canAlight: !record.noAlightIndexes.includes(index)
  }));
  const otherDirections = record.otherDirections.map((direction) => ({
    code: convertSerialToCode(direction.serial),
    headsign: direction.headsign
  }));
  return { id, mode, number, operatorName, headsign, stops: lineStops, otherDirections };
}

/** Returns the boarding { validator, line, stopIndex } of the validator `code` on `line`. */
export function createBoarding(line, { code, operatorId, enabled }) {
  const stopIndex = line.stops.findIndex((stop) => stop.code === code);
  const { stopId } = line.stops[stopIndex];
  const validator = { code, operatorId, mode: line.mode, lineId: line.id, stopId, enabled };
  return { validator, line, stopIndex };
}
