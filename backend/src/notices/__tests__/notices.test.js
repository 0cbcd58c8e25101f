import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";

import { DAY_MS } from "@kavli/rules/time";

import { createTestBackend } from "../../../../test/support/test-backend.js";
import { withdrawNotices } from "../notice-store.js";
import { broadcastNotice, createNotice } from "../notices.js";
import { SAMPLE_NOTICE } from "./sample-notice.js";

const backend = await createTestBackend({ importNetwork() {} });
let recipient;
let otherRider;

const listNotices = async ({ api }) => (await api.get("/notices")).body.notices;
const listKinds = async (rider) => (await listNotices(rider)).map(({ kind }) => kind);

function notifyRecipient(kind = "billing") {
  createNotice(backend.context, { ...SAMPLE_NOTICE, userId: recipient.user.id, kind });
}

beforeEach(async () => {
  await backend.advanceClockBy(1);
  recipient = await backend.createRider({ card: null });
  otherRider = await backend.createRider({ card: null });
});
after(() => backend.close());

test("notices are listed newest first, for their rider only", async () => {
  notifyRecipient("billing");
  notifyRecipient("reply");
  assert.deepEqual(await listKinds(recipient), ["reply", "billing"]);
  assert.deepEqual(await listKinds(otherRider), []);
});

test("a notice is listed although its push is switched off", async () => {
  await recipient.api.patch("/me/settings", { notifications: { billing: false } });
  notifyRecipient();
  const [{ id, createdAt, ...content }] = await listNotices(recipient);
  assert.deepEqual(content, SAMPLE_NOTICE);
});

test("dismissing a notice is idempotent", async () => {
  notifyRecipient();
  const [{ id }] = await listNotices(recipient);
  await recipient.api.delete(`/notices/${id}`);
  assert.equal((await recipient.api.delete(`/notices/${id}`)).status, 204);
  assert.deepEqual(await listKinds(recipient), []);
});

test("dismissing another rider's notice is a 404", async () => {
  notifyRecipient();
  const [{ id }] = await listNotices(recipient);
  assert.equal((await otherRider.api.delete(`/notices/${id}`)).status, 404);
});

test("withdrawing one kind leaves the others", async () => {
  notifyRecipient("card");
  notifyRecipient("reply");
  withdrawNotices(backend.context, { userId: recipient.user.id, kind: "card" });
  assert.deepEqual(await listKinds(recipient), ["reply"]);
});

test("each rider dismisses a broadcast separately", async () => {
  broadcastNotice(backend.context, SAMPLE_NOTICE);
  const [{ id }] = await listNotices(recipient);
  await recipient.api.delete(`/notices/${id}`);
  assert.deepEqual([await listKinds(recipient), await listKinds(otherRider)], [[], ["billing"]]);
});

test("a rider does not see a broadcast from before they signed up", async () => {
  broadcastNotice(backend.context, SAMPLE_NOTICE);
  await backend.advanceClockBy(1);
  assert.deepEqual(await listKinds(await backend.createRider({ card: null })), []);
});

test("a notice is deleted after 30 days", async () => {
  notifyRecipient("billing");
  await backend.advanceClockBy(DAY_MS);
  notifyRecipient("reply");
  await backend.advanceClockBy(29 * DAY_MS);
  assert.deepEqual(await listKinds(recipient), ["reply"]);
});
