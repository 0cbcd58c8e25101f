import { formatStickerPayload } from "@kavli/rules/sticker";

import { isValidatorEnabled } from "./availability-store.js";
import { iterateLiveLines } from "./network-store.js";

function createSticker(database, line, { code, stopId, name }) {
  return {
    code,
    qr: formatStickerPayload(code),
    mode: line.mode,
    enabled: isValidatorEnabled(database, { code, mode: line.mode }),
    lineId: line.id,
    stopId,
    lineNumber: line.number,
    stopName: name,
    headsign: line.headsign,
    operatorName: line.operatorName
  };
}

/**
 * Returns up to `limit` stickers: one for each line's first stop and one for each station.
 * With `lineId`, it returns one for every stop of that line.
 */
export function listStickers({ database, network }, { mode, lineId, limit = Infinity } = {}) {
  const stickers = [];
  for (const { line } of iterateLiveLines(network.getFile(), { mode, lineId })) {
    const stops = lineId || line.id === null ? line.stops : line.stops.slice(0, 1);
    stickers.push(...stops.map((stop) => createSticker(database, line, stop)));
    if (stickers.length >= limit) break;
  }
  return stickers.slice(0, limit);
}
