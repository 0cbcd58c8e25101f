import { sumFares } from "@kavli/rules/best-price";

import { findDefaultCard } from "../cards/card-store.js";
import { calculateBill, findCancellableRide, sumIssuedAgorot } from "./bill.js";
import { queueCharge } from "./charge-store.js";
import { voidExcessCharges } from "./charge-voiding.js";
import {
  getDailyRunTimestamp,
  getLatestDailyRunDate,
  getNextDailyRunTimestamp
} from "./daily-schedule.js";
import { listBillableRides, updatePeriod } from "./period-store.js";

/** Returns the fares of rides since the last run, plus any increase in the fares that it saw. */
function sumUnseenFares(rides, { dailySeenUntil, dailySeenAgorot }) {
  const earlierAgorot = sumFares(rides.filter(({ startedAt }) => startedAt < dailySeenUntil));
  return sumFares(rides) - Math.min(earlierAgorot, dailySeenAgorot);
}

function queueDailyCharge(context, period, rides, dailyDate) {
  const { optimalAgorot } = calculateBill(context, period, rides);
  const charges = voidExcessCharges(context, period, optimalAgorot);
  const card = findDefaultCard(context, period.userId);
  if (card?.cardType !== "debit") return;
  const capAgorot = optimalAgorot - sumIssuedAgorot(charges);
  const amountAgorot = Math.min(sumUnseenFares(rides, period), capAgorot);
  if (amountAgorot <= 0) return;
  queueCharge(context, period, {
    kind: "daily",
    amountAgorot,
    dailyDate,
    paymentMethodId: card.id
  });
}

/**
 * Performs the latest due daily run of `period`, which includes any runs missed during downtime.
 * Once the period has closed, its settlement collects everything instead.
 */
export function performDailyRun(context, period) {
  const now = context.clock.now();
  if (now >= period.closesAt) return updatePeriod(context, period.id, { dailyDueAt: null });

  const { utcOffsets } = context.getPricing();
  const dailyDate = getLatestDailyRunDate(now, utcOffsets);
  const rides = listBillableRides(context, period);
  const dailySeenUntil = Math.min(
    getDailyRunTimestamp(dailyDate, utcOffsets),
    findCancellableRide(rides, now)?.startedAt ?? Infinity
  );
  const seenRides = rides.filter(({ startedAt }) => startedAt < dailySeenUntil);
  queueDailyCharge(context, period, seenRides, dailyDate);
  updatePeriod(context, period.id, {
    dailySeenUntil,
    dailySeenAgorot: sumFares(seenRides),
    dailyDueAt: seenRides.length < rides.length ? getNextDailyRunTimestamp(now, utcOffsets) : null
  });
}
