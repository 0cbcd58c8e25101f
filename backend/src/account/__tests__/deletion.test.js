import assert from "node:assert/strict";
import { afterEach, beforeEach, test } from "node:test";

import { MAX_NAME_LENGTH, NOTIFICATION_SETTINGS } from "@kavli/rules/profile";
import { MINUTE_MS } from "@kavli/rules/time";
import Sqlite from "better-sqlite3";

import { getSuccessBody, signIn } from "../../../../dev/server/api-client.js";
import { readDatabaseBytes } from "../../../../test/support/database-bytes.js";
import { completeRide, disputeRide } from "../../../../test/support/feedback-requests.js";
import { createRidingRider } from "../../../../test/support/ride-requests.js";
import { createTestBackend } from "../../../../test/support/test-backend.js";
import { decideProfileRequest } from "../profile-decisions.js";
import { saveProfile } from "../profile.js";
import { anonymizeUser, findUser, insertUser, updateUserSettings } from "../user-store.js";

const AFTER_SETTLEMENT = "2027-01-26T08:00:00Z";
const PUSH_TOKEN = "ExponentPushToken[deletion-test]";
const DETAILS = {
  phone: "+972537654321",
  firstName: "Testfirstname",
  lastName: "שםלבדיקה",
  nationalId: "039337423",
  email: "deleted@kavli.example"
};

let backend;
let rider;

function listStoredValues() {
  const bytes = readDatabaseBytes(backend);
  const values = [...Object.values(DETAILS), rider.device.key, PUSH_TOKEN];
  return values.filter((value) => bytes.includes(value));
}

function insertUsers(count) {
  const phones = Array.from(
    { length: count },
    (_, index) => `+97258${1e6 + ((index * 7919) % 1e6)}`
  );
  return phones.map((phone) => insertUser(backend.context, { phone, language: "he" }));
}

beforeEach(async () => {
  backend = await createTestBackend();
  rider = await createRidingRider(backend, { ...DETAILS, profile: "student" });
});
afterEach(() => backend.close());

test("deletion is refused during a ride", async () => {
  await rider.startRide();
  const { status, body } = await rider.api.delete("/me");
  assert.deepEqual([status, body.error.code], [409, "ride_active"]);
});

test("the refusal for an open period says what is owed and when it settles", async () => {
  await completeRide(rider);
  const { message, ...fields } = (await rider.api.delete("/me")).body.error;
  assert.deepEqual(fields, {
    code: "period_unsettled",
    balanceAgorot: 800,
    settlesOn: "2027-01-25"
  });
  assert.match(message, /₪8\.00.*25\.01\.2027/);
});

test("GET /me/deletion reports the refusal that DELETE /me gives", async () => {
  await completeRide(rider);
  const { refusal } = (await rider.api.get("/me/deletion")).body;
  assert.deepEqual(refusal, (await rider.api.delete("/me")).body.error);
});

test("deletion is refused while a closed period is unpaid", async () => {
  const debtor = await createRidingRider(backend, { card: "declining" });
  await completeRide(debtor);
  await backend.advanceClockTo(AFTER_SETTLEMENT);
  assert.match((await debtor.api.delete("/me")).body.error.message, /You owe .₪8\.00/);
});

async function disputeSettledRide() {
  const ride = await completeRide(rider);
  await backend.advanceClockTo(AFTER_SETTLEMENT);
  return disputeRide(rider, ride);
}

test("deletion is refused while a dispute is open", async () => {
  await disputeSettledRide();
  const { status, body } = await rider.api.delete("/me");
  assert.deepEqual([status, body.error.code], [409, "dispute_undecided"]);
});

test("a decided dispute does not prevent deletion", async () => {
  const { id } = await disputeSettledRide();
  await backend.runOffice("disputes", "reject", id, "--reason", "The fare is correct");
  assert.equal((await rider.api.delete("/me")).status, 204);
});

test("deletion signs out every phone of the rider", async () => {
  const otherSession = await signIn(backend, rider.phone);
  assert.equal((await rider.api.delete("/me")).status, 204);
  assert.equal((await otherSession.api.get("/me")).status, 401);
});

test("the number of a deleted account signs up as a new rider", async () => {
  await rider.api.delete("/me");
  const { isNewUser, user } = await signIn(backend, rider.phone);
  assert.equal(isNewUser, true);
  assert.notEqual(user.id, rider.user.id);
});

test("charges outlive the account", async () => {
  await completeRide(rider);
  await backend.advanceClockTo(AFTER_SETTLEMENT);
  getSuccessBody(await rider.api.delete("/me"));
  const charges = backend.context.database.all("SELECT userId, amountAgorot FROM charges");
  assert.deepEqual(charges, [{ userId: rider.user.id, amountAgorot: 800 }]);
});

test("no personal value remains in the database or its write-ahead log", async () => {
  const text = Object.values(DETAILS).join(" ");
  await completeRide(rider);
  getSuccessBody(await rider.api.post("/devices", { pushToken: PUSH_TOKEN }));
  getSuccessBody(await rider.api.post("/feedback", { category: "app", text }));
  await backend.advanceClockTo(AFTER_SETTLEMENT);
  const requestId = findUser(backend.context, rider.user.id).profileRequestId;
  decideProfileRequest(backend.context, { requestId, status: "rejected", reason: text });
  assert.equal(listStoredValues().length, 7);

  getSuccessBody(await rider.api.delete("/me"));
  assert.deepEqual(listStoredValues(), []);
});

test("erasure completes after a concurrent reader has finished", async () => {
  const reader = new Sqlite(backend.context.database.connection.name);
  reader.exec("BEGIN; SELECT count(*) FROM users");
  getSuccessBody(await rider.api.delete("/me"));
  assert.notDeepEqual(listStoredValues(), []);

  reader.close();
  await backend.advanceClockBy(MINUTE_MS);
  assert.deepEqual(listStoredValues(), []);
});

test("index page splits leave no copy of a deleted phone number", async () => {
  backend.context.database.transaction(() => {
    for (const { id } of insertUsers(5000)) anonymizeUser(backend.context, id);
  });
  getSuccessBody(await rider.api.delete("/me"));
  assert.equal(readDatabaseBytes(backend).includes("+97258"), false);
});

test("the largest valid details split no page of the users table", () => {
  const { context } = backend;
  const listPages = () =>
    context.database.all("SELECT pageno, ncell FROM dbstat('main') WHERE name = 'users'");
  const name = "語".repeat(MAX_NAME_LENGTH);
  const email = "@kavli.example".padStart(254, "a");
  const notifications = Object.fromEntries(NOTIFICATION_SETTINGS.map((key) => [key, false]));
  const users = insertUsers(20);
  const initialPages = listPages();

  for (const { id } of users) {
    saveProfile(context, id, {
      ...DETAILS,
      firstName: name,
      lastName: name,
      email,
      profile: "disabled"
    });
    updateUserSettings(context, id, { notifications });
  }
  assert.deepEqual(listPages(), initialPages);
});
