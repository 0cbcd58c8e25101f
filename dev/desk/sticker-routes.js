import { MODES } from "@kavli/rules/modes";
import { createSearchMatcher } from "@kavli/rules/search";
import { formatStickerPayload, validatorCodeSchema } from "@kavli/rules/sticker";
import QRCode from "qrcode";
import * as z from "zod";

import { listStickers } from "../../backend/src/network/stickers.js";

const MAX_STICKER_COUNT = 200;

const querySchema = z.object({
  mode: z
    .enum([...MODES, ""])
    .optional()
    .transform((mode) => mode || undefined),
  q: z.string().trim().max(100).optional()
});

/** Returns `searchStickers({ mode, q })`. It reads the whole network once for each manifest. */
function createStickerSearch(context) {
  let cache;

  function listAllStickers() {
    const manifest = JSON.stringify(context.network.getManifest());
    if (cache?.manifest !== manifest) cache = { manifest, stickers: listStickers(context) };
    return cache.stickers;
  }

  return function searchStickers({ mode, q: query }) {
    if (!query) return listStickers(context, { mode, limit: MAX_STICKER_COUNT });
    const matchesQuery = createSearchMatcher(query);
    const isMatch = ({ code, lineNumber, stopName, headsign }) =>
      code === query || matchesQuery([{ he: lineNumber }, stopName, headsign]);
    return listAllStickers()
      .filter((sticker) => (!mode || sticker.mode === mode) && isMatch(sticker))
      .slice(0, MAX_STICKER_COUNT);
  };
}

export function registerStickerRoutes(app, context) {
  const searchStickers = createStickerSearch(context);

  app.get("/stickers", (request, response) => {
    response.json({ stickers: searchStickers(querySchema.parse(request.query)) });
  });

  app.get("/stickers/:code.svg", async (request, response) => {
    const payload = formatStickerPayload(validatorCodeSchema.parse(request.params.code));
    response.type("svg").send(await QRCode.toString(payload, { type: "svg" }));
  });
}
