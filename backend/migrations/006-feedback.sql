-- A row of kind 'dispute' is a rider's fare report on an ended ride. The server opens a
-- 'late_cancellation', with an empty text. Both are disputes, and end with a decision.
CREATE TABLE feedback (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users (id),
  rideId TEXT REFERENCES rides (id) DEFERRABLE INITIALLY DEFERRED,
  kind TEXT NOT NULL CHECK (kind IN ('message', 'dispute', 'late_cancellation')),
  category TEXT NOT NULL CHECK (category IN ('fare', 'vehicle', 'driver', 'app', 'other')),
  text TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  answerText TEXT,
  answeredAt INTEGER,
  decision TEXT CHECK (decision IN ('corrected', 'cancelled', 'rejected')),
  status TEXT NOT NULL GENERATED ALWAYS AS (iif(answeredAt IS NULL, 'open', 'answered')),
  CHECK (kind = 'message' OR (category = 'fare' AND rideId IS NOT NULL)),
  CHECK ((answerText IS NULL) = (answeredAt IS NULL)),
  CHECK ((decision IS NOT NULL) = (kind <> 'message' AND answeredAt IS NOT NULL))
) STRICT;
CREATE INDEX feedback_by_user_and_time ON feedback (userId, createdAt);
CREATE INDEX open_feedback_by_time ON feedback (kind <> 'message', createdAt)
  WHERE answeredAt IS NULL;
CREATE UNIQUE INDEX one_open_dispute_per_ride ON feedback (rideId)
  WHERE kind <> 'message' AND answeredAt IS NULL;
