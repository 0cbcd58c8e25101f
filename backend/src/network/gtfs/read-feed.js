/** Reads and validates the Ministry of Transport's GTFS. */
import { roundCoordinate } from "@kavli/rules/catalogue-parts";
import { STATION_MODES } from "@kavli/rules/modes";

import { OfficeError } from "../../core/errors.js";
import { openArchive } from "./archive.js";
import { readCalendars } from "./calendars.js";
import { createFeedError, createFieldError } from "./feed-errors.js";
import { addUniqueItem, getReferencedItem, parseCoordinate, parseInteger } from "./fields.js";
import { buildPatterns } from "./patterns.js";
import { findRouteMode } from "./route-modes.js";
import { readStopTimes } from "./stop-times.js";
import { readTranslations } from "./translations.js";

const STOP_COLUMNS = ["stop_id", "stop_name", "stop_lat", "stop_lon"];
// Fares depend on coordinates, so a stop far outside Israel is a defect.
const LATITUDE_RANGE = { min: 29, max: 34 };
const LONGITUDE_RANGE = { min: 34, max: 36.5 };
// stop_desc reads "street: … town: … platform: … floor: …" in Hebrew.
const TOWN_PATTERN = /עיר:(.*?)(?:רציף:|$)/;
const ROUTE_DESCRIPTION_PATTERN = /^(\d+)-(\d+)-(.+)$/;
// More trips than this without stop times indicate a truncated stop_times.txt.
const MAX_EMPTY_TRIP_FRACTION = 0.02;

async function readOperatorNames(archive, localize) {
  const namesById = new Map();
  await archive.readRecords("agency.txt", ["agency_id", "agency_name"], (record) => {
    addUniqueItem("agency_id", record.agency_id, namesById, localize(record.agency_name));
  });
  return namesById;
}

async function readStops(archive, localize) {
  const stopsById = new Map();
  await archive.readRecords("stops.txt", STOP_COLUMNS, (record) => {
    const townName = TOWN_PATTERN.exec(record.stop_desc ?? "")?.[1].trim();
    addUniqueItem("stop_id", record.stop_id, stopsById, {
      rowIndex: stopsById.size,
      id: record.stop_id,
      code: record.stop_code || null,
      name: localize(record.stop_name),
      town: townName ? localize(townName) : null,
      lat: roundCoordinate(parseCoordinate("stop_lat", record.stop_lat, LATITUDE_RANGE)),
      lon: roundCoordinate(parseCoordinate("stop_lon", record.stop_lon, LONGITUDE_RANGE)),
      zoneId: record.zone_id || null
    });
  });
  return stopsById;
}

async function readRoutes(archive, operatorNamesById) {
  const routesById = new Map();
  await archive.readRecords("routes.txt", ["route_id", "agency_id", "route_type"], (record) => {
    const [, catalogueNumber, direction, variant] =
      ROUTE_DESCRIPTION_PATTERN.exec(record.route_desc ?? "") ?? [];
    const operatorId = record.agency_id;
    const routeType = parseInteger("route_type", record.route_type);
    addUniqueItem("route_id", record.route_id, routesById, {
      id: record.route_id,
      mode: findRouteMode({ routeType, operatorId, catalogueNumber }),
      number: record.route_short_name ?? "",
      operatorId,
      operatorName: getReferencedItem("agency_id", operatorId, operatorNamesById, "agency.txt"),
      catalogueNumber,
      direction,
      variant,
      trips: []
    });
  });
  return routesById;
}

/** A validator's destinations assume that its route runs one way. Stations have no such limit. */
function rejectSecondDirection({ id, mode, trips }, trip) {
  const hasLineValidators = mode !== null && !STATION_MODES.includes(mode);
  if (hasLineValidators && trips.length > 0 && trips[0].directionId !== trip.directionId) {
    throw createFieldError("route_id", id, "has trips in two directions; each needs its own route");
  }
}

/** Returns the trips by id, and adds each to `trips` of its route. */
async function readTrips(archive, routesById, services) {
  const tripsById = new Map();
  const serviceIds = new Set(services.map((service) => service.serviceId));
  const requiredColumns = ["route_id", "service_id", "trip_id"];
  await archive.readRecords("trips.txt", requiredColumns, (record, lineNumber) => {
    const { service_id: serviceId, trip_headsign: headsignText = "" } = record;
    if (!serviceIds.has(serviceId)) {
      throw createFieldError(
        "service_id",
        serviceId,
        "is not in calendar.txt or calendar_dates.txt"
      );
    }
    const trip = {
      serviceId,
      directionId: record.direction_id,
      headsignText,
      lineNumber,
      segments: []
    };
    addUniqueItem("trip_id", record.trip_id, tripsById, trip);
    const route = getReferencedItem("route_id", record.route_id, routesById, "routes.txt");
    rejectSecondDirection(route, trip);
    route.trips.push(trip);
  });
  return tripsById;
}

function rejectTruncatedStopTimes(tripsById) {
  const emptyTrips = [...tripsById.values()].filter((trip) => trip.segments.length === 0);
  if (emptyTrips.length <= tripsById.size * MAX_EMPTY_TRIP_FRACTION) return;
  const counts = `${emptyTrips.length} of ${tripsById.size} trips have none`;
  const cause = `the trip has no rows in stop_times.txt (${counts})`;
  throw createFeedError("trips.txt", emptyTrips[0].lineNumber, cause);
}

/**
 * Returns { routes, calendars, calendarDates, skippedRouteCount }. Each route has a mode and at
 * least one pattern. A defect throws an OfficeError that names the file, line and cause.
 */
export async function readFeed(zipPath, onProgress) {
  const archive = await openArchive(zipPath, onProgress);
  try {
    const localize = await readTranslations(archive);
    const stopsById = await readStops(archive, localize);
    const routesById = await readRoutes(archive, await readOperatorNames(archive, localize));
    const { calendars, calendarDates } = await readCalendars(archive);
    const tripsById = await readTrips(archive, routesById, [...calendars, ...calendarDates]);
    await readStopTimes(archive, { tripsById, stopsById });
    rejectTruncatedStopTimes(tripsById);

    const stops = [...stopsById.values()];
    const routes = [...routesById.values()]
      .filter((route) => route.mode !== null)
      .map(({ trips, ...route }) => ({ ...route, patterns: buildPatterns(trips, stops, localize) }))
      .filter((route) => route.patterns.length > 0);
    if (routes.length === 0) throw new OfficeError("The feed has no trip in a supported mode");
    return { routes, calendars, calendarDates, skippedRouteCount: routesById.size - routes.length };
  } finally {
    archive.close();
  }
}
