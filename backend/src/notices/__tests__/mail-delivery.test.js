import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR_MS, MINUTE_MS } from "@kavli/rules/time";

import { startTestBackend } from "../../../../test/support/test-backend.js";
import { createLogger } from "../../core/logger.js";
import { getNextMailDueAt, queueMail } from "../mail-queue.js";
import { SAMPLE_NOTICE } from "./sample-notice.js";

const ADDRESS = "first@kavli.example";
const BACKEND_OPTIONS = { logger: createLogger("silent"), importNetwork() {} };

const listRecipients = ({ fakes }) => fakes.mail.messages.map(({ to }) => to);

/** Signs up a rider with `settings`, and queues one mail to them. */
async function queueRiderMail(
  backend,
  { email = ADDRESS, settings = {}, text = SAMPLE_NOTICE.body } = {}
) {
  const { api, user } = await backend.createRider({ card: null, email });
  await api.patch("/me/settings", settings);
  queueMail(backend.context, {
    userId: user.id,
    kind: "billing",
    subject: SAMPLE_NOTICE.title,
    text
  });
}

test("a mail is in the rider's language", async (testContext) => {
  const backend = await startTestBackend(testContext, BACKEND_OPTIONS);
  await queueRiderMail(backend, { settings: { language: "he" } });
  await backend.advanceClockBy(0);
  const [{ subject, text }] = backend.fakes.mail.messages;
  assert.deepEqual([subject, text.trim()], [SAMPLE_NOTICE.title.he, SAMPLE_NOTICE.body.he]);
});

test("markup in the text is escaped in the HTML part", async (testContext) => {
  const backend = await startTestBackend(testContext, BACKEND_OPTIONS);
  await queueRiderMail(backend, { text: { en: "<b>bold</b>" } });
  await backend.advanceClockBy(0);
  assert.match(backend.fakes.mail.messages[0].html, /&lt;b&gt;bold/);
});

test("a rider who switched e-mail off gets none", async (testContext) => {
  const backend = await startTestBackend(testContext, BACKEND_OPTIONS);
  await queueRiderMail(backend, { settings: { notifications: { email: false } } });
  await backend.advanceClockBy(0);
  assert.deepEqual(listRecipients(backend), []);
});

test("a mail survives an outage and a restart, and is sent once", async (testContext) => {
  const backend = await startTestBackend(testContext, BACKEND_OPTIONS);
  backend.fakes.mail.faults.status = 554;
  await queueRiderMail(backend);
  await backend.advanceClockBy(MINUTE_MS);
  assert.deepEqual(listRecipients(backend), []);
  await backend.restart();
  await backend.advanceClockBy(HOUR_MS);
  assert.deepEqual(listRecipients(backend), [ADDRESS]);
});

test("a mail deferred with 4xx is retried, and delays no other", async (testContext) => {
  const backend = await startTestBackend(testContext, BACKEND_OPTIONS);
  backend.fakes.mail.faults.recipient.set(ADDRESS, 451);
  await queueRiderMail(backend);
  await queueRiderMail(backend, { email: "second@kavli.example" });
  await backend.advanceClockBy(0);
  backend.fakes.mail.faults.recipient.clear();
  await backend.advanceClockBy(MINUTE_MS);
  assert.deepEqual(listRecipients(backend), ["second@kavli.example", ADDRESS]);
});

test("a mail rejected with 5xx leaves the queue", async (testContext) => {
  const backend = await startTestBackend(testContext, BACKEND_OPTIONS);
  backend.fakes.mail.faults.recipient.set(ADDRESS, 550);
  await queueRiderMail(backend);
  await backend.advanceClockBy(0);
  assert.equal(getNextMailDueAt(backend.context), null);
});
