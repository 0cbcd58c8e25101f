import { addCard, getSuccessBody } from "../../dev/server/api-client.js";
import { createRidingRider } from "./ride-requests.js";
import { startTestBackend } from "./test-backend.js";

/** The daily run on the day of DEFAULT_TEST_TIME, and the close of that day's period. */
export const FIRST_DAILY_RUN_TIME = "2027-01-10T23:59+02:00";
export const PERIOD_CLOSE_TIME = "2027-01-26T00:00+02:00";

/** Signs up a rider on `backend`, and returns it with helpers to ride and to read its bill. */
export async function createBilledRider(backend, options) {
  const rider = await createRidingRider(backend, options);
  const getBody = async (path) => getSuccessBody(await rider.api.get(path));

  /** Returns the body of GET /periods/:id, by default for the rider's newest period. */
  async function getPeriodDetail(periodId) {
    return getBody(`/periods/${periodId ?? (await getBody("/trips")).periods[0].id}`);
  }

  return {
    ...rider,
    getPeriodDetail,
    addCard: (card) => addCard(rider.api, card),
    listCards: async () => (await getBody("/cards")).cards,
    listNoticeTitles: async () => (await getBody("/notices")).notices.map(({ title }) => title.en),
    /** Returns the charges of a period as "kind amount state" strings. */
    async listCharges(periodId) {
      const { charges } = await getPeriodDetail(periodId);
      return charges.map(({ kind, amountAgorot, state, isVoided }) =>
        [kind, amountAgorot, isVoided ? "voided" : state].join(" ")
      );
    },
    /** Starts and ends a ride, after advancing the clock to `isoTime` if that is given. */
    async takeRide(isoTime, tripName) {
      if (isoTime) await backend.advanceClockTo(isoTime);
      const { id } = await rider.startRide(tripName);
      return getSuccessBody(await rider.patchRide(id, { state: "completed" })).ride;
    },
    /** Syncs an offline ride that started at `isoTime`. */
    async syncRide(isoTime, tripName) {
      const ageMs = backend.clock.now() - Date.parse(isoTime);
      const [result] = await rider.syncEvents(rider.signEvent("start", { tripName, ageMs }));
      return result.ride;
    },
    /** Disputes `ride`, and has the office decide with `disputes <decision>`. */
    async disputeRide(ride, decision = "cancel", ...decisionOptions) {
      const report = { category: "fare", text: "Wrong fare", rideId: ride.id };
      const { feedback } = getSuccessBody(await rider.api.post("/feedback", report));
      const commandArguments = [decision, feedback.id, "--reason", "Upheld", ...decisionOptions];
      await backend.runOffice("disputes", ...commandArguments);
    }
  };
}

/** Starts a backend for one test, with one rider whose card is `card`. */
export async function startBillingTest(testContext, card, backendOptions) {
  const backend = await startTestBackend(testContext, backendOptions);
  const rider = await createBilledRider(backend, { card });
  return { backend, rider, gateway: backend.fakes.gateway };
}

/** Returns the ledger of the fake `gateway` as "kind amount state" strings. */
export function listLedgerEntries(gateway) {
  return gateway
    .listTransactions()
    .map(({ kind, amountAgorot, state }) => `${kind} ${amountAgorot} ${state}`);
}

/** Makes the fake `gateway` apply `fault` to its next request only. */
export function injectFaultOnce(gateway, fault) {
  gateway.setFaultSelector(() => {
    gateway.setFaultSelector(null);
    return fault;
  });
}
