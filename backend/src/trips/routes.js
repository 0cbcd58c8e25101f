import { serializeRide } from "@kavli/rules/ride-json";
import { applyAutoClose } from "@kavli/rules/ride-lifecycle";
import * as z from "zod";

import { findPeriod, listPeriods } from "../billing/period-store.js";
import { getPeriodSummary } from "../billing/period-summary.js";
import { ApiError, NOT_FOUND } from "../core/errors.js";
import { parseRequest } from "../core/request.js";
import { listPeriodRides } from "../rides/ride-store.js";

const PERIODS_PER_PAGE = 2;

const tripsQuerySchema = z.object({
  period: z.string().max(100).optional(),
  before: z.iso.date().optional()
});

function requireOwnPeriod(context, userId, periodId) {
  const period = findPeriod(context, periodId);
  if (period?.userId !== userId) throw new ApiError(NOT_FOUND);
  return period;
}

/** Returns the rides of `period` in API form, newest first. */
function serializePeriodRides(context, period) {
  const now = context.clock.now();
  return listPeriodRides(context, period)
    .map((ride) => serializeRide(applyAutoClose(ride, now)))
    .reverse();
}

/** Returns { periods, nextBefore }. `nextBefore` is the `before` of the next page, or null. */
function getPeriodPage(context, userId, { period: periodId, before }) {
  if (periodId) return { periods: [requireOwnPeriod(context, userId, periodId)], nextBefore: null };
  const rows = listPeriods(context, userId, { before, limit: PERIODS_PER_PAGE + 1 });
  const periods = rows.slice(0, PERIODS_PER_PAGE);
  return { periods, nextBefore: rows.length > periods.length ? periods.at(-1).start : null };
}

export function registerTripRoutes({ app, context, requireRider }) {
  app.get("/trips", requireRider, (request, response) => {
    const query = parseRequest(tripsQuerySchema, request.query);
    const { periods, nextBefore } = getPeriodPage(context, request.rider.userId, query);
    response.json({
      periods: periods.map((period) => ({
        ...getPeriodSummary(context, period).period,
        rides: serializePeriodRides(context, period)
      })),
      nextBefore
    });
  });

  app.get("/periods/:id", requireRider, (request, response) => {
    const period = requireOwnPeriod(context, request.rider.userId, request.params.id);
    const rides = serializePeriodRides(context, period);
    response.json({ ...getPeriodSummary(context, period), rides });
  });
}
