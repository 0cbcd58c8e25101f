export const STOPS = [
  { id: "105", code: "21105", name: { en: "Rabin Square" }, lat: 32.0796, lon: 34.7807 },
  { id: "119", code: "21119", name: { en: "Culture Hall" }, lat: 32.021, lon: 34.7582 },
  { id: "122", code: "21122", name: { en: "Anne Frank" }, lat: 32.0069, lon: 34.7543 }
].map((stop) => ({ ...stop, town: null, modes: ["bus"] }));

const TIMES = { departure: "2027-01-10T08:07:00.000Z", arrival: "2027-01-10T08:41:00.000Z" };

/** Returns a journey of one leg, as GET /plan sends it. */
export function createJourney(legOverrides) {
  const leg = {
    ...TIMES,
    mode: "bus",
    lineNumber: "18",
    operatorName: "Dan",
    headsign: "HaKomemiyut",
    fromStopCode: "21105",
    fromName: "Rabin Square",
    toName: "Culture Hall",
    realtime: true,
    isPayable: true,
    fareAgorot: 800,
    transferCreditAgorot: null,
    path: STOPS.slice(0, 2).map(({ lat, lon }) => ({ lat, lon })),
    ...legOverrides
  };
  return { ...TIMES, durationMin: 34, transfers: 0, fareAgorot: leg.fareAgorot ?? 0, legs: [leg] };
}
