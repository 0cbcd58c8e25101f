import { getPeriodAt, getPeriodOpenTimestamp } from "@kavli/rules/periods";
import { serializeRide } from "@kavli/rules/ride-json";
import { DAY_MS, formatIsoTimestamp } from "@kavli/rules/time";

import { listPeriods } from "../billing/period-store.js";
import { getCardStatus } from "../cards/card-store.js";
import { listDestinationIds, listRides } from "./ride-store.js";
import { getFareContext, getProfileState } from "./rider-store.js";

// Rides from earlier periods fill the phone's destination history up to this length.
const DESTINATION_HISTORY_LENGTH = 40;

function listWaivers(context, userId, currentPeriod) {
  return listPeriods(context, userId, { limit: 1 })
    .filter(({ start, waivedAgorot }) => start === currentPeriod.start && waivedAgorot > 0)
    .map(({ start, waivedAgorot }) => ({ start, waivedAgorot }));
}

/**
 * Returns what a phone needs to refuse and price rides offline. Rides are sent as stored, without
 * auto-close, because the phone replays its queued events over them.
 */
export function getStanding(context, userId) {
  const now = context.clock.now();
  const fareContext = getFareContext(context, userId);
  const { utcOffsets } = fareContext.pricing;
  const currentPeriod = getPeriodAt(now, utcOffsets);
  // The extra day covers a ride or a transfer chain that began before the period opened.
  const fromTime = getPeriodOpenTimestamp(currentPeriod, utcOffsets) - DAY_MS;
  const rides = listRides(context, userId, fromTime);
  return {
    serverTime: formatIsoTimestamp(now),
    cardStatus: getCardStatus(context, userId),
    ...getProfileState(context, userId),
    ...fareContext,
    waivers: listWaivers(context, userId, currentPeriod),
    rides: rides.map(serializeRide),
    earlierDestinationIds: listDestinationIds(context, userId, {
      untilTime: fromTime,
      limit: Math.max(0, DESTINATION_HISTORY_LENGTH - rides.length)
    })
  };
}
