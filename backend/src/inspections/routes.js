import { serializeRide } from "@kavli/rules/ride-json";
import { applyAutoClose } from "@kavli/rules/ride-lifecycle";
import * as z from "zod";

import { ApiError } from "../core/errors.js";
import { getBearerToken, parseRequest } from "../core/request.js";
import { inspectTicket } from "./inspect-ticket.js";
import { findActiveInspector } from "./inspector-store.js";

// The limit is the capacity of the largest QR symbol, so that any scanned QR gets a verdict.
const inspectionRequestSchema = z.object({ code: z.string().trim().max(7089) });

// An allowlist: an inspector sees nothing that identifies the rider or the rider's device.
const INSPECTOR_RIDE_FIELDS = [
  "id",
  "state",
  "mode",
  "lineId",
  "lineNumber",
  "operatorName",
  "validatorCode",
  "fromStopId",
  "fromStopName",
  "toStopId",
  "toStopName",
  "distanceKm",
  "startedAt",
  "endedAt",
  "validUntil",
  "profile"
];

const INSPECTOR_KEY_REQUIRED = {
  status: 401,
  code: "inspector_key_required",
  messages: {
    en: "A valid inspector key is required",
    he: "נדרש מפתח פקח תקף",
    ar: "يلزم مفتاح مفتش ساري المفعول",
    ru: "Нужен действующий ключ контролёра"
  }
};

function presentRideToInspector(ride, now) {
  const json = serializeRide(applyAutoClose(ride, now));
  return Object.fromEntries(INSPECTOR_RIDE_FIELDS.map((field) => [field, json[field]]));
}

export function registerInspectionRoutes({ app, context }) {
  app.post("/inspections", async (request, response) => {
    const inspector = findActiveInspector(context, getBearerToken(request) ?? "");
    if (!inspector) throw new ApiError(INSPECTOR_KEY_REQUIRED);
    const { code } = parseRequest(inspectionRequestSchema, request.body);
    const { reason, ride } = await context.database.enqueueTransaction(() =>
      inspectTicket(context, code, inspector.id)
    );
    response.json({
      valid: reason === "valid",
      reason,
      ride: ride && presentRideToInspector(ride, context.clock.now())
    });
  });
}
