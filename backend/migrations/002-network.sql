-- The permanent meaning of every validator code. A block gives consecutive serials to stop visits
-- of one line: visitsJson is an array of [stopId, visit]. One row a block keeps imports' writes small.
CREATE TABLE validator_blocks (
  firstSerial INTEGER PRIMARY KEY CHECK (firstSerial > 0),
  lineKey TEXT NOT NULL,
  visitsJson TEXT NOT NULL
) STRICT;

CREATE TABLE modes (
  mode TEXT PRIMARY KEY,
  isEnabled INTEGER NOT NULL CHECK (isEnabled IN (0, 1)),
  wasEverEnabled INTEGER NOT NULL CHECK (wasEverEnabled >= isEnabled)
) STRICT, WITHOUT ROWID;

-- A mode without a row is disabled.
INSERT INTO modes (mode, isEnabled, wasEverEnabled)
VALUES ('bus', 1, 1), ('rail', 1, 1), ('brt', 1, 1), ('funicular', 1, 1);

CREATE TABLE disabled_validators (
  code TEXT PRIMARY KEY,
  wasEverEnabled INTEGER NOT NULL CHECK (wasEverEnabled IN (0, 1))
) STRICT, WITHOUT ROWID;
