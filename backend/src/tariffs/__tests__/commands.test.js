import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { INITIAL_TARIFF } from "@kavli/rules/initial-pricing";

import { getSampleTrip } from "../../../../dev/network/sample-trips.js";
import { startTestBackend } from "../../../../test/support/test-backend.js";

/** Publishes the initial tariff with a new `startsOn`, and with `agorot` in its first band. */
function publishTariff(backend, startsOn, agorot) {
  const bands = INITIAL_TARIFF.bands.with(0, { ...INITIAL_TARIFF.bands[0], agorot });
  const filePath = path.join(backend.dataDirectory, "tariff.json");
  fs.writeFileSync(filePath, JSON.stringify({ ...INITIAL_TARIFF, startsOn, bands }));
  return backend.runOffice("tariffs", "publish", filePath);
}

async function getFareAt(backend, isoTime) {
  await backend.advanceClockTo(isoTime);
  const { api } = await backend.createRider();
  const { validatorCode, toStopId } = getSampleTrip(backend.context, "bus8Km");
  const { body } = await api.post("/rides", { id: randomUUID(), validatorCode, toStopId });
  return body.ride.fareAgorot;
}

test("a tariff applies from midnight in Israel on its start date", async (t) => {
  const backend = await startTestBackend(t);
  await publishTariff(backend, "2027-01-11", 900);
  assert.equal(await getFareAt(backend, "2027-01-10T23:59:59+02:00"), 800);
  assert.equal(await getFareAt(backend, "2027-01-11T00:00:00+02:00"), 900);
});

test("a second tariff with the same start replaces the first", async (t) => {
  const backend = await startTestBackend(t);
  await publishTariff(backend, "2027-01-11", 900);
  assert.match(await publishTariff(backend, "2027-01-11", 950), /^Replaced/);
  assert.equal(await getFareAt(backend, "2027-01-11T08:00:00Z"), 950);
});

test("refuses a tariff that starts today", async (t) => {
  const backend = await startTestBackend(t);
  await assert.rejects(publishTariff(backend, "2027-01-10", 900), /startsOn: .* not after today/);
});

test("a bad file names the field and publishes nothing", async (t) => {
  const backend = await startTestBackend(t);
  await assert.rejects(publishTariff(backend, "2027-01-11", 8.5), /bands\[0\]\.agorot/);
  assert.deepEqual(backend.context.getPricing().tariffs, [INITIAL_TARIFF]);
});

test("a withdrawn tariff never applies", async (t) => {
  const backend = await startTestBackend(t);
  await publishTariff(backend, "2027-01-11", 900);
  await publishTariff(backend, "2027-02-01", 950);
  await backend.runOffice("tariffs", "withdraw", "2027-01-11");
  assert.equal(await getFareAt(backend, "2027-01-11T08:00:00Z"), 800);
});

test("refuses to withdraw a tariff that has started", async (t) => {
  const backend = await startTestBackend(t);
  await publishTariff(backend, "2027-01-11", 900);
  await backend.advanceClockTo("2027-01-11T00:00:00+02:00");
  await assert.rejects(backend.runOffice("tariffs", "withdraw", "2027-01-11"), /No future tariff/);
});

test("with a future tariff", async (t) => {
  const backend = await startTestBackend(t);
  await publishTariff(backend, "2027-02-01", 900);

  await t.test("list marks the one in force", async () => {
    assert.match(
      await backend.runOffice("tariffs", "list"),
      /2025-04-25 +in force\n2027-02-01 +future/
    );
  });

  await t.test("show prints the prices on the given date", async () => {
    assert.match(
      await backend.runOffice("tariffs", "show", "2027-03-01"),
      /^15 +₪9\.00 +₪11\.50$/m
    );
  });

  await t.test("show --json prints today's tariff in the form that publish reads", async () => {
    assert.deepEqual(
      JSON.parse(await backend.runOffice("tariffs", "show", "--json")),
      INITIAL_TARIFF
    );
  });
});
