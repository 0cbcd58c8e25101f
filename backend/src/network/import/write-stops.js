import { MODES } from "@kavli/rules/modes";

import { getOrCreate, groupItems } from "../collections.js";
import { parseStopRow } from "../network-store.js";

/** Returns the stops that `routes` call at, with their `modes` and `tripCount`, in route order. */
function listServedStops(routes) {
  const usageByStop = new Map();
  for (const { mode, patterns } of routes) {
    for (const pattern of patterns) {
      for (const stop of pattern.stops) {
        const usage = getOrCreate(usageByStop, stop, () => ({ modes: new Set(), tripCount: 0 }));
        usage.modes.add(mode);
        usage.tripCount += pattern.tripCount;
      }
    }
  }
  return [...usageByStop].map(([stop, usage]) => ({
    ...stop,
    modes: MODES.filter((mode) => usage.modes.has(mode)),
    tripCount: usage.tripCount
  }));
}

/** Groups `stops` by town, north to south, so that a line's stops fall in few catalogue parts. */
function sortByTown(stops) {
  const towns = [...groupItems(stops, (stop) => stop.town?.he).values()];
  return towns.sort(([first], [second]) => second.lat - first.lat).flat();
}

/**
 * Writes the stops of `routes`, and those of `previousFile` that are no longer served.
 * Returns them all in an array indexed by stop index.
 */
export function writeStops(file, previousFile, routes) {
  const newStopsById = new Map(listServedStops(routes).map((stop) => [stop.id, stop]));
  const knownStops = previousFile.all("SELECT * FROM stops ORDER BY stopIndex").map((row) => {
    const stop = newStopsById.get(row.id) ?? { ...parseStopRow(row), tripCount: 0 };
    newStopsById.delete(row.id);
    return stop;
  });
  const stops = [...knownStops, ...sortByTown(newStopsById.values())];
  stops.forEach((stop, stopIndex) => {
    file.run(
      "INSERT INTO stops VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
      stopIndex,
      stop.id,
      stop.code,
      JSON.stringify(stop.name),
      JSON.stringify(stop.town),
      stop.lat,
      stop.lon,
      stop.zoneId,
      JSON.stringify(stop.modes),
      stop.tripCount,
      Number(stop.tripCount === 0)
    );
  });
  return stops;
}
