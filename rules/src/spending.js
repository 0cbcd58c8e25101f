import { calculateBestPrice } from "./best-price.js";
import { filterPeriodRides } from "./fare-quote.js";
import { isRideCovered } from "./pass-offers.js";
import { getPeriodAt } from "./periods.js";
import { isRideBillable } from "./ride-history.js";
import { addDaysToDate, getIsraelDate, getIsraelTimestamp } from "./time.js";

/**
 * Returns what `rides` cost in the day and the period that contain `now`, both at the best price.
 * `todayAgorot` is the amount by which today's rides raised the period's bill.
 */
export function summarizeSpending(rides, now, pricing) {
  const { utcOffsets } = pricing;
  const dayStart = getIsraelTimestamp(getIsraelDate(now, utcOffsets), "00:00", utcOffsets);
  const periodRides = filterPeriodRides(rides, now, pricing).filter(isRideBillable);
  const earlierRides = periodRides.filter(({ startedAt }) => startedAt < dayStart);
  const { optimalAgorot, payPerRideAgorot } = calculateBestPrice(periodRides, pricing);
  const earlierAgorot = calculateBestPrice(earlierRides, pricing).optimalAgorot;
  return {
    todayAgorot: Math.max(0, optimalAgorot - earlierAgorot),
    todayRideCount: periodRides.length - earlierRides.length,
    periodAgorot: optimalAgorot,
    savingAgorot: payPerRideAgorot - optimalAgorot,
    closesOn: getPeriodAt(now, utcOffsets).end
  };
}

/** Returns the pass that pays for `ride` in the result `bestPrice` of calculateBestPrice, if any. */
export function findCoveringPass(bestPrice, ride, { utcOffsets }) {
  if (bestPrice.bestPass?.agorot !== bestPrice.optimalAgorot) return undefined;
  const date = getIsraelDate(ride.startedAt, utcOffsets);
  const includesDate = ({ startsOn, days }) =>
    startsOn <= date && date < addDaysToDate(startsOn, days);
  return bestPrice.bestPass.passes.find((pass) => includesDate(pass) && isRideCovered(ride, pass));
}
