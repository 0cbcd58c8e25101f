export function findCharge({ database }, chargeId) {
  return database.get("SELECT * FROM charges WHERE id = ?", chargeId);
}

export function findSentRefund({ database }, refundedChargeId) {
  return database.get(
    "SELECT * FROM charges WHERE refundedChargeId = ? AND kind = 'refund' AND status = 'sent'",
    refundedChargeId
  );
}

/** Returns the charges and refunds of a period, oldest first. */
export function listPeriodCharges({ database }, periodId) {
  return database.all("SELECT * FROM charges WHERE periodId = ? ORDER BY sequenceNumber", periodId);
}

/** Like `listPeriodCharges`, with the `brandLast4` and the `declineCount` of each charge. */
export function listPeriodChargeDetails({ database }, periodId) {
  return database.all(
    `SELECT charges.*, cards.brandLast4,
       (SELECT count(*) FROM charge_attempts WHERE chargeId = charges.id AND outcome = 'declined')
         AS declineCount
     FROM charges LEFT JOIN cards ON cards.id = charges.paymentMethodId
     WHERE periodId = ? ORDER BY sequenceNumber`,
    periodId
  );
}

/**
 * Inserts a charge of `period` that is due now. `fields` is { kind, amountAgorot, paymentMethodId },
 * with `dailyDate` for a daily charge and `refundedChargeId` for a refund.
 */
export function queueCharge({ database, clock }, { id: periodId, userId }, fields) {
  const { kind, amountAgorot, paymentMethodId, dailyDate = null, refundedChargeId = null } = fields;
  const now = clock.now();
  database.run(
    `INSERT INTO charges (userId, periodId, sequenceNumber, paymentMethodId, amountAgorot, kind,
       dailyDate, refundedChargeId, dueAt, createdAt)
     VALUES (:userId, :periodId, (SELECT count(*) + 1 FROM charges WHERE periodId = :periodId),
       :paymentMethodId, :amountAgorot, :kind, :dailyDate, :refundedChargeId, :now, :now)`,
    { userId, periodId, paymentMethodId, amountAgorot, kind, dailyDate, refundedChargeId, now }
  );
}

/** Writes the mutable columns of `charge`. */
export function saveCharge({ database }, charge) {
  database.run(
    `UPDATE charges SET status = :status, paymentMethodId = :paymentMethodId,
       transactionId = :transactionId, dueAt = :dueAt, unconfirmedFrom = :unconfirmedFrom,
       reviewReason = :reviewReason
     WHERE id = :id`,
    charge
  );
}

export function hasFailedCharges({ database }, userId) {
  const sql = "SELECT 1 FROM charges WHERE userId = ? AND status = 'failed'";
  return database.get(sql, userId) !== undefined;
}

/** Sets the `dueAt` of every failed charge of the rider. Null stops their retries. */
export function rescheduleFailedCharges({ database }, userId, dueAt) {
  const sql = "UPDATE charges SET dueAt = ? WHERE userId = ? AND status = 'failed'";
  database.run(sql, dueAt, userId);
}

/** Moves the `dueAt` of a charge that is still scheduled. */
export function postponeCharge({ database }, chargeId, dueAt) {
  database.run("UPDATE charges SET dueAt = ? WHERE id = ? AND dueAt IS NOT NULL", dueAt, chargeId);
}

/** Returns up to `limit` { id, dueAt } of the charges that are due first. */
export function listScheduledCharges({ database }, limit) {
  const sql = "SELECT id, dueAt FROM charges WHERE dueAt IS NOT NULL ORDER BY dueAt LIMIT ?";
  return database.all(sql, limit);
}

/** Returns the charges that were sent and have no accepted result, oldest first. */
export function listUnconfirmedCharges({ database }) {
  return database.all(
    "SELECT * FROM charges WHERE unconfirmedFrom IS NOT NULL ORDER BY unconfirmedFrom"
  );
}

export function listFailedCharges({ database }) {
  return database.all("SELECT * FROM charges WHERE status = 'failed' ORDER BY userId");
}
