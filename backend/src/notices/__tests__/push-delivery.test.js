import assert from "node:assert/strict";
import { afterEach, beforeEach, test } from "node:test";

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@kavli/rules/time";

import { createTestBackend } from "../../../../test/support/test-backend.js";
import { insertUser } from "../../account/user-store.js";
import { createDevice } from "../../auth/device-store.js";
import { createLogger } from "../../core/logger.js";
import { broadcastNotice, createNotice } from "../notices.js";
import { savePushToken } from "../push-token-store.js";
import { SAMPLE_NOTICE } from "./sample-notice.js";

const pushToken = "ExponentPushToken[rider]";
let backend;
let rider;

const listRecipients = () => backend.fakes.push.messages.map(({ to }) => to);
const countRows = (table) =>
  backend.context.database.get(`SELECT count(*) AS count FROM ${table}`).count;

function queueNotice(overrides) {
  createNotice(backend.context, { ...SAMPLE_NOTICE, userId: rider.user.id, ...overrides });
}

async function deliverNotice(overrides) {
  queueNotice(overrides);
  await backend.advanceClockBy(0);
}

/** Inserts `count` riders, whose push tokens are "ExponentPushToken[<index>]". */
function insertRiders(count) {
  const { context } = backend;
  context.database.transaction(() => {
    for (let index = 0; index < count; index += 1) {
      const user = insertUser(context, { phone: `+97258${1e6 + index}`, language: "en" });
      const { device } = createDevice(context, user.id);
      savePushToken(context, { deviceId: device.id, token: `ExponentPushToken[${index}]` });
    }
  });
}

beforeEach(async () => {
  backend = await createTestBackend({ logger: createLogger("silent"), importNetwork() {} });
  rider = await backend.createRider({ card: null });
  await rider.api.post("/devices", { pushToken });
});
afterEach(() => backend.close());

test("a push is in the rider's language and carries the link", async () => {
  await rider.api.patch("/me/settings", { language: "he" });
  await deliverNotice();
  const [{ title, body, data }] = backend.fakes.push.messages;
  assert.deepEqual(
    [title, body, data.link],
    [SAMPLE_NOTICE.title.he, SAMPLE_NOTICE.body.he, "/trips"]
  );
});

test("a long body is cut to fit a push", async () => {
  await deliverNotice({ body: { en: "🚌".repeat(2000) } });
  assert.match(backend.fakes.push.messages[0].body, /^(🚌){299}…$/u);
});

test("a malformed push token is refused", async () => {
  assert.equal((await rider.api.post("/devices", { pushToken: "token" })).status, 400);
});

test("only the kinds that the rider left on are pushed", async () => {
  await rider.api.patch("/me/settings", { notifications: { billing: false } });
  broadcastNotice(backend.context, SAMPLE_NOTICE);
  queueNotice();
  await deliverNotice({ kind: "card" });
  assert.deepEqual(
    backend.fakes.push.messages.map(({ data }) => data.kind),
    ["card"]
  );
});

test("registering a token again keeps its queued push", async () => {
  queueNotice();
  await rider.api.post("/devices", { pushToken });
  await backend.advanceClockBy(0);
  assert.deepEqual(listRecipients(), [pushToken]);
});

test("a token that another rider registers gets nothing of the first rider", async () => {
  queueNotice();
  const nextRider = await backend.createRider({ card: null });
  await nextRider.api.post("/devices", { pushToken });
  await deliverNotice();
  assert.deepEqual(listRecipients(), []);
});

test("sign-out removes the push token", async () => {
  await rider.api.post("/auth/sign-out");
  await deliverNotice();
  assert.deepEqual(listRecipients(), []);
});

test("a queued push survives a restart and is sent once", async () => {
  queueNotice();
  await backend.restart();
  await backend.advanceClockBy(HOUR_MS);
  assert.deepEqual(listRecipients(), [pushToken]);
  assert.equal(countRows("push_queue"), 0);
});

test("DeviceNotRegistered in a ticket drops the token", async () => {
  backend.fakes.push.faults.ticket.set(pushToken, "DeviceNotRegistered");
  await deliverNotice();
  assert.equal(countRows("push_tokens"), 0);
});

test("DeviceNotRegistered in a receipt drops the token after 15 minutes", async () => {
  backend.fakes.push.faults.receipt.set(pushToken, "DeviceNotRegistered");
  queueNotice();
  await backend.advanceClockBy(15 * MINUTE_MS - 1);
  assert.equal(countRows("push_tokens"), 1);
  await backend.advanceClockBy(1);
  assert.equal(countRows("push_tokens"), 0);
});

test("a push is sent again after MessageRateExceeded", async () => {
  backend.fakes.push.faults.ticket.set(pushToken, "MessageRateExceeded");
  await deliverNotice();
  backend.fakes.push.faults.ticket.clear();
  await backend.advanceClockBy(30 * SECOND_MS);
  assert.deepEqual(listRecipients(), [pushToken]);
});

test("the retry delay doubles during an outage", async () => {
  backend.fakes.push.faults.status = 503;
  await deliverNotice();
  const delaysMs = [];
  while (delaysMs.length < 3) {
    delaysMs.push(
      backend.context.database.get("SELECT * FROM queue_backoffs").retryAt - backend.clock.now()
    );
    await backend.advanceClockBy(delaysMs.at(-1));
  }
  assert.deepEqual(delaysMs, [30 * SECOND_MS, MINUTE_MS, 2 * MINUTE_MS]);
});

test("a push survives a two-day outage", async () => {
  backend.fakes.push.faults.status = 503;
  queueNotice();
  await backend.advanceClockBy(2 * DAY_MS);
  backend.fakes.push.faults.status = null;
  await backend.advanceClockBy(HOUR_MS);
  assert.deepEqual(listRecipients(), [pushToken]);
});

test("a broadcast reaches each token once across batches", async () => {
  insertRiders(250);
  broadcastNotice(backend.context, SAMPLE_NOTICE);
  await backend.advanceClockBy(0);
  assert.deepEqual([listRecipients().length, new Set(listRecipients()).size], [251, 251]);
});

test("a personal notice is sent before an earlier broadcast", async () => {
  broadcastNotice(backend.context, { ...SAMPLE_NOTICE, kind: "survey" });
  await deliverNotice({ kind: "card" });
  assert.deepEqual(
    backend.fakes.push.messages.map(({ data }) => data.kind),
    ["card", "survey"]
  );
});

test("a token that fails its whole request does not block the others", async () => {
  insertRiders(10);
  backend.fakes.push.faults.request.set("ExponentPushToken[4]", "PUSH_TOO_MANY_EXPERIENCE_IDS");
  broadcastNotice(backend.context, SAMPLE_NOTICE);
  await backend.advanceClockBy(0);
  assert.equal(listRecipients().length, 10);
});
