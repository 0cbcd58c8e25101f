import { revokeToken } from "@/services/auth-api";
import { readRecord, writeRecord } from "@/state/record-storage";
import { clearSession, useSessionStore } from "@/state/session-store";

const PENDING_REVOCATIONS_KEY = "kavli.pending-revocations";

async function readPendingTokens() {
  return (await readRecord(PENDING_REVOCATIONS_KEY))?.tokens ?? [];
}

async function updatePendingTokens(update) {
  await writeRecord(PENDING_REVOCATIONS_KEY, { tokens: update(await readPendingTokens()) });
}

/** Revokes the tokens of earlier sign-outs on the server. Never rejects. */
export async function revokePendingTokens() {
  try {
    for (const token of await readPendingTokens()) {
      await revokeToken(token);
      await updatePendingTokens((tokens) => tokens.filter((pending) => pending !== token));
    }
  } catch {
    // The remaining tokens are retried at launch, on foreground and when the network returns.
  }
}

/** Ends the session at once, also offline. Its token is revoked when the server is reachable. */
export async function signOut() {
  const { token } = useSessionStore.getState();
  try {
    await updatePendingTokens((tokens) => [...tokens, token]);
  } catch {
    await revokeToken(token);
  }
  await clearSession();
  revokePendingTokens();
}
