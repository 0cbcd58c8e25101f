import { createTrip, listDestinationStops } from "@kavli/rules/destinations";
import { canCancelRide } from "@kavli/rules/ride-lifecycle";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@kavli/rules/time";

import { signIn } from "../../dev/server/api-client.js";
import { findActiveRide } from "../../mobile/src/rides/ride-actions.js";
import { createTestPhone, TRANSPORTS } from "../support/test-phone.js";

const TRIP_NAMES = ["bus8Km", "bus30Km", "bus100Km", "bus280Km", "rail10Km", "rail80Km", "brt"];
const MAX_PAUSES_MS = [20 * SECOND_MS, MINUTE_MS, MINUTE_MS, 20 * MINUTE_MS, 4 * HOUR_MS];
const STEPS_PER_SERVER_RESTART = 150;

/** An undismissed notice keeps its ride in the outbox. */
async function dismissNotices(phone) {
  for (const { event } of phone.getState().entries) await phone.engine.dismissNotice(event.eventId);
}

/**
 * Simulates one rider with two phones until `rideCount` tickets have been shown, then lets both
 * phones sync. Returns { rider, phones, ticketIds, shownFares }. Each item of `shownFares` is a
 * { ride, knownRides } as one phone displayed it.
 */
export async function simulateRider({ backend, random, network, rideCount }) {
  const rider = await backend.createRider({ card: random.drawItem(["debit", "credit"]) });
  const createPhone = (session, clockErrorMs) =>
    createTestPhone(backend, session, { clockErrorMs, generateUuid: random.drawUuid });
  const phones = [
    await createPhone(rider, 4 * MINUTE_MS),
    await createPhone(await signIn(backend, rider.phone), -4 * MINUTE_MS)
  ];
  const ticketIds = [];
  const shownFares = [];

  const getActiveRide = (phone) => findActiveRide(phone.getState().rides, phone.engine.clock.now());
  const recordFare = (phone, ride) => shownFares.push({ ride, knownRides: phone.getState().rides });

  async function startRide(phone) {
    await endRide(phone);
    const ride = await phone.startRide(random.drawItem(TRIP_NAMES));
    ticketIds.push(ride.id);
    recordFare(phone, ride);
  }

  async function changeDestination(phone) {
    const ride = getActiveRide(phone);
    if (!ride) return;
    const boarding = backend.context.network.resolveValidator(ride.boardingCode);
    const trip = createTrip(boarding, random.drawItem(listDestinationStops(boarding)));
    recordFare(phone, await phone.engine.changeDestination(ride.id, trip));
  }

  async function endRide(phone) {
    const ride = getActiveRide(phone);
    if (ride) await phone.engine.endRide(ride.id);
  }

  async function cancelRide(phone) {
    const ride = getActiveRide(phone);
    if (ride && canCancelRide(ride, phone.engine.clock.now()))
      await phone.engine.cancelRide(ride.id);
  }

  function changeConnection(phone) {
    const { online, offline } = TRANSPORTS;
    phone.transport = random.drawItem([online, offline, network.transport, network.transport]);
  }

  const actions = [
    startRide,
    startRide,
    startRide,
    changeDestination,
    endRide,
    cancelRide,
    changeConnection,
    (phone) => phone.restartApp(),
    network.deliverDelayedRequest
  ];

  for (let stepNumber = 1; ticketIds.length < rideCount; stepNumber += 1) {
    const phone = random.drawItem(phones);
    await random.drawItem(actions)(phone);
    await phone.engine.synchronize();
    await backend.advanceClockBy(SECOND_MS + random.drawInteger(random.drawItem(MAX_PAUSES_MS)));
    if (stepNumber % STEPS_PER_SERVER_RESTART === 0) await backend.restart();
  }

  await network.deliverAllDelayedRequests();
  // The second pass gives the first phone the rides that the second one sent.
  for (const phone of [...phones, ...phones]) {
    await dismissNotices(phone);
    await phone.reconnect();
  }
  return { rider, phones, ticketIds, shownFares };
}
