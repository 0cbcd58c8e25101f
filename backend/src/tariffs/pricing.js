import { tzOffset, tzScan } from "@date-fns/tz";
import { INITIAL_TARIFF } from "@kavli/rules/initial-pricing";

const TIME_ZONE = "Asia/Jerusalem";
const FIRST_OFFSET_DATE = new Date("2025-01-01T00:00:00Z");
const OFFSET_YEARS_AHEAD = 10;

// Read once per process, on first use.
let utcOffsets;

/** Reads Israel's UTC offsets from Node's time zone database, so a change in law needs no app release. */
function readUtcOffsets() {
  const end = new Date(Date.UTC(new Date().getUTCFullYear() + OFFSET_YEARS_AHEAD, 0));
  const changes = tzScan(TIME_ZONE, { start: FIRST_OFFSET_DATE, end });
  return [
    { from: 0, minutes: tzOffset(TIME_ZONE, FIRST_OFFSET_DATE) },
    ...changes.map(({ date, offset }) => ({ from: date.getTime(), minutes: offset }))
  ];
}

/**
 * Returns `getPricing()`, which gives { tariffs, utcOffsets }. The result is cached until any
 * process inserts or deletes a row of `tariffs`.
 */
export function createPricingReader(database) {
  let cache;
  return function getPricing() {
    const { tariffIds } = database.get("SELECT group_concat(id) AS tariffIds FROM tariffs");
    if (cache?.tariffIds !== tariffIds) {
      utcOffsets ??= readUtcOffsets();
      const rows = database.all("SELECT tariffJson FROM tariffs ORDER BY startsOn");
      const tariffs = [INITIAL_TARIFF, ...rows.map((row) => JSON.parse(row.tariffJson))];
      cache = { tariffIds, pricing: { tariffs, utcOffsets } };
    }
    return cache.pricing;
  };
}
