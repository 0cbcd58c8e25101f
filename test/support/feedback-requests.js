import { getSuccessBody } from "../../dev/server/api-client.js";

/** Starts and ends the sample trip `tripName`. `rider` comes from `createRidingRider`. */
export async function completeRide(rider, tripName) {
  const { id } = await rider.startRide(tripName);
  return getSuccessBody(await rider.patchRide(id, { state: "completed" })).ride;
}

export function postFareReport(rider, ride, text = "I did not take this ride") {
  return rider.api.post("/feedback", { category: "fare", text, rideId: ride.id });
}

/** Disputes `ride`, and returns the feedback. */
export async function disputeRide(rider, ride) {
  return getSuccessBody(await postFareReport(rider, ride)).feedback;
}
