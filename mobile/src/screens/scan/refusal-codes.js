const CARD_REFUSAL_CODES = ["card_required", "card_declined", "card_expired"];

/** Returns whether adding a card resolves the ride refusal `code`. */
export function isCardRefusal(code) {
  return CARD_REFUSAL_CODES.includes(code);
}
