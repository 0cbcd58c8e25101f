import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import { after, before, test } from "node:test";

import { formatInspectionCode, getInspectionSlot } from "@kavli/rules/inspection-code";
import { deserializeRide } from "@kavli/rules/ride-json";

import { createInspector } from "../../../backend/src/inspections/inspector-store.js";
import { createTestBackend } from "../../../test/support/test-backend.js";
import { getSampleTrip } from "../../network/sample-trips.js";
import { createApiClient } from "../../server/api-client.js";
import { createConnectionSwitch } from "../../server/connection-switch.js";
import { startHttpServer } from "../../server/http-server.js";
import { createDeskApp } from "../desk-app.js";

let backend;
let apiServer;
let deskServer;
let desk;

before(async () => {
  backend = await createTestBackend();
  const connection = createConnectionSwitch(backend.handleRequest);
  const seed = { inspectorKey: createInspector(backend.context, "Desk").key, transactionCount: 0 };
  apiServer = await startHttpServer(connection.handleRequest);
  deskServer = await startHttpServer(createDeskApp({ stack: backend, connection, seed }));
  desk = createApiClient(deskServer.url);
});

after(() => Promise.all([deskServer.close(), apiServer.close(), backend.close()]));

async function startRide(card) {
  const { api } = await backend.createRider({ card });
  const { validatorCode, toStopId } = getSampleTrip(backend.context, "bus8Km");
  const { body } = await api.post("/rides", { id: randomUUID(), validatorCode, toStopId });
  return deserializeRide(body.ride);
}

async function setConnection(testContext, state) {
  await desk.post("/connection", { state });
  testContext.after(() => desk.post("/connection", { state: "online" }));
}

test("lists an SMS with its recipient in E.164", async () => {
  await backend.api.post("/auth/otp", { phone: "050-123-4567" });
  const { messages } = (await desk.get("/sms")).body;
  assert.equal(messages.at(-1).to, "+972501234567");
  assert.match(messages.at(-1).text, /\d{6}/);
});

test("filters stickers by mode", async () => {
  const { stickers } = (await desk.get("/stickers?mode=lightrail")).body;
  assert.ok(stickers.length > 1);
  for (const { code, qr, mode, enabled, lineId } of stickers) {
    assert.deepEqual([qr, mode, enabled, lineId], [`kavli://v/${code}`, "lightrail", false, null]);
  }
});

test("lists every mode when mode is empty", async () => {
  const { stickers } = (await desk.get("/stickers?mode=")).body;
  assert.equal(new Set(stickers.map(({ mode }) => mode)).size, 6);
});

test("searches stickers by line number and stop name", async () => {
  const { validatorCode } = getSampleTrip(backend.context, "bus8Km");
  const { stickers } = (await desk.get("/stickers?q=18+arlozorov")).body;
  assert.ok(stickers.some(({ code }) => code === validatorCode));
  assert.ok(stickers.every(({ lineNumber }) => lineNumber.includes("18")));
});

test("inspects a ticket while the app is offline", async (t) => {
  const code = formatInspectionCode(
    await startRide("credit"),
    getInspectionSlot(backend.clock.now())
  );
  await setConnection(t, "offline");
  assert.equal((await desk.post("/inspections", { code })).body.reason, "valid");
});

test("resets the app's connections while offline", async (t) => {
  await setConnection(t, "offline");
  await assert.rejects(fetch(`${apiServer.url}/health`), TypeError);
});

test("never answers the app while hanging", async (t) => {
  await setConnection(t, "hanging");
  const request = fetch(`${apiServer.url}/health`, { signal: AbortSignal.timeout(200) });
  await assert.rejects(request, { name: "TimeoutError" });
});

test("answers a clock move after the jobs on the way have run", async () => {
  await startRide("debit");
  await desk.post("/clock", { now: "2027-01-11T00:00:00+02:00" });
  const { transactions } = (await desk.get("/gateway/ledger")).body;
  assert.deepEqual(transactions, [{ kind: "charge", amountAgorot: 800, state: "succeeded" }]);
});

test("refuses to move the clock back", async () => {
  const timeBefore = backend.clock.now();
  const { body } = await desk.post("/clock", { now: "2027-01-01T00:00:00Z" });
  assert.equal(body.error.code, "time_in_past");
  assert.equal(backend.clock.now(), timeBefore);
});

test("names the field of an invalid request", async () => {
  const { status, body } = await desk.post("/clock", { now: "tomorrow" });
  assert.equal(status, 400);
  assert.match(body.error.message, /^now: Expected an ISO 8601 time/);
});

test("refuses a request from another origin", async () => {
  const { status } = await desk.get("/sms", { Origin: "http://localhost:1" });
  assert.equal(status, 403);
});

test("refuses a request for another host", async () => {
  const request = http.get(`${deskServer.url}/sms`, { headers: { Host: "kavli.example" } });
  const [response] = await once(request, "response");
  assert.equal(response.resume().statusCode, 403);
});
