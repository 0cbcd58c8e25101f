import { MAX_SYNC_EVENT_COUNT, RIDE_STATE_BY_EVENT_TYPE } from "@kavli/rules/ride-events";
import { isRideBillable } from "@kavli/rules/ride-history";
import { RIDE_REFUSAL_MESSAGES } from "@kavli/rules/ride-messages";

/** The server accepts a cancel even where it bills the ride, as it does after an inspection. */
function findNoticeCode(event, { error, ride }) {
  const isCancellationBilled = event.type === "cancel" && ride && isRideBillable(ride);
  return isCancellationBilled ? "cancellation_expired" : error?.code;
}

/** Delivers outbox entries. `sendRequest` takes an axios config and resolves to the response body. */
export function createEventSender({ outbox, sendRequest }) {
  const listPendingEntries = () =>
    outbox.listEntries().filter(({ status }) => status === "pending");

  function createLiveRequest(event) {
    if (event.type === "start") {
      return { method: "POST", url: "/rides", data: { ...event, id: event.rideId } };
    }
    const data = { ...event, state: RIDE_STATE_BY_EVENT_TYPE[event.type] };
    return { method: "PATCH", url: `/rides/${event.rideId}`, data };
  }

  /** A refusal here leaves the entry pending for the sync route, so the ride stands. */
  async function sendLiveEntry(entry) {
    try {
      const { ride } = await sendRequest(createLiveRequest(entry.event));
      if (ride?.id !== entry.event.rideId) return;
      await outbox.updateEntries([{ ...entry, status: "accepted" }]);
    } catch (error) {
      if (!error.status) throw error;
      if (entry.event.type === "start" && error.code in RIDE_REFUSAL_MESSAGES) {
        await outbox.updateEntries([{ ...entry, noticeCode: error.code }]);
      }
    }
  }

  function applySyncResult(entry, result) {
    const { eventId } = entry.event;
    if (result?.eventId !== eventId) throw new Error(`No sync result for event ${eventId}`);
    const noticeCode = findNoticeCode(entry.event, result) ?? entry.noticeCode;
    return { ...entry, status: result.status, noticeCode };
  }

  async function sendBatch(entries) {
    const data = { events: entries.map(({ event }) => event) };
    const { results } = await sendRequest({ method: "POST", url: "/rides/sync", data });
    await outbox.updateEntries(
      entries.map((entry, index) => applySyncResult(entry, results?.[index]))
    );
  }

  /**
   * Sends every pending entry, and rejects at the first request that gets no valid answer. The entry
   * with `freshEventId` goes to POST or PATCH /rides, unless older entries must precede it.
   */
  async function sendPendingEntries(freshEventId) {
    const [firstEntry] = listPendingEntries();
    if (firstEntry && firstEntry.event.eventId === freshEventId) await sendLiveEntry(firstEntry);
    while (listPendingEntries().length > 0) {
      await sendBatch(listPendingEntries().slice(0, MAX_SYNC_EVENT_COUNT));
    }
  }

  return { sendPendingEntries };
}
