import { DAY_MS } from "@kavli/rules/time";

import { ApiError } from "../core/errors.js";
import { getBearerToken } from "../core/request.js";
import { findDeviceByToken, markDeviceUsed } from "./device-store.js";
import { UNAUTHORIZED } from "./errors.js";
import { createRiderRequestCounter } from "./rate-limits.js";

const TOKEN_IDLE_TIMEOUT_MS = 180 * DAY_MS;
// lastUsedAt is written at most this often, so that a typical request costs one read.
const LAST_USE_RESOLUTION_MS = DAY_MS;

/** Returns middleware that sets `request.rider` to { userId, deviceId }, or responds 401 or 429. */
export function createRiderGuard(context) {
  const countRequest = createRiderRequestCounter();

  return function requireRider(request, response, next) {
    const now = context.clock.now();
    const token = getBearerToken(request);
    const device = token && findDeviceByToken(context, token);
    if (!device || now - device.lastUsedAt > TOKEN_IDLE_TIMEOUT_MS) {
      response.set("WWW-Authenticate", "Bearer");
      throw new ApiError(UNAUTHORIZED);
    }
    countRequest(device.userId, now);
    if (now - device.lastUsedAt >= LAST_USE_RESOLUTION_MS) markDeviceUsed(context, device.id);
    request.rider = { userId: device.userId, deviceId: device.id };
    next();
  };
}
