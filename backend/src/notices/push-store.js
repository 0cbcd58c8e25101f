/** Selects the push tokens of riders who can see notice @noticeId and have its kind switched on. */
const INSERT_PUSHES_SQL = `
  INSERT INTO push_queue (noticeId, pushTokenId, dueAt)
  SELECT notices.id, push_tokens.id, notices.createdAt
  FROM notices, push_tokens
  JOIN devices ON devices.id = push_tokens.deviceId
  JOIN users ON users.id = devices.userId
  WHERE notices.id = @noticeId AND users.createdAt <= notices.createdAt
    AND users.notificationsJson ->> notices.kind IS NOT FALSE`;

const INSERT_USER_PUSHES_SQL = `${INSERT_PUSHES_SQL} AND devices.userId = @userId`;
const INSERT_RANGE_PUSHES_SQL = `${INSERT_PUSHES_SQL} AND push_tokens.id BETWEEN @firstId AND @lastId`;

export function queueUserPushes({ database }, { noticeId, userId }) {
  database.run(INSERT_USER_PUSHES_SQL, { noticeId, userId });
}

export function insertBroadcast({ database }, noticeId) {
  database.run("INSERT INTO broadcasts (noticeId) VALUES (?)", noticeId);
}

/** Queues the oldest unfinished broadcast for its next `tokenCount` push tokens. */
export function advanceBroadcast({ database }, tokenCount) {
  database.transaction(() => {
    const broadcast = database.get("SELECT * FROM broadcasts ORDER BY noticeId LIMIT 1");
    if (!broadcast) return;
    const { noticeId, lastPushTokenId } = broadcast;
    const { firstId, lastId } = database.get(
      `SELECT min(id) AS firstId, max(id) AS lastId
       FROM (SELECT id FROM push_tokens WHERE id > ? ORDER BY id LIMIT ?)`,
      lastPushTokenId,
      tokenCount
    );
    if (lastId === null) {
      database.run("DELETE FROM broadcasts WHERE noticeId = ?", noticeId);
      return;
    }
    database.run(INSERT_RANGE_PUSHES_SQL, { noticeId, firstId, lastId });
    database.run("UPDATE broadcasts SET lastPushTokenId = ? WHERE noticeId = ?", lastId, noticeId);
  });
}

/** Returns when the next push or unfinished broadcast is due, or null. */
export function getNextPushDueAt({ database }) {
  return database.get(
    `SELECT min(dueAt) AS dueAt FROM (
       SELECT min(dueAt) AS dueAt FROM push_queue WHERE ticketId IS NULL
       UNION ALL
       SELECT createdAt FROM notices WHERE id IN (SELECT noticeId FROM broadcasts)
     )`
  ).dueAt;
}

export function listDuePushes({ database, clock }, limit) {
  return database.all(
    `SELECT push_queue.*, token, language, kind, titleJson, bodyJson, link
     FROM push_queue
     JOIN notices ON notices.id = push_queue.noticeId
     JOIN push_tokens ON push_tokens.id = push_queue.pushTokenId
     JOIN devices ON devices.id = push_tokens.deviceId
     JOIN users ON users.id = devices.userId
     WHERE ticketId IS NULL AND dueAt <= ? ORDER BY dueAt LIMIT ?`,
    clock.now(),
    limit
  );
}

export function getNextReceiptDueAt({ database }) {
  return database.get("SELECT min(dueAt) AS dueAt FROM push_queue WHERE ticketId IS NOT NULL")
    .dueAt;
}

export function listPushesAwaitingReceipt({ database, clock }, limit) {
  return database.all(
    "SELECT * FROM push_queue WHERE ticketId IS NOT NULL AND dueAt <= ? ORDER BY dueAt LIMIT ?",
    clock.now(),
    limit
  );
}

export function updatePush({ database }, push) {
  database.run(
    `UPDATE push_queue SET ticketId = @ticketId, dueAt = @dueAt, failureCount = @failureCount
     WHERE id = @id`,
    push
  );
}

export function deletePush({ database }, pushId) {
  database.run("DELETE FROM push_queue WHERE id = ?", pushId);
}
