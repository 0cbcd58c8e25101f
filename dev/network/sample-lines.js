/**
 * The lines of the sample network. The places are real; the routes and timetables are invented.
 * Each line runs in both directions, as route_id "<catalogueNumber>1" and "<catalogueNumber>2".
 */

const listRange = (first, last) => Array.from({ length: last - first + 1 }, (_, i) => first + i);

const CITY_BUS = { routeType: 3, speedKmh: 20, headwayMinutes: 20 };
const INTERCITY_BUS = { routeType: 3, operatorId: 3, speedKmh: 60, headwayMinutes: 60 };
const TRAIN = { routeType: 2, operatorId: 2, number: "", speedKmh: 85, headwayMinutes: 30 };
const CABLE_LINE = { routeType: 5, number: "1", speedKmh: 15, headwayMinutes: 20 };

export const SAMPLE_LINES = [
  {
    ...CITY_BUS,
    catalogueNumber: 10018,
    operatorId: 5,
    number: "18",
    stopIds: listRange(101, 123)
  },
  {
    ...CITY_BUS,
    catalogueNumber: 11018,
    operatorId: 5,
    number: "18א",
    headwayMinutes: 60,
    stopIds: [101, 105, 108, 112, 116, 123]
  },
  {
    ...CITY_BUS,
    catalogueNumber: 10005,
    operatorId: 5,
    number: "5",
    stopIds: [124, 125, 126, 106, 127, 128]
  },
  {
    ...CITY_BUS,
    catalogueNumber: 10037,
    operatorId: 3,
    number: "37",
    stopIds: [321, 305, ...listRange(322, 327)]
  },
  // A loop: it calls at stop 202 twice.
  {
    ...CITY_BUS,
    catalogueNumber: 10066,
    operatorId: 3,
    number: "66",
    stopIds: [201, 202, 203, 202, 204]
  },
  {
    ...INTERCITY_BUS,
    catalogueNumber: 10480,
    number: "480",
    stopIds: [401, 101, 207, 206, 205, 201]
  },
  { ...INTERCITY_BUS, catalogueNumber: 10910, number: "910", stopIds: [128, 101, 402, 403, 301] },
  {
    ...INTERCITY_BUS,
    catalogueNumber: 10394,
    number: "394",
    stopIds: [128, ...listRange(406, 410)]
  },
  { ...INTERCITY_BUS, catalogueNumber: 10431, number: "431", stopIds: [308, 404, 405] },
  {
    ...CITY_BUS,
    catalogueNumber: 83001,
    operatorId: 16,
    number: "1",
    speedKmh: 28,
    stopIds: listRange(301, 311)
  },
  { ...CABLE_LINE, catalogueNumber: 93001, operatorId: 20, stopIds: listRange(351, 356) },
  { ...CABLE_LINE, catalogueNumber: 57010, operatorId: 33, stopIds: listRange(371, 373) },
  {
    ...CITY_BUS,
    catalogueNumber: 73001,
    routeType: 0,
    operatorId: 21,
    number: "1",
    stopIds: listRange(251, 260)
  },
  { ...TRAIN, catalogueNumber: 20100, stopIds: [...listRange(501, 511), 514, 515, 516] },
  { ...TRAIN, catalogueNumber: 20700, stopIds: listRange(508, 513) }
];
