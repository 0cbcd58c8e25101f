import assert from "node:assert/strict";
import test, { after } from "node:test";

import { createBilledRider, injectFaultOnce } from "../../../../test/support/billed-rider.js";
import { createTestBackend } from "../../../../test/support/test-backend.js";
import { isReturnUrlAllowed } from "../return-url.js";

const backend = await createTestBackend();
after(() => backend.close());

async function openSession(body = {}) {
  const rider = await createBilledRider(backend, { card: null });
  return { rider, session: (await rider.api.post("/cards/session", body)).body };
}

/** Submits the hosted page, and returns the URL that it redirects to. */
async function submitCardPage(session, card) {
  const body = new URLSearchParams({ card });
  const response = await fetch(session.url, { method: "POST", body, redirect: "manual" });
  return response.headers.get("Location");
}

test("the return page stores the card, and the API omits its token", async () => {
  const { rider, session } = await openSession();
  await fetch(await submitCardPage(session, "debit"));
  const [{ id, brandLast4, ...fields }] = await rider.listCards();
  assert.match(brandLast4, /^Mastercard \d{4}$/);
  assert.deepEqual(fields, {
    userId: rider.user.id,
    cardType: "debit",
    isDefault: true,
    status: "active",
    expiry: "12/30"
  });
});

test("without a returnUrl the session ends on a page in the rider's language", async () => {
  const { rider, session } = await openSession();
  await rider.api.patch("/me/settings", { language: "he" });
  const response = await fetch(await submitCardPage(session, "credit"));
  assert.equal(response.status, 200);
  assert.match(await response.text(), /<h1>הכרטיס נוסף<\/h1>/);
});

test("the return page redirects to the app without an opener policy", async () => {
  const { session } = await openSession({ returnUrl: "kavli://add-card" });
  const { headers } = await fetch(await submitCardPage(session, "credit"), { redirect: "manual" });
  assert.equal(headers.get("Location"), `kavli://add-card?session=${session.id}&state=succeeded`);
  assert.equal(headers.get("Cross-Origin-Opener-Policy"), null);
});

test("polling the session adds the card after a lost redirect", async () => {
  const { rider, session } = await openSession();
  await submitCardPage(session, "credit");
  assert.deepEqual((await rider.api.get(`/cards/session/${session.id}`)).body, {
    state: "succeeded"
  });
  assert.equal((await rider.listCards()).length, 1);
});

test("concurrent returns add one card", async () => {
  const { rider, session } = await openSession();
  const returnPageUrl = await submitCardPage(session, "credit");
  await Promise.all([fetch(returnPageUrl), rider.api.get(`/cards/session/${session.id}`)]);
  assert.equal((await rider.listCards()).length, 1);
});

test("reloading the return page does not restore a removed card", async () => {
  const { rider, session } = await openSession();
  const returnPageUrl = await submitCardPage(session, "credit");
  await fetch(returnPageUrl);
  await rider.api.delete(`/cards/${(await rider.listCards())[0].id}`);
  await fetch(returnPageUrl);
  assert.deepEqual(await rider.listCards(), []);
});

test("query parameters on the return page add no card", async () => {
  const { rider, session } = await openSession();
  await backend.api.get(`/cards/return/${session.id}?state=succeeded&token=abc`);
  assert.deepEqual(await rider.listCards(), []);
});

test("cancelling the hosted page fails the session", async () => {
  const { rider, session } = await openSession();
  await submitCardPage(session, "cancel");
  assert.equal((await rider.api.get(`/cards/session/${session.id}`)).body.state, "failed");
});

test("a gateway outage on return leaves the session to be polled", async () => {
  const { rider, session } = await openSession();
  injectFaultOnce(backend.fakes.gateway, "outage");
  const response = await fetch(await submitCardPage(session, "credit"));
  assert.match(await response.text(), /not confirmed yet/);
  assert.equal((await rider.api.get(`/cards/session/${session.id}`)).body.state, "succeeded");
});

test("a gateway outage refuses a new session with 503", async () => {
  const { rider } = await openSession();
  injectFaultOnce(backend.fakes.gateway, "outage");
  const { status, body } = await rider.api.post("/cards/session", {});
  assert.deepEqual([status, body.error.code], [503, "gateway_unavailable"]);
});

test("another rider's session is not found", async () => {
  const [first, second] = [await openSession(), await openSession()];
  assert.equal((await second.rider.api.get(`/cards/session/${first.session.id}`)).status, 404);
});

test("the eleventh session in an hour is refused", async () => {
  const { rider } = await openSession();
  const requests = Array.from({ length: 10 }, () => rider.api.post("/cards/session", {}));
  const statuses = (await Promise.all(requests)).map(({ status }) => status);
  assert.deepEqual(statuses.sort(), [...Array(9).fill(200), 429]);
});

test("a returnUrl on another host is refused", async () => {
  const { session } = await openSession({ returnUrl: "https://other.example/" });
  assert.equal(session.error.field, "returnUrl");
});

for (const [returnUrl, expected] of [
  ["kavli://add-card", true],
  ["exp://api.kavli.example:8081/--/add-card", true],
  ["http://localhost:8081/add-card", true],
  ["https://api.kavli.example.other.example/", false],
  ["https://api.kavli.example@other.example/", false],
  ["https://other.example\\@api.kavli.example/", false],
  ["javascript://api.kavli.example/%0Aalert(1)", false],
  ["//other.example", false]
]) {
  test(`isReturnUrlAllowed is ${expected} for ${returnUrl}`, () => {
    assert.equal(isReturnUrlAllowed(returnUrl, "https://api.kavli.example"), expected);
  });
}
