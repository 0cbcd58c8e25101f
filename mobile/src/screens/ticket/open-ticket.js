/** Shows the ticket of `rideId` directly above the tabs, so that Back does not open the camera. */
export function openTicket(navigation, rideId) {
  const [tabsRoute] = navigation.getState().routes;
  const ticketRoute = { name: "ticket/[id]", params: { id: rideId } };
  navigation.reset({ index: 1, routes: [tabsRoute, ticketRoute] });
}
