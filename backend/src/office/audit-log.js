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
