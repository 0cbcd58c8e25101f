-- Columns are named as the API's fields. Columns ending in At, From or Until hold epoch milliseconds.

-- A deleted account keeps its row, with personal columns set to NULL, because money rows refer to it.
CREATE TABLE users (
  id TEXT PRIMARY KEY,
  phone TEXT UNIQUE,
  firstName TEXT,
  lastName TEXT,
  nationalId TEXT,
  email TEXT,
  profile TEXT NOT NULL DEFAULT 'regular'
    CHECK (profile IN ('regular', 'student', 'senior', 'youth', 'disabled')),
  profileStatus TEXT NOT NULL DEFAULT 'none'
    CHECK (profileStatus IN ('none', 'pending', 'approved', 'rejected')),
  language TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  deletedAt INTEGER
) STRICT;

-- The intervals during which a discount profile was approved. A NULL validUntil is still open.
CREATE TABLE discount_grants (
  userId TEXT NOT NULL REFERENCES users (id),
  profile TEXT NOT NULL,
  validFrom INTEGER NOT NULL,
  validUntil INTEGER
) STRICT;
CREATE INDEX discount_grants_by_user ON discount_grants (userId);

-- One row a sign-in. The key outlives sign-out, to verify events that the phone had queued.
CREATE TABLE devices (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users (id),
  key TEXT NOT NULL,
  tokenHash TEXT UNIQUE,
  createdAt INTEGER NOT NULL,
  lastUsedAt INTEGER NOT NULL,
  signedOutAt INTEGER
) STRICT;
CREATE INDEX devices_by_user ON devices (userId);
