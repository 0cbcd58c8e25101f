import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { afterEach, beforeEach, describe, test } from "node:test";

import Papa from "papaparse";

import { createRidingRider } from "../../../../test/support/ride-requests.js";
import { createTestBackend } from "../../../../test/support/test-backend.js";
import { insertUser } from "../../account/user-store.js";
import { insertSurveyResponse } from "../survey-store.js";
import {
  listSurveys,
  postAnswers,
  SURVEY,
  VALID_ANSWERS
} from "../../../../test/support/survey-fixture.js";

const [CHOICE_QUESTION, RATING_QUESTION] = SURVEY.questions;

describe("the surveys commands", () => {
  let backend;
  let rider;
  let csvPath;

  beforeEach(async () => {
    backend = await createTestBackend();
    rider = await createRidingRider(backend);
    csvPath = path.join(backend.dataDirectory, "answers.csv");
  });
  afterEach(() => backend.close());

  function publishSurvey(overrides) {
    const filePath = path.join(backend.dataDirectory, "survey.json");
    fs.writeFileSync(filePath, JSON.stringify({ ...SURVEY, ...overrides }));
    return backend.runOffice("surveys", "publish", filePath);
  }

  async function exportRows() {
    await backend.runOffice("surveys", "export", SURVEY.id, csvPath);
    const csv = fs.readFileSync(csvPath, "utf8");
    return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
  }

  const listNotices = async () => (await rider.api.get("/notices")).body.notices;

  test("publish notifies riders, with a link to the survey", async () => {
    await publishSurvey();
    const [{ kind, body, link }] = await listNotices();
    assert.deepEqual([kind, body, link], ["survey", SURVEY.title, `/surveys/${SURVEY.id}`]);
  });

  test("publishing a file twice is refused and notifies once", async () => {
    await publishSurvey();
    await assert.rejects(publishSurvey(), /already published/);
    assert.equal((await listNotices()).length, 1);
  });

  for (const [name, overrides, expectedMessage] of [
    ["a missing language", { title: { ...SURVEY.title, ar: undefined } }, /title\.ar/],
    ["a line break", { title: { ...SURVEY.title, en: "A\nB" } }, /title\.en: .*line break/],
    ["a past date", { openUntil: "2027-01-09" }, /openUntil: 2027-01-09 is in the past/],
    ["a day-first date", { openUntil: "01/02/2027" }, /openUntil: .*YYYY-MM-DD/],
    ["no options", { questions: [{ ...CHOICE_QUESTION, options: [] }] }, /questions\[0]\.options/],
    ["a repeated question id", { questions: [RATING_QUESTION, RATING_QUESTION] }, /unique/]
  ]) {
    test(`a file with ${name} is refused by field and changes nothing`, async () => {
      await assert.rejects(publishSurvey(overrides), expectedMessage);
      assert.deepEqual([await listSurveys(rider), await listNotices()], [[], []]);
    });
  }

  test("a survey is open until 23:59 in Israel on its last day", async () => {
    await publishSurvey({ openUntil: "2027-01-10" });
    await backend.advanceClockTo("2027-01-10T21:58:59Z");
    assert.equal((await listSurveys(rider)).length, 1);
    await backend.advanceClockTo("2027-01-10T21:59:00Z");
    assert.equal((await listSurveys(rider)).length, 0);
  });

  test("a closed survey refuses responses", async () => {
    await publishSurvey();
    await backend.runOffice("surveys", "close", SURVEY.id);
    const { status, body } = await postAnswers(rider);
    assert.deepEqual([status, body.error.code], [409, "survey_closed"]);
  });

  test("list counts the responses", async () => {
    await publishSurvey({ openUntil: "2027-02-01" });
    await postAnswers(rider);
    assert.match(await backend.runOffice("surveys", "list"), /open +2027-02-01 23:59:00 +1 /);
  });

  test("export writes the answers and the ride's line, and nothing about the rider", async () => {
    await publishSurvey();
    const ride = await rider.startRide("bus8Km");
    await postAnswers(rider, { suggestion: 'קו לרמב"ם,\nגם בלילה' }, { rideId: ride.id });
    assert.deepEqual(await exportRows(), [
      {
        submittedOn: "2027-01-10",
        rideMode: "bus",
        rideLineId: ride.lineId,
        frequency: "כמעט כל יום",
        punctuality: "4",
        suggestion: 'קו לרמב"ם,\nגם בלילה'
      }
    ]);
  });

  test("export starts the file with a UTF-8 byte order mark", async () => {
    await publishSurvey();
    await exportRows();
    assert.equal(fs.readFileSync(csvPath).toString("hex", 0, 3), "efbbbf");
  });

  test("export escapes answers that a spreadsheet would evaluate", async () => {
    await publishSurvey();
    const formulas = ["=1+1", "+1", "-1", "@SUM(A1)", "=1+1\nsecond line"];
    for (const suggestion of formulas) {
      await postAnswers(await backend.createRider({ card: null }), { suggestion });
    }
    assert.deepEqual(
      (await exportRows()).map(({ suggestion }) => suggestion),
      formulas.map((formula) => `'${formula}`)
    );
  });

  test("export writes every row of a survey that takes several writes", async () => {
    await publishSurvey();
    const { context } = backend;
    const response = { surveyId: SURVEY.id, rideId: null, answers: VALID_ANSWERS, submittedAt: 0 };
    context.database.transaction(() => {
      for (let index = 0; index < 2000; index += 1) {
        const user = insertUser(context, { phone: `+97253000${1000 + index}`, language: "he" });
        insertSurveyResponse(context, { ...response, userId: user.id });
      }
    });
    assert.equal((await exportRows()).length, 2000);
  });

  test("export does not overwrite a file", async () => {
    await publishSurvey();
    fs.writeFileSync(csvPath, "earlier export");
    await assert.rejects(exportRows(), /already exists/);
    assert.equal(fs.readFileSync(csvPath, "utf8"), "earlier export");
  });
});
