import { hash } from "node:crypto";

import { createLogger } from "../../backend/src/core/logger.js";
import { REQUEST_FACTORIES } from "./api-examples.js";
import { createRidingRider } from "./ride-requests.js";
import { SURVEY_PATH } from "./survey-fixture.js";
import { createTestBackend } from "./test-backend.js";

const HANG_TIMEOUT_MS = 30_000;

const formatText = (value) => (typeof value === "string" ? value : `${JSON.stringify(value)}`);

function formatUrlPath(pattern, { params, query = {} }) {
  const encodeParameter = (_match, name) =>
    encodeURIComponent(formatText(params[name]).toWellFormed());
  const queryEntries = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => [name, formatText(item)]));
  return `${pattern.replace(/:(\w+)/g, encodeParameter)}?${new URLSearchParams(queryEntries)}`;
}

/** POST /rides/sync responds with 200 and refuses each event separately. */
export function isRefusal({ status, body }) {
  return status >= 400 || (body.results?.every((result) => result.status === "refused") ?? false);
}

/** Starts a test backend with helpers for tests that run over every route in api-examples.js. */
export async function createApiHarness() {
  const logLines = [];
  const logger = createLogger("debug", { write: (line) => logLines.push(line) });
  const backend = await createTestBackend({ logger });
  await backend.runOffice("surveys", "publish", SURVEY_PATH);

  /** Returns a valid request for `route`, from a new rider. */
  async function createRequest(route) {
    const rider = await createRidingRider(backend);
    return {
      route,
      rider,
      token: rider.token,
      ...(await REQUEST_FACTORIES[route](rider, backend))
    };
  }

  async function sendRequest(request) {
    const { route, token, headers, body, rawBody = JSON.stringify(body) } = request;
    const [method, pattern] = route.split(" ");
    const response = await fetch(backend.url + formatUrlPath(pattern, request), {
      method,
      headers: {
        "Content-Type": "application/json",
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers
      },
      body: rawBody,
      redirect: "manual",
      signal: AbortSignal.timeout(HANG_TIMEOUT_MS)
    });
    const isJson = response.headers.get("Content-Type")?.includes("json");
    return { status: response.status, body: await (isJson ? response.json() : response.text()) };
  }

  const hashDatabase = () => hash("sha1", backend.context.database.connection.serialize());

  return { backend, logLines, createRequest, sendRequest, hashDatabase };
}
