-- A removed card keeps its row, without its token, because charges refer to it.
CREATE TABLE cards (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users (id),
  gatewayToken TEXT,
  brandLast4 TEXT,
  cardType TEXT NOT NULL CHECK (cardType IN ('debit', 'credit')),
  isDefault INTEGER NOT NULL DEFAULT 0,
  status TEXT NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'declined', 'expired')),
  expiry TEXT,
  expiresAt INTEGER,
  createdAt INTEGER NOT NULL,
  removedAt INTEGER,
  UNIQUE (userId, gatewayToken),
  CHECK (removedAt IS NULL OR (gatewayToken IS NULL AND isDefault = 0))
) STRICT;
CREATE UNIQUE INDEX one_default_card_per_user ON cards (userId) WHERE isDefault = 1;
CREATE INDEX active_cards_by_expiry ON cards (expiresAt)
  WHERE status = 'active' AND removedAt IS NULL;

-- One row for each opening of the gateway's hosted card page.
CREATE TABLE card_sessions (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users (id),
  gatewaySessionId TEXT,
  returnUrl TEXT,
  state TEXT NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'succeeded', 'failed')),
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX card_sessions_by_user ON card_sessions (userId, createdAt);

CREATE TABLE periods (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users (id),
  start TEXT NOT NULL,
  end TEXT NOT NULL,
  opensAt INTEGER NOT NULL,
  closesAt INTEGER NOT NULL,
  state TEXT NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'calculating', 'settled', 'failed')),
  waivedAgorot INTEGER NOT NULL DEFAULT 0 CHECK (waivedAgorot >= 0),
  -- The last daily run saw the rides that started before dailySeenUntil, with this sum of fares.
  dailySeenUntil INTEGER NOT NULL DEFAULT 0,
  dailySeenAgorot INTEGER NOT NULL DEFAULT 0,
  dailyDueAt INTEGER,
  -- The optimal amount at the last settlement, or NULL before the first.
  settledAgorot INTEGER,
  settlementDueAt INTEGER,
  UNIQUE (userId, start)
) STRICT;
-- Periods due together are processed in order of userId, which is the order of most other indexes.
CREATE INDEX periods_by_daily_due ON periods (dailyDueAt, userId) WHERE dailyDueAt IS NOT NULL;
CREATE INDEX periods_by_settlement_due ON periods (settlementDueAt, userId)
  WHERE settlementDueAt IS NOT NULL;

-- Amounts are positive, also for refunds. docs/billing.md describes each status.
CREATE TABLE charges (
  id INTEGER PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users (id),
  periodId TEXT NOT NULL REFERENCES periods (id),
  sequenceNumber INTEGER NOT NULL,
  paymentMethodId TEXT REFERENCES cards (id),
  amountAgorot INTEGER NOT NULL CHECK (amountAgorot > 0),
  kind TEXT NOT NULL CHECK (kind IN ('daily', 'settlement', 'adjustment', 'refund')),
  dailyDate TEXT,
  refundedChargeId INTEGER REFERENCES charges (id),
  status TEXT NOT NULL DEFAULT 'queued'
    CHECK (status IN ('queued', 'sent', 'succeeded', 'failed', 'voided', 'review')),
  transactionId TEXT,
  -- When the charge is next sent or, if its status is 'sent', looked up.
  dueAt INTEGER,
  -- The time of the first send since the gateway last approved or declined this charge.
  unconfirmedFrom INTEGER,
  reviewReason TEXT,
  createdAt INTEGER NOT NULL,
  UNIQUE (periodId, sequenceNumber),
  CHECK ((kind = 'daily') = (dailyDate IS NOT NULL)),
  CHECK ((kind = 'refund') = (refundedChargeId IS NOT NULL)),
  CHECK ((status = 'succeeded') = (transactionId IS NOT NULL)),
  CHECK (dueAt IS NULL OR status IN ('queued', 'sent', 'failed'))
) STRICT;
CREATE UNIQUE INDEX one_daily_charge_per_day ON charges (dailyDate, userId) WHERE kind = 'daily';
CREATE UNIQUE INDEX one_sent_refund_per_charge ON charges (refundedChargeId)
  WHERE kind = 'refund' AND status = 'sent';
CREATE INDEX charges_by_due ON charges (dueAt) WHERE dueAt IS NOT NULL;
CREATE INDEX failed_charges_by_user ON charges (userId) WHERE status = 'failed';
CREATE INDEX unconfirmed_charges ON charges (unconfirmedFrom) WHERE unconfirmedFrom IS NOT NULL;

CREATE TRIGGER charge_amounts_are_immutable BEFORE UPDATE OF amountAgorot, kind ON charges
BEGIN
  SELECT RAISE(ABORT, 'amountAgorot and kind of a charge are immutable');
END;

-- One row a gateway request, committed before the request is sent. `outcome` is NULL until known.
CREATE TABLE charge_attempts (
  chargeId INTEGER NOT NULL REFERENCES charges (id),
  sequenceNumber INTEGER NOT NULL,
  paymentMethodId TEXT NOT NULL REFERENCES cards (id),
  sentAt INTEGER NOT NULL,
  outcome TEXT CHECK (outcome IN ('succeeded', 'declined', 'unprocessed')),
  transactionId TEXT,
  PRIMARY KEY (chargeId, sequenceNumber)
) STRICT, WITHOUT ROWID;

-- The figures of each settlement whose notice and mail have not been queued yet.
CREATE TABLE pending_statements (
  id INTEGER PRIMARY KEY,
  periodId TEXT NOT NULL REFERENCES periods (id),
  statementJson TEXT NOT NULL,
  dueAt INTEGER NOT NULL
) STRICT;
CREATE INDEX pending_statements_by_due ON pending_statements (dueAt);
