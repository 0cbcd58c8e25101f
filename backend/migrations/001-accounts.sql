-- Columns are named as the API's fields. Columns ending in At, From or Until hold epoch milliseconds.

-- A deleted account keeps its row, with personal columns set to NULL, because money rows refer to it.
CREATE TABLE users (
  id TEXT PRIMARY KEY,
  phone TEXT,
  firstName TEXT,
  lastName TEXT,
  nationalId TEXT,
  email TEXT,
  profile TEXT NOT NULL DEFAULT 'regular'
    CHECK (profile IN ('regular', 'student', 'senior', 'youth', 'disabled')),
  profileStatus TEXT NOT NULL DEFAULT 'none'
    CHECK (profileStatus IN ('none', 'pending', 'approved', 'rejected')),
  -- Identifies one version of the details that await approval. A change of details replaces it.
  profileRequestId TEXT,
  profileRequestedAt INTEGER,
  language TEXT NOT NULL,
  -- The notification settings that the rider has set. A missing one is on.
  notificationsJson TEXT NOT NULL DEFAULT '{}',
  createdAt INTEGER NOT NULL,
  deletedAt INTEGER,
  -- SQLite moves rows that outgrow their page, and secure_delete can miss the copies left behind.
  -- Padding gives every row the same size, four to a page, so that no row ever moves.
  padding BLOB GENERATED ALWAYS AS (zeroblob(820 - octet_length(concat(
    id, phone, firstName, lastName, nationalId, email, profile, profileStatus, profileRequestId,
    notificationsJson
  )))) STORED
) STRICT;
CREATE UNIQUE INDEX users_by_profile_request ON users (profileRequestId)
  WHERE profileRequestId IS NOT NULL;
CREATE INDEX pending_users_by_request_time ON users (profileRequestedAt)
  WHERE profileStatus = 'pending';

-- Index keys always move, so these hold only a number's last digits. A trigger keeps phones unique.
CREATE INDEX users_by_phone_suffix ON users (substr(phone, -4));
CREATE INDEX approved_users_by_id_suffix ON users (substr(nationalId, -4))
  WHERE profileStatus = 'approved';
CREATE TRIGGER unique_user_phone BEFORE INSERT ON users BEGIN
  SELECT RAISE(ABORT, 'users.phone must be unique') FROM users
  WHERE substr(phone, -4) = substr(NEW.phone, -4) AND phone = NEW.phone;
END;

-- The operator's reason, while profileStatus is 'rejected'.
CREATE TABLE profile_rejections (
  userId TEXT PRIMARY KEY REFERENCES users (id),
  reason TEXT NOT NULL
) STRICT;

-- Deleted accounts whose old pages may still be in the write-ahead log.
CREATE TABLE pending_erasures (
  userId TEXT PRIMARY KEY REFERENCES users (id),
  dueAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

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

-- The latest sign-in code of a number, and its wrong tries. Hashes are keyed with SECRET_KEY.
CREATE TABLE sign_in_codes (
  phoneHash TEXT PRIMARY KEY,
  codeHash TEXT NOT NULL,
  expiresAt INTEGER NOT NULL,
  failureCount INTEGER NOT NULL DEFAULT 0,
  lockedUntil INTEGER NOT NULL DEFAULT 0
) STRICT, WITHOUT ROWID;
CREATE INDEX sign_in_codes_by_expiry ON sign_in_codes (expiresAt);

-- Codes that were sent and have not led to a sign-in. The send limits count these rows.
CREATE TABLE code_requests (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  phoneHash TEXT NOT NULL REFERENCES sign_in_codes (phoneHash) ON DELETE CASCADE,
  addressHash TEXT NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX code_requests_by_phone ON code_requests (phoneHash, createdAt);
CREATE INDEX code_requests_by_address ON code_requests (addressHash, createdAt);
