import * as z from "zod";

import { ApiError, NOT_FOUND } from "../core/errors.js";
import { parseRequest } from "../core/request.js";
import { findCardSession } from "./card-session-store.js";
import { refreshCardSession, startCardSession } from "./card-sessions.js";
import { findCard, listCards } from "./card-store.js";
import { chooseDefaultCard, removeCard } from "./cards.js";
import { renderReturnPage } from "./return-page.js";
import { buildReturnUrl, isReturnUrlAllowed } from "./return-url.js";

function serializeCard({ id, userId, brandLast4, cardType, isDefault, status, expiry }) {
  return { id, userId, brandLast4, cardType, isDefault: isDefault === 1, status, expiry };
}

export function registerCardRoutes({ app, context, requireRider }) {
  const sessionRequestSchema = z.object({
    returnUrl: z
      .string()
      .max(500)
      .refine((returnUrl) => isReturnUrlAllowed(returnUrl, context.config.publicUrl))
      .optional()
  });

  function sendCards(request, response) {
    response.json({ cards: listCards(context, request.rider.userId).map(serializeCard) });
  }

  const createCardHandler = (changeCard) => (request, response) => {
    context.database.transaction(() => {
      const card = findCard(context, request.params.id);
      if (card?.userId !== request.rider.userId) throw new ApiError(NOT_FOUND);
      changeCard(context, card);
    });
    sendCards(request, response);
  };

  app.get("/cards", requireRider, sendCards);
  app.put("/cards/:id/default", requireRider, createCardHandler(chooseDefaultCard));
  app.delete("/cards/:id", requireRider, createCardHandler(removeCard));

  app.post("/cards/session", requireRider, async (request, response) => {
    const { returnUrl } = parseRequest(sessionRequestSchema, request.body);
    response.json(await startCardSession(context, request.rider.userId, returnUrl));
  });

  app.get("/cards/session/:id", requireRider, async (request, response) => {
    const session = findCardSession(context, request.params.id);
    if (session?.userId !== request.rider.userId) throw new ApiError(NOT_FOUND);
    response.json({ state: await refreshCardSession(context, session) });
  });

  // The gateway's redirect is unsigned, so only the session id is read from it.
  app.get("/cards/return/:id", async (request, response) => {
    // An opener policy would disconnect this window from the app that opened it.
    response.removeHeader("Cross-Origin-Opener-Policy");
    const session = findCardSession(context, request.params.id);
    if (!session) throw new ApiError(NOT_FOUND);
    const state = await refreshCardSession(context, session);
    if (session.returnUrl) response.redirect(303, buildReturnUrl(session, state));
    else response.send(renderReturnPage(state, session.language));
  });
}
