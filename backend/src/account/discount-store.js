export function openDiscountGrant({ database, clock }, userId, profile) {
  database.run(
    "INSERT INTO discount_grants (userId, profile, validFrom) VALUES (?, ?, ?)",
    userId,
    profile,
    clock.now()
  );
}

export function closeDiscountGrant({ database, clock }, userId) {
  database.run(
    "UPDATE discount_grants SET validUntil = ? WHERE userId = ? AND validUntil IS NULL",
    clock.now(),
    userId
  );
}

export function eraseUserDiscountGrants({ database }, userId) {
  database.run("DELETE FROM discount_grants WHERE userId = ?", userId);
}

export function insertProfileRejection({ database }, userId, reason) {
  database.run("INSERT INTO profile_rejections (userId, reason) VALUES (?, ?)", userId, reason);
}

export function deleteProfileRejection({ database }, userId) {
  database.run("DELETE FROM profile_rejections WHERE userId = ?", userId);
}

export function findUserByProfileRequest({ database }, requestId) {
  return database.get("SELECT * FROM users WHERE profileRequestId = ?", requestId);
}

/**
 * Returns the users who await approval, oldest request first. `approvedAccountCount` is the number
 * of other accounts that already have a discount on the same national ID.
 */
export function listPendingUsers({ database }, limit) {
  return database.all(
    `SELECT users.*, (
       SELECT count(*) FROM users AS others
       WHERE substr(others.nationalId, -4) = substr(users.nationalId, -4)
         AND others.nationalId = users.nationalId AND others.profileStatus = 'approved'
     ) AS approvedAccountCount
     FROM users WHERE profileStatus = 'pending' ORDER BY profileRequestedAt LIMIT ?`,
    limit
  );
}

export function countPendingUsers({ database }) {
  return database.get("SELECT count(*) AS count FROM users WHERE profileStatus = 'pending'").count;
}
