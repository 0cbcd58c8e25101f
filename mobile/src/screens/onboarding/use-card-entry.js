import { useMutation } from "@tanstack/react-query";
import { createURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";

import { colors } from "@/design/tokens";
import { useRefreshCardData } from "@/hooks/use-cards";
import { CARD_RETURN_PATH } from "@/navigation/system-links";
import { createCardSession, fetchCardSessionState } from "@/services/cards-api";

const BROWSER_OPTIONS = {
  // Without this, iOS asks whether Kavli may use the gateway's site "to sign in".
  preferEphemeralSession: true,
  // Keeps the page open on Android while the rider fetches a 3-D Secure code from another app.
  showInRecents: true,
  toolbarColor: colors.background
};

async function runCardEntry() {
  const returnUrl = createURL(CARD_RETURN_PATH);
  const session = await createCardSession(returnUrl);
  await openAuthSessionAsync(session.url, returnUrl, BROWSER_OPTIONS);
  // The redirect is unsigned and can be lost, so only the server's state counts.
  return fetchCardSessionState(session.id);
}

/** Opens the hosted card page. The mutation's data is "succeeded", "failed" or "pending". */
export function useCardEntry() {
  return useMutation({ mutationFn: runCardEntry, onSuccess: useRefreshCardData() });
}
