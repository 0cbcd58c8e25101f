/**
 * A notice is { kind, title, body, link }. `title` and `body` are { he, ar, en, ru } maps, and
 * `link` is a route of the app. These functions only write to the database, so they can be called
 * inside a transaction and from the office CLI.
 */
import { insertNotice } from "./notice-store.js";
import { insertBroadcast, queueUserPushes } from "./push-store.js";

/** Stores `notice` for the Home screen of `notice.userId`, and queues a push to their phones. */
export function createNotice(context, notice) {
  // A notice without a userId would be stored as a broadcast.
  if (!notice.userId) throw new TypeError("createNotice requires notice.userId");
  context.database.transaction(() => {
    queueUserPushes(context, { noticeId: insertNotice(context, notice), userId: notice.userId });
  });
}

/** Stores `notice` once for all riders. The push job queues its pushes one batch at a time. */
export function broadcastNotice(context, notice) {
  context.database.transaction(() => {
    insertBroadcast(context, insertNotice(context, { ...notice, userId: null }));
  });
}
