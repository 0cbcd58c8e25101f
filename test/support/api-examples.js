import { formatInspectionCode, getInspectionSlot } from "@kavli/rules/inspection-code";
import { signRideEvent } from "@kavli/rules/ride-events";
import { deserializeRide } from "@kavli/rules/ride-json";

import { createInspector } from "../../backend/src/inspections/inspector-store.js";
import { createNotice } from "../../backend/src/notices/notices.js";
import { SURVEY, VALID_ANSWERS } from "./survey-fixture.js";

const NOTICE_TEXT = { he: "הודעה", ar: "إشعار", en: "Notice", ru: "Уведомление" };

const createEmptyRequest = () => ({});
const createRequestWithId = (id, fields) => ({ params: { id }, hasRiderId: true, ...fields });

async function createCardRequest({ api }) {
  return createRequestWithId((await api.get("/cards")).body.cards[0].id);
}

const startCardSession = async ({ api }) => (await api.post("/cards/session", {})).body.id;

/**
 * One valid request for each route: (rider, backend) => { params, query, body }. `hasRiderId` marks
 * a request that names an object of the rider. `token` replaces the rider's token. `signBody`
 * renews the signature of a modified body.
 */
export const REQUEST_FACTORIES = {
  "GET /health": createEmptyRequest,

  "POST /auth/otp": ({ phone }) => ({ body: { phone } }),
  "POST /auth/verify": async ({ phone }, { api, fakes }) => {
    await api.post("/auth/otp", { phone });
    return { body: { phone, code: fakes.sms.messages.at(-1).text.match(/\d{6}/)[0] } };
  },
  "POST /auth/sign-out": createEmptyRequest,

  "GET /me": createEmptyRequest,
  "PUT /me": ({ user: { firstName, lastName, nationalId, email } }) => ({
    body: { firstName, lastName, nationalId, email, profile: "student" }
  }),
  "PATCH /me/settings": () => ({ body: { language: "he", notifications: { survey: false } } }),
  "GET /me/deletion": createEmptyRequest,
  "DELETE /me": createEmptyRequest,

  "GET /notices": createEmptyRequest,
  "DELETE /notices/:id": async ({ api, user }, { context }) => {
    createNotice(context, { userId: user.id, kind: "card", title: NOTICE_TEXT, body: NOTICE_TEXT });
    const { notices } = (await api.get("/notices")).body;
    return createRequestWithId(notices.find(({ kind }) => kind === "card").id);
  },
  "POST /devices": () => ({ body: { pushToken: "ExponentPushToken[example]" } }),

  "GET /cards": createEmptyRequest,
  "PUT /cards/:id/default": createCardRequest,
  "DELETE /cards/:id": createCardRequest,
  "POST /cards/session": () => ({ body: { returnUrl: "kavli://add-card" } }),
  "GET /cards/session/:id": async (rider) => createRequestWithId(await startCardSession(rider)),
  "GET /cards/return/:id": async (rider) => ({ params: { id: await startCardSession(rider) } }),

  "GET /validators/:code": (rider) => ({
    params: { code: rider.getTripFields("bus8Km").validatorCode }
  }),
  "GET /stops": () => ({ query: { q: "Tel Aviv" } }),
  "GET /catalogue": createEmptyRequest,
  "GET /catalogue/:name/:checksum": async ({ api }) => {
    const [[name, checksum]] = Object.entries((await api.get("/catalogue")).body.parts);
    return { params: { name, checksum } };
  },
  "GET /plan": () => ({
    query: { from: "101", to: "31.789,35.203", mode: "depart", time: "2027-01-10T09:00:00Z" }
  }),

  "GET /standing": createEmptyRequest,
  "POST /rides": ({ signEvent, device }) => {
    const { rideId: id, type, ...fields } = signEvent("start");
    const signBody = (body) => signRideEvent({ ...body, type, rideId: body?.id }, device.key);
    return { body: { id, ...fields }, signBody };
  },
  "GET /rides/:id": async (rider) => createRequestWithId((await rider.startRide()).id),
  "PATCH /rides/:id": async (rider) => {
    const { id, toStopId, toVisit } = await rider.startRide();
    return createRequestWithId(id, { body: { toStopId, toVisit, state: undefined } });
  },
  "POST /rides/sync": ({ signEvent, device }) => ({
    body: { events: [signEvent("start")] },
    signBody: (body) => ({ events: [signRideEvent({ ...body?.events?.[0] }, device.key)] }),
    hasRiderId: true
  }),
  "POST /inspections": async (rider, { context, clock }) => {
    const ride = deserializeRide(await rider.startRide());
    const code = formatInspectionCode(ride, getInspectionSlot(clock.now()));
    return { body: { code }, token: createInspector(context, "Test device").key };
  },

  "GET /trips": async (rider) => ({
    query: { period: (await rider.startRide()).periodId, before: "2027-02-26" },
    hasRiderId: true
  }),
  "GET /periods/:id": async (rider) => createRequestWithId((await rider.startRide()).periodId),

  "GET /surveys": createEmptyRequest,
  "POST /surveys/:id/responses": async (rider) => ({
    params: { id: SURVEY.id },
    body: { answers: VALID_ANSWERS, rideId: (await rider.startRide()).id },
    hasRiderId: true
  }),
  "GET /feedback": createEmptyRequest,
  "POST /feedback": async (rider) => ({
    body: { category: "fare", text: "Wrong stop", rideId: (await rider.startRide()).id },
    hasRiderId: true
  })
};

export const ROUTES = Object.keys(REQUEST_FACTORIES);
