/** Decides the timestamp by which an event is ordered among the rider's other events. */
import { MINUTE_MS } from "@kavli/rules/time";

import { findLatestRideTiming } from "./ride-store.js";

const CLOCK_TOLERANCE_MS = MINUTE_MS;

/**
 * Returns the server's time, moved past `storedEvents` and past the latest start of `userId`. Events
 * that arrive within one millisecond therefore keep their order.
 */
export function getServerTimestamp(context, userId, storedEvents) {
  const earlierTimestamps = [
    findLatestRideTiming(context, userId)?.startedAt ?? 0,
    ...storedEvents.map(({ timestamp }) => timestamp)
  ];
  return Math.max(context.clock.now(), Math.max(...earlierTimestamps) + 1);
}

/** Returns `claimedAt`, unless it is in the future or before `device` existed. */
export function clampTimestamp(context, { device, claimedAt, storedEvents }) {
  if (claimedAt > context.clock.now() + CLOCK_TOLERANCE_MS) {
    return getServerTimestamp(context, device.userId, storedEvents);
  }
  if (claimedAt < device.createdAt - CLOCK_TOLERANCE_MS) return device.createdAt;
  return claimedAt;
}
