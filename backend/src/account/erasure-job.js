import { MINUTE_MS } from "@kavli/rules/time";

/** Empties the write-ahead log. Returns false, without waiting, if another connection uses it. */
function truncateWriteAheadLog(connection) {
  const busyTimeoutMs = connection.pragma("busy_timeout", { simple: true });
  connection.pragma("busy_timeout = 0");
  try {
    const [{ busy }] = connection.pragma("wal_checkpoint(TRUNCATE)");
    return busy === 0;
  } finally {
    connection.pragma(`busy_timeout = ${busyTimeoutMs}`);
  }
}

export function scheduleErasure({ database, clock }, userId) {
  database.run("INSERT INTO pending_erasures (userId, dueAt) VALUES (?, ?)", userId, clock.now());
}

/** Removes the old versions of deleted accounts' pages. It retries while a backup is reading. */
export const ERASURE_JOB = {
  name: "erase-deleted-accounts",
  getNextDueAt({ database }) {
    return database.get("SELECT min(dueAt) AS dueAt FROM pending_erasures").dueAt;
  },
  run({ database, clock }) {
    if (truncateWriteAheadLog(database.connection)) database.run("DELETE FROM pending_erasures");
    else database.run("UPDATE pending_erasures SET dueAt = ?", clock.now() + MINUTE_MS);
  }
};
