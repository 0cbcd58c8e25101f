import { getPeriodAt, getPeriodOpenTimestamp } from "@kavli/rules/periods";
import { serializeRide } from "@kavli/rules/ride-json";
import { DAY_MS, formatIsoTimestamp } from "@kavli/rules/time";

import { getCardStatus } from "../cards/card-store.js";
import { listRides } from "./ride-store.js";
import { getFareContext, getProfileState } from "./rider-store.js";

/**
 * Returns what a phone needs to refuse and price rides offline. Rides are sent as stored, without
 * auto-close, because the phone replays its queued events over them.
 */
export function getStanding(context, userId) {
  const now = context.clock.now();
  const fareContext = getFareContext(context, userId);
  const { utcOffsets } = fareContext.pricing;
  // The extra day covers a ride or a transfer chain that began before the period opened.
  const fromTime = getPeriodOpenTimestamp(getPeriodAt(now, utcOffsets), utcOffsets) - DAY_MS;
  return {
    serverTime: formatIsoTimestamp(now),
    cardStatus: getCardStatus(context, userId),
    ...getProfileState(context, userId),
    ...fareContext,
    rides: listRides(context, userId, fromTime).map(serializeRide)
  };
}
