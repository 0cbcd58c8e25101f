/**
 * Turns a search result into legs. Every leg has { mode, from, to, departureAt, arrivalAt, path },
 * where `from` and `to` are stops ({ stopIndex, id, code, name, lat, lon }) or the query's endpoints.
 */
import { SECOND_MS } from "@kavli/rules/time";

import { ARRIVAL, convertToTimestamp, DEPARTURE, getStopTime } from "./schedule.js";
import { getWalkSeconds } from "./walking.js";

const getCoordinates = ({ lat, lon }) => ({ lat, lon });

function readStop(networkFile, stopIndex) {
  const { nameJson, ...stop } = networkFile.get(
    "SELECT stopIndex, id, code, nameJson, lat, lon FROM stops WHERE stopIndex = ?",
    stopIndex
  );
  return { ...stop, name: JSON.parse(nameJson) };
}

function createRideLeg(schedule, { group, tripIndex, fromPosition, toPosition }) {
  const { networkFile, stops } = schedule.timetable;
  const route = networkFile.get(
    `SELECT routes.id, mode, number, operatorNameJson, headsignJson
     FROM patterns JOIN routes ON routes.id = patterns.routeId WHERE patterns.id = ?`,
    group.pattern.id
  );
  const stopIndexes = [...group.pattern.stopIndexes.subarray(fromPosition, toPosition + 1)];
  const getTimestamp = (position, event) =>
    convertToTimestamp(schedule, getStopTime(group, tripIndex, position, event));
  return {
    mode: route.mode,
    line: {
      id: route.id,
      number: route.number,
      operatorName: JSON.parse(route.operatorNameJson),
      headsign: JSON.parse(route.headsignJson)
    },
    from: readStop(networkFile, stopIndexes[0]),
    to: readStop(networkFile, stopIndexes.at(-1)),
    departureAt: getTimestamp(fromPosition, DEPARTURE),
    arrivalAt: getTimestamp(toPosition, ARRIVAL),
    isRealtime: group.livePositions.includes(fromPosition),
    path: stopIndexes.map((stopIndex) => getCoordinates(stops[stopIndex]))
  };
}

function createWalkLeg(from, to, departureAt) {
  return {
    mode: "walk",
    line: null,
    from,
    to,
    departureAt,
    arrivalAt: departureAt + getWalkSeconds(from, to) * SECOND_MS,
    isRealtime: false,
    path: [from, to].map(getCoordinates)
  };
}

/** Returns the rides of `journey` with the walks before, between and after them. */
export function createLegs(schedule, journey, { from, to }) {
  const legs = [];
  let previousLeg = { to: from, arrivalAt: convertToTimestamp(schedule, journey.departureTime) };
  for (const ride of journey.rides) {
    const rideLeg = createRideLeg(schedule, ride);
    legs.push(createWalkLeg(previousLeg.to, rideLeg.from, previousLeg.arrivalAt), rideLeg);
    previousLeg = rideLeg;
  }
  legs.push(createWalkLeg(previousLeg.to, to, previousLeg.arrivalAt));
  return legs.filter((leg) => leg.mode !== "walk" || leg.arrivalAt > leg.departureAt);
}
