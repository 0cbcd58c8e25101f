import { readStoredObject, writeStoredObject } from "./versioned-storage.js";

/**
 * Creates the durable queue of one rider's ride events. Each entry has its own storage key, so no
 * write or unreadable value can affect another entry.
 *
 * An entry is { event, trip, inspectionSeed, status, noticeCode }. `event` is the signed wire form.
 * `status` is "pending", "accepted" or "refused". `noticeCode` is a refusal that the rider has not
 * dismissed, or null. An accepted entry that is kept for a notice gains `isInStanding: true` once the
 * stored standing includes it. `onChange` receives the entries in time order.
 */
export function createOutbox({ storage, userId, onChange }) {
  const keyPrefix = `kavli.outbox.${userId}.`;
  const entriesByKey = new Map();

  const getKey = (entry) => keyPrefix + entry.event.eventId;

  function listEntries() {
    const getTime = (entry) => Date.parse(entry.event.occurredAt);
    return [...entriesByKey.values()].sort((left, right) => getTime(left) - getTime(right));
  }

  async function loadEntry(key) {
    const entry = await readStoredObject(storage, key);
    if (entry && !entriesByKey.has(key)) entriesByKey.set(getKey(entry), entry);
  }

  /**
   * Loads every readable entry, and leaves the others in storage. Rejects afterwards if a read
   * failed. Malformed JSON does not reject, because a retry would give the same result.
   */
  async function loadEntries() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const results = await Promise.allSettled(keys.map(loadEntry));
    onChange(listEntries());
    const failure = results.find(
      ({ status, reason }) => status === "rejected" && !(reason instanceof SyntaxError)
    );
    if (failure) throw failure.reason;
  }

  /** Publishes `entry` only after it is in storage. Rejects if the write fails. */
  async function addEntry(entry) {
    await writeStoredObject(storage, getKey(entry), entry);
    entriesByKey.set(getKey(entry), entry);
    onChange(listEntries());
  }

  /** Replaces existing entries. A failed write is harmless: it only causes a resend after restart. */
  async function updateEntries(entries) {
    for (const entry of entries) entriesByKey.set(getKey(entry), entry);
    onChange(listEntries());
    await Promise.allSettled(
      entries.map((entry) => writeStoredObject(storage, getKey(entry), entry))
    );
  }

  async function removeEntries(entries) {
    if (entries.length === 0) return;
    await storage.multiRemove(entries.map(getKey));
    for (const entry of entries) entriesByKey.delete(getKey(entry));
    onChange(listEntries());
  }

  return { listEntries, loadEntries, addEntry, updateEntries, removeEntries };
}
