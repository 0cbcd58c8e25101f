import assert from "node:assert/strict";
import fs from "node:fs";
import { after, test } from "node:test";

import { ROUTES } from "../support/api-examples.js";
import { createApiHarness, isRefusal } from "../support/api-harness.js";
import { getProjectPath } from "../support/run-script.js";

const PUBLIC_ROUTES = [
  "GET /health",
  "POST /auth/otp",
  "POST /auth/verify",
  "GET /cards/return/:id"
];

const { backend, logLines, createRequest, sendRequest, hashDatabase } = await createApiHarness();
const otherRider = await backend.createRider();

after(() => backend.close());

function listRegisteredRoutes() {
  const routes = backend.app.router.stack.map(({ route }) => route).filter(Boolean);
  return routes.flatMap(({ path, methods }) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`)
  );
}

/** Sends `request`, checks that it changed no data, and returns the response. */
async function sendRefusedRequest(request) {
  const databaseHash = hashDatabase();
  const response = await sendRequest(request);
  assert.ok(isRefusal(response), `Status ${response.status}`);
  assert.equal(hashDatabase(), databaseHash);
  return response;
}

function findSecretsInLog({ rider: { token, device, user }, token: requestToken }) {
  const { secretKey, sms, gateway, realtime } = backend.context.config;
  const signInCodes = backend.fakes.sms.messages.map(({ text }) => text.match(/\d{6}/)[0]);
  const secrets = [
    ...[token, requestToken, device.key, user.phone.slice(-9), user.nationalId, user.email],
    ...[secretKey, sms.password, gateway.apiKey, realtime.key, ...signInCodes]
  ];
  // A timestamp may contain the digits of a sign-in code by chance.
  const log = logLines.join("").replace(/"time":\d+/g, "");
  return secrets.filter((secret) => log.includes(secret));
}

test("api-examples.js has a request for every route of the router", () => {
  assert.deepEqual(ROUTES.toSorted(), listRegisteredRoutes().sort());
});

test("docs/api.md names every route of the router", () => {
  const contract = fs.readFileSync(getProjectPath("docs/api.md"), "utf8");
  assert.deepEqual(
    listRegisteredRoutes().filter((route) => !contract.includes(`\`${route}\``)),
    []
  );
});

for (const route of ROUTES) {
  test(route, async (t) => {
    const request = await createRequest(route);

    if (!PUBLIC_ROUTES.includes(route)) {
      await t.test("refuses a missing token", async () => {
        assert.equal((await sendRefusedRequest({ ...request, token: null })).status, 401);
      });
    }
    if (request.hasRiderId) {
      await t.test("refuses another rider's id", async () => {
        const { body } = await sendRefusedRequest({ ...request, token: otherRider.token });
        assert.match((body.results?.[0] ?? body).error.code, /^(not_found|invalid_signature)$/);
      });
    }
    if (request.body) {
      await t.test("refuses a body over 64 KB", async () => {
        const body = { ...request.body, padding: "x".repeat(64 * 1024) };
        assert.equal((await sendRefusedRequest({ ...request, body })).status, 413);
      });
    }
    await t.test("accepts the valid request", async () => {
      const response = await sendRequest(request);
      assert.ok(!isRefusal(response), JSON.stringify(response));
    });
    await t.test("logs no secret", () => assert.deepEqual(findSecretsInLog(request), []));
  });
}

test("POST /rides refuses the id of another rider's ride", async () => {
  const request = await createRequest("POST /rides");
  await sendRequest(request);
  assert.equal((await sendRefusedRequest({ ...request, token: otherRider.token })).status, 404);
});

test("POST /inspections refuses a rider's token", async () => {
  const request = await createRequest("POST /inspections");
  assert.equal((await sendRefusedRequest({ ...request, token: otherRider.token })).status, 401);
});

for (const [serviceName, route] of [
  ["realtime", "GET /plan"],
  ["gateway", "POST /cards/session"],
  ["sms", "POST /auth/otp"]
]) {
  test(`an outage of the ${serviceName} service is logged without a secret`, async () => {
    await backend.restart();
    const request = await createRequest(route);
    await backend.fakes[serviceName].close();
    logLines.length = 0;
    await sendRequest(request);
    assert.match(logLines.join(""), /"level":[45]0/);
    assert.deepEqual(findSecretsInLog(request), []);
  });
}
