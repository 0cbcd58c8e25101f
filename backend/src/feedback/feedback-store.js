import { randomUUID } from "node:crypto";

const SELECT_WITH_RIDER_LANGUAGE =
  "SELECT feedback.*, language FROM feedback JOIN users ON users.id = userId";
const IS_OPEN_DISPUTE_SQL = "kind <> 'message' AND answeredAt IS NULL";

/** Inserts an open feedback row and returns it. */
export function insertFeedback({ database, clock }, { userId, rideId, kind, category, text }) {
  return database.get(
    `INSERT INTO feedback (id, userId, rideId, kind, category, text, createdAt)
     VALUES (@id, @userId, @rideId, @kind, @category, @text, @createdAt) RETURNING *`,
    { id: randomUUID(), userId, rideId, kind, category, text, createdAt: clock.now() }
  );
}

export function findFeedback({ database }, feedbackId) {
  return database.get(`${SELECT_WITH_RIDER_LANGUAGE} WHERE feedback.id = ?`, feedbackId);
}

/** Returns the latest `limit` feedback rows of a rider, newest first. */
export function listUserFeedback({ database }, userId, limit) {
  return database.all(
    "SELECT * FROM feedback WHERE userId = ? ORDER BY createdAt DESC, rowid DESC LIMIT ?",
    userId,
    limit
  );
}

/** Returns the oldest `limit` open disputes, or open messages if `isDispute` is false. */
export function listOpenFeedback({ database }, { isDispute, limit }) {
  return database.all(
    `${SELECT_WITH_RIDER_LANGUAGE} WHERE answeredAt IS NULL AND (kind <> 'message') = ?
     ORDER BY feedback.createdAt LIMIT ?`,
    Number(isDispute),
    limit
  );
}

export function hasUserOpenDispute({ database }, userId) {
  const sql = `SELECT 1 FROM feedback WHERE userId = ? AND ${IS_OPEN_DISPUTE_SQL}`;
  return database.get(sql, userId) !== undefined;
}

function hasRideOpenDispute({ database }, rideId) {
  const sql = `SELECT 1 FROM feedback WHERE rideId = ? AND ${IS_OPEN_DISPUTE_SQL}`;
  return database.get(sql, rideId) !== undefined;
}

/** Closes a feedback row. `decision` is null unless the row is a dispute. */
export function saveAnswer({ database, clock }, feedbackId, { answerText, decision }) {
  database.run(
    "UPDATE feedback SET answerText = ?, decision = ?, answeredAt = ? WHERE id = ?",
    answerText,
    decision,
    clock.now(),
    feedbackId
  );
}

/**
 * Opens a dispute for a free cancellation that arrived late and was not honoured, unless `ride`
 * already has an open one. The caller marks the ride as disputed.
 */
export function openLateCancellationDispute(context, { id: rideId, userId }) {
  if (hasRideOpenDispute(context, rideId)) return;
  insertFeedback(context, {
    userId,
    rideId,
    kind: "late_cancellation",
    category: "fare",
    text: ""
  });
}

export function eraseUserFeedback({ database }, userId) {
  database.run("DELETE FROM feedback WHERE userId = ?", userId);
}
