/** Invariant: a rider with cards has one default card, which is active if any of them is. */
import { randomUUID } from "node:crypto";

import { formatIsoTimestamp, getIsraelTimestamp } from "@kavli/rules/time";

export function findCard({ database }, cardId) {
  return database.get("SELECT * FROM cards WHERE id = ? AND removedAt IS NULL", cardId);
}

export function findDefaultCard({ database }, userId) {
  return database.get("SELECT * FROM cards WHERE userId = ? AND isDefault = 1", userId);
}

/** Returns the rider's cards, oldest first. */
export function listCards({ database }, userId) {
  return database.all(
    "SELECT * FROM cards WHERE userId = ? AND removedAt IS NULL ORDER BY createdAt, rowid",
    userId
  );
}

/** Returns "active", "declined", "expired" or "none". Only "active" permits a ride. */
export function getCardStatus({ database }, userId) {
  const card = database.get("SELECT status FROM cards WHERE userId = ? AND isDefault = 1", userId);
  return card?.status ?? "none";
}

export function hasEverHadCard({ database }, userId) {
  return database.get("SELECT 1 FROM cards WHERE userId = ?", userId) !== undefined;
}

/** Returns the timestamp of the midnight that ends the month `expiry` ("MM/YY") in Israel. */
function getExpiryTimestamp(expiry, utcOffsets) {
  const [month, year] = expiry.split("/").map(Number);
  const firstInvalidDate = formatIsoTimestamp(Date.UTC(2000 + year, month, 1)).slice(0, 10);
  return getIsraelTimestamp(firstInvalidDate, "00:00", utcOffsets);
}

/** Inserts the gateway's card, or reactivates the rider's card with that token. Returns its id. */
export function upsertCard(context, userId, { token, brand, last4, cardType, expiry }) {
  return context.database.get(
    `INSERT INTO cards
       (id, userId, gatewayToken, brandLast4, cardType, expiry, expiresAt, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (userId, gatewayToken) DO UPDATE
       SET status = 'active', expiry = excluded.expiry, expiresAt = excluded.expiresAt
     RETURNING id`,
    randomUUID(),
    userId,
    token,
    `${brand} ${last4}`,
    cardType,
    expiry,
    getExpiryTimestamp(expiry, context.getPricing().utcOffsets),
    context.clock.now()
  ).id;
}

export function setDefaultCard({ database }, userId, cardId) {
  database.run("UPDATE cards SET isDefault = 0 WHERE userId = ? AND isDefault = 1", userId);
  database.run("UPDATE cards SET isDefault = 1 WHERE id = ?", cardId);
}

export function setCardStatus({ database }, cardId, status) {
  database.run("UPDATE cards SET status = ? WHERE id = ?", status, cardId);
}

export function markCardRemoved({ database, clock }, cardId) {
  database.run(
    "UPDATE cards SET gatewayToken = NULL, isDefault = 0, removedAt = ? WHERE id = ?",
    clock.now(),
    cardId
  );
}

/** Returns up to `limit` { id, expiresAt } of the active cards that expire first. */
export function listCardExpiries({ database }, limit) {
  return database.all(
    `SELECT id, expiresAt FROM cards WHERE status = 'active' AND removedAt IS NULL
     ORDER BY expiresAt LIMIT ?`,
    limit
  );
}

/** Erases everything that identifies the rider's cards. The rows stay for the charges. */
export function eraseUserCards({ database, clock }, userId) {
  database.run("DELETE FROM card_sessions WHERE userId = ?", userId);
  database.run(
    `UPDATE cards SET gatewayToken = NULL, brandLast4 = NULL, expiry = NULL, expiresAt = NULL,
       isDefault = 0, removedAt = coalesce(removedAt, ?)
     WHERE userId = ?`,
    clock.now(),
    userId
  );
}
