import { getTransferDeadline } from "./fares.js";
import { HOUR_MS } from "./time.js";

/**
 * Returns the interval { start, end } around `now` within which every new ride has a constant fare.
 * `start` is inclusive and `end` is exclusive.
 */
export function getConstantFareInterval({ rides, discountGrants }, now) {
  // Tariffs, pass days and periods change at midnight in Israel, which is on a whole UTC hour.
  const hourStart = now - (now % HOUR_MS);
  const boundaries = [
    hourStart,
    hourStart + HOUR_MS,
    ...rides.flatMap((ride) => [ride.startedAt, getTransferDeadline(ride) + 1]),
    ...discountGrants.flatMap(({ validFrom, validUntil }) => [validFrom, validUntil ?? Infinity])
  ];
  return {
    start: Math.max(...boundaries.filter((timestamp) => timestamp <= now)),
    end: Math.min(...boundaries.filter((timestamp) => timestamp > now))
  };
}
