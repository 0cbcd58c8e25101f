import { addUniqueItem, parseDate, parseIntegerInRange } from "./fields.js";

const WEEKDAYS = ["sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"];
const CALENDAR_COLUMNS = ["service_id", ...WEEKDAYS, "start_date", "end_date"];
const CALENDAR_DATE_COLUMNS = ["service_id", "date", "exception_type"];

function parseCalendar(record) {
  const flags = WEEKDAYS.map((weekday) =>
    parseIntegerInRange(weekday, record[weekday], { min: 0, max: 1 })
  );
  return {
    serviceId: record.service_id,
    weekdayMask: flags.reduce((mask, flag, index) => mask | (flag << index), 0),
    startDate: parseDate("start_date", record.start_date),
    endDate: parseDate("end_date", record.end_date)
  };
}

function parseCalendarDate(record) {
  const exceptionType = parseIntegerInRange("exception_type", record.exception_type, {
    min: 1,
    max: 2
  });
  return {
    serviceId: record.service_id,
    date: parseDate("date", record.date),
    isAdded: Number(exceptionType === 1)
  };
}

/** Reads calendar.txt and calendar_dates.txt. A feed needs at least one of them. */
export async function readCalendars(archive) {
  const calendarsById = new Map();
  const calendarDates = [];
  const hasCalendarDates = archive.hasFile("calendar_dates.txt");
  if (archive.hasFile("calendar.txt") || !hasCalendarDates) {
    await archive.readRecords("calendar.txt", CALENDAR_COLUMNS, (record) => {
      addUniqueItem("service_id", record.service_id, calendarsById, parseCalendar(record));
    });
  }
  if (hasCalendarDates) {
    await archive.readRecords("calendar_dates.txt", CALENDAR_DATE_COLUMNS, (record) => {
      calendarDates.push(parseCalendarDate(record));
    });
  }
  return { calendars: [...calendarsById.values()], calendarDates };
}
