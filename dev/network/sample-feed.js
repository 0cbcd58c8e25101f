/** Generates the sample network's GTFS files, in the Ministry's dialect. */
import fs from "node:fs";

import { getDistanceKm } from "@kavli/rules/distance";
import Papa from "papaparse";

import { SAMPLE_LINES } from "./sample-lines.js";

const MINUTES_PER_DAY = 24 * 60;
const SERVICE_ID = 1;
const CALENDAR_TEXT = `service_id,sunday,monday,tuesday,wednesday,thursday,friday,saturday,start_date,end_date
${SERVICE_ID},1,1,1,1,1,1,1,20200101,20991231`;
const TRIP_HEADER = "route_id,service_id,trip_id";
const STOP_TIME_HEADER =
  "trip_id,arrival_time,departure_time,stop_id,stop_sequence,pickup_type,drop_off_type";

function readCsv(fileName, keyColumn) {
  const text = fs.readFileSync(new URL(fileName, import.meta.url), "utf8");
  const { data: rows } = Papa.parse(text, { delimiter: ",", header: true, skipEmptyLines: true });
  return new Map(rows.map((row) => [row[keyColumn], row]));
}

const stopsById = readCsv("stops.csv", "id");
const namesByKey = readCsv("names.csv", "key");

const padNumber = (value) => String(value).padStart(2, "0");
const formatTime = (minutes) =>
  `${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}:00`;

function listRoutes(line) {
  const stops = line.stopIds.map((stopId) => stopsById.get(String(stopId)));
  return [stops, stops.toReversed()].map((routeStops, index) => ({
    ...line,
    id: `${line.catalogueNumber}${index + 1}`,
    description: `${line.catalogueNumber}-${index + 1}-0`,
    stops: routeStops
  }));
}

/** Returns { tripText, stopTimesText } for trips around the clock. */
function listTrips({ id: routeId, stops, speedKmh, headwayMinutes }) {
  let minutes = 0;
  const calls = stops.map((stop, index) => {
    if (index > 0) minutes += Math.ceil((getDistanceKm(stops[index - 1], stop) / speedKmh) * 60);
    const [pickupType, dropOffType] = [Number(index === stops.length - 1), Number(index === 0)];
    return { minutes, text: [stop.id, index + 1, pickupType, dropOffType].join(",") };
  });
  return Array.from({ length: MINUTES_PER_DAY / headwayMinutes }, (_, tripIndex) => {
    const tripId = `${routeId}_${tripIndex}`;
    const rows = calls.map((call) => {
      const time = formatTime(tripIndex * headwayMinutes + call.minutes);
      return `${tripId},${time},${time},${call.text}`;
    });
    return { tripText: `${routeId},${SERVICE_ID},${tripId}`, stopTimesText: rows.join("\n") };
  });
}

const createAgencyRow = (operatorId) => ({
  agency_id: operatorId,
  agency_name: namesByKey.get(`operator-${operatorId}`).he,
  agency_url: "https://kavli.example",
  agency_timezone: "Asia/Jerusalem"
});

const createRouteRow = (route) => ({
  route_id: route.id,
  agency_id: route.operatorId,
  route_short_name: route.number,
  route_long_name: `${route.stops[0].he}<->${route.stops.at(-1).he}`,
  route_desc: route.description,
  route_type: route.routeType
});

const createStopRow = (stop) => ({
  stop_id: stop.id,
  stop_code: `21${stop.id}`,
  stop_name: stop.he,
  stop_desc: `רחוב: עיר: ${namesByKey.get(stop.town)?.he ?? ""} רציף: קומה:`,
  stop_lat: stop.lat,
  stop_lon: stop.lon,
  zone_id: stop.town || "intercity"
});

const listTranslationRows = (name) =>
  ["en", "ar", "ru"].map((language) => ({
    trans_id: name.he,
    lang: language.toUpperCase(),
    translation: name[language]
  }));

/** Returns the text of each GTFS file by name. Tests pass their own `lines` over the same stops. */
export function createSampleFeed(lines = SAMPLE_LINES) {
  const routes = lines.flatMap(listRoutes);
  const trips = routes.flatMap(listTrips);
  const stops = [...stopsById.values()];
  const operatorIds = [...new Set(lines.map((line) => line.operatorId))];
  const formatCsv = (rows) => Papa.unparse(rows, { newline: "\n" });
  return {
    "agency.txt": formatCsv(operatorIds.map(createAgencyRow)),
    "calendar.txt": CALENDAR_TEXT,
    "routes.txt": formatCsv(routes.map(createRouteRow)),
    "stops.txt": formatCsv(stops.map(createStopRow)),
    "translations.txt": formatCsv([...stops, ...namesByKey.values()].flatMap(listTranslationRows)),
    "trips.txt": [TRIP_HEADER, ...trips.map((trip) => trip.tripText)].join("\n"),
    "stop_times.txt": [STOP_TIME_HEADER, ...trips.map((trip) => trip.stopTimesText)].join("\n")
  };
}
