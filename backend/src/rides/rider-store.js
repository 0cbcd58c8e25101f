/** Reads the account data that pricing and signature checks need. */

export function findDevice({ database }, deviceId) {
  return database.get(
    "SELECT id, userId, key, createdAt, signedOutAt FROM devices WHERE id = ?",
    deviceId
  );
}

export function getProfileState({ database }, userId) {
  return database.get("SELECT profile, profileStatus FROM users WHERE id = ?", userId);
}

/** Returns the { pricing, discountGrants } with which rules/ prices the rides of `userId`. */
export function getFareContext({ database, getPricing }, userId) {
  const discountGrants = database.all(
    "SELECT profile, validFrom, validUntil FROM discount_grants WHERE userId = ?",
    userId
  );
  return { pricing: getPricing(), discountGrants };
}
