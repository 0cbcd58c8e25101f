/** Returns the session with the `language` of its rider, or undefined. */
export function findCardSession({ database }, sessionId) {
  return database.get(
    `SELECT card_sessions.*, users.language FROM card_sessions JOIN users ON users.id = userId
     WHERE card_sessions.id = ?`,
    sessionId
  );
}

/** Returns { sessionCount, firstCreatedAt } of the rider's sessions created after `timestamp`. */
export function countCardSessions({ database }, userId, timestamp) {
  return database.get(
    `SELECT count(*) AS sessionCount, min(createdAt) AS firstCreatedAt FROM card_sessions
     WHERE userId = ? AND createdAt > ?`,
    userId,
    timestamp
  );
}

export function insertCardSession({ database, clock }, { id, userId, returnUrl }) {
  database.run(
    "INSERT INTO card_sessions (id, userId, returnUrl, createdAt) VALUES (?, ?, ?, ?)",
    id,
    userId,
    returnUrl ?? null,
    clock.now()
  );
}

export function setGatewaySessionId({ database }, sessionId, gatewaySessionId) {
  database.run(
    "UPDATE card_sessions SET gatewaySessionId = ? WHERE id = ?",
    gatewaySessionId,
    sessionId
  );
}

/** Sets the final `state` of a session. Returns false if it was already final, or is deleted. */
export function finishCardSession({ database }, sessionId, state) {
  const sql = "UPDATE card_sessions SET state = ? WHERE id = ? AND state = 'pending'";
  return database.run(sql, state, sessionId).changes === 1;
}

export function deleteCardSessionsBefore({ database }, userId, timestamp) {
  database.run("DELETE FROM card_sessions WHERE userId = ? AND createdAt < ?", userId, timestamp);
}
