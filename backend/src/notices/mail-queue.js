import { getLocalizedText } from "@kavli/rules/languages";

/**
 * Queues a mail to `userId` in their language, unless they have no address or switched e-mail off.
 * `subject` and `text` are { he, ar, en, ru } maps. `kind` names the mail in the log.
 */
export function queueMail({ database, clock }, { userId, kind, subject, text }) {
  const recipient = database.get(
    `SELECT language FROM users
     WHERE id = ? AND email IS NOT NULL AND notificationsJson ->> 'email' IS NOT FALSE`,
    userId
  );
  if (!recipient) return;
  database.run(
    "INSERT INTO mail_queue (userId, kind, subject, text, dueAt) VALUES (?, ?, ?, ?, ?)",
    userId,
    kind,
    getLocalizedText(subject, recipient.language),
    getLocalizedText(text, recipient.language),
    clock.now()
  );
}

export function getNextMailDueAt({ database }) {
  return database.get("SELECT min(dueAt) AS dueAt FROM mail_queue").dueAt;
}

export function listDueMails({ database, clock }, limit) {
  return database.all(
    `SELECT mail_queue.*, users.email FROM mail_queue JOIN users ON users.id = mail_queue.userId
     WHERE dueAt <= ? ORDER BY dueAt LIMIT ?`,
    clock.now(),
    limit
  );
}

export function rescheduleMail({ database }, mail) {
  database.run(
    "UPDATE mail_queue SET dueAt = @dueAt, failureCount = @failureCount WHERE id = @id",
    mail
  );
}

export function deleteMail({ database }, mailId) {
  database.run("DELETE FROM mail_queue WHERE id = ?", mailId);
}

export function eraseUserMails({ database }, userId) {
  database.run("DELETE FROM mail_queue WHERE userId = ?", userId);
}
