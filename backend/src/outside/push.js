import { Expo } from "expo-server-sdk";
import { Pool } from "undici";

const REQUEST_TIMEOUT_MS = 10_000;
const BAD_REQUEST_STATUS = 400;

/** Returns a client for the Expo push service at the origin `url`. */
export function createPushAdapter({ url, accessToken }) {
  // The SDK has no URL option. A Pool sends every request to its own origin.
  const httpAgent = new Pool(new URL(url).origin, {
    headersTimeout: REQUEST_TIMEOUT_MS,
    bodyTimeout: REQUEST_TIMEOUT_MS
  });
  const expo = new Expo({ accessToken, httpAgent });

  /** Resolves to one ticket for each of up to 100 `messages`. Rejects if the service fails. */
  async function sendMessages(messages) {
    try {
      return await expo.sendPushNotificationsAsync(messages);
    } catch (error) {
      if (error.statusCode !== BAD_REQUEST_STATUS) throw error;
      if (messages.length === 1) return [{ status: "error", details: { error: error.code } }];
      // One token of another Expo project fails its whole request, so bisect to isolate it.
      const middleIndex = Math.floor(messages.length / 2);
      const firstTickets = await sendMessages(messages.slice(0, middleIndex));
      return [...firstTickets, ...(await sendMessages(messages.slice(middleIndex)))];
    }
  }

  return {
    sendMessages,
    /** Resolves to a map from ticket id to receipt, without the receipts that are not ready. */
    getReceipts: (ticketIds) => expo.getPushNotificationReceiptsAsync(ticketIds)
  };
}
