/** Converts rides between the internal form (timestamps) and the API form (ISO 8601 strings). */
import { getValidUntil } from "./ride-lifecycle.js";
import { formatIsoTimestamp, parseIsoTimestamp } from "./time.js";

export function serializeRide(ride) {
  return {
    ...ride,
    startedAt: formatIsoTimestamp(ride.startedAt),
    endedAt: formatIsoTimestamp(ride.endedAt),
    validUntil: formatIsoTimestamp(getValidUntil(ride))
  };
}

// `validUntil` is dropped because `getValidUntil` derives it.
export function deserializeRide({ validUntil: _validUntil, ...json }) {
  return {
    ...json,
    startedAt: parseIsoTimestamp(json.startedAt),
    endedAt: parseIsoTimestamp(json.endedAt)
  };
}
