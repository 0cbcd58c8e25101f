/** Returns the attempts of a charge, oldest first. */
export function listAttempts({ database }, chargeId) {
  const sql = "SELECT * FROM charge_attempts WHERE chargeId = ? ORDER BY sequenceNumber";
  return database.all(sql, chargeId);
}

export function countAttempts({ database }, chargeId) {
  const sql = "SELECT count(*) AS attemptCount FROM charge_attempts WHERE chargeId = ?";
  return database.get(sql, chargeId).attemptCount;
}

export function insertAttempt(context, charge) {
  context.database.run(
    `INSERT INTO charge_attempts (chargeId, sequenceNumber, paymentMethodId, sentAt)
     VALUES (?, ?, ?, ?)`,
    charge.id,
    countAttempts(context, charge.id) + 1,
    charge.paymentMethodId,
    context.clock.now()
  );
}

/** Sets the `outcome` of the attempt of a charge that has none, if there is one. */
export function finishAttempt({ database }, chargeId, outcome, transactionId = null) {
  database.run(
    `UPDATE charge_attempts SET outcome = ?, transactionId = ?
     WHERE chargeId = ? AND outcome IS NULL`,
    outcome,
    transactionId,
    chargeId
  );
}

/** Returns the transaction ids recorded for `charge` and for other refunds of the same charge. */
export function listRecordedTransactionIds({ database }, { id, periodId, refundedChargeId }) {
  const rows = database.all(
    `SELECT charges.transactionId, charge_attempts.transactionId AS attemptTransactionId
     FROM charges JOIN charge_attempts ON chargeId = id
     WHERE periodId = ? AND (id = ? OR refundedChargeId = ?)`,
    periodId,
    id,
    refundedChargeId
  );
  return rows.flatMap((row) => [row.transactionId, row.attemptTransactionId]);
}
