import { randomUUID } from "node:crypto";

import { getPeriodAt, getPeriodCloseTimestamp, getPeriodOpenTimestamp } from "@kavli/rules/periods";
import { createTimeOrderedUuid } from "@kavli/rules/uuid";

import { getNextDailyRunTimestamp } from "./daily-schedule.js";

const MAX_DATE = "9999-12-31";
const NO_LIMIT = -1;

export function findPeriod({ database }, periodId) {
  return database.get("SELECT * FROM periods WHERE id = ?", periodId);
}

/** Returns the rider's periods whose `start` date is earlier than `before`, newest first. */
export function listPeriods({ database }, userId, { before, limit } = {}) {
  return database.all(
    "SELECT * FROM periods WHERE userId = ? AND start < ? ORDER BY start DESC LIMIT ?",
    userId,
    before ?? MAX_DATE,
    limit ?? NO_LIMIT
  );
}

/** Returns the id of the rider's period that contains `timestamp`, inserting it if necessary. */
export function ensurePeriod({ database, getPricing }, userId, timestamp) {
  const period = database.get(
    "SELECT id, closesAt FROM periods WHERE userId = ? AND opensAt <= ? ORDER BY start DESC LIMIT 1",
    userId,
    timestamp
  );
  if (period && timestamp < period.closesAt) return period.id;

  const { utcOffsets } = getPricing();
  const { start, end } = getPeriodAt(timestamp, utcOffsets);
  const id = createTimeOrderedUuid(timestamp, randomUUID());
  const opensAt = getPeriodOpenTimestamp({ start }, utcOffsets);
  const closesAt = getPeriodCloseTimestamp({ end }, utcOffsets);
  database.run(
    `INSERT INTO periods (id, userId, start, end, opensAt, closesAt, settlementDueAt)
     VALUES (:id, :userId, :start, :end, :opensAt, :closesAt, :closesAt)`,
    { id, userId, start, end, opensAt, closesAt }
  );
  return id;
}

/** Sets the columns that `changes` names. Its keys must be literals, never input. */
export function updatePeriod({ database }, periodId, changes) {
  const assignments = Object.keys(changes).map((column) => `${column} = :${column}`);
  database.run(`UPDATE periods SET ${assignments} WHERE id = ?`, periodId, changes);
}

/** Schedules the billing of a change: the next daily run, or a settlement if the period closed. */
export function markPeriodChanged(context, periodId) {
  const now = context.clock.now();
  const { state, closesAt, dailyDueAt } = context.database.get(
    "SELECT state, closesAt, dailyDueAt FROM periods WHERE id = ?",
    periodId
  );
  if (state !== "open" || now >= closesAt) {
    updatePeriod(context, periodId, { state: "calculating", settlementDueAt: now });
  } else if (dailyDueAt === null) {
    const { utcOffsets } = context.getPricing();
    updatePeriod(context, periodId, { dailyDueAt: getNextDailyRunTimestamp(now, utcOffsets) });
  }
}

/** Returns up to `limit` { id, dueAt } of the periods whose daily run is due first. */
export function listScheduledDailyRuns({ database }, limit) {
  return database.all(
    `SELECT id, dailyDueAt AS dueAt FROM periods WHERE dailyDueAt IS NOT NULL
     ORDER BY dailyDueAt, userId LIMIT ?`,
    limit
  );
}

/** Returns up to `limit` { id, dueAt } of the periods whose settlement is due first. */
export function listScheduledSettlements({ database }, limit) {
  return database.all(
    `SELECT id, settlementDueAt AS dueAt FROM periods WHERE settlementDueAt IS NOT NULL
     ORDER BY settlementDueAt, userId LIMIT ?`,
    limit
  );
}

function parseRideValues(values) {
  return {
    id: values[0],
    state: values[1],
    startedAt: values[2],
    mode: values[3],
    distanceKm: values[4],
    discountPercent: values[5],
    priceAgorot: values[6],
    fareAgorot: values[7],
    transferCreditAgorot: values[8],
    inspectedDistanceKm: values[9]
  };
}

/** Returns the rides of `period` that are not cancelled, with only the columns that billing reads. */
export function listBillableRides({ database }, { userId, opensAt, closesAt }) {
  // One JSON value is about twice as fast to read as a row object for each ride.
  const { ridesJson } = database.get(
    `SELECT json_group_array(json_array(id, state, startedAt, mode, distanceKm, discountPercent,
       priceAgorot, fareAgorot, transferCreditAgorot, inspectedDistanceKm)) AS ridesJson
     FROM rides WHERE userId = ? AND startedAt >= ? AND startedAt < ? AND state <> 'cancelled'`,
    userId,
    opensAt,
    closesAt
  );
  return JSON.parse(ridesJson).map(parseRideValues);
}
