/**
 * Turns routes into lines, which are what validators belong to. A line's `calls` are its stops in
 * order: { stop, visit, offsetSeconds, canAlight }. Its `key` identifies it in every import.
 */
import { countVisits } from "@kavli/rules/catalogue-lines";
import { getDistanceKm } from "@kavli/rules/distance";
import { STATION_MODES } from "@kavli/rules/modes";

import { groupItems } from "../collections.js";
import { formatRouteKey, formatStationNetworkKey } from "../line-keys.js";
import { NO_DROP_OFF } from "../network-file.js";

const MAX_PLATFORM_DISTANCE_KM = 0.5;

const countTrips = (route) => route.patterns.reduce((sum, pattern) => sum + pattern.tripCount, 0);
const findMaximum = (items, getValue) =>
  items.reduce((best, item) => (getValue(item) > getValue(best) ? item : best));

/** Takes running times from the slowest trip, so that a ticket does not expire early at peak. */
function listPatternCalls({ stops, restrictions, timings }) {
  const { arrivalOffsets } = findMaximum(timings, (timing) => timing.arrivalOffsets.at(-1));
  const visits = countVisits(stops.map((stop) => stop.id));
  return stops.map((stop, index) => ({
    stop,
    visit: visits[index],
    offsetSeconds: Math.max(0, arrivalOffsets[index]),
    canAlight: (restrictions[index] & NO_DROP_OFF) === 0
  }));
}

/** Inserts into `calls` those of `otherCalls` that it lacks, each after its predecessor. */
function mergeCalls(calls, otherCalls) {
  const findCall = ({ stop, visit }) =>
    calls.find((call) => call.stop === stop && call.visit === visit);
  const getShiftSeconds = (call) => findCall(call).offsetSeconds - call.offsetSeconds;
  const firstSharedCall = otherCalls.find(findCall);
  let shiftSeconds = firstSharedCall
    ? getShiftSeconds(firstSharedCall)
    : calls.at(-1).offsetSeconds;
  let insertIndex = firstSharedCall ? calls.indexOf(findCall(firstSharedCall)) : calls.length;
  for (const otherCall of otherCalls) {
    const sharedCall = findCall(otherCall);
    if (sharedCall) {
      sharedCall.canAlight ||= otherCall.canAlight;
      shiftSeconds = getShiftSeconds(otherCall);
      insertIndex = calls.indexOf(sharedCall) + 1;
    } else {
      const offsetSeconds = otherCall.offsetSeconds + shiftSeconds;
      calls.splice(insertIndex, 0, { ...otherCall, offsetSeconds });
      insertIndex += 1;
    }
  }
}

/** Returns the calls of the busiest pattern, plus the stops that only other patterns serve. */
function listRouteCalls(route) {
  const [calls, ...otherCallLists] = route.patterns.map(listPatternCalls);
  for (const otherCalls of otherCallLists) mergeCalls(calls, otherCalls);
  // After a merge, offsets may start below zero or decrease.
  const firstOffset = calls[0].offsetSeconds;
  let offsetSeconds = 0;
  for (const call of calls) {
    offsetSeconds = Math.max(offsetSeconds, call.offsetSeconds - firstOffset);
    call.offsetSeconds = offsetSeconds;
  }
  return calls;
}

/** Picks one route for each other direction: the same variant if it exists, else the busiest. */
function listOtherDirectionKeys(route, siblingRoutes) {
  const otherRoutes = siblingRoutes.filter((sibling) => sibling.direction !== route.direction);
  return [...groupItems(otherRoutes, (sibling) => sibling.direction).values()].map((routes) => {
    const sameVariantRoute = routes.find((sibling) => sibling.variant === route.variant);
    return formatRouteKey((sameVariantRoute ?? findMaximum(routes, countTrips)).id);
  });
}

function buildRouteLines(routes) {
  const getSiblingKey = (route) => `${route.operatorId}/${route.catalogueNumber}`;
  const siblingsByKey = groupItems(routes, getSiblingKey);
  return routes.map((route) => ({
    key: formatRouteKey(route.id),
    id: route.id,
    mode: route.mode,
    number: route.number,
    operatorId: route.operatorId,
    operatorName: route.operatorName,
    headsign: route.patterns[0].headsign,
    calls: listRouteCalls(route),
    otherDirectionKeys: listOtherDirectionKeys(route, siblingsByKey.get(getSiblingKey(route)))
  }));
}

/**
 * Returns the stations of `patterns`, each as the array of its platforms: the feed has one stop for
 * each direction. They are in line order if one pattern serves them all, else north to south.
 */
function listStations(patterns) {
  const longestPattern = findMaximum(patterns, (pattern) => pattern.stops.length);
  const stations = [];
  for (const stop of new Set([longestPattern, ...patterns].flatMap((pattern) => pattern.stops))) {
    const station = stations.find(
      ([platform]) =>
        platform.name.he === stop.name.he &&
        getDistanceKm(platform, stop) <= MAX_PLATFORM_DISTANCE_KM
    );
    if (station) station.push(stop);
    else stations.push([stop]);
  }
  if (stations.length <= longestPattern.stops.length) return stations;
  return stations.sort(([first], [second]) => second.lat - first.lat);
}

function buildStationNetwork(key, routes, registry) {
  const { mode, operatorId, operatorName } = routes[0];
  const calls = listStations(routes.flatMap((route) => route.patterns)).map((platforms) => ({
    // The platform that has a code keeps representing the station, so that its sticker stays valid.
    stop: platforms.find((stop) => registry.findSerial(key, stop.id, 1)) ?? platforms[0],
    visit: 1,
    offsetSeconds: null,
    canAlight: true
  }));
  const description = { id: null, mode, number: "", operatorId, operatorName, headsign: null };
  return { key, ...description, calls, otherDirectionKeys: [] };
}

/** Returns one line for each route, except that station modes get one for each operator. */
export function buildLines(routes, registry) {
  const isStationRoute = (route) => STATION_MODES.includes(route.mode);
  const routesByNetwork = groupItems(routes.filter(isStationRoute), formatStationNetworkKey);
  return [
    ...buildRouteLines(routes.filter((route) => !isStationRoute(route))),
    ...[...routesByNetwork].map(([key, group]) => buildStationNetwork(key, group, registry))
  ];
}
