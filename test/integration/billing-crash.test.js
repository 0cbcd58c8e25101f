/** KAVLI_CRASH_RUN_COUNT sets the number of runs, and KAVLI_CRASH_SEED the seed of their plans. */
import assert from "node:assert/strict";
import test from "node:test";

import { DAY_MS } from "@kavli/rules/time";
import fc from "fast-check";

import { voidRide } from "../../backend/src/rides/ride-disputes.js";
import { createBilledRider, PERIOD_CLOSE_TIME } from "../support/billed-rider.js";
import { startCrashableServer } from "../support/crashable-server.js";
import { startTestBackend } from "../support/test-backend.js";

const RUN_COUNT = Number(process.env.KAVLI_CRASH_RUN_COUNT ?? 3);
const SEED = Number(process.env.KAVLI_CRASH_SEED ?? 25);

const PHASES = [
  { name: "charging", timestamp: Date.parse("2027-01-24T23:59+02:00") },
  { name: "settling", timestamp: Date.parse(PERIOD_CLOSE_TIME) },
  { name: "refunding", timestamp: Date.parse(PERIOD_CLOSE_TIME) + DAY_MS }
];

// Once its disputed ride is voided, each rider owes a 15 km day pass and one 30 km fare.
const EXPECTED_AGOROT = 1750 + 1450;

const crashPlanArbitrary = fc.record({
  killPoint: fc.oneof(
    fc.record({ writeCount: fc.integer({ min: 1, max: 24 }) }),
    fc.record({
      requestCount: fc.integer({ min: 1, max: 3 }),
      fault: fc.constantFrom("dropRequest", "dropResponse")
    })
  ),
  faults: fc.array(
    fc.option(fc.constantFrom("dropResponse", "dropRequest", "outage"), { freq: 2 }),
    {
      minLength: 20,
      maxLength: 20
    }
  )
});

/** Gives six riders rides from the 22nd to the 24th. Returns each rider's ride to be disputed. */
async function seedScenario(backend) {
  const riders = [];
  for (const card of ["debit", "debit", "declining", "credit", "credit", "credit"]) {
    const rider = await createBilledRider(backend, { card });
    if (card === "declining") await rider.addCard("credit");
    riders.push(rider);
  }

  async function takeRides(isoTime, tripName) {
    await backend.advanceClockTo(isoTime);
    return Promise.all(riders.map((rider) => rider.takeRide(undefined, tripName)));
  }

  const disputedRides = await takeRides("2027-01-22T08:00+02:00", "bus200Km");
  await takeRides("2027-01-23T08:00+02:00", "bus30Km");
  for (const hour of [10, 13, 16]) await takeRides(`2027-01-24T${hour}:00+02:00`, "bus8Km");
  return disputedRides;
}

/** Runs all phases and then every retry. Returns whether the kill came before its phase ended. */
async function runWithCrash(server, { crashPhase, killPoint, faults }, disputedRides) {
  const remainingFaults = [...faults];
  let requestsUntilKill = Infinity;
  let crashPhaseResult;
  server.gateway.setFaultSelector(async () => {
    requestsUntilKill -= 1;
    if (requestsUntilKill !== 0) return remainingFaults.shift();
    await server.killProcess();
    return killPoint.fault;
  });

  for (const phase of PHASES) {
    const { writeCount, requestCount = Infinity } = phase === crashPhase ? killPoint : {};
    requestsUntilKill = requestCount;
    server.setTime(phase.timestamp, writeCount);
    if (phase.name === "refunding") {
      const { context } = server;
      context.database.transaction(() => disputedRides.map((ride) => voidRide(context, ride)));
    }
    const result = await server.waitUntilIdle();
    if (phase !== crashPhase) continue;
    crashPhaseResult = result;
    requestsUntilKill = Infinity;
    await server.killProcess();
    await server.startProcess();
    await server.waitUntilIdle();
  }

  const lastRetryAt = PHASES.at(-1).timestamp + 10 * DAY_MS;
  while (server.getNextDueAt() < lastRetryAt) {
    server.setTime(server.context.clock.now() + DAY_MS);
    await server.waitUntilIdle();
  }
  return crashPhaseResult === "killed";
}

function assertLedgersEqual({ context, gateway }) {
  const describe = ({ id, amountAgorot, state }) => `${id} ${amountAgorot} ${state}`;
  const recordedTransactions = context.database.all(
    `SELECT charge_attempts.transactionId AS id, amountAgorot,
       iif(outcome = 'succeeded', status, 'failed') AS state
     FROM charge_attempts JOIN charges ON charges.id = chargeId WHERE outcome IS NOT 'unprocessed'`
  );
  assert.deepEqual(
    recordedTransactions.map(describe).sort(),
    gateway.listTransactions().map(describe).sort()
  );
}

function assertRiderPaidOptimal({ context: { database }, gateway }, { userId, periodId }) {
  const cards = database.all("SELECT gatewayToken FROM cards WHERE userId = ?", userId);
  const paidAgorot = gateway
    .listTransactions()
    .filter(({ state }) => state === "succeeded")
    .filter(({ token }) => cards.some(({ gatewayToken }) => gatewayToken === token))
    .reduce((sum, { kind, amountAgorot }) => sum + (kind === "refund" ? -1 : 1) * amountAgorot, 0);
  const period = database.get("SELECT state, settledAgorot FROM periods WHERE id = ?", periodId);
  assert.deepEqual(
    { ...period, paidAgorot },
    { state: "settled", settledAgorot: EXPECTED_AGOROT, paidAgorot: EXPECTED_AGOROT }
  );
}

test("riders pay exactly once across a SIGKILL", { concurrency: 6 }, async (testContext) => {
  const template = await startTestBackend(testContext);
  const disputedRides = await seedScenario(template);
  const plans = fc.sample(crashPlanArbitrary, { seed: SEED, numRuns: RUN_COUNT, unbiased: true });

  const runs = plans.map((plan, index) => {
    const crashPhase = PHASES[index % PHASES.length];
    const name = `run ${index}: killed while ${crashPhase.name} at ${JSON.stringify(plan.killPoint)}`;
    return testContext.test(name, async (runContext) => {
      const server = await startCrashableServer(template);
      runContext.after(() => server.close());
      const wasInterrupted = await runWithCrash(server, { ...plan, crashPhase }, disputedRides);
      if (!wasInterrupted) runContext.diagnostic("The kill came at the end of the phase");

      assertLedgersEqual(server);
      for (const ride of disputedRides) assertRiderPaidOptimal(server, ride);
      assert.doesNotMatch(server.readLog(), /"job":"(daily-run|settlement|collection)"/);
    });
  });
  await Promise.all(runs);
});
