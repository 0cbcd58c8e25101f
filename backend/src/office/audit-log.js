import os from "node:os";

/**
 * Records a change made by an office command. Call it inside the transaction of that change.
 * `details` holds ids and settings only: the log outlives deleted accounts.
 */
export function recordAuditEntry({ database, clock }, action, details) {
  database.run(
    "INSERT INTO audit_log (createdAt, operator, action, detailsJson) VALUES (?, ?, ?, ?)",
    clock.now(),
    process.env.SUDO_USER ?? os.userInfo().username,
    action,
    JSON.stringify(details)
  );
}

/** Returns the latest `limit` entries whose action starts with `actionPrefix`, newest first. */
export function listAuditEntries({ database }, { actionPrefix, limit }) {
  return database.all(
    `SELECT id, createdAt, operator, action, detailsJson FROM audit_log
     WHERE instr(action, ?) = 1 ORDER BY id DESC LIMIT ?`,
    actionPrefix,
    limit
  );
}
