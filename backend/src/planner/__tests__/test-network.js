import {
  createNetworkFile,
  NO_DROP_OFF,
  NO_PICKUP,
  packIntegers
} from "../../network/network-file.js";
import { createPlanner } from "../search/planner.js";

export const DAILY_CALENDAR = {
  serviceId: "daily",
  weekdayMask: 0b1111111,
  startDate: "2026-01-01",
  endDate: "2030-12-31"
};

function insertRow(networkFile, table, row) {
  const columns = Object.keys(row);
  const parameters = columns.map((column) => `@${column}`);
  networkFile.run(`INSERT OR IGNORE INTO ${table} (${columns}) VALUES (${parameters})`, row);
}

function insertLine(networkFile, { id, stopIndexes, noPickup = [], noDropOff = [] }, patternId) {
  const restrictions = stopIndexes.map(
    (stopIndex, position) =>
      (noPickup.includes(position) ? NO_PICKUP : 0) |
      (noDropOff.includes(position) ? NO_DROP_OFF : 0)
  );
  insertRow(networkFile, "routes", {
    id,
    mode: "bus",
    number: id,
    operatorId: "1",
    operatorNameJson: "{}"
  });
  insertRow(networkFile, "patterns", {
    id: patternId,
    routeId: id,
    headsignJson: "null",
    stopIndexes: packIntegers(stopIndexes),
    restrictions: packIntegers(restrictions)
  });
}

function insertTrip(networkFile, { serviceId, arrivals, departures }, patternId) {
  const { timingId } = networkFile.get("SELECT count(*) AS timingId FROM timings");
  const [startSeconds] = departures;
  insertRow(networkFile, "timings", {
    id: timingId,
    patternId,
    arrivalOffsets: packIntegers(arrivals.map((seconds) => seconds - startSeconds)),
    departureOffsets: packIntegers(departures.map((seconds) => seconds - startSeconds))
  });
  insertRow(networkFile, "trips", { patternId, timingId, serviceId, startSeconds });
}

/**
 * Returns the planner of an in-memory network. A stop is { id, lat, lon }, and its code is its id. A
 * line is { id, stopIndexes, trips, noPickup?, noDropOff? }, where the last two list positions.
 */
export function createTestPlanner({
  stops,
  lines,
  calendars = [DAILY_CALENDAR],
  calendarDates = []
}) {
  const networkFile = createNetworkFile(":memory:");
  stops.forEach(({ id, lat, lon }, stopIndex) => {
    const texts = { nameJson: "{}", townJson: "null", modesJson: "[]" };
    const stop = { stopIndex, id, code: id, lat, lon, tripCount: 1, isRetired: 0 };
    insertRow(networkFile, "stops", { ...stop, ...texts });
  });
  lines.forEach((line, patternId) => {
    insertLine(networkFile, line, patternId);
    for (const trip of line.trips) insertTrip(networkFile, trip, patternId);
  });
  for (const calendar of calendars) insertRow(networkFile, "calendars", calendar);
  for (const calendarDate of calendarDates) insertRow(networkFile, "calendar_dates", calendarDate);
  return createPlanner(networkFile);
}

/** A to D lie 11 km apart. B2 is a walk of 222 s from B. */
export const STOPS = [
  { id: "A", lat: 32.0, lon: 35 },
  { id: "B", lat: 32.1, lon: 35 },
  { id: "B2", lat: 32.102, lon: 35 },
  { id: "C", lat: 32.2, lon: 35 },
  { id: "D", lat: 32.3, lon: 35 }
];

function parseGtfsTime(time) {
  const [hours, minutes] = time.split(":").map(Number);
  return hours * 3600 + minutes * 60;
}

/** Returns a line over STOPS, for example `createLine("1", "A B", ["10:00 10:20"])`. */
export function createLine(id, stopIds, tripTimes, { serviceId = "daily", ...restrictions } = {}) {
  const stopIndexes = stopIds
    .split(" ")
    .map((stopId) => STOPS.findIndex((stop) => stop.id === stopId));
  const trips = tripTimes
    .map((times) => times.split(" ").map(parseGtfsTime))
    .map((seconds) => ({ serviceId, arrivals: seconds, departures: seconds }));
  return { id, stopIndexes, trips, ...restrictions };
}

const resolveEndpoint = (endpoint) =>
  typeof endpoint === "string"
    ? { ...STOPS.find(({ id }) => id === endpoint), isStop: true }
    : endpoint;

/** Plans on `network`, whose stops are STOPS. The default `time` is a Sunday at 10:00. */
export function planOnNetwork(network, { from, to, time = "2027-01-10T10:00+02:00", ...query }) {
  return createTestPlanner({ stops: STOPS, ...network })({
    from: resolveEndpoint(from),
    to: resolveEndpoint(to),
    timestamp: Date.parse(time),
    isArriveBy: false,
    predictions: [],
    ...query
  });
}

const timeFormat = new Intl.DateTimeFormat("en-GB", {
  timeZone: "Asia/Jerusalem",
  timeStyle: "short"
});

/** Returns one string a leg, such as "1 A 10:00 B 10:20". */
export function describeLegs({ legs }) {
  return legs.map(({ line, from, to, departureAt, arrivalAt }) =>
    [
      line?.id ?? "walk",
      from.id ?? "position",
      timeFormat.format(departureAt),
      to.id ?? "position",
      timeFormat.format(arrivalAt)
    ].join(" ")
  );
}
