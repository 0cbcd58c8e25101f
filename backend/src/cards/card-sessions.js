import { randomUUID } from "node:crypto";

import { DAY_MS, HOUR_MS, SECOND_MS } from "@kavli/rules/time";

import { ApiError, RATE_LIMITED } from "../core/errors.js";
import { GatewayError } from "../outside/gateway.js";
import {
  countCardSessions,
  deleteCardSessionsBefore,
  findCardSession,
  finishCardSession,
  insertCardSession,
  setGatewaySessionId
} from "./card-session-store.js";
import { addCard } from "./cards.js";
import { GATEWAY_UNAVAILABLE } from "./errors.js";

// Keeps the hosted page from being used to test stolen card numbers.
const MAX_SESSIONS_PER_HOUR = 10;

function reserveCardSession(context, userId, returnUrl) {
  const now = context.clock.now();
  const { sessionCount, firstCreatedAt } = countCardSessions(context, userId, now - HOUR_MS);
  if (sessionCount >= MAX_SESSIONS_PER_HOUR) {
    const retryAfterSeconds = Math.ceil((firstCreatedAt + HOUR_MS - now) / SECOND_MS);
    throw new ApiError(RATE_LIMITED, { retryAfterSeconds });
  }
  const id = randomUUID();
  deleteCardSessionsBefore(context, userId, now - DAY_MS);
  insertCardSession(context, { id, userId, returnUrl });
  return findCardSession(context, id);
}

/** Opens a hosted card page and returns its { id, url }. */
export async function startCardSession(context, userId, returnUrl) {
  const { database, adapters, config, logger } = context;
  const { id, language } = database.transaction(() =>
    reserveCardSession(context, userId, returnUrl)
  );
  try {
    const gatewaySession = await adapters.gateway.createCardSession({
      returnUrl: `${config.publicUrl}/cards/return/${id}`,
      language
    });
    setGatewaySessionId(context, id, gatewaySession.id);
    return { id, url: gatewaySession.url };
  } catch (error) {
    if (!(error instanceof GatewayError)) throw error;
    logger.warn({ error }, "card session creation failed");
    throw new ApiError(GATEWAY_UNAVAILABLE);
  }
}

/**
 * Fetches the result of a pending `session` from the gateway, stores its card once, and returns the
 * session's state. The state stays "pending" while the gateway is unreachable.
 */
export async function refreshCardSession(context, session) {
  if (session.state !== "pending") return session.state;
  try {
    const { state, card } = await context.adapters.gateway.getCardSession(session.gatewaySessionId);
    if (state === "pending") return state;
    context.database.transaction(() => {
      const isFirstResult = finishCardSession(context, session.id, state);
      if (isFirstResult && card) addCard(context, session.userId, card);
    });
    return state;
  } catch (error) {
    if (!(error instanceof GatewayError)) throw error;
    context.logger.warn({ error }, "card session lookup failed");
    return "pending";
  }
}
