import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";

import { DAY_MS, MINUTE_MS } from "@kavli/rules/time";

import { signIn } from "../../../../dev/server/api-client.js";
import { readDatabaseBytes } from "../../../../test/support/database-bytes.js";
import { createTestBackend } from "../../../../test/support/test-backend.js";
import { MAX_RIDER_REQUESTS_PER_MINUTE } from "../rate-limits.js";
import { createRiderGuard } from "../rider-guard.js";

const backend = await createTestBackend({ importNetwork() {} });
let rider;

const getStatus = async ({ api }) => (await api.get("/me")).status;

beforeEach(async () => {
  rider = await backend.createRider({ card: null });
});
after(() => backend.close());

for (const authorization of ["", "Bearer", "Bearer unknown", "Basic dGVzdA=="]) {
  test(`refuses the Authorization header ${JSON.stringify(authorization)}`, async () => {
    const { status, body } = await backend.api.get("/me", { Authorization: authorization });
    assert.deepEqual([status, body.error.code], [401, "unauthorized"]);
  });
}

test("the database does not hold the token", () => {
  assert.equal(readDatabaseBytes(backend).includes(rider.token), false);
});

test("sign-out revokes only the token of that phone", async () => {
  const otherSession = await signIn(backend, rider.phone);
  await rider.api.post("/auth/sign-out");
  assert.deepEqual([await getStatus(rider), await getStatus(otherSession)], [401, 200]);
});

test("a token expires after 180 days without use", async () => {
  await backend.advanceClockBy(180 * DAY_MS + 1);
  assert.equal(await getStatus(rider), 401);
});

test("using a token extends it by 180 days", async () => {
  await backend.advanceClockBy(179 * DAY_MS);
  await getStatus(rider);
  await backend.advanceClockBy(180 * DAY_MS);
  assert.equal(await getStatus(rider), 200);
});

test("a request within a day of the recorded use writes nothing", async () => {
  const countChanges = () => backend.context.database.get("SELECT total_changes() AS count").count;
  await backend.advanceClockBy(DAY_MS - 1);
  const changeCount = countChanges();
  await getStatus(rider);
  assert.equal(countChanges(), changeCount);
});

test("the request limit refuses one rider until the minute ends", async () => {
  const otherRider = await backend.createRider({ card: null });
  const requireRider = createRiderGuard(backend.context);
  const callGuard = ({ token }) =>
    requireRider({ headers: { authorization: `Bearer ${token}` } }, {}, () => {});
  for (let count = 0; count < MAX_RIDER_REQUESTS_PER_MINUTE; count += 1) callGuard(rider);

  assert.throws(() => callGuard(rider), { status: 429, details: { retryAfterSeconds: 60 } });
  assert.doesNotThrow(() => callGuard(otherRider));
  await backend.advanceClockBy(MINUTE_MS);
  assert.doesNotThrow(() => callGuard(rider));
});
