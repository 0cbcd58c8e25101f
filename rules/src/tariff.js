import * as z from "zod";

import { getIsraelDate } from "./time.js";

const DISCOUNT_PROFILES = ["student", "senior", "youth", "disabled"];
export const PROFILES = ["regular", ...DISCOUNT_PROFILES];

/** No billing period is longer, so a pass of this many days covers a whole period. */
export const MONTHLY_PASS_DAYS = 31;

const agorotSchema = z.int().min(0).max(10_000_000);
// A null distance limit means any distance.
const distanceLimitSchema = z.number().min(0).nullable();

const bandSchema = z.strictObject({
  maxKm: distanceLimitSchema,
  agorot: agorotSchema,
  railAgorot: agorotSchema.optional()
});

const passSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9-]{1,40}$/),
  scope: z.strictObject({ maxKm: distanceLimitSchema, railMaxKm: distanceLimitSchema }),
  days: z.int().min(1).max(MONTHLY_PASS_DAYS),
  agorot: agorotSchema
});

function hasAscendingLimits(bands) {
  const limits = bands.map((band) => band.maxKm ?? Infinity);
  return limits.every((limit, index) => index === 0 || limit > limits[index - 1]);
}

const hasUniqueIds = (passes) => new Set(passes.map((pass) => pass.id)).size === passes.length;

// The state space of the best price search multiplies with each multi-day pass length.
function hasFewMultiDayLengths(passes) {
  const lengths = passes.map(({ days }) => days);
  return new Set(lengths.filter((days) => days > 1 && days < MONTHLY_PASS_DAYS)).size <= 2;
}

export const tariffSchema = z.strictObject({
  startsOn: z.iso.date(),
  bands: z
    .array(bandSchema)
    .max(20)
    .refine(hasAscendingLimits, "maxKm must increase from each band to the next")
    .refine((bands) => bands.at(-1)?.maxKm === null, "maxKm of the last band must be null"),
  passes: z
    .array(passSchema)
    .max(40)
    .refine(hasUniqueIds, "id must be unique among passes")
    .refine(hasFewMultiDayLengths, "days may take at most 2 values besides 1 and 31"),
  discounts: z.record(z.enum(DISCOUNT_PROFILES), z.int().min(0).max(100))
});

/** Returns the tariff in force on `date`. `tariffs` is sorted by ascending `startsOn`. */
export function getTariffOnDate(tariffs, date) {
  return tariffs.findLast((tariff) => tariff.startsOn <= date) ?? tariffs[0];
}

/** Returns the tariff in force at `timestamp`. `pricing` is { tariffs, utcOffsets }. */
export function getTariffAt(pricing, timestamp) {
  return getTariffOnDate(pricing.tariffs, getIsraelDate(timestamp, pricing.utcOffsets));
}
