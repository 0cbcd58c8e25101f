import { listStickers } from "../../backend/src/network/stickers.js";

/** Named trips on the sample network. A name's distance is approximate, and its band is exact. */
const SAMPLE_TRIPS = {
  bus8Km: { lineId: "100181", fromStopId: "101", toStopId: "116" },
  bus30Km: { lineId: "109101", fromStopId: "128", toStopId: "402" },
  bus60Km: { lineId: "104801", fromStopId: "401", toStopId: "201" },
  bus100Km: { lineId: "103941", fromStopId: "128", toStopId: "406" },
  bus200Km: { lineId: "103941", fromStopId: "128", toStopId: "408" },
  bus280Km: { lineId: "103941", fromStopId: "128", toStopId: "410" },
  rail10Km: { lineId: "rail:2", fromStopId: "510", toStopId: "508" },
  rail80Km: { lineId: "rail:2", fromStopId: "509", toStopId: "505" },
  brt: { lineId: "830011", fromStopId: "301", toStopId: "308" },
  funicular: { lineId: "930011", fromStopId: "351", toStopId: "356" },
  lightRail: { lineId: "lightrail:21", fromStopId: "251", toStopId: "257" },
  cableCar: { lineId: "570101", fromStopId: "371", toStopId: "373" },
  loopSecondVisit: { lineId: "100661", fromStopId: "202", toStopId: "204" }
};

/** Returns what a rider scans and picks for the trip `name`. Stop names are { he, ar, en, ru }. */
export function getSampleTrip(context, name) {
  const { lineId, fromStopId, toStopId } = SAMPLE_TRIPS[name];
  const stickers = listStickers(context, { lineId });
  const findSticker = (stopId) => stickers.findLast((sticker) => sticker.stopId === stopId);
  const { code, lineNumber, stopName } = findSticker(fromStopId);
  return {
    validatorCode: code,
    toStopId,
    lineNumber,
    fromStopName: stopName,
    toStopName: findSticker(toStopId).stopName
  };
}
