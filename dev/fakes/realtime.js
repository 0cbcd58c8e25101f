/** A stand-in for the national SIRI-SM 2.8 feed. It predicts from the imported timetable. */
import { INITIAL_PRICING } from "@kavli/rules/initial-pricing";
import { getIsraelDate, getIsraelTime, HOUR_MS, MINUTE_MS, SECOND_MS } from "@kavli/rules/time";
import express from "express";

import { startHttpServer } from "../server/http-server.js";
import { createCallReader } from "./realtime-timetable.js";

const DEFAULT_PREVIEW_MINUTES = 30;
const MAX_DEFAULT_DELAY_MINUTES = 3;

/** Formats `timestamp` as the feed does: local time in Israel with its UTC offset. */
function formatSiriTime(timestamp) {
  const { utcOffsets } = INITIAL_PRICING;
  const localTime = `${getIsraelDate(timestamp, utcOffsets)}T${getIsraelTime(timestamp, utcOffsets)}`;
  const offsetHours = Math.round((Date.parse(`${localTime}Z`) - timestamp) / HOUR_MS);
  return `${localTime}+0${offsetHours}:00`;
}

/** Returns a small delay that is the same at every stop of a trip and in every response. */
function getDefaultDelaySeconds({ originDepartureAt }) {
  const minuteHash = Math.floor(originDepartureAt / MINUTE_MS) % 7;
  return (minuteHash % (MAX_DEFAULT_DELAY_MINUTES + 1)) * 60;
}

function createVisit(call, now) {
  const hasLeftFirstStop = call.originDepartureAt <= now && call.position > 0;
  const isLive = hasLeftFirstStop && !call.isCancelled;
  return {
    RecordedAtTime: formatSiriTime(now),
    MonitoringRef: call.stopCode,
    MonitoredVehicleJourney: {
      LineRef: call.route.id,
      FramedVehicleJourneyRef: { DataFrameRef: call.serviceDate },
      OperatorRef: call.route.operatorId,
      PublishedLineName: call.route.number,
      OriginAimedDepartureTime: formatSiriTime(call.originDepartureAt),
      MonitoredCall: {
        StopPointRef: call.stopCode,
        Order: String(call.position + 1),
        ExpectedArrivalTime: formatSiriTime(isLive ? call.expectedAt : call.aimedAt),
        ...(!hasLeftFirstStop && { AimedArrivalTime: formatSiriTime(call.aimedAt) }),
        ...(call.isCancelled && { ArrivalStatus: "cancelled" })
      }
    }
  };
}

/** Like the real feed, omits an empty list, sends one visit without a list, and repeats a visit. */
function formatVisitList(visits) {
  return visits.length > 1 ? [...visits, visits[0]] : visits[0];
}

function createResponseBody(delivery, now) {
  const header = { ResponseTimestamp: formatSiriTime(now), Status: delivery.Status };
  const StopMonitoringDelivery = [{ "-version": "2.8", ...header, ...delivery }];
  return { Siri: { ServiceDelivery: { ...header, StopMonitoringDelivery } } };
}

function createErrorDelivery(ErrorText) {
  return { Status: "false", ErrorCondition: { OtherError: { ErrorText } } };
}

export async function startFakeRealtime({ key, clock, dataDirectory }) {
  const callReader = createCallReader(dataDirectory);
  const overrides = [];
  const requests = [];
  let failure = null;

  function predictCall(call) {
    const override = overrides.findLast(
      ({ lineId = call.route.id, originDepartureAt = call.originDepartureAt }) =>
        lineId === call.route.id && originDepartureAt === call.originDepartureAt
    );
    const { delaySeconds = getDefaultDelaySeconds(call), isCancelled = false } = override ?? {};
    return { ...call, isCancelled, expectedAt: call.aimedAt + delaySeconds * SECOND_MS };
  }

  function createDelivery({ Key, MonitoringRef, PreviewInterval = "" }, now) {
    if (failure === "error") return createErrorDelivery("The service is temporarily unavailable");
    if (Key !== key) return createErrorDelivery(`API key is not authorized: ${Key}`);
    if (!MonitoringRef) return createErrorDelivery("Missing query parameter: MonitoringRef");
    const previewMinutes = PreviewInterval.match(/^PT(\d+)M$/)?.[1] ?? DEFAULT_PREVIEW_MINUTES;
    const range = { fromTime: now - HOUR_MS, untilTime: now + previewMinutes * MINUTE_MS };
    const visits = callReader
      .listCalls(MonitoringRef.split(","), range)
      .map(predictCall)
      .filter((call) => call.expectedAt >= now)
      .map((call) => createVisit(call, now));
    return { Status: "true", MonitoredStopVisit: formatVisitList(visits) };
  }

  const app = express().get("/2.8/json", (request, response) => {
    requests.push({ stopCodes: request.query.MonitoringRef?.split(",") });
    if (failure === "hang") return;
    if (failure === "unavailable") return response.status(503).send("Service Unavailable");
    const now = clock.now();
    response.json(createResponseBody(createDelivery(request.query, now), now));
  });
  const server = await startHttpServer(app);

  return {
    url: server.url,
    /** The { stopCodes } of each request, oldest first. */
    requests,
    /** `selector` is { lineId, originDepartureAt }. A missing field matches every trip. */
    delayTrips: (selector, delaySeconds) => overrides.push({ ...selector, delaySeconds }),
    cancelTrips: (selector) => overrides.push({ ...selector, isCancelled: true }),
    /** `kind` is "hang", "error" (a SIRI error with HTTP 200), "unavailable" (HTTP 503) or null. */
    setFailure(kind) {
      failure = kind;
    },
    async close() {
      await server.close();
      callReader.close();
    }
  };
}
