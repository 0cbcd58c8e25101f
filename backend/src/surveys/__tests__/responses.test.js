import assert from "node:assert/strict";
import { after, before, beforeEach, describe, test } from "node:test";

import { createRidingRider } from "../../../../test/support/ride-requests.js";
import { createTestBackend } from "../../../../test/support/test-backend.js";
import {
  listSurveys,
  postAnswers,
  SURVEY,
  SURVEY_PATH
} from "../../../../test/support/survey-fixture.js";

describe("an open survey", () => {
  let backend;
  let rider;

  before(async () => {
    backend = await createTestBackend();
    await backend.runOffice("surveys", "publish", SURVEY_PATH);
  });
  beforeEach(async () => {
    rider = await backend.createRider({ card: null });
  });
  after(() => backend.close());

  test("is listed in the language of the request", async () => {
    const [{ title, questions }] = await listSurveys(rider, { "Accept-Language": "ru" });
    assert.equal(title, SURVEY.title.ru);
    assert.equal(questions[0].text, SURVEY.questions[0].text.ru);
    assert.deepEqual(questions[0].options, ["Почти каждый день", "Раз или два в неделю", "Реже"]);
  });

  test("leaves the list of the rider who answered it, and of no other", async () => {
    assert.equal((await postAnswers(rider)).status, 200);
    assert.deepEqual(await listSurveys(rider), []);
    assert.equal((await listSurveys(await backend.createRider({ card: null }))).length, 1);
  });

  test("takes one response from a rider", async () => {
    await postAnswers(rider);
    const { status, body } = await postAnswers(rider, { punctuality: 1 });
    assert.deepEqual([status, body.error.code], [409, "survey_already_answered"]);
  });

  test("takes a choice given as the option's text", async () => {
    const { body } = await postAnswers(rider, { frequency: "Less often" });
    assert.equal(body.response.answers.frequency, 2);
  });

  test("stores nothing for a blank optional answer", async () => {
    const { body } = await postAnswers(rider, { suggestion: " " });
    assert.deepEqual(body.response.answers, { frequency: 0, punctuality: 4 });
  });

  test("takes a response that omits an optional answer", async () => {
    assert.equal((await postAnswers(rider, { suggestion: undefined })).status, 200);
  });

  for (const [name, answers, expectedField] of [
    ["a missing required answer", { punctuality: undefined }, "answers.punctuality"],
    ["a rating of 0", { punctuality: 0 }, "answers.punctuality"],
    ["a rating of 6", { punctuality: 6 }, "answers.punctuality"],
    ["a fractional rating", { punctuality: 2.5 }, "answers.punctuality"],
    ["an index past the last option", { frequency: 3 }, "answers.frequency"],
    ["an unknown option", { frequency: "Never" }, "answers.frequency"],
    ["a text of 1001 characters", { suggestion: "a".repeat(1001) }, "answers.suggestion"],
    ["an unknown question", { age: 30 }, "answers"]
  ]) {
    test(`refuses ${name} and stays in the list`, async () => {
      const { status, body } = await postAnswers(rider, answers);
      assert.deepEqual([status, body.error.field], [400, expectedField]);
      assert.equal((await listSurveys(rider)).length, 1);
    });
  }

  test("refuses a response that names another rider's ride", async () => {
    const otherRider = await createRidingRider(backend);
    const { id: rideId } = await otherRider.startRide("bus8Km");
    assert.equal((await postAnswers(rider, {}, { rideId })).status, 404);
  });

  test("is the only survey that can be answered", async () => {
    assert.equal((await rider.api.post("/surveys/unknown/responses", { answers: {} })).status, 404);
  });
});
