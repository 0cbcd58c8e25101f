export function findSignInCode({ database }, phoneHash) {
  return database.get("SELECT * FROM sign_in_codes WHERE phoneHash = ?", phoneHash);
}

/** Replaces the code of `phoneHash`, and keeps its failureCount and lockedUntil. */
export function saveSignInCode({ database }, { phoneHash, codeHash, expiresAt }) {
  database.run(
    `INSERT INTO sign_in_codes (phoneHash, codeHash, expiresAt) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET codeHash = excluded.codeHash, expiresAt = excluded.expiresAt`,
    phoneHash,
    codeHash,
    expiresAt
  );
}

export function saveSignInFailures({ database }, { phoneHash, failureCount, lockedUntil }) {
  database.run(
    "UPDATE sign_in_codes SET failureCount = ?, lockedUntil = ? WHERE phoneHash = ?",
    failureCount,
    lockedUntil,
    phoneHash
  );
}

/** Deletes the code of `phoneHash` and, by cascade, its code requests. */
export function deleteSignInCode({ database }, phoneHash) {
  database.run("DELETE FROM sign_in_codes WHERE phoneHash = ?", phoneHash);
}

export function getEarliestCodeExpiry({ database }) {
  return database.get("SELECT min(expiresAt) AS expiresAt FROM sign_in_codes").expiresAt;
}

export function deleteExpiredSignInCodes({ database }, { expiredBy, limit }) {
  database.run("DELETE FROM sign_in_codes WHERE expiresAt <= ? LIMIT ?", expiredBy, limit);
}

/** Returns the id of the new code request. */
export function insertCodeRequest({ database, clock }, { phoneHash, addressHash }) {
  return database.run(
    "INSERT INTO code_requests (phoneHash, addressHash, createdAt) VALUES (?, ?, ?)",
    phoneHash,
    addressHash,
    clock.now()
  ).lastInsertRowid;
}

export function deleteCodeRequest({ database }, requestId) {
  database.run("DELETE FROM code_requests WHERE id = ?", requestId);
}

/** Returns the code request whose `column` equals `hash`, `offset` rows before the newest one. */
export function findRecentCodeRequest({ database }, { column, hash, offset }) {
  return database.get(
    `SELECT createdAt FROM code_requests WHERE ${column} = ?
     ORDER BY createdAt DESC LIMIT 1 OFFSET ?`,
    hash,
    offset
  );
}
