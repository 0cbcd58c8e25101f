import assert from "node:assert/strict";
import { test } from "node:test";

import { createPlanLimiter } from "../plan-limiter.js";

const BUSY_ERROR = { status: 503, code: "planner_busy" };

const returnJourneys = () => ["journey"];

/** Returns a limiter in which each of `userIds` has 8 plans that never finish. */
function createOccupiedLimiter(userIds) {
  const runPlan = createPlanLimiter();
  for (const userId of userIds) {
    for (let planCount = 0; planCount < 8; planCount += 1)
      runPlan(userId, () => new Promise(() => {}));
  }
  return runPlan;
}

test("a rider's ninth pending plan is refused", async () => {
  const runPlan = createOccupiedLimiter(["a"]);
  await assert.rejects(runPlan("a", returnJourneys), BUSY_ERROR);
});

test("a rider at the limit does not block another rider", async () => {
  const runPlan = createOccupiedLimiter(["a"]);
  assert.deepEqual(await runPlan("b", returnJourneys), ["journey"]);
});

test("the server's 33rd pending plan is refused", async () => {
  const runPlan = createOccupiedLimiter(["a", "b", "c", "d"]);
  await assert.rejects(runPlan("e", returnJourneys), BUSY_ERROR);
});

test("failed plans do not count toward the limit", async () => {
  const runPlan = createPlanLimiter();
  const failPlan = () => runPlan("a", () => Promise.reject(new Error("The worker exited")));
  await Promise.allSettled(Array.from({ length: 8 }, failPlan));
  assert.deepEqual(await runPlan("a", returnJourneys), ["journey"]);
});
