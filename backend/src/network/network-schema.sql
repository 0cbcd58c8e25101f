-- The network file. An import writes it once, and it is read-only from then on.
-- A column whose name ends in Json holds JSON. A BLOB holds 32-bit integers: see unpackIntegers.

-- Only stops that a trip calls at, or once did. A stop keeps its stopIndex through later imports.
CREATE TABLE stops (
  stopIndex INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  code TEXT,
  nameJson TEXT NOT NULL,
  townJson TEXT NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  zoneId TEXT,
  modesJson TEXT NOT NULL,
  tripCount INTEGER NOT NULL,
  isRetired INTEGER NOT NULL
) STRICT;

CREATE TABLE routes (
  id TEXT PRIMARY KEY,
  mode TEXT NOT NULL,
  number TEXT NOT NULL,
  operatorId TEXT NOT NULL,
  operatorNameJson TEXT NOT NULL
) STRICT;

-- A distinct stop sequence of a route. restrictions holds NO_PICKUP and NO_DROP_OFF bits per stop.
CREATE TABLE patterns (
  id INTEGER PRIMARY KEY,
  routeId TEXT NOT NULL,
  headsignJson TEXT NOT NULL,
  stopIndexes BLOB NOT NULL,
  restrictions BLOB NOT NULL
) STRICT;

-- Distinct running times of a pattern, in seconds after the departure from its first stop.
CREATE TABLE timings (
  id INTEGER PRIMARY KEY,
  patternId INTEGER NOT NULL,
  arrivalOffsets BLOB NOT NULL,
  departureOffsets BLOB NOT NULL
) STRICT;

-- startSeconds is the first departure, counted from noon minus 12 hours on the service date.
CREATE TABLE trips (
  patternId INTEGER NOT NULL,
  timingId INTEGER NOT NULL,
  serviceId TEXT NOT NULL,
  startSeconds INTEGER NOT NULL
) STRICT;

-- Dates are YYYY-MM-DD and inclusive. Bit 0 of weekdayMask is Sunday.
CREATE TABLE calendars (
  serviceId TEXT PRIMARY KEY,
  weekdayMask INTEGER NOT NULL,
  startDate TEXT NOT NULL,
  endDate TEXT NOT NULL
) STRICT;

CREATE TABLE calendar_dates (
  serviceId TEXT NOT NULL,
  date TEXT NOT NULL,
  isAdded INTEGER NOT NULL
) STRICT;

-- What a validator resolves to. A line has one live version, a sticker version for each first stop
-- that it has lost, and retired versions for other lost stops. A lineKey keeps its lineIndex.
CREATE TABLE line_versions (
  id INTEGER PRIMARY KEY,
  lineIndex INTEGER NOT NULL,
  lineKey TEXT NOT NULL,
  mode TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('live', 'sticker', 'retired')),
  recordJson TEXT NOT NULL
) STRICT;

CREATE TABLE validators (
  serial INTEGER PRIMARY KEY,
  lineVersionId INTEGER NOT NULL
) STRICT;

-- Validators that are, or ever were, at the first stop of a route, and so may be printed.
CREATE TABLE vehicle_stickers (
  serial INTEGER PRIMARY KEY,
  lineKey TEXT NOT NULL,
  stopIndex INTEGER NOT NULL
) STRICT;

-- One row, because the server loads all of it at once: see stop-search.js.
CREATE TABLE stop_search (entriesJson TEXT NOT NULL) STRICT;

CREATE TABLE catalogue_parts (
  name TEXT PRIMARY KEY,
  checksum TEXT NOT NULL,
  gzipBody BLOB NOT NULL
) STRICT;
