import { router } from "expo-router";

/** Shows the ticket of `rideId` directly above Home, so that Back does not return to the camera. */
export function openTicket(rideId) {
  router.dismissTo("/");
  router.push(`/ticket/${rideId}`);
}
