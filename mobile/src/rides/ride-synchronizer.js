import { isRideActive } from "@kavli/rules/ride-lifecycle";

/** Sends the outbox and refreshes the standing. No function here rejects: a failure is retried. */
export function createRideSynchronizer({ store, outbox, sender, standingCache, clock }) {
  let activeRun = null;
  let queuedRun = null;
  let freshEventId = null;

  /** An answered entry is kept while its ride has a notice, or a live ticket that was refused. */
  function filterRemovableEntries(answeredEntries) {
    const { rides, entries } = store.getState();
    const isActive = (rideId) =>
      rides.some((ride) => ride.id === rideId && isRideActive(ride, clock.now()));
    const retainedRideIds = entries
      .filter(
        ({ event, status, noticeCode }) =>
          noticeCode !== null || (status === "refused" && isActive(event.rideId))
      )
      .map(({ event }) => event.rideId);
    return answeredEntries.filter(({ event }) => !retainedRideIds.includes(event.rideId));
  }

  /** Removes `answeredEntries`, and marks the accepted ones that must stay as `isInStanding`. */
  async function pruneEntries(answeredEntries) {
    await outbox.removeEntries(filterRemovableEntries(answeredEntries));
    const acceptedEventIds = answeredEntries
      .filter(({ status, isInStanding }) => status === "accepted" && !isInStanding)
      .map(({ event }) => event.eventId);
    const retainedEntries = outbox
      .listEntries()
      .filter(({ event }) => acceptedEventIds.includes(event.eventId));
    if (retainedEntries.length === 0) return;
    await outbox.updateEntries(retainedEntries.map((entry) => ({ ...entry, isInStanding: true })));
  }

  async function refreshStanding() {
    // Only entries answered before this request was sent are certain to be in its response.
    const answeredEntries = outbox.listEntries().filter(({ status }) => status !== "pending");
    try {
      const isStored = await standingCache.fetchStanding();
      if (isStored) await pruneEntries(answeredEntries);
      store.setState({ syncStatus: "succeeded" });
    } catch {
      store.setState({ syncStatus: "failed" });
    }
  }

  async function sendAndRefresh() {
    const eventId = freshEventId;
    freshEventId = null;
    try {
      await sender.sendPendingEntries(eventId);
    } catch {
      store.setState({ syncStatus: "failed" });
      return;
    }
    await refreshStanding();
  }

  /** Runs are sequential. Calls made during a run share the one run that follows it. */
  function synchronize() {
    if (!activeRun) {
      activeRun = sendAndRefresh().finally(() => {
        activeRun = null;
      });
      return activeRun;
    }
    queuedRun ??= activeRun.then(() => {
      queuedRun = null;
      return synchronize();
    });
    return queuedRun;
  }

  /** The request starts in a later task, so that the screen shows the saved event first. */
  function sendFreshEvent(eventId) {
    freshEventId = eventId;
    setTimeout(() => {
      if (freshEventId === eventId) synchronize();
    }, 0);
  }

  return { refreshStanding, synchronize, sendFreshEvent };
}
