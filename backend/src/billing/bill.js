import { calculateBestPrice } from "@kavli/rules/best-price";
import { canCancelRide } from "@kavli/rules/ride-lifecycle";

import { listBillableRides } from "./period-store.js";

/** Returns { payPerRideAgorot, optimalAgorot, bestPass }, with waivers taken off `optimalAgorot`. */
export function calculateBill(context, period, rides = listBillableRides(context, period)) {
  const bill = calculateBestPrice(rides, context.getPricing());
  bill.optimalAgorot = Math.max(0, bill.optimalAgorot - period.waivedAgorot);
  return bill;
}

/** Returns the ride among `rides` that its rider can still cancel for free, or undefined. */
export function findCancellableRide(rides, now) {
  return rides.find((ride) => ride.state === "active" && canCancelRide(ride, now));
}

function sumNetAgorot(charges) {
  return charges.reduce(
    (sum, { kind, amountAgorot }) => sum + (kind === "refund" ? -amountAgorot : amountAgorot),
    0
  );
}

/** Returns the money that has moved: succeeded charges less succeeded refunds. */
export function sumChargedAgorot(charges) {
  return sumNetAgorot(charges.filter(({ status }) => status === "succeeded"));
}

/** Returns what `sumChargedAgorot` will be once every outstanding charge and refund succeeds. */
export function sumIssuedAgorot(charges) {
  return sumNetAgorot(charges.filter(({ status }) => status !== "voided"));
}

export function isChargeOutstanding({ status }) {
  return status !== "succeeded" && status !== "voided";
}
