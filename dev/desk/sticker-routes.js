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

function searchStickers(context, { mode, q: query }) {
  if (!query) return listStickers(context, { mode, limit: MAX_STICKER_COUNT });
  const matchesQuery = createSearchMatcher(query);
  return listStickers(context, { mode })
    .filter(({ code, lineNumber, stopName, headsign }) => {
      return code === query || matchesQuery([{ he: lineNumber }, stopName, headsign]);
    })
    .slice(0, MAX_STICKER_COUNT);
}

export function registerStickerRoutes(app, context) {
  app.get("/stickers", (request, response) => {
    response.json({ stickers: searchStickers(context, querySchema.parse(request.query)) });
  });

  app.get("/stickers/:code.svg", async (request, response) => {
    const payload = formatStickerPayload(validatorCodeSchema.parse(request.params.code));
    response.type("svg").send(await QRCode.toString(payload, { type: "svg" }));
  });
}
