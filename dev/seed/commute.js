import { randomUUID } from "node:crypto";

import { MINUTE_MS } from "@kavli/rules/time";

import { listStickers } from "../../backend/src/network/stickers.js";
import { advanceClock } from "../server/advance-clock.js";
import { getSuccessBody } from "../server/api-client.js";

const RIDE_DURATION_MS = 30 * MINUTE_MS;

/** Returns the trip from `validatorCode` to the end of its line, or null if it cannot be ridden. */
async function findTrip(api, validatorCode) {
  const { validator, destinations, line } = getSuccessBody(
    await api.get(`/validators/${validatorCode}`)
  );
  if (!validator.enabled || destinations.length === 0) return null;
  return { validatorCode, toStopId: destinations.at(-1).stopId, line };
}

/** Returns { outbound, inbound } trips on the imported network, or null if it has none to ride. */
export async function findCommute(context, api) {
  for (const mode of ["bus", "brt", "rail", "funicular"]) {
    for (const { code } of listStickers(context, { mode, limit: 20 })) {
      const outbound = await findTrip(api, code);
      if (!outbound) continue;
      const [otherDirection] = outbound.line.otherDirections;
      const inbound = otherDirection && (await findTrip(api, otherDirection.code));
      return { outbound, inbound: inbound ?? outbound };
    }
  }
  return null;
}

/** Moves the clock to `startTime`, and has each of `riders` start and then complete `trip`. */
export async function takeRide(stack, { riders, trip: { validatorCode, toStopId }, startTime }) {
  const rides = riders.map(({ api }) => ({ api, id: randomUUID() }));
  await advanceClock(stack, startTime);
  for (const { api, id } of rides) {
    getSuccessBody(await api.post("/rides", { id, validatorCode, toStopId }));
  }
  await advanceClock(stack, startTime + RIDE_DURATION_MS);
  for (const { api, id } of rides) {
    getSuccessBody(await api.patch(`/rides/${id}`, { state: "completed" }));
  }
}
