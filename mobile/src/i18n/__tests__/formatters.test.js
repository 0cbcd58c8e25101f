import { INITIAL_PRICING } from "@kavli/rules/initial-pricing";
import { LANGUAGES } from "@kavli/rules/languages";

import { createFormatters } from "@/i18n/formatters";

const getFormatters = (language) => createFormatters(language, INITIAL_PRICING.utcOffsets);
const english = getFormatters("en");

test.each(LANGUAGES)("a refund is a left-to-right isolate with Latin digits in %s", (language) => {
  expect(getFormatters(language).formatPrice(-800)).toBe("\u2066\u2212₪8.00\u2069");
});

test.each(LANGUAGES)("a Hebrew name keeps its brackets inside an isolate in %s", (language) => {
  const name = "הרצל/ביאליק (21345)";
  expect(getFormatters(language).formatName({ he: name })).toBe(`\u2068${name}\u2069`);
});

test("a name falls back from Russian to English", () => {
  expect(getFormatters("ru").getName({ he: "הרצל", en: "Herzl" })).toBe("Herzl");
});

test("a timestamp is shown in Israel time", () => {
  expect(english.formatDateTime("2027-01-25T22:20:00Z")).toBe("26 Jan, \u206600:20\u2069");
});

test("summer time applies", () => {
  expect(english.formatTime(Date.parse("2027-07-01T09:00:00Z"))).toBe("\u206612:00\u2069");
});

test.each([
  ["en", "Mon, 25 Jan"],
  ["he", "יום ב׳, 25 בינואר"],
  ["ar", "الاثنين، 25 يناير"],
  ["ru", "Пн, 25 января"]
])("a calendar date is written out in %s", (language, expectedText) => {
  expect(getFormatters(language).formatWeekdayDate("2027-01-25")).toBe(expectedText);
});

test.each([
  [0.347, "350 m"],
  [0.998, "1 km"],
  [8.1, "8.1 km"],
  [15, "15 km"],
  [15.001, "15.1 km"]
])("%d km is shown as %s", (distanceKm, expectedText) => {
  expect(english.formatDistance(distanceKm).replaceAll("\u00a0", " ")).toBe(expectedText);
});

test.each([
  [59.6, "1 h"],
  [45, "45 min"],
  [125, "2 h 5 min"]
])("%d minutes are shown as %s", (minutes, expectedText) => {
  expect(english.formatDuration(minutes).replaceAll("\u00a0", " ")).toBe(expectedText);
});

test("the message of a programming error is not shown to the rider", () => {
  expect(english.formatError(new TypeError("x is undefined"))).toBe(
    "Something went wrong. Try again"
  );
});
