import { router } from "expo-router";

/** Shows the ticket of `rideId` directly above the tabs, so that Back does not open the camera. */
export function openTicket(rideId) {
  router.dismissAll();
  router.push(`/ticket/${rideId}`);
}
