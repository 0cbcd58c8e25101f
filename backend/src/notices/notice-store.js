import { formatIsoTimestamp } from "@kavli/rules/time";

const MAX_LISTED_NOTICES = 20;

/** Matches the notices of @userId, and the broadcasts made since that rider signed up. */
const VISIBLE_TO_USER_SQL = `(notices.userId = @userId OR (
  notices.userId IS NULL AND notices.createdAt >= (SELECT createdAt FROM users WHERE id = @userId)
))`;

/** Returns the id of the new notice. A null `userId` makes it a broadcast. */
export function insertNotice({ database, clock }, { userId, kind, title, body, link = null }) {
  return database.run(
    `INSERT INTO notices (userId, kind, titleJson, bodyJson, link, createdAt)
     VALUES (?, ?, ?, ?, ?, ?)`,
    userId,
    kind,
    JSON.stringify(title),
    JSON.stringify(body),
    link,
    clock.now()
  ).lastInsertRowid;
}

/** Returns the notices that `userId` has not dismissed, newest first, in API form. */
export function listNotices({ database }, userId) {
  const rows = database.all(
    `SELECT * FROM notices
     WHERE ${VISIBLE_TO_USER_SQL} AND NOT EXISTS (
       SELECT 1 FROM notice_dismissals WHERE noticeId = notices.id AND userId = @userId
     )
     ORDER BY createdAt DESC, id DESC LIMIT ${MAX_LISTED_NOTICES}`,
    { userId }
  );
  return rows.map(({ id, kind, titleJson, bodyJson, link, createdAt }) => ({
    id: String(id),
    kind,
    title: JSON.parse(titleJson),
    body: JSON.parse(bodyJson),
    link,
    createdAt: formatIsoTimestamp(createdAt)
  }));
}

/** Hides a notice from `userId`. Returns false if that rider has no notice `noticeId`. */
export function dismissNotice({ database }, { userId, noticeId }) {
  const { changes } = database.run(
    `INSERT OR REPLACE INTO notice_dismissals (noticeId, userId)
     SELECT id, @userId FROM notices WHERE id = @noticeId AND ${VISIBLE_TO_USER_SQL}`,
    { userId, noticeId }
  );
  return changes > 0;
}

/**
 * Deletes the notices of `kind` that `userId` has, with their unsent pushes. If `link` is given, it
 * deletes only those with that link. Broadcasts stay.
 */
export function withdrawNotices({ database }, { userId, kind, link = null }) {
  database.run(
    "DELETE FROM notices WHERE userId = @userId AND kind = @kind AND (@link IS NULL OR link = @link)",
    { userId, kind, link }
  );
}

export function eraseUserNotices({ database }, userId) {
  database.run("DELETE FROM notices WHERE userId = ?", userId);
}

export function findOldestNotice({ database }) {
  return database.get("SELECT createdAt FROM notices ORDER BY id LIMIT 1");
}

/** Deletes those of the `limit` oldest notices that were created by `createdBy`. */
export function deleteOldNotices({ database }, { createdBy, limit }) {
  database.run(
    `DELETE FROM notices
     WHERE id IN (SELECT id FROM notices ORDER BY id LIMIT ?) AND createdAt <= ?`,
    limit,
    createdBy
  );
}
