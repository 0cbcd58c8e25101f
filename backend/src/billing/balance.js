import { calculateBill, isChargeOutstanding, sumChargedAgorot } from "./bill.js";
import { listPeriodCharges } from "./charge-store.js";
import { listBillableRides, listPeriods } from "./period-store.js";

function getPeriodBalance(context, period) {
  const rides = listBillableRides(context, period);
  const charges = listPeriodCharges(context, period.id);
  const { optimalAgorot } = calculateBill(context, period, rides);
  const balanceAgorot = optimalAgorot - sumChargedAgorot(charges);
  const needsSettlement =
    rides.length > 0 || balanceAgorot !== 0 || charges.some(isChargeOutstanding);
  return { period, balanceAgorot, needsSettlement };
}

/**
 * Returns { balanceAgorot, isSettled, settlesOn } over all periods of the rider. `balanceAgorot` is
 * what the rider owes or, if nothing is owed, the negative of any refund due: periods are not netted
 * against each other. `settlesOn` is the end date of the open period if it has rides, or null.
 */
export function getOutstandingBalance(context, userId) {
  const balances = listPeriods(context, userId)
    .filter(({ state }) => state !== "settled")
    .map((period) => getPeriodBalance(context, period))
    .filter(({ needsSettlement }) => needsSettlement);
  const amounts = balances.map(({ balanceAgorot }) => balanceAgorot);
  const debts = amounts.filter((amount) => amount > 0);
  return {
    balanceAgorot: (debts.length > 0 ? debts : amounts).reduce((sum, amount) => sum + amount, 0),
    isSettled: balances.length === 0,
    settlesOn: balances.find(({ period }) => period.state === "open")?.period.end ?? null
  };
}
