import { getTransferDeadline } from "@kavli/rules/fares";
import { getPeriodCloseTimestamp, getPeriodOpenTimestamp } from "@kavli/rules/periods";
import { getValidUntil, isRideActive } from "@kavli/rules/ride-lifecycle";

const COLUMNS = [
  "id",
  "userId",
  "periodId",
  "state",
  "startedAt",
  "endedAt",
  "mode",
  "distanceKm",
  "discountPercent",
  "priceAgorot",
  "fareAgorot",
  "transferCreditAgorot",
  "basePriceAgorot",
  "bandMaxKm",
  "profile",
  "inspectedDistanceKm",
  "durationSeconds",
  "validatorCode",
  "boardingCode",
  "lineId",
  "fromStopId",
  "toStopId",
  "toVisit",
  "deviceId",
  "inspectionSeed"
];

// These columns are indexed, and an UPDATE that names a column rewrites its index entries.
const IMMUTABLE_COLUMNS = ["id", "userId", "periodId", "startedAt"];

const ASSIGNMENTS = [...COLUMNS, "labelsJson"]
  .filter((column) => !IMMUTABLE_COLUMNS.includes(column))
  .map((column) => `${column} = excluded.${column}`);

const SAVE_RIDE_SQL = `
  INSERT INTO rides (${COLUMNS.join(", ")}, labelsJson)
  VALUES (${COLUMNS.map(() => "?").join(", ")}, ?)
  ON CONFLICT (id) DO UPDATE SET ${ASSIGNMENTS.join(", ")}`;

function parseRideRow({ labelsJson, ...columns }) {
  return Object.assign(columns, JSON.parse(labelsJson));
}

export function saveRide({ database }, ride) {
  const { lineNumber, operatorName, fromStopName, toStopName } = ride;
  const labelsJson = JSON.stringify({ lineNumber, operatorName, fromStopName, toStopName });
  database.run(SAVE_RIDE_SQL, ...COLUMNS.map((column) => ride[column]), labelsJson);
}

export function findRide({ database }, rideId) {
  const row = database.get("SELECT * FROM rides WHERE id = ?", rideId);
  return row ? parseRideRow(row) : null;
}

/** Returns the rides of `userId` that started in [`fromTime`, `untilTime`), in time order. */
export function listRides({ database }, userId, fromTime, untilTime = Number.MAX_SAFE_INTEGER) {
  return database
    .all(
      `SELECT * FROM rides WHERE userId = ? AND startedAt >= ? AND startedAt < ?
       ORDER BY startedAt, id`,
      userId,
      fromTime,
      untilTime
    )
    .map(parseRideRow);
}

/** Returns the `toStopId` of the last `limit` billable rides before `untilTime`, in time order. */
export function listDestinationIds({ database }, userId, { untilTime, limit }) {
  return database
    .all(
      `SELECT toStopId FROM rides WHERE userId = ? AND startedAt < ? AND state <> 'cancelled'
       ORDER BY startedAt DESC LIMIT ?`,
      userId,
      untilTime,
      limit
    )
    .map(({ toStopId }) => toStopId)
    .reverse();
}

export function listPeriodRides(context, period) {
  const { utcOffsets } = context.getPricing();
  const opensAt = getPeriodOpenTimestamp(period, utcOffsets);
  return listRides(context, period.userId, opensAt, getPeriodCloseTimestamp(period, utcOffsets));
}

/** Returns { state, startedAt, durationSeconds } of the latest ride of `userId`, or undefined. */
export function findLatestRideTiming({ database }, userId) {
  return database.get(
    `SELECT state, startedAt, durationSeconds FROM rides WHERE userId = ?
     ORDER BY startedAt DESC LIMIT 1`,
    userId
  );
}

export function hasActiveRide(context, userId, timestamp) {
  const latestRide = findLatestRideTiming(context, userId);
  return latestRide !== undefined && isRideActive(latestRide, timestamp);
}

/** Skips a ride too old to overlap or to give transfer credit, since its row is rarely in memory. */
function findPreviousBillableRow(database, rideKey) {
  const timing = database.get(
    `SELECT rowid, state, startedAt, durationSeconds FROM rides
     WHERE userId = :userId AND (startedAt, id) < (:startedAt, :id) AND state <> 'cancelled'
     ORDER BY startedAt DESC, id DESC`,
    rideKey
  );
  if (!timing) return undefined;
  const relevantUntil = Math.max(getValidUntil(timing), getTransferDeadline(timing));
  if (timing.state !== "active" && rideKey.startedAt > relevantUntil) return undefined;
  return database.get("SELECT * FROM rides WHERE rowid = ?", timing.rowid);
}

function findNextRow(database, rideKey) {
  return database.get(
    `SELECT * FROM rides WHERE userId = :userId AND (startedAt, id) > (:startedAt, :id)
     ORDER BY startedAt, id`,
    rideKey
  );
}

function listLaterBillableRows(database, { userId, startedAt, id }, limit) {
  return database.all(
    `SELECT * FROM rides
     WHERE userId = :userId AND (startedAt, id) > (:startedAt, :id) AND state <> 'cancelled'
     ORDER BY startedAt, id LIMIT :limit`,
    { userId, startedAt, id, limit }
  );
}

/**
 * Returns the rides around `rideKey`, { userId, startedAt, id }: the previous billable ride, the next
 * ride in any state, and up to `limit` billable rides after that.
 */
export function listNeighbouringRides({ database }, rideKey, limit) {
  const previousRow = findPreviousBillableRow(database, rideKey);
  const nextRow = findNextRow(database, rideKey);
  const laterRows = nextRow ? listLaterBillableRows(database, nextRow, limit) : [];
  return [previousRow, nextRow, ...laterRows].filter(Boolean).map(parseRideRow);
}
