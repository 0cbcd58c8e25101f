import { addDaysToDate, formatIsoTimestamp, SECOND_MS } from "@kavli/rules/time";

import { getNetworkFileVersion, openNetworkFile } from "../../backend/src/network/network-file.js";
import { readServiceDay } from "../../backend/src/planner/search/service-days.js";
import { readPatterns } from "../../backend/src/planner/search/timetable.js";

/** Returns a Map from stop code to the { route, pattern, position } of each visit to that stop. */
function indexVisitsByStopCode(networkFile) {
  const stops = networkFile.all("SELECT code FROM stops ORDER BY stopIndex");
  const visitsByStopCode = new Map(stops.map((stop) => [stop.code, []]));
  for (const pattern of readPatterns(networkFile)) {
    const route = networkFile.get("SELECT * FROM routes WHERE id = ?", pattern.routeId);
    pattern.stopIndexes.forEach((stopIndex, position) => {
      visitsByStopCode.get(stops[stopIndex].code).push({ route, pattern, position });
    });
  }
  return visitsByStopCode;
}

function listVisitCalls({ route, pattern, position }, serviceDay, { fromTime, untilTime }) {
  const calls = [];
  for (const { serviceId, startSeconds, timingIndex } of pattern.trips) {
    const originDepartureAt = serviceDay.startTimestamp + startSeconds * SECOND_MS;
    const aimedAt = originDepartureAt + pattern.offsets[timingIndex + 2 * position] * SECOND_MS;
    if (aimedAt < fromTime || aimedAt > untilTime || !serviceDay.serviceIds.has(serviceId))
      continue;
    calls.push({ route, serviceDate: serviceDay.date, originDepartureAt, position, aimedAt });
  }
  return calls;
}

/** Reads scheduled calls for the fake feed from the latest import in `dataDirectory`. */
export function createCallReader(dataDirectory) {
  let loadedVersion;
  let networkFile;
  let visitsByStopCode;

  function reloadIfChanged() {
    const version = getNetworkFileVersion(dataDirectory);
    if (version === loadedVersion) return;
    networkFile?.close();
    networkFile = openNetworkFile(dataDirectory);
    visitsByStopCode = indexVisitsByStopCode(networkFile);
    loadedVersion = version;
  }

  return {
    /** Returns the calls at `stopCodes` that are scheduled within `range`: { fromTime, untilTime }. */
    listCalls(stopCodes, range) {
      reloadIfChanged();
      const utcDate = formatIsoTimestamp(range.fromTime).slice(0, 10);
      const serviceDays = [-1, 0, 1].map((day) =>
        readServiceDay(networkFile, addDaysToDate(utcDate, day))
      );
      return stopCodes.flatMap((stopCode) =>
        (visitsByStopCode.get(stopCode) ?? [])
          .flatMap((visit) => serviceDays.flatMap((day) => listVisitCalls(visit, day, range)))
          .map((call) => ({ ...call, stopCode }))
      );
    },
    close: () => networkFile?.close()
  };
}
