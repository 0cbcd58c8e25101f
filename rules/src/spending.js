import { calculateBestPrice } from "./best-price.js";
import { filterPeriodRides } from "./fare-quote.js";
import { isRideCovered } from "./pass-offers.js";
import { getPeriodAt } from "./periods.js";
import { isRideBillable } from "./ride-history.js";
import { addDaysToDate, getIsraelDate, getIsraelTimestamp } from "./time.js";

/**
 * Returns what `rides` cost in the day and the period that contain `now`, both at the best price.
 * `todayAgorot` is the amount by which today's rides raised the period's bill. Each of `waivers` is
 * { start, waivedAgorot }, an amount taken off the bill of the period that begins on `start`.
 */
export function summarizeSpending(rides, now, pricing, waivers = []) {
  const { utcOffsets } = pricing;
  const period = getPeriodAt(now, utcOffsets);
  const waivedAgorot = waivers.find(({ start }) => start === period.start)?.waivedAgorot ?? 0;
  const dayStart = getIsraelTimestamp(getIsraelDate(now, utcOffsets), "00:00", utcOffsets);
  const periodRides = filterPeriodRides(rides, now, pricing).filter(isRideBillable);
  const earlierRides = periodRides.filter(({ startedAt }) => startedAt < dayStart);
  const { optimalAgorot, payPerRideAgorot } = calculateBestPrice(periodRides, pricing);
  const earlierAgorot = calculateBestPrice(earlierRides, pricing).optimalAgorot;
  const periodAgorot = Math.max(0, optimalAgorot - waivedAgorot);
  return {
    todayAgorot: Math.min(periodAgorot, Math.max(0, optimalAgorot - earlierAgorot)),
    todayRideCount: periodRides.length - earlierRides.length,
    periodAgorot,
    savingAgorot: payPerRideAgorot - optimalAgorot,
    closesOn: period.end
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
