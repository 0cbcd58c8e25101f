/** Decides whether a rider may start a ride. The app and the server both call it. */
import { DAY_MS } from "./time.js";

const MAX_OFFLINE_MS = 7 * DAY_MS;

/**
 * Returns the code of the first refusal that applies, or null.
 *
 * @param cardStatus "active", "none", "declined" or "expired".
 * @param offlineMs Time since the phone last reached the server.
 */
export function findRideRefusal({ cardStatus, isValidatorEnabled, hasActiveRide, offlineMs = 0 }) {
  if (offlineMs >= MAX_OFFLINE_MS) return "connection_required";
  if (!isValidatorEnabled) return "not_available";
  if (cardStatus === "none") return "card_required";
  if (cardStatus === "declined") return "card_declined";
  if (cardStatus === "expired") return "card_expired";
  // Checked last, so that a rider never ends a ride only to be refused for another reason.
  if (hasActiveRide) return "ride_active";
  return null;
}
