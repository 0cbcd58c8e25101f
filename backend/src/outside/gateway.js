import { SECOND_MS } from "@kavli/rules/time";
import { Pool } from "undici";
import * as z from "zod";

const CONNECT_TIMEOUT_MS = 3 * SECOND_MS;
const RESPONSE_TIMEOUT_MS = 12 * SECOND_MS;

const idSchema = z.string().min(1).max(200);

const newSessionSchema = z.object({ id: idSchema, url: z.url({ protocol: /^https?$/ }) });

const sessionResultSchema = z.discriminatedUnion("state", [
  z.object({ state: z.enum(["pending", "failed"]) }),
  z.object({
    state: z.literal("succeeded"),
    card: z.object({
      token: idSchema,
      brand: z.string().min(1).max(40),
      last4: z.string().regex(/^\d{4}$/),
      cardType: z.enum(["debit", "credit"]),
      expiry: z.string().regex(/^(0[1-9]|1[0-2])\/\d{2}$/)
    })
  })
]);

const transactionSchema = z.object({
  id: idSchema,
  amountAgorot: z.int(),
  state: z.enum(["succeeded", "failed"]),
  reason: z.string().nullish()
});

const transactionListSchema = z
  .object({ transactions: z.array(transactionSchema) })
  .transform(({ transactions }) => transactions);

/** The gateway gave no valid response. The request may or may not have taken effect. */
export class GatewayError extends Error {}

/** Returns a client for the contract in docs/gateway.md. It never retries a request. */
export function createGatewayAdapter({ url, apiKey }) {
  const { origin, pathname } = new URL(url);
  const basePath = pathname === "/" ? "" : pathname;
  const pool = new Pool(origin, {
    connectTimeout: CONNECT_TIMEOUT_MS,
    headersTimeout: RESPONSE_TIMEOUT_MS,
    bodyTimeout: RESPONSE_TIMEOUT_MS
  });
  const headers = { Authorization: `Bearer ${apiKey}`, "Content-Type": "application/json" };

  async function sendRequest(method, path, responseSchema, body) {
    try {
      const options = { method, path: basePath + path, headers, body: JSON.stringify(body) };
      const response = await pool.request(options);
      const text = await response.body.text();
      if (response.statusCode !== 200) throw new Error(`HTTP status ${response.statusCode}`);
      return responseSchema.parse(JSON.parse(text));
    } catch (error) {
      // The message of a SyntaxError quotes the response body, which may hold a card token.
      const cause = error instanceof SyntaxError ? "invalid JSON" : error.message;
      throw new GatewayError(`Gateway request failed: ${cause}`);
    }
  }

  const getRefundsPath = (transactionId) => `/charges/${encodeURIComponent(transactionId)}/refunds`;

  return {
    createCardSession: ({ returnUrl, language }) =>
      sendRequest("POST", "/sessions", newSessionSchema, { returnUrl, language }),
    getCardSession: (id) =>
      sendRequest("GET", `/sessions/${encodeURIComponent(id)}`, sessionResultSchema),
    createCharge: ({ key, token, amountAgorot }) =>
      sendRequest("POST", "/charges", transactionSchema, { key, token, amountAgorot }),
    listCharges: (key) =>
      sendRequest("GET", `/charges?key=${encodeURIComponent(key)}`, transactionListSchema),
    createRefund: ({ transactionId, amountAgorot }) =>
      sendRequest("POST", getRefundsPath(transactionId), transactionSchema, { amountAgorot }),
    listRefunds: (transactionId) =>
      sendRequest("GET", getRefundsPath(transactionId), transactionListSchema)
  };
}
