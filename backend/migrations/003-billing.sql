CREATE TABLE periods (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users (id),
  start TEXT NOT NULL,
  end TEXT NOT NULL,
  state TEXT NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'calculating', 'settled', 'failed')),
  UNIQUE (userId, start)
) STRICT;
