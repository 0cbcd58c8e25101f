import { calculateBill, sumIssuedAgorot } from "./bill.js";
import { listPeriodCharges, queueCharge, saveCharge } from "./charge-store.js";
import { findPeriod } from "./period-store.js";

/** Returns whether `charge` is a debt for which no money can have moved. */
function isChargeVoidable({ kind, status }) {
  return kind !== "refund" && (status === "queued" || status === "failed");
}

export function voidCharge(context, charge) {
  saveCharge(context, { ...charge, status: "voided", dueAt: null, unconfirmedFrom: null });
}

/**
 * Voids unpaid charges of `period`, newest first, while more than `optimalAgorot` is issued. The
 * part of a voided charge that is still owed is reissued as an adjustment. Returns the period's
 * charges after that.
 */
export function voidExcessCharges(context, period, optimalAgorot) {
  const charges = listPeriodCharges(context, period.id);
  let excessAgorot = sumIssuedAgorot(charges) - optimalAgorot;
  if (excessAgorot <= 0) return charges;
  for (const charge of charges.filter(isChargeVoidable).reverse()) {
    if (excessAgorot <= 0) break;
    voidCharge(context, charge);
    excessAgorot -= charge.amountAgorot;
    if (excessAgorot < 0) {
      const { paymentMethodId } = charge;
      queueCharge(context, period, {
        kind: "adjustment",
        amountAgorot: -excessAgorot,
        paymentMethodId
      });
    }
  }
  return listPeriodCharges(context, period.id);
}

/** Applies `voidExcessCharges` to the current bill, which a dispute may have lowered. */
export function voidChargesNoLongerOwed(context, periodId) {
  const period = findPeriod(context, periodId);
  voidExcessCharges(context, period, calculateBill(context, period).optimalAgorot);
}
