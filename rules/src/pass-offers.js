/** An offer is a tariff's pass at one discount: { id, scope, days, discountPercent, agorot }. */
import { applyDiscount } from "./fares.js";

/** A distance limit of 0 excludes the mode, and null admits any distance. */
export function isRideCovered(ride, { scope, discountPercent }) {
  if (ride.discountPercent < discountPercent) return false;
  const maxKm = ride.mode === "rail" ? scope.railMaxKm : scope.maxKm;
  return maxKm === null || (maxKm > 0 && ride.distanceKm <= maxKm);
}

function listAllOffers(tariff, rides) {
  const discountPercents = [...new Set(rides.map((ride) => ride.discountPercent))];
  return discountPercents.flatMap((discountPercent) =>
    tariff.passes.map(({ id, scope, days, agorot }) => ({
      id,
      scope,
      days,
      discountPercent,
      agorot: applyDiscount(agorot, discountPercent)
    }))
  );
}

/**
 * Returns the offers of `tariff` that can be part of the best price for `rides`, cheapest first.
 * It omits an offer when one of the same length, at no higher price, covers all the same rides.
 */
export function listUsefulOffers(tariff, rides) {
  const offers = listAllOffers(tariff, rides).sort((left, right) => left.agorot - right.agorot);
  const usefulOffers = [];
  for (const offer of offers) {
    const coveredRides = rides.filter((ride) => isRideCovered(ride, offer));
    const isDominated = usefulOffers.some(
      (cheaperOffer) =>
        cheaperOffer.days === offer.days &&
        coveredRides.every((ride) => isRideCovered(ride, cheaperOffer))
    );
    if (coveredRides.length > 0 && !isDominated) usefulOffers.push(offer);
  }
  return usefulOffers;
}
