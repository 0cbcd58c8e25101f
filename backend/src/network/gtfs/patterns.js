/**
 * Groups a route's trips into patterns: { stops, restrictions, headsign, tripCount, timings }.
 * A timing is { arrivalOffsets, departureOffsets, trips }, and a trip { serviceId, startSeconds }.
 */
import { getLocalizedText, LANGUAGES } from "@kavli/rules/languages";

import { getOrCreate } from "../collections.js";
import { createFeedError } from "./feed-errors.js";
import { unpackStopTimes } from "./stop-times.js";

function findStopTimeProblem(stopTime, previous) {
  if (stopTime.sequence === previous?.sequence) {
    return `stop_sequence ${stopTime.sequence} appears twice in one trip`;
  }
  if (stopTime.departure < stopTime.arrival) return "departure_time is before arrival_time";
  if (previous && stopTime.arrival < previous.departure) {
    return "arrival_time is before the departure from the previous stop";
  }
  return null;
}

function validateStopTimes(stopTimes) {
  stopTimes.forEach((stopTime, index) => {
    const problem = findStopTimeProblem(stopTime, index > 0 ? stopTimes[index - 1] : null);
    if (problem) throw createFeedError("stop_times.txt", stopTime.lineNumber, problem);
  });
}

/** The feed's headsign is "stop", "town_stop", or a train's number, which names no destination. */
function createHeadsign(text, lastStop, localize) {
  if (/^[\d_]*$/.test(text)) return lastStop.name;
  const names = text.split("_").filter(Boolean).reverse().map(localize);
  const languages = LANGUAGES.filter((language) => names.some((name) => name[language]));
  const formatNames = (language) =>
    names.map((name) => getLocalizedText(name, language)).join(", ");
  return Object.fromEntries(languages.map((language) => [language, formatNames(language)]));
}

/** Returns the patterns of one route's `trips`, busiest first. `stops` is in stops.txt order. */
export function buildPatterns(trips, stops, localize) {
  const patternsByKey = new Map();
  const timingsByKey = new Map();
  const timingsByPackedRows = new Map();

  function findOrCreateTiming(stopTimes, headsignText) {
    validateStopTimes(stopTimes);
    const restrictions = stopTimes.map((stopTime) => stopTime.restriction);
    const rowIndexes = stopTimes.map((stopTime) => stopTime.stopRowIndex);
    const pattern = getOrCreate(patternsByKey, `${rowIndexes}/${restrictions}`, () => ({
      index: patternsByKey.size,
      stops: rowIndexes.map((rowIndex) => stops[rowIndex]),
      restrictions,
      headsign: createHeadsign(headsignText, stops[rowIndexes.at(-1)], localize),
      timings: []
    }));
    const startSeconds = stopTimes[0].departure;
    const arrivals = stopTimes.map((stopTime) => stopTime.arrival - startSeconds);
    const departures = stopTimes.map((stopTime) => stopTime.departure - startSeconds);
    return getOrCreate(timingsByKey, `${pattern.index}/${arrivals}/${departures}`, () => {
      const timing = { arrivalOffsets: arrivals, departureOffsets: departures, trips: [] };
      pattern.timings.push(timing);
      return timing;
    });
  }

  for (const { segments, serviceId, headsignText } of trips) {
    const knownTiming = segments.length === 1 && timingsByPackedRows.get(segments[0].packedRows);
    if (knownTiming) {
      knownTiming.trips.push({ serviceId, startSeconds: segments[0].startSeconds });
      continue;
    }
    const stopTimes = unpackStopTimes(segments);
    if (stopTimes.length < 2) continue;
    const startSeconds = stopTimes[0].departure;
    const timing = findOrCreateTiming(stopTimes, headsignText);
    timing.trips.push({ serviceId, startSeconds });
    if (segments.length === 1 && segments[0].startSeconds === startSeconds) {
      timingsByPackedRows.set(segments[0].packedRows, timing);
    }
  }

  const countTrips = ({ timings }) => timings.reduce((sum, timing) => sum + timing.trips.length, 0);
  return [...patternsByKey.values()]
    .map((pattern) => ({ ...pattern, tripCount: countTrips(pattern) }))
    .sort((first, second) => second.tripCount - first.tripCount);
}
