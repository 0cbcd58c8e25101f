import assert from "node:assert/strict";
import test, { after } from "node:test";

import { findDefaultCard } from "../../../backend/src/cards/card-store.js";
import { createTestBackend } from "../../../test/support/test-backend.js";

const backend = await createTestBackend();
after(() => backend.close());

async function createCardToken(card) {
  const { user } = await backend.createRider({ card });
  return findDefaultCard(backend.context, user.id).gatewayToken;
}

const workingToken = await createCardToken("debit");
const decliningToken = await createCardToken("declining");

const getAdapter = () => backend.context.adapters.gateway;
const createCharge = (key, token = workingToken) =>
  getAdapter().createCharge({ key, token, amountAgorot: 800 });

test("a repeated key replays a successful charge, also after a restart", async () => {
  const charge = await createCharge("repeated");
  await backend.restart();
  assert.deepEqual(await createCharge("repeated"), charge);
});

test("two simultaneous requests with one key both charge", async () => {
  // Holds the first request until the second has arrived.
  const releaseCallbacks = [];
  backend.fakes.gateway.setFaultSelector(
    () =>
      new Promise((resolve) => {
        releaseCallbacks.push(resolve);
        if (releaseCallbacks.length === 2) for (const release of releaseCallbacks) release();
      })
  );
  await Promise.all([createCharge("simultaneous"), createCharge("simultaneous")]);
  backend.fakes.gateway.setFaultSelector(null);
  assert.equal((await getAdapter().listCharges("simultaneous")).length, 2);
});

test("a decline does not use up its key", async () => {
  assert.equal((await createCharge("declined", decliningToken)).state, "failed");
  assert.equal((await createCharge("declined")).state, "succeeded");
});

test("a key of 26 characters is refused", async () => {
  await assert.rejects(createCharge("k".repeat(26)), /HTTP status 400/);
});

test("a resent refund pays again, up to the amount of its charge", async () => {
  const refund = { transactionId: (await createCharge("refunded")).id, amountAgorot: 400 };
  for (const expectedState of ["succeeded", "succeeded", "failed"]) {
    assert.equal((await getAdapter().createRefund(refund)).state, expectedState);
  }
});
