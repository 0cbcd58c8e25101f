import { getDistanceKm } from "@kavli/rules/distance";
import { getLocalizedText } from "@kavli/rules/languages";
import { formatIsoTimestamp, MINUTE_MS } from "@kavli/rules/time";

function serializeLeg({ line, from, to, ...leg }, language) {
  const localizeText = (text) => getLocalizedText(text, language);
  return {
    mode: leg.mode,
    lineId: line?.id ?? null,
    lineName: line?.number || localizeText(line?.operatorName),
    lineNumber: line?.number ?? "",
    operatorName: localizeText(line?.operatorName),
    headsign: localizeText(line?.headsign),
    fromStopId: from.id ?? null,
    fromStopCode: from.code ?? null,
    fromName: localizeText(from.name),
    toStopId: to.id ?? null,
    toName: localizeText(to.name),
    departure: formatIsoTimestamp(leg.departureAt),
    arrival: formatIsoTimestamp(leg.arrivalAt),
    realtime: leg.isRealtime,
    distanceKm: getDistanceKm(from, to),
    isPayable: leg.fareAgorot !== null,
    fareAgorot: leg.fareAgorot,
    transferCreditAgorot: leg.transferCreditAgorot ?? null,
    path: leg.path
  };
}

/** Returns the API's JourneyPlan for `legs`, which have their fares, with names in `language`. */
export function serializeJourney(legs, language) {
  const { departureAt } = legs[0];
  const { arrivalAt } = legs.at(-1);
  const rideCount = legs.filter((leg) => leg.mode !== "walk").length;
  return {
    departure: formatIsoTimestamp(departureAt),
    arrival: formatIsoTimestamp(arrivalAt),
    durationMin: Math.max(1, Math.round((arrivalAt - departureAt) / MINUTE_MS)),
    transfers: Math.max(0, rideCount - 1),
    fareAgorot: legs.reduce((total, leg) => total + (leg.fareAgorot ?? 0), 0),
    legs: legs.map((leg) => serializeLeg(leg, language))
  };
}
