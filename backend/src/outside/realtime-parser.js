/** Parses SIRI-SM 2.8 JSON, in which every value is a string. */
import * as z from "zod";

export class RealtimeFeedError extends Error {}

const timestampSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

const visitSchema = z.object({
  MonitoringRef: z.string(),
  MonitoredVehicleJourney: z.object({
    LineRef: z.string(),
    FramedVehicleJourneyRef: z.object({ DataFrameRef: z.iso.date() }),
    OriginAimedDepartureTime: timestampSchema,
    MonitoredCall: z.object({
      Order: z
        .string()
        .regex(/^\d{1,4}$/)
        .transform(Number)
        .default(1),
      ExpectedArrivalTime: timestampSchema.optional(),
      AimedArrivalTime: z.string().optional(),
      ArrivalStatus: z.string().optional()
    })
  })
});

/** The feed omits an empty list, and may send a list of one as the item itself. */
const convertToArray = (value) => [value ?? []].flat();

/** The feed reports errors with HTTP 200, in the service delivery or in one of its deliveries. */
function assertSuccessStatus(delivery) {
  if (delivery?.Status !== "false") return;
  const { OtherError, Description } = delivery.ErrorCondition ?? {};
  const texts = [OtherError?.ErrorText, OtherError?.Description, Description, "no error text"];
  const text = texts.find((candidate) => typeof candidate === "string");
  throw new RealtimeFeedError(`SIRI Status is "false": ${text}`);
}

/** Returns the prediction in `visit`, or null if it is malformed or only repeats the timetable. */
function parseVisit(visit) {
  const { success, data } = visitSchema.safeParse(visit);
  if (!success) return null;
  const { MonitoredCall: call, ...journey } = data.MonitoredVehicleJourney;
  const isCancelled = call.ArrivalStatus === "cancelled";
  // AimedArrivalTime is present only while the vehicle has not left its first stop.
  const isLive = call.ExpectedArrivalTime !== undefined && call.AimedArrivalTime === undefined;
  if (!isCancelled && !isLive) return null;
  return {
    stopCode: data.MonitoringRef,
    order: call.Order,
    lineId: journey.LineRef,
    serviceDate: journey.FramedVehicleJourneyRef.DataFrameRef,
    originDepartureAt: journey.OriginAimedDepartureTime,
    expectedAt: isCancelled ? null : call.ExpectedArrivalTime,
    isCancelled
  };
}

/**
 * Returns the live predictions and the cancellations in a response `body`, without duplicates.
 * Malformed visits are skipped. Throws a RealtimeFeedError if `body` is an error or is not SIRI.
 */
export function parsePredictions(body) {
  const serviceDelivery = body?.Siri?.ServiceDelivery;
  if (!serviceDelivery) throw new RealtimeFeedError("The response has no Siri.ServiceDelivery");
  const deliveries = convertToArray(serviceDelivery.StopMonitoringDelivery);
  [...deliveries, serviceDelivery].forEach(assertSuccessStatus);
  const predictions = deliveries
    .flatMap((delivery) => convertToArray(delivery?.MonitoredStopVisit))
    .map(parseVisit)
    .filter((prediction) => prediction !== null);
  const entries = predictions.map((prediction) => [JSON.stringify(prediction), prediction]);
  return [...new Map(entries).values()];
}
