/** Stores `statement`, the figures of a settlement of period `periodId`, as due now. */
export function queueStatement({ database, clock }, periodId, statement) {
  const sql = "INSERT INTO pending_statements (periodId, statementJson, dueAt) VALUES (?, ?, ?)";
  database.run(sql, periodId, JSON.stringify(statement), clock.now());
}

/** Returns up to `limit` { id, dueAt } of the statements that are due first. */
export function listScheduledStatements({ database }, limit) {
  return database.all("SELECT id, dueAt FROM pending_statements ORDER BY dueAt LIMIT ?", limit);
}

/** Deletes the pending statement `id`, and returns its { periodId, statement }. */
export function dequeueStatement({ database }, id) {
  const row = database.get("DELETE FROM pending_statements WHERE id = ? RETURNING *", id);
  return { periodId: row.periodId, statement: JSON.parse(row.statementJson) };
}

export function postponeStatement({ database }, id, dueAt) {
  database.run("UPDATE pending_statements SET dueAt = ? WHERE id = ?", dueAt, id);
}
