import { calculateBill } from "./bill.js";
import { findPeriod, listPeriods, markPeriodChanged, updatePeriod } from "./period-store.js";

/** Takes `amountAgorot` off the bill of a period. */
export function waiveAmount(context, periodId, amountAgorot) {
  const { waivedAgorot } = findPeriod(context, periodId);
  updatePeriod(context, periodId, { waivedAgorot: waivedAgorot + amountAgorot });
  markPeriodChanged(context, periodId);
}

/**
 * Runs the synchronous `operation` in a transaction, waives any increase that it causes in a bill
 * of the rider, and returns its result. Voiding a ride can split a transfer chain into two fares.
 */
export function preventBillIncrease(context, userId, operation) {
  return context.database.transaction(() => {
    const periods = listPeriods(context, userId);
    const previousAmounts = periods.map((period) => calculateBill(context, period).optimalAgorot);
    const result = operation();
    for (const [index, period] of periods.entries()) {
      const increaseAgorot = calculateBill(context, period).optimalAgorot - previousAmounts[index];
      if (increaseAgorot > 0) waiveAmount(context, period.id, increaseAgorot);
    }
    return result;
  });
}
