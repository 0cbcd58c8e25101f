import { INITIAL_PRICING } from "@kavli/rules/initial-pricing";
import { deserializeRide } from "@kavli/rules/ride-json";

import { readStoredObject, writeStoredObject } from "./versioned-storage.js";

/** The standing of a rider whose phone has no answer from the server. It permits no ride. */
export const UNKNOWN_STANDING = {
  fetchedAt: null,
  cardStatus: "none",
  profile: "regular",
  profileStatus: "none",
  discountGrants: [],
  waivers: [],
  pricing: INITIAL_PRICING,
  rides: [],
  earlierDestinationIds: []
};

/** A standing that version 1.0.0 stored or served has no `earlierDestinationIds`. */
const migrateStanding = (standing) => ({ earlierDestinationIds: [], ...standing });

/** Keeps the latest `GET /standing` of one rider in memory and in storage. */
export function createStandingCache({ storage, userId, clock, sendRequest, onChange }) {
  const storageKey = `kavli.standing.${userId}`;
  let sentRequestCount = 0;
  let appliedRequestNumber = 0;

  async function loadStanding() {
    const standing = await readStoredObject(storage, storageKey);
    if (standing && appliedRequestNumber === 0) onChange(migrateStanding(standing));
  }

  /** Resolves to true once the response is stored, or to false if a later request overtook it. */
  async function fetchStanding() {
    sentRequestCount += 1;
    const requestNumber = sentRequestCount;
    const applyServerTime = clock.startSynchronization();
    const { serverTime, rides, ...fields } = await sendRequest({ method: "GET", url: "/standing" });
    if (requestNumber < appliedRequestNumber) return false;

    const fetchedAt = Date.parse(serverTime);
    const standing = migrateStanding({ ...fields, fetchedAt, rides: rides.map(deserializeRide) });
    appliedRequestNumber = requestNumber;
    applyServerTime(fetchedAt);
    onChange(standing);
    await Promise.all([writeStoredObject(storage, storageKey, standing), clock.saveState()]);
    return true;
  }

  return { loadStanding, fetchStanding, eraseStanding: () => storage.removeItem(storageKey) };
}
