import { getLocalizedText, isolateLeftToRight, isolateText } from "@kavli/rules/languages";
import { formatAgorot } from "@kavli/rules/money";
import { formatPhone } from "@kavli/rules/phone";
import { RIDE_REFUSAL_MESSAGES } from "@kavli/rules/ride-messages";
import { getIsraelDate, getIsraelTime, SECOND_MS } from "@kavli/rules/time";

import { i18n } from "@/i18n/i18n";
import { StorageWriteError } from "@/state/record-storage";

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

const convertToTimestamp = (time) => (typeof time === "string" ? Date.parse(time) : time);

function formatCountdown(durationMs) {
  const totalSeconds = Math.max(0, Math.ceil(durationMs / SECOND_MS));
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return isolateLeftToRight(`${Math.floor(totalSeconds / 60)}:${seconds}`);
}

function createDateFormatters(t, utcOffsets) {
  function getDateParts(time) {
    const date = new Date(
      DATE_PATTERN.test(time) ? time : getIsraelDate(convertToTimestamp(time), utcOffsets)
    );
    return {
      weekday: t(`dates.weekdays.${date.getUTCDay()}`),
      day: date.getUTCDate(),
      month: t(`dates.months.${date.getUTCMonth()}`),
      year: date.getUTCFullYear()
    };
  }

  const getClockTime = (time) => getIsraelTime(convertToTimestamp(time), utcOffsets);
  const formatTime = (time) => isolateLeftToRight(getClockTime(time).slice(0, 5));
  const formatDate = (time) => t("dates.date", getDateParts(time));
  const formatDateWithYear = (time) => t("dates.dateWithYear", getDateParts(time));
  return {
    formatTime,
    formatTimeWithSeconds: (time) => isolateLeftToRight(getClockTime(time)),
    formatDate,
    formatDateWithYear,
    formatWeekdayDate: (time) => t("dates.weekdayDate", getDateParts(time)),
    formatDateTime: (time) =>
      t("dates.dateTime", { date: formatDate(time), time: formatTime(time) }),
    formatDateRange: (start, end) => `${formatDate(start)} – ${formatDateWithYear(end)}`
  };
}

/**
 * Returns the display formatters for `language`. A `time` is epoch milliseconds, an ISO timestamp or
 * a "YYYY-MM-DD" date, and is shown in Israel time. Prices, clock times and names are wrapped in
 * bidi isolates, so they keep their character order inside a sentence of either direction.
 */
export function createFormatters(language, utcOffsets) {
  const t = i18n.getFixedT(language, "common");
  const getName = (localizedText) => getLocalizedText(localizedText, language);

  function formatDistance(distanceKm) {
    const metres = Math.round(distanceKm * 100) * 10;
    if (metres < 1000) return t("units.metres", { value: metres });
    // Rounded up, so that 15.04 km does not read as the 15 km limit of a cheaper band.
    return t("units.kilometres", { value: Math.ceil(Math.round(distanceKm * 1000) / 100) / 10 });
  }

  function formatDuration(durationMinutes) {
    const hours = Math.floor(Math.round(durationMinutes) / 60);
    const minutes = Math.round(durationMinutes) % 60;
    if (hours === 0) return t("units.minutes", { minutes });
    if (minutes === 0) return t("units.hours", { hours });
    return t("units.hoursAndMinutes", { hours, minutes });
  }

  function formatError(error) {
    if (error.isUnreachable) return t("errors.unreachable");
    if (error instanceof StorageWriteError) return getName(RIDE_REFUSAL_MESSAGES.storage_failed);
    return error.status ? error.message : t("errors.unexpected");
  }

  return {
    ...createDateFormatters(t, utcOffsets),
    language,
    getName,
    formatName: (localizedText) => isolateText(getName(localizedText)),
    formatPrice: (agorot) => isolateLeftToRight(formatAgorot(agorot)),
    formatPercent: (percent) => isolateLeftToRight(`${percent}%`),
    formatPhone: (phone) => isolateLeftToRight(formatPhone(phone)),
    formatCountdown,
    formatDistance,
    formatDuration,
    formatError
  };
}
