import { getConstantFareInterval } from "@kavli/rules/fare-changes";
import { quoteDestinationChange, quoteNewRide } from "@kavli/rules/fare-quote";
import { useMemo } from "react";

import { useStanding, useTimedValue } from "@/rides/ride-hooks";
import { useRecordedRides } from "@/screens/ticket/use-recorded-rides";

const getInterval = ({ rides, standing }, now) =>
  getConstantFareInterval({ rides, discountGrants: standing.discountGrants }, now);
const getIntervalStart = (state, now) => getInterval(state, now).start;
const getRemainingMs = (state, now) => getInterval(state, now).end - now;

/**
 * Returns { rides, currentRide, quoteTrip(trip, now?) }, which quotes a new ride or, given
 * `activeRide`, a change of its destination. The result changes identity only when a fare may have
 * changed.
 */
export function useFareQuoter(activeRide) {
  const rides = useRecordedRides();
  const { pricing, discountGrants } = useStanding();
  const intervalStart = useTimedValue(getIntervalStart, getRemainingMs);

  return useMemo(() => {
    function quoteTrip(trip, now = intervalStart) {
      const inputs = { rides, fareContext: { pricing, discountGrants }, trip, now };
      if (!activeRide) return quoteNewRide(inputs);
      return quoteDestinationChange({ ...inputs, ride: activeRide });
    }
    return { rides, currentRide: activeRide, quoteTrip };
  }, [rides, pricing, discountGrants, activeRide, intervalStart]);
}
