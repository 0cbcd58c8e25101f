/** The signed wire format of ride events. docs/formats.md specifies it. */
import * as z from "zod";

import { areMacsEqual, computeHmac } from "./signatures.js";
import { validatorCodeSchema } from "./sticker.js";

export const MAX_SYNC_EVENT_COUNT = 100;

/** The `state` that `PATCH /rides/:id` takes for each event type that ends a ride. */
export const RIDE_STATE_BY_EVENT_TYPE = { end: "completed", cancel: "cancelled" };

const SIGNED_FIELDS = [
  "eventId",
  "rideId",
  "deviceId",
  "type",
  "occurredAt",
  "validatorCode",
  "boardingCode",
  "toVisit",
  "toStopId"
];

export const uuidSchema = z.guid().toLowerCase();

const stopIdSchema = z.string().min(1).max(64);
const visitSchema = z.int().min(1).max(99);

const signatureSchema = z.object({
  eventId: uuidSchema,
  deviceId: uuidSchema,
  occurredAt: z.iso.datetime({ offset: true }).max(40),
  signature: z.string().max(64)
});

export const rideEventSchema = z.discriminatedUnion("type", [
  signatureSchema.extend({
    type: z.enum(["start", "change"]),
    rideId: uuidSchema,
    validatorCode: validatorCodeSchema,
    boardingCode: validatorCodeSchema,
    toStopId: stopIdSchema,
    toVisit: visitSchema
  }),
  signatureSchema.extend({ type: z.enum(["end", "cancel"]), rideId: uuidSchema })
]);

// POST and PATCH /rides take the signature fields all together or not at all.
const optionalSignatureSchema = signatureSchema
  .partial()
  .refine(
    (body) => body.signature === undefined || (body.eventId && body.deviceId && body.occurredAt),
    { path: ["signature"], message: "signature requires eventId, deviceId and occurredAt" }
  );

export const startRideRequestSchema = optionalSignatureSchema.safeExtend({
  id: uuidSchema,
  validatorCode: validatorCodeSchema,
  boardingCode: validatorCodeSchema.optional(),
  toStopId: stopIdSchema,
  toVisit: visitSchema.optional()
});

export const updateRideRequestSchema = optionalSignatureSchema
  .safeExtend({
    toStopId: stopIdSchema.optional(),
    toVisit: visitSchema.optional(),
    state: z.enum(Object.values(RIDE_STATE_BY_EVENT_TYPE)).optional()
  })
  .refine(({ toStopId, state }) => (toStopId === undefined) !== (state === undefined), {
    path: ["state"],
    message: "exactly one of toStopId and state is required"
  });

// Events are validated one by one, so that a malformed event does not block the rest of its batch.
export const syncRequestSchema = z.object({
  events: z.array(z.unknown()).max(MAX_SYNC_EVENT_COUNT)
});

function computeEventSignature(event, deviceKey) {
  const values = SIGNED_FIELDS.map((field) => event[field] ?? "");
  return computeHmac(deviceKey, ["kavli-event-1", ...values].join("\n"));
}

/** Returns a copy of `event` with its `signature`. */
export function signRideEvent(event, deviceKey) {
  return { ...event, signature: computeEventSignature(event, deviceKey) };
}

export function hasValidSignature(event, deviceKey) {
  return areMacsEqual(event.signature, computeEventSignature(event, deviceKey));
}
