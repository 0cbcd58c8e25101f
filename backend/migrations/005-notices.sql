-- A NULL userId is a broadcast, shown to every rider who had signed up by createdAt.
CREATE TABLE notices (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  userId TEXT REFERENCES users (id),
  kind TEXT NOT NULL CHECK (kind IN ('card', 'billing', 'profile', 'reply', 'survey')),
  titleJson TEXT NOT NULL,
  bodyJson TEXT NOT NULL,
  link TEXT,
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX notices_by_user ON notices (userId);

CREATE TABLE notice_dismissals (
  noticeId INTEGER NOT NULL REFERENCES notices (id) ON DELETE CASCADE,
  userId TEXT NOT NULL REFERENCES users (id),
  PRIMARY KEY (noticeId, userId)
) STRICT, WITHOUT ROWID;

CREATE TABLE push_tokens (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  token TEXT NOT NULL UNIQUE,
  deviceId TEXT NOT NULL UNIQUE REFERENCES devices (id) ON DELETE CASCADE
) STRICT;

-- A broadcast whose pushes are not all queued yet. lastPushTokenId is its cursor in push_tokens.
CREATE TABLE broadcasts (
  noticeId INTEGER PRIMARY KEY REFERENCES notices (id) ON DELETE CASCADE,
  lastPushTokenId INTEGER NOT NULL DEFAULT 0
) STRICT;

-- At dueAt, a row without a ticketId is sent, and a row with one has its receipt checked.
CREATE TABLE push_queue (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  noticeId INTEGER NOT NULL REFERENCES notices (id) ON DELETE CASCADE,
  pushTokenId INTEGER NOT NULL REFERENCES push_tokens (id) ON DELETE CASCADE,
  ticketId TEXT,
  dueAt INTEGER NOT NULL,
  failureCount INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX unsent_pushes_by_due_time ON push_queue (dueAt) WHERE ticketId IS NULL;
CREATE INDEX sent_pushes_by_due_time ON push_queue (dueAt) WHERE ticketId IS NOT NULL;
CREATE INDEX push_queue_by_notice ON push_queue (noticeId);
CREATE INDEX push_queue_by_token ON push_queue (pushTokenId);

-- The address is read from users at sending, so that a corrected one applies.
CREATE TABLE mail_queue (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  userId TEXT NOT NULL REFERENCES users (id),
  kind TEXT NOT NULL,
  subject TEXT NOT NULL,
  text TEXT NOT NULL,
  dueAt INTEGER NOT NULL,
  failureCount INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX mail_queue_by_due_time ON mail_queue (dueAt);
CREATE INDEX mail_queue_by_user ON mail_queue (userId);

-- A queue whose outside service is failing. Nothing is taken from it before retryAt.
CREATE TABLE queue_backoffs (
  queueName TEXT PRIMARY KEY,
  failureCount INTEGER NOT NULL,
  retryAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
