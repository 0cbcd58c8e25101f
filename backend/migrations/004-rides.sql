-- Tariffs published after the initial one, which ships in rules/.
CREATE TABLE tariffs (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  startsOn TEXT NOT NULL UNIQUE,
  tariffJson TEXT NOT NULL
) STRICT;

-- Append-only. `timestamp` is claimedAt, clamped if that was impossible.
CREATE TABLE ride_events (
  userId TEXT NOT NULL REFERENCES users (id),
  rideId TEXT NOT NULL,
  eventId TEXT NOT NULL,
  type TEXT NOT NULL CHECK (type IN
    ('start', 'change', 'end', 'cancel', 'inspect', 'dispute', 'correct', 'void', 'reject')),
  timestamp INTEGER NOT NULL,
  claimedAt INTEGER NOT NULL,
  receivedAt INTEGER NOT NULL,
  isTimeClamped INTEGER NOT NULL GENERATED ALWAYS AS (timestamp <> claimedAt),
  payloadJson TEXT NOT NULL,
  UNIQUE (rideId, userId, eventId)
) STRICT;

-- Derived from ride_events. labelsJson holds the names that the ticket showed.
CREATE TABLE rides (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users (id),
  periodId TEXT NOT NULL REFERENCES periods (id),
  state TEXT NOT NULL CHECK (state IN ('active', 'completed', 'cancelled', 'disputed')),
  startedAt INTEGER NOT NULL,
  endedAt INTEGER,
  mode TEXT NOT NULL,
  distanceKm REAL NOT NULL,
  discountPercent INTEGER NOT NULL,
  priceAgorot INTEGER NOT NULL CHECK (priceAgorot >= 0),
  fareAgorot INTEGER NOT NULL CHECK (fareAgorot BETWEEN 0 AND priceAgorot),
  transferCreditAgorot INTEGER,
  basePriceAgorot INTEGER NOT NULL,
  bandMaxKm REAL,
  profile TEXT NOT NULL,
  inspectedDistanceKm REAL,
  durationSeconds INTEGER NOT NULL,
  validatorCode TEXT NOT NULL,
  boardingCode TEXT NOT NULL,
  lineId TEXT,
  fromStopId TEXT NOT NULL,
  toStopId TEXT NOT NULL,
  toVisit INTEGER NOT NULL,
  deviceId TEXT NOT NULL,
  inspectionSeed TEXT NOT NULL,
  labelsJson TEXT NOT NULL,
  CHECK ((state = 'active') = (endedAt IS NULL))
) STRICT;
-- A rider's rows are spread over the whole file, so this index also covers what billing reads.
CREATE INDEX rides_by_user_and_time ON rides (
  userId, startedAt, id, state, durationSeconds, mode, distanceKm, inspectedDistanceKm,
  discountPercent, priceAgorot, fareAgorot, transferCreditAgorot
);
CREATE UNIQUE INDEX one_active_ride_per_user ON rides (userId) WHERE state = 'active';

-- Free cancellations that arrived late and were honoured. Each rider has a quota per period.
CREATE TABLE late_cancellations (
  periodId TEXT NOT NULL REFERENCES periods (id),
  rideId TEXT NOT NULL REFERENCES rides (id),
  PRIMARY KEY (periodId, rideId)
) STRICT, WITHOUT ROWID;
