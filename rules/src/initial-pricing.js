/** Start and end of daylight saving time in Israel, from the IANA time zone database. */
const DAYLIGHT_SAVING_INTERVALS = [
  ["2025-03-28T00:00Z", "2025-10-25T23:00Z"],
  ["2026-03-27T00:00Z", "2026-10-24T23:00Z"],
  ["2027-03-26T00:00Z", "2027-10-30T23:00Z"],
  ["2028-03-24T00:00Z", "2028-10-28T23:00Z"],
  ["2029-03-23T00:00Z", "2029-10-27T23:00Z"],
  ["2030-03-29T00:00Z", "2030-10-26T23:00Z"],
  ["2031-03-28T00:00Z", "2031-10-25T23:00Z"],
  ["2032-03-26T00:00Z", "2032-10-30T23:00Z"],
  ["2033-03-25T00:00Z", "2033-10-29T23:00Z"],
  ["2034-03-24T00:00Z", "2034-10-28T23:00Z"],
  ["2035-03-23T00:00Z", "2035-10-27T23:00Z"],
  ["2036-03-28T00:00Z", "2036-10-25T23:00Z"]
];

/** Used by the app until the server has sent its own offsets. */
export const INITIAL_UTC_OFFSETS = [
  { from: 0, minutes: 120 },
  ...DAYLIGHT_SAVING_INTERVALS.flatMap(([start, end]) => [
    { from: Date.parse(start), minutes: 180 },
    { from: Date.parse(end), minutes: 120 }
  ])
];

/** The first tariff. Later ones are published by the back office. Prices are in agorot. */
export const INITIAL_TARIFF = {
  startsOn: "2025-04-25",
  bands: [
    { maxKm: 15, agorot: 800, railAgorot: 1150 },
    { maxKm: 40, agorot: 1450, railAgorot: 2100 },
    { maxKm: 75, agorot: 1900, railAgorot: 2700 },
    { maxKm: 120, agorot: 1900, railAgorot: 3050 },
    { maxKm: 225, agorot: 3050, railAgorot: 5250 },
    { maxKm: null, agorot: 8732 }
  ],
  passes: [
    { id: "day-15", scope: { maxKm: 15, railMaxKm: 0 }, days: 1, agorot: 1750 },
    { id: "day-40", scope: { maxKm: 40, railMaxKm: 0 }, days: 1, agorot: 2900 },
    { id: "day-75", scope: { maxKm: 75, railMaxKm: 0 }, days: 1, agorot: 3750 },
    { id: "day-120", scope: { maxKm: 120, railMaxKm: 0 }, days: 1, agorot: 3750 },
    { id: "day-225", scope: { maxKm: 225, railMaxKm: 0 }, days: 1, agorot: 6050 },
    { id: "day-any", scope: { maxKm: null, railMaxKm: 0 }, days: 1, agorot: 7950 },
    { id: "day-15-rail", scope: { maxKm: 15, railMaxKm: 15 }, days: 1, agorot: 2300 },
    { id: "day-40-rail", scope: { maxKm: 40, railMaxKm: 40 }, days: 1, agorot: 3250 },
    { id: "day-75-rail", scope: { maxKm: 75, railMaxKm: 75 }, days: 1, agorot: 4200 },
    { id: "day-120-rail", scope: { maxKm: 120, railMaxKm: 120 }, days: 1, agorot: 4700 },
    { id: "day-225-rail", scope: { maxKm: 225, railMaxKm: 225 }, days: 1, agorot: 8050 },
    { id: "month-225", scope: { maxKm: 225, railMaxKm: 0 }, days: 31, agorot: 31500 },
    { id: "month-225-rail-40", scope: { maxKm: 225, railMaxKm: 40 }, days: 31, agorot: 32300 },
    { id: "month-225-rail-75", scope: { maxKm: 225, railMaxKm: 75 }, days: 31, agorot: 46400 },
    { id: "month-any", scope: { maxKm: null, railMaxKm: null }, days: 31, agorot: 68400 }
  ],
  discounts: { student: 33, youth: 50, disabled: 50, senior: 100 }
};

export const INITIAL_PRICING = { tariffs: [INITIAL_TARIFF], utcOffsets: INITIAL_UTC_OFFSETS };
