import assert from "node:assert/strict";
import { after, before, beforeEach, describe, test } from "node:test";

import { DAY_MS, HOUR_MS } from "@kavli/rules/time";

import { completeRide } from "../../../../test/support/feedback-requests.js";
import { createRidingRider } from "../../../../test/support/ride-requests.js";
import { createTestBackend } from "../../../../test/support/test-backend.js";

describe("feedback", () => {
  let backend;
  let rider;

  before(async () => {
    backend = await createTestBackend();
  });
  beforeEach(async () => {
    rider = await createRidingRider(backend);
  });
  after(() => backend.close());

  const postFeedback = (fields) =>
    rider.api.post("/feedback", { category: "app", text: "The map is slow", ...fields });
  const createFeedback = async (fields) => (await postFeedback(fields)).body.feedback;
  const listFeedback = async () => (await rider.api.get("/feedback")).body.feedback;

  test("a message needs no ride, and starts open", async () => {
    const { rideId, status, text, userId } = await createFeedback({ text: "  שלום\n" });
    assert.deepEqual([rideId, status, text, userId], [null, "open", "שלום", rider.user.id]);
  });

  test("a report on a driver names the ride and does not dispute it", async () => {
    const ride = await completeRide(rider, "bus8Km");
    const feedback = await createFeedback({ category: "driver", rideId: ride.id });
    assert.deepEqual([feedback.rideId, feedback.kind], [ride.id, "message"]);
    assert.equal((await rider.getRide(ride.id)).state, "completed");
  });

  test("another rider's ride is not found", async () => {
    const ride = await completeRide(await createRidingRider(backend), "bus8Km");
    assert.equal((await postFeedback({ category: "fare", rideId: ride.id })).status, 404);
  });

  test("a text of 1000 characters is accepted", async () => {
    assert.equal((await postFeedback({ text: "א".repeat(1000) })).status, 200);
  });

  for (const [name, field, value] of [
    ["a text of 1001 characters", "text", "a".repeat(1001)],
    ["a blank text", "text", " \n"],
    ["an unknown category", "category", "weather"],
    ["a malformed ride id", "rideId", "1 OR 1=1"]
  ]) {
    test(`${name} is refused by field name`, async () => {
      const { status, body } = await postFeedback({ [field]: value });
      assert.deepEqual([status, body.error.field], [400, field]);
    });
  }

  test("a retried submit makes one row", async () => {
    const [first, second] = await Promise.all([createFeedback(), createFeedback()]);
    assert.equal(second.id, first.id);
    assert.equal((await listFeedback()).length, 1);
  });

  test("the same text more than an hour later is a new message", async () => {
    await createFeedback();
    await backend.advanceClockBy(HOUR_MS + 1);
    await createFeedback();
    assert.equal((await listFeedback()).length, 2);
  });

  test("the list has only the rider's own messages, newest first", async () => {
    await createFeedback({ text: "First" });
    await createFeedback({ text: "Second" });
    const texts = (await listFeedback()).map(({ text }) => text);
    assert.deepEqual(texts, ["Second", "First"]);
  });

  test("the 21st message is refused until a day after the first", async () => {
    for (let index = 0; index < 20; index += 1) await createFeedback({ text: `Message ${index}` });
    const { status, headers } = await postFeedback();
    assert.deepEqual([status, headers.get("Retry-After")], [429, "86400"]);
    await backend.advanceClockBy(DAY_MS);
    assert.equal((await postFeedback()).status, 200);
  });

  test("an answer appears in the rider's list", async () => {
    const { id } = await createFeedback();
    await backend.runOffice("feedback", "answer", id, "We fixed it");
    const [{ status, answerText }] = await listFeedback();
    assert.deepEqual([status, answerText], ["answered", "We fixed it"]);
  });

  test("an answer becomes a notice that links to the list", async () => {
    const { id } = await createFeedback();
    await backend.runOffice("feedback", "answer", id, "We fixed it");
    const [{ kind, body, link }] = (await rider.api.get("/notices")).body.notices;
    assert.deepEqual([kind, body.en, link], ["reply", "We fixed it", "/feedback"]);
  });

  test("an answer is mailed in the rider's language, quoting the message", async () => {
    await rider.api.patch("/me/settings", { language: "he" });
    const { id } = await createFeedback({ text: "המפה איטית" });
    await backend.runOffice("feedback", "answer", id, "תיקנו את התקלה");
    await backend.advanceClockBy(0);
    const mail = backend.fakes.mail.messages.find(({ subject }) => subject === "ענינו לפנייה שלך");
    assert.match(mail.text, /תיקנו את התקלה[^]*המפה איטית/);
  });

  test("a second answer is refused", async () => {
    const { id } = await createFeedback();
    await backend.runOffice("feedback", "answer", id, "First answer");
    await assert.rejects(backend.runOffice("feedback", "answer", id, "Again"), /already answered/);
  });

  test("a message leaves the office's list once answered", async () => {
    const { id } = await createFeedback();
    assert.ok((await backend.runOffice("feedback", "list")).includes(id));
    await backend.runOffice("feedback", "answer", id, "Thank you");
    assert.ok(!(await backend.runOffice("feedback", "list")).includes(id));
  });

  test("the office prints no control character of a rider's text", async () => {
    const { id } = await createFeedback({ text: "Late\u001b[2J\nStatus: answered" });
    assert.match(await backend.runOffice("feedback", "show", id), /Late \[2J Status: answered/);
  });
});
