import { getTariffAt } from "./tariff.js";
import { MINUTE_MS } from "./time.js";

export const TRANSFER_WINDOW_MS = 90 * MINUTE_MS;

/** Returns `agorot` less `discountPercent`, rounded down to the agora. */
export function applyDiscount(agorot, discountPercent) {
  return Math.floor((agorot * (100 - discountPercent)) / 100);
}

/**
 * Returns the { tariff, profile, discountPercent } that apply to a boarding at `startedAt`.
 * `discountGrants` is an array of { profile, validFrom, validUntil }; a null `validUntil` is open.
 */
export function getFareTerms({ pricing, discountGrants }, startedAt) {
  const tariff = getTariffAt(pricing, startedAt);
  const grant = discountGrants.find(
    ({ validFrom, validUntil }) => validFrom <= startedAt && startedAt < (validUntil ?? Infinity)
  );
  const profile = grant?.profile ?? "regular";
  return { tariff, profile, discountPercent: tariff.discounts[profile] ?? 0 };
}

/** Returns the price of a trip before any transfer credit, with the values that explain it. */
export function priceTrip({ mode, distanceKm }, { tariff, profile, discountPercent }) {
  const band = tariff.bands.find(({ maxKm }) => maxKm === null || distanceKm <= maxKm);
  const basePriceAgorot = mode === "rail" ? (band.railAgorot ?? band.agorot) : band.agorot;
  return {
    bandMaxKm: band.maxKm,
    basePriceAgorot,
    profile,
    discountPercent,
    priceAgorot: applyDiscount(basePriceAgorot, discountPercent)
  };
}

/** Returns the last timestamp at which a boarding is a transfer from `ride`. */
export function getTransferDeadline(ride) {
  return ride.startedAt + TRANSFER_WINDOW_MS;
}

/**
 * Returns { fareAgorot, transferCreditAgorot } for a boarding. `previousRide` is the latest earlier
 * ride that is not cancelled, or undefined. `transferCreditAgorot` is what the transfer chain had
 * paid before this boarding, or null if the boarding starts a chain.
 */
export function calculateFare({ startedAt, priceAgorot }, previousRide) {
  if (!previousRide || startedAt > getTransferDeadline(previousRide)) {
    return { fareAgorot: priceAgorot, transferCreditAgorot: null };
  }
  const transferCreditAgorot = (previousRide.transferCreditAgorot ?? 0) + previousRide.fareAgorot;
  return { fareAgorot: Math.max(0, priceAgorot - transferCreditAgorot), transferCreditAgorot };
}
