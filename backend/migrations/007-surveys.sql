-- titleJson and questionsJson hold every language. A published survey's questions never change.
CREATE TABLE surveys (
  id TEXT PRIMARY KEY,
  titleJson TEXT NOT NULL,
  questionsJson TEXT NOT NULL,
  publishedAt INTEGER NOT NULL,
  openUntil INTEGER NOT NULL
) STRICT;
CREATE INDEX surveys_by_closing_time ON surveys (openUntil);

-- answersJson maps a question's id to an option's index, a rating or a text.
CREATE TABLE survey_responses (
  surveyId TEXT NOT NULL REFERENCES surveys (id),
  userId TEXT NOT NULL REFERENCES users (id),
  rideId TEXT REFERENCES rides (id),
  answersJson TEXT NOT NULL,
  submittedAt INTEGER NOT NULL,
  UNIQUE (userId, surveyId)
) STRICT;
CREATE INDEX survey_responses_by_survey_and_time ON survey_responses (surveyId, submittedAt);
