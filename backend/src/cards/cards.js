/** The rules for adding, choosing, removing and deactivating cards. Call each inside a transaction. */
import { getOutstandingBalance } from "../billing/balance.js";
import { hasFailedCharges, rescheduleFailedCharges } from "../billing/charge-store.js";
import { ApiError } from "../core/errors.js";
import { notifyCardDeactivated, notifyCardReplaced, withdrawCardNotices } from "./card-notices.js";
import {
  findCard,
  getCardStatus,
  listCards,
  markCardRemoved,
  setCardStatus,
  setDefaultCard,
  upsertCard
} from "./card-store.js";
import { CARD_NOT_ACTIVE, REPLACEMENT_CARD_REQUIRED } from "./errors.js";

/** Makes the active card `cardId` the default, and retries the rider's failed charges on it. */
function switchDefaultCard(context, userId, cardId) {
  setDefaultCard(context, userId, cardId);
  rescheduleFailedCharges(context, userId, context.clock.now());
  withdrawCardNotices(context, userId);
}

/** Returns the rider's newest active card other than `card`, or undefined. */
function findReplacementCard(context, card) {
  return listCards(context, card.userId).findLast(
    ({ id, status }) => id !== card.id && status === "active"
  );
}

/** Stores `gatewayCard`. It becomes the default unless the rider has a default card that works. */
export function addCard(context, userId, gatewayCard) {
  const hasWorkingCard =
    getCardStatus(context, userId) === "active" && !hasFailedCharges(context, userId);
  const cardId = upsertCard(context, userId, gatewayCard);
  if (!hasWorkingCard) switchDefaultCard(context, userId, cardId);
}

export function chooseDefaultCard(context, card) {
  if (card.status !== "active") throw new ApiError(CARD_NOT_ACTIVE);
  if (!card.isDefault) switchDefaultCard(context, card.userId, card.id);
}

export function removeCard(context, card) {
  const { id, userId, isDefault } = card;
  const replacementCard = findReplacementCard(context, card);
  if (isDefault && replacementCard) {
    switchDefaultCard(context, userId, replacementCard.id);
  } else if (isDefault) {
    const { balanceAgorot } = getOutstandingBalance(context, userId);
    if (balanceAgorot > 0) throw new ApiError(REPLACEMENT_CARD_REQUIRED, { balanceAgorot });
    const inactiveCard = listCards(context, userId).findLast((otherCard) => otherCard.id !== id);
    if (inactiveCard) setDefaultCard(context, userId, inactiveCard.id);
  }
  markCardRemoved(context, id);
}

/** Sets an active card to `status`, "declined" or "expired". Another active card takes over. */
export function deactivateCard(context, cardId, status) {
  const card = findCard(context, cardId);
  if (card?.status !== "active") return;
  setCardStatus(context, cardId, status);
  if (!card.isDefault) return;
  const replacementCard = findReplacementCard(context, card);
  if (replacementCard) {
    switchDefaultCard(context, card.userId, replacementCard.id);
    notifyCardReplaced(context, replacementCard, status);
  } else {
    rescheduleFailedCharges(context, card.userId, null);
    notifyCardDeactivated(context, card, status);
  }
}
