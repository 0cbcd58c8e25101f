/** A journey here is { departureTime, arrivalTime, rides }, in schedule time. */
import { BACKWARD, FORWARD, runRaptor } from "./raptor.js";
import { countRidesToTarget } from "./reachability.js";
import { ARRIVAL, DEPARTURE, getStopTime, HORIZON_SECONDS } from "./schedule.js";
import { ACCESS_RADIUS_METRES, getWalkMetres, getWalkSeconds, listAccessWalks } from "./walking.js";

export const MAX_JOURNEY_COUNT = 5;
export const MAX_RIDE_COUNT = 7;
// The limit for later departures, unless the best journey itself needs more rides.
const MAX_ALTERNATIVE_RIDE_COUNT = 5;
const MAX_SEARCH_COUNT = 8;
// A journey with fewer transfers is offered if it loses no more than this against the best one.
const MAX_TIME_LOSS_SECONDS = 60 * 60;
// A journey with a longer transfer, typically overnight, is offered only if it has the best time.
const LONG_TRANSFER_SECONDS = 3 * 60 * 60;

/** Returns the time at which a search in `direction` begins `journey`, and the time it ends it. */
function getSearchTimes({ departureTime, arrivalTime }, direction) {
  return direction === FORWARD
    ? { startTime: departureTime, endTime: arrivalTime }
    : { startTime: arrivalTime, endTime: departureTime };
}

function createJourney(startTime, endTime, rides) {
  return {
    departureTime: Math.min(startTime, endTime),
    arrivalTime: Math.max(startTime, endTime),
    rides
  };
}

/**
 * Returns the shortest journey that has the time and the ride count of `result`. No other journey
 * beats it on departure, arrival and transfers together.
 */
function shortenJourney(schedule, walks, { direction, startTime, search }, result) {
  const maxRideCount = result.rides.length;
  const oppositeSearch = runRaptor(schedule, walks, {
    direction: direction === FORWARD ? BACKWARD : FORWARD,
    startTime: result.time,
    limitTime: startTime,
    maxRideCount,
    oppositeSearch: search
  });
  const { time, rides } = oppositeSearch.results.at(-1);
  if (direction === BACKWARD) return createJourney(time, result.time, rides);

  // A backward search takes the last possible connections. Taking the first ones is safer.
  const { results } = runRaptor(schedule, walks, {
    direction,
    startTime: time,
    limitTime: result.time,
    maxRideCount,
    oppositeSearch
  });
  return createJourney(time, result.time, results.at(-1).rides);
}

/** Yields distinct Pareto-optimal journeys by transit. The first has the best time of all. */
function* generateTransitJourneys(schedule, { from, to, direction, time }) {
  const { stopsByRow } = schedule.timetable;
  const walks = {
    originWalks: listAccessWalks(stopsByRow, from),
    destinationWalks: listAccessWalks(stopsByRow, to)
  };
  const limitTime = time + direction.sign * HORIZON_SECONDS;
  const journeysByKey = new Map();
  const getKey = (result) => `${result.time}:${result.rides.length}`;
  const targetWalks = direction === FORWARD ? walks.destinationWalks : walks.originWalks;
  const minRideCounts = countRidesToTarget(
    schedule,
    targetWalks.map((walk) => walk.stopIndex)
  );
  let startTime = time;
  let maxRideCount = MAX_RIDE_COUNT;

  for (let searchCount = 0; searchCount < MAX_SEARCH_COUNT; searchCount += 1) {
    const options = { direction, startTime, limitTime, maxRideCount, minRideCounts };
    const search = runRaptor(schedule, walks, options);
    const bestResult = search.results.at(-1);
    if (!bestResult) return;
    for (const result of search.results.toReversed()) {
      if (Math.abs(result.time - bestResult.time) > MAX_TIME_LOSS_SECONDS) break;
      if (journeysByKey.has(getKey(result))) continue;
      const journey = shortenJourney(schedule, walks, { direction, startTime, search }, result);
      journeysByKey.set(getKey(result), journey);
      yield journey;
    }
    const bestJourney = journeysByKey.get(getKey(bestResult));
    startTime = getSearchTimes(bestJourney, direction).startTime + direction.sign;
    maxRideCount = Math.max(MAX_ALTERNATIVE_RIDE_COUNT, bestJourney.rides.length);
  }
}

function hasLongTransfer({ rides }) {
  return rides.slice(1).some((ride, index) => {
    const previous = rides[index];
    const arrivalTime = getStopTime(
      previous.group,
      previous.tripIndex,
      previous.toPosition,
      ARRIVAL
    );
    const departureTime = getStopTime(ride.group, ride.tripIndex, ride.fromPosition, DEPARTURE);
    return departureTime - arrivalTime > LONG_TRANSFER_SECONDS;
  });
}

function findWalkingJourney({ from, to, direction, time }) {
  if (getWalkMetres(from, to) > ACCESS_RADIUS_METRES) return null;
  return createJourney(time, time + direction.sign * getWalkSeconds(from, to), []);
}

const getDuration = (journey) => journey.arrivalTime - journey.departureTime;

/**
 * Returns up to MAX_JOURNEY_COUNT journeys for `query`, which is { from, to, direction, time }:
 * by earliest arrival for FORWARD, and by latest departure for BACKWARD.
 */
export function searchJourneys(schedule, query) {
  const { direction } = query;
  const getCost = (journey) => direction.sign * getSearchTimes(journey, direction).endTime;
  const walkingJourney = findWalkingJourney(query);
  const journeys = [];
  for (const journey of generateTransitJourneys(schedule, query)) {
    if (walkingJourney && getDuration(journey) >= getDuration(walkingJourney)) continue;
    if (journeys.length > 0 && hasLongTransfer(journey)) continue;
    journeys.push(journey);
    if (journeys.length === MAX_JOURNEY_COUNT) break;
  }

  const isBetterThanWalking = (journey) =>
    journey.rides.length === 1 && getCost(journey) <= getCost(walkingJourney);
  if (walkingJourney && !journeys.some(isBetterThanWalking)) journeys.push(walkingJourney);
  return journeys.sort((left, right) => getCost(left) - getCost(right)).slice(0, MAX_JOURNEY_COUNT);
}
