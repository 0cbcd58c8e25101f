import { listCardExpiries } from "./card-store.js";
import { deactivateCard } from "./cards.js";

const BATCH_SIZE = 50;

function expireCardBatch(context) {
  const now = context.clock.now();
  const cards = listCardExpiries(context, BATCH_SIZE).filter(({ expiresAt }) => expiresAt <= now);
  for (const { id } of cards) deactivateCard(context, id, "expired");
  return cards.length;
}

export const CARD_EXPIRY_JOB = {
  name: "card-expiry",
  getNextDueAt: (context) => listCardExpiries(context, 1)[0]?.expiresAt ?? null,
  async run(context) {
    while (!context.shutdownSignal.aborted) {
      const cardCount = await context.database.enqueueTransaction(() => expireCardBatch(context));
      if (cardCount === 0) return;
    }
  }
};
