import * as z from "zod";

import { ApiError } from "../core/errors.js";
import { getRequestLanguage, parseRequest } from "../core/request.js";
import { UNKNOWN_STOP } from "./errors.js";
import { addLegFares } from "./journey-fares.js";
import { serializeJourney } from "./journey-json.js";
import { createLivePlanner } from "./live-planner.js";
import { createPlanLimiter } from "./plan-limiter.js";

const positionSchema = z
  .string()
  .regex(/^\s*-?\d+(\.\d+)?\s*,\s*-?\d+(\.\d+)?\s*$/)
  .transform((text) => text.split(",").map(Number))
  .pipe(z.tuple([z.number().min(-90).max(90), z.number().min(-180).max(180)]))
  .transform(([lat, lon]) => ({ lat, lon }));

const stopIdSchema = z
  .string()
  .trim()
  .regex(/^[^,]{1,64}$/);

const timestampSchema = z
  .string()
  // An unescaped "+" before the UTC offset arrives as a space.
  .transform((text) => text.trim().replace(" ", "+"))
  .pipe(
    z.union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })])
  )
  .transform((text) => Date.parse(text))
  .pipe(z.number().min(Date.UTC(2000, 0)).max(Date.UTC(2100, 0)));

const endpointSchema = z.union([positionSchema, stopIdSchema]);
const endpointsSchema = z.object({ from: endpointSchema, to: endpointSchema });

const planQuerySchema = z.discriminatedUnion("mode", [
  endpointsSchema.extend({ mode: z.literal("now") }),
  endpointsSchema.extend({ mode: z.enum(["depart", "arrive"]), time: timestampSchema })
]);

/** `endpoint` is a stop id or a { lat, lon } position. */
function resolveEndpoint({ network }, endpoint) {
  if (typeof endpoint !== "string") return { ...endpoint, isStop: false };
  const stop = network.getStop(endpoint);
  if (!stop) throw new ApiError(UNKNOWN_STOP);
  return { ...stop, isStop: true };
}

export function registerPlannerRoutes({ app, context, requireRider }) {
  const planLiveJourneys = createLivePlanner(context);
  const runPlan = createPlanLimiter();

  app.get("/plan", requireRider, async (request, response) => {
    const query = parseRequest(planQuerySchema, { mode: "now", ...request.query });
    const { userId } = request.rider;
    const journeys = await runPlan(userId, () =>
      planLiveJourneys({
        from: resolveEndpoint(context, query.from),
        to: resolveEndpoint(context, query.to),
        timestamp: query.time ?? context.clock.now(),
        isArriveBy: query.mode === "arrive"
      })
    );
    const language = getRequestLanguage(request);
    response.json({
      journeys: journeys
        .map(({ legs }) => addLegFares(context, userId, legs))
        .map((legs) => serializeJourney(legs, language))
    });
  });
}
