import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";

import { getSampleTrip } from "../../../../dev/network/sample-trips.js";
import { createTestBackend } from "../../../../test/support/test-backend.js";

const RIDE_IDS = { bus8Km: randomUUID(), rail80Km: randomUUID() };

let backend;
let rider;

before(async () => {
  backend = await createTestBackend();
  rider = await backend.createRider({ card: "debit", phone: "0501234567" });
  for (const [tripName, id] of Object.entries(RIDE_IDS)) {
    const { validatorCode, toStopId } = getSampleTrip(backend.context, tripName);
    await rider.api.post("/rides", { id, validatorCode, toStopId });
    await backend.advanceClockTo("2027-02-01T08:00:00Z");
  }
});

after(() => backend.close());

const showRider = (...words) => backend.runOffice("riders", "show", ...words);

test("shows the rides of the latest period by default", async () => {
  const text = await showRider(rider.user.id);
  assert.match(text, new RegExp(`${RIDE_IDS.rail80Km} .* active +₪30\\.50`));
  assert.ok(!text.includes(RIDE_IDS.bus8Km));
});

test("shows the rides and charges of the period that contains --period", async () => {
  const text = await showRider(rider.user.id, "--period", "2027-01-10");
  assert.match(text, /2027-01-10 10:00:00 +completed +₪8\.00 .* Arlozorov Terminal/);
  assert.match(text, /2027-01-10 23:59:00 +daily +₪8\.00 +succeeded/);
});

test("finds the rider by any form of the phone number", async () => {
  const expected = await showRider(rider.user.id);
  for (const words of [["050-123-4567"], ["+972", "50", "1234567"], ["٠٥٠١٢٣٤٥٦٧"]]) {
    assert.equal(await showRider(...words), expected);
  }
});

test("omits the national ID", async () => {
  assert.ok(!(await showRider(rider.user.id)).includes(rider.user.nationalId));
});

test("records the lookup in the audit log", async () => {
  await showRider("0501234567");
  const log = await backend.runOffice("audit", "--action", "riders", "--limit", "1");
  assert.match(log, new RegExp(`riders show +{"userId":"${rider.user.id}"}\n$`));
});

test("refuses an unknown rider", async () => {
  await assert.rejects(showRider("0509999999"), /No rider has the phone number or id/);
});
