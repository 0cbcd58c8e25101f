import assert from "node:assert/strict";
import { test } from "node:test";

import { startDevProcess } from "../../../test/support/dev-process.js";
import { createTemporaryDirectory } from "../../../test/support/run-script.js";
import { TEST_RIDERS } from "../test-riders.js";

async function listDeskEntries(desk) {
  const paths = ["/sms", "/push", "/mail", "/gateway/ledger"];
  const responses = await Promise.all(paths.map((path) => desk.get(path)));
  return responses.flatMap(({ body }) => body.messages ?? body.transactions);
}

test("the dev seed", async (t) => {
  const flags = ["--no-app", "--now", "2027-01-26T00:00:30+02:00"];
  const server = await startDevProcess(createTemporaryDirectory(t), flags);
  t.after(() => server.stop());

  await t.test("leaves the desk's lists empty", async () => {
    assert.deepEqual(await listDeskEntries(server.desk), []);
  });

  await t.test("causes no message or charge when later periods close", async () => {
    await server.desk.post("/clock", { now: "2027-04-01" });
    assert.deepEqual(await listDeskEntries(server.desk), []);
  });

  await t.test("gives the commuter a settled period that a pass made cheaper", async () => {
    const api = await server.signIn(TEST_RIDERS.commuter.phone);
    const period = (await api.get("/trips")).body.periods.find(({ end }) => end === "2027-01-25");
    assert.equal(period.state, "settled");
    assert.equal(period.chargedAgorot, period.optimalAgorot);
    assert.ok(period.optimalAgorot < period.payPerRideAgorot);
  });

  await t.test("approves the student's discount", async () => {
    const api = await server.signIn(TEST_RIDERS.student.phone);
    const { user } = (await api.get("/me")).body;
    assert.deepEqual([user.profile, user.profileStatus], ["student", "approved"]);
  });

  await t.test("leaves one rider with a declined card", async () => {
    const api = await server.signIn(TEST_RIDERS.declined.phone);
    assert.equal((await api.get("/cards")).body.cards[0].status, "declined");
  });

  await t.test("opens a survey", async () => {
    const api = await server.signIn(TEST_RIDERS.commuter.phone);
    assert.equal((await api.get("/surveys")).body.surveys.length, 1);
  });
});
