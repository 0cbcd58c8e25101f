import assert from "node:assert/strict";
import { after, test } from "node:test";

import fc from "fast-check";

import { ROUTES } from "../support/api-examples.js";
import { createApiHarness, isRefusal } from "../support/api-harness.js";
import { applyMutation, listMutationArbitraries } from "../support/request-mutations.js";

const SEED = Number(process.env.KAVLI_FUZZ_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.KAVLI_FUZZ_RUNS_PER_FIELD ?? 8);

const { backend, logLines, createRequest, sendRequest, hashDatabase } = await createApiHarness();

after(() => backend.close());

/** Signs the mutated fields again, so that they reach the code behind the signature check. */
function mutateRequest(request, mutation) {
  const { path } = mutation;
  const mutatedRequest = applyMutation(request, mutation);
  const isSignedField =
    path[0] === "body" && !["body", "events", "0", "signature"].includes(path.at(-1));
  if (!request.signBody || !isSignedField) return mutatedRequest;
  return { ...mutatedRequest, body: request.signBody(mutatedRequest.body) };
}

function assertHandledResponse({ status, body }) {
  assert.ok(status < 500, `Status ${status}. Log:\n${logLines.slice(-2).join("")}`);
  if (status >= 400) {
    assert.match(body.error.code, /^[a-z_]+$/);
    assert.ok(body.error.message);
  }
}

for (const route of ROUTES) {
  test(`${route} handles malformed input, and a refusal changes no data`, async () => {
    let request = await createRequest(route);
    let databaseHash = hashDatabase();
    const arbitraries = listMutationArbitraries(request);

    const property = fc.asyncProperty(fc.oneof(...arbitraries), async (mutation) => {
      const response = await sendRequest(mutateRequest(request, mutation));
      assertHandledResponse(response);
      if (hashDatabase() === databaseHash) return;

      // A wrong sign-in code is the only refusal that is stored: it counts toward the lockout.
      const isWrite = !route.startsWith("GET ") && !isRefusal(response);
      assert.ok(isWrite || response.body.error?.code === "wrong_code", "The database changed");
      request = await createRequest(route);
      databaseHash = hashDatabase();
    });

    const numRuns = RUNS_PER_FIELD * arbitraries.length;
    await fc.assert(property, { seed: SEED + ROUTES.indexOf(route), numRuns, unbiased: true });
  });
}
