import { formatIsoTimestamp, MINUTE_MS } from "@kavli/rules/time";
import * as z from "zod";

import { advanceClock } from "../server/advance-clock.js";
import { createApiClient } from "../server/api-client.js";
import { CONNECTION_STATES } from "../server/connection-switch.js";
import { timestampSchema } from "../server/timestamp-schema.js";
import { sendError } from "./local-guard.js";

// The clock runs, so a time that has only just passed counts as the present.
const PAST_TOLERANCE_MS = MINUTE_MS;

const clockSchema = z.object({ now: timestampSchema });
const connectionSchema = z.object({ state: z.enum(CONNECTION_STATES) });

export function registerControlRoutes(app, { stack, connection, inspectorKey }) {
  const { clock } = stack;
  const inspectorApi = createApiClient(stack.url, inspectorKey);
  let lastAdvance = Promise.resolve();

  app.post("/clock", async (request, response) => {
    const { now: targetTime } = clockSchema.parse(request.body ?? {});
    if (targetTime < clock.now() - PAST_TOLERANCE_MS) {
      const message = `The clock only moves forward, and it is ${formatIsoTimestamp(clock.now())}`;
      return sendError(response, 400, "time_in_past", message);
    }
    // Requests take turns, so that none moves the clock while another's job is running.
    const advance = () => advanceClock(stack, targetTime);
    lastAdvance = lastAdvance.then(advance, advance);
    await lastAdvance;
    response.json({ now: formatIsoTimestamp(clock.now()) });
  });

  app.post("/connection", (request, response) => {
    connection.setState(connectionSchema.parse(request.body ?? {}).state);
    response.json({ state: connection.getState() });
  });

  app.post("/inspections", async (request, response) => {
    const { status, body } = await inspectorApi.post("/inspections", request.body);
    response.status(status).json(body);
  });
}
