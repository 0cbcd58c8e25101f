/** Writes the tables that the journey planner reads. */
import { packIntegers } from "../network-file.js";

function writeCalendars(file, { calendars, calendarDates }) {
  for (const calendar of calendars) {
    file.run(
      "INSERT INTO calendars VALUES (:serviceId, :weekdayMask, :startDate, :endDate)",
      calendar
    );
  }
  for (const calendarDate of calendarDates) {
    file.run("INSERT INTO calendar_dates VALUES (:serviceId, :date, :isAdded)", calendarDate);
  }
}

function writeTrips(file, { patternId, firstTimingId, timings }) {
  const trips = timings.flatMap((timing, index) => {
    const timingId = firstTimingId + index;
    file.run(
      "INSERT INTO timings VALUES (?, ?, ?, ?)",
      timingId,
      patternId,
      packIntegers(timing.arrivalOffsets),
      packIntegers(timing.departureOffsets)
    );
    return timing.trips.map(({ serviceId, startSeconds }) => ({
      timingId,
      serviceId,
      startSeconds
    }));
  });
  trips.sort((first, second) => first.startSeconds - second.startSeconds);
  for (const { timingId, serviceId, startSeconds } of trips) {
    file.run("INSERT INTO trips VALUES (?, ?, ?, ?)", patternId, timingId, serviceId, startSeconds);
  }
}

export function writeTimetable(file, feed, stopIndexesById) {
  let patternId = 0;
  let firstTimingId = 0;
  for (const { id, mode, number, operatorId, operatorName, patterns } of feed.routes) {
    const nameJson = JSON.stringify(operatorName);
    file.run("INSERT INTO routes VALUES (?, ?, ?, ?, ?)", id, mode, number, operatorId, nameJson);
    for (const { headsign, stops, restrictions, timings } of patterns) {
      file.run(
        "INSERT INTO patterns VALUES (?, ?, ?, ?, ?)",
        patternId,
        id,
        JSON.stringify(headsign),
        packIntegers(stops.map((stop) => stopIndexesById.get(stop.id))),
        packIntegers(restrictions)
      );
      writeTrips(file, { patternId, firstTimingId, timings });
      patternId += 1;
      firstTimingId += timings.length;
    }
  }
  writeCalendars(file, feed);
}
