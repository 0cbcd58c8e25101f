import {
  RIDE_STATE_BY_EVENT_TYPE,
  rideEventSchema,
  startRideRequestSchema,
  syncRequestSchema,
  updateRideRequestSchema
} from "@kavli/rules/ride-events";
import { serializeRide } from "@kavli/rules/ride-json";
import { applyAutoClose } from "@kavli/rules/ride-lifecycle";

import { serializeApiError } from "../core/error-handler.js";
import { ApiError } from "../core/errors.js";
import { parseRequest } from "../core/request.js";
import { admitLiveEvent, admitOfflineEvent } from "./admission.js";
import { handleRideEvent } from "./event-handler.js";
import { requireOwnRide } from "./own-ride.js";
import { getStanding } from "./standing.js";

function getUpdateEventType({ state }) {
  if (state === undefined) return "change";
  return state === RIDE_STATE_BY_EVENT_TYPE.cancel ? "cancel" : "end";
}

export function registerRideRoutes({ app, context, requireRider }) {
  const { database, clock } = context;

  const presentRide = (ride) => ride && serializeRide(applyAutoClose(ride, clock.now()));

  function getRequestedRide({ rider, params }) {
    return requireOwnRide(context, rider.userId, params.id.toLowerCase());
  }

  function commitEvent(rider, event, admitEvent) {
    return database.enqueueTransaction(() => handleRideEvent(context, rider, event, admitEvent));
  }

  async function syncEvent(request, input) {
    const eventId = typeof input?.eventId === "string" ? input.eventId : null;
    try {
      const event = parseRequest(rideEventSchema, input);
      const ride = await commitEvent(request.rider, event, admitOfflineEvent);
      return { eventId, status: "accepted", ride: presentRide(ride) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { eventId, status: "refused", error: serializeApiError(error, request) };
    }
  }

  app.post("/rides", requireRider, async (request, response) => {
    const body = parseRequest(startRideRequestSchema, request.body);
    const boardingCode = body.boardingCode ?? body.validatorCode;
    const event = { ...body, type: "start", rideId: body.id, boardingCode };
    response.json({ ride: presentRide(await commitEvent(request.rider, event, admitLiveEvent)) });
  });

  app.get("/standing", requireRider, (request, response) => {
    response.json(getStanding(context, request.rider.userId));
  });

  app.patch("/rides/:id", requireRider, async (request, response) => {
    const { id: rideId, validatorCode, boardingCode } = getRequestedRide(request);
    const body = parseRequest(updateRideRequestSchema, request.body);
    const type = getUpdateEventType(body);
    const event = {
      ...body,
      type,
      rideId,
      ...(type === "change" && { validatorCode, boardingCode })
    };
    response.json({ ride: presentRide(await commitEvent(request.rider, event, admitLiveEvent)) });
  });

  app.post("/rides/sync", requireRider, async (request, response) => {
    const { events } = parseRequest(syncRequestSchema, request.body);
    response.json({ results: await Promise.all(events.map((input) => syncEvent(request, input))) });
  });

  app.get("/rides/:id", requireRider, (request, response) => {
    response.json({ ride: presentRide(getRequestedRide(request)) });
  });
}
