import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";

import { DAY_MS } from "@kavli/rules/time";

import { createRidingRider } from "../../../../test/support/ride-requests.js";
import { createTestBackend } from "../../../../test/support/test-backend.js";

const backend = await createTestBackend();
let student;

const getUser = async () => (await student.api.get("/me")).body.user;
const saveChanges = (changes, headers) =>
  student.api.put("/me", { ...student.user, ...changes }, headers);

/** Returns the cells of the student's row in `profiles list`, or undefined. */
async function findListedRow() {
  const lines = (await backend.runOffice("profiles", "list")).split("\n");
  return lines.find((line) => line.includes(student.user.phone))?.split(/ {2,}/);
}

async function decideRequest(command, ...options) {
  const [requestId] = await findListedRow();
  return backend.runOffice("profiles", command, requestId, ...options);
}

async function getNextDayFare() {
  await backend.advanceClockBy(DAY_MS);
  return (await student.startRide("bus8Km")).fareAgorot;
}

beforeEach(async () => {
  student = await createRidingRider(backend, { profile: "student" });
});
after(() => backend.close());

test("a discount profile is pending and pays the regular fare", async () => {
  assert.equal(student.user.profileStatus, "pending");
  assert.equal(await getNextDayFare(), 800);
});

test("a rider cannot set their own verification status", async () => {
  await saveChanges({ profileStatus: "approved" });
  assert.equal((await getUser()).profileStatus, "pending");
});

test("an invalid ID is refused by field, in the rider's language", async () => {
  const { status, body } = await saveChanges(
    { nationalId: "123456789" },
    { "Accept-Language": "he" }
  );
  assert.deepEqual([status, body.error.field], [400, "nationalId"]);
  assert.match(body.error.message, /מספר זהות/);
});

test("choosing the regular profile withdraws the request", async () => {
  await saveChanges({ profile: "regular" });
  assert.equal((await getUser()).profileStatus, "none");
  assert.equal(await findListedRow(), undefined);
});

test("an approved student's next fare has the discount", async () => {
  await decideRequest("approve");
  assert.equal((await student.startRide("bus8Km")).fareAgorot, 536);
});

test("an approval does not discount a ride that started before it", async () => {
  const startEvent = student.signEvent("start");
  await backend.advanceClockBy(1);
  await decideRequest("approve");
  await student.syncEvents(startEvent);
  assert.equal((await student.getRide(startEvent.rideId)).fareAgorot, 800);
});

for (const changes of [{ nationalId: "000000018" }, { profile: "senior" }]) {
  test(`saving ${JSON.stringify(changes)} ends an approved discount`, async () => {
    await decideRequest("approve");
    await saveChanges(changes);
    assert.equal((await getUser()).profileStatus, "pending");
    assert.equal(await getNextDayFare(), 800);
  });
}

test("a new name or e-mail keeps an approved discount", async () => {
  await decideRequest("approve");
  await saveChanges({ lastName: "Renamed", email: "renamed@kavli.example" });
  assert.equal(await getNextDayFare(), 536);
});

for (const changes of [{ nationalId: "000000018" }, { profile: "senior" }, { lastName: "Other" }]) {
  test(`a listed request cannot be approved after ${JSON.stringify(changes)}`, async () => {
    const [requestId] = await findListedRow();
    await saveChanges(changes);
    await assert.rejects(backend.runOffice("profiles", "approve", requestId), /No pending request/);
    assert.equal((await getUser()).profileStatus, "pending");
  });
}

test("a new e-mail leaves a listed request valid", async () => {
  const listedRow = await findListedRow();
  await saveChanges({ email: "other@kavli.example" });
  assert.deepEqual(await findListedRow(), listedRow);
});

test("a request is decided once", async () => {
  const [requestId] = await findListedRow();
  await decideRequest("reject", "--reason", "Not enrolled");
  await assert.rejects(backend.runOffice("profiles", "approve", requestId), /already decided/);
});

test("the reason for a rejection reaches the profile, Home and the mail", async () => {
  await saveChanges({ email: "rejected@kavli.example" });
  await decideRequest("reject", "--reason", "Not in the student registry");
  await backend.advanceClockBy(0);
  const [notice] = (await student.api.get("/notices")).body.notices;
  const mail = backend.fakes.mail.messages.find(({ to }) => to === "rejected@kavli.example");
  for (const text of [(await getUser()).profileReason, notice.body.he, mail.text]) {
    assert.match(text, /Not in the student registry/);
  }
});

test("saving after a rejection applies again", async () => {
  await decideRequest("reject", "--reason", "Not enrolled yet");
  const { user } = (await saveChanges({})).body;
  assert.deepEqual([user.profileStatus, user.profileReason], ["pending", null]);
});

test("the list counts other accounts with a discount on the same ID", async () => {
  await saveChanges({ nationalId: "039337423" });
  await decideRequest("approve");
  student = await backend.createRider({ profile: "senior", nationalId: "039337423", card: null });
  assert.deepEqual((await findListedRow()).slice(2, 5), ["senior", "039337423", "1"]);
});

test("a decision is recorded in the audit log", async () => {
  await decideRequest("approve");
  const entry = backend.context.database.get("SELECT * FROM audit_log ORDER BY id DESC");
  assert.equal(entry.action, "profiles approve");
  assert.equal(JSON.parse(entry.detailsJson).userId, student.user.id);
});

test("a settings change keeps the settings that it does not name", async () => {
  await student.api.patch("/me/settings", { language: "ru", notifications: { survey: false } });
  await student.api.patch("/me/settings", { notifications: { email: false } });
  const { language, notifications } = await getUser();
  assert.equal(language, "ru");
  assert.deepEqual(notifications, { ...student.user.notifications, survey: false, email: false });
});
