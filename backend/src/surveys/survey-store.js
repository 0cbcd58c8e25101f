function parseSurveyRow({ titleJson, questionsJson, ...columns }) {
  return { ...columns, title: JSON.parse(titleJson), questions: JSON.parse(questionsJson) };
}

export function insertSurvey({ database, clock }, { id, title, questions, openUntil }) {
  database.run(
    `INSERT INTO surveys (id, titleJson, questionsJson, publishedAt, openUntil)
     VALUES (?, ?, ?, ?, ?)`,
    id,
    JSON.stringify(title),
    JSON.stringify(questions),
    clock.now(),
    openUntil
  );
}

export function setSurveyOpenUntil({ database }, surveyId, openUntil) {
  database.run("UPDATE surveys SET openUntil = ? WHERE id = ?", openUntil, surveyId);
}

export function findSurvey({ database }, surveyId) {
  const row = database.get("SELECT * FROM surveys WHERE id = ?", surveyId);
  return row && parseSurveyRow(row);
}

/** Returns every survey with its `responseCount`, newest first. */
export function listSurveys({ database }) {
  const rows = database.all(
    `SELECT *, (SELECT count(*) FROM survey_responses WHERE surveyId = surveys.id) AS responseCount
     FROM surveys ORDER BY rowid DESC`
  );
  return rows.map(parseSurveyRow);
}

/** Returns the open surveys that a rider has not answered, the first to close first. */
export function listPendingSurveys({ database, clock }, userId) {
  const rows = database.all(
    `SELECT * FROM surveys WHERE openUntil > ? AND NOT EXISTS
       (SELECT 1 FROM survey_responses WHERE userId = ? AND surveyId = surveys.id)
     ORDER BY openUntil`,
    clock.now(),
    userId
  );
  return rows.map(parseSurveyRow);
}

export function hasSurveyResponse({ database }, { surveyId, userId }) {
  const row = database.get(
    "SELECT 1 FROM survey_responses WHERE userId = ? AND surveyId = ?",
    userId,
    surveyId
  );
  return row !== undefined;
}

export function insertSurveyResponse({ database }, { answers, ...columns }) {
  database.run(
    `INSERT INTO survey_responses (surveyId, userId, rideId, answersJson, submittedAt)
     VALUES (@surveyId, @userId, @rideId, @answersJson, @submittedAt)`,
    { ...columns, answersJson: JSON.stringify(answers) }
  );
}

/**
 * Yields { submittedAt, mode, lineId, answers } for each response, oldest first. `mode` and
 * `lineId` are those of the ride that the response names, or null.
 */
export function* iterateSurveyResponses({ database }, surveyId) {
  const statement = database.connection.prepare(
    `SELECT submittedAt, mode, lineId, answersJson
     FROM survey_responses LEFT JOIN rides ON rides.id = rideId
     WHERE surveyId = ? ORDER BY submittedAt`
  );
  for (const { answersJson, ...columns } of statement.iterate(surveyId)) {
    yield { ...columns, answers: JSON.parse(answersJson) };
  }
}

export function eraseUserSurveyResponses({ database }, userId) {
  database.run("DELETE FROM survey_responses WHERE userId = ?", userId);
}
