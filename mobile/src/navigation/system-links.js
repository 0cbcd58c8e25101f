/** The path that the hosted card page opens when it is done. */
export const CARD_RETURN_PATH = "card-return";

/**
 * Filters the links that the system hands to the router. Android delivers the card page's return
 * link to the router as well as to expo-web-browser, and it must not navigate away from Add card.
 */
export function redirectSystemPath({ path, initial }) {
  if (!path.split("?")[0].endsWith(`/${CARD_RETURN_PATH}`)) return path;
  return initial ? "/" : null;
}
