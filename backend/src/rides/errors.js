import { RIDE_REFUSAL_MESSAGES } from "@kavli/rules/ride-messages";

import { ApiError } from "../core/errors.js";

const STATUS_BY_REFUSAL_CODE = {
  card_required: 402,
  card_declined: 402,
  card_expired: 402,
  not_available: 403,
  invalid_signature: 403,
  unknown_validator: 404,
  ride_active: 409,
  ride_ended: 409,
  cancellation_expired: 409,
  too_many_changes: 409,
  unknown_stop: 422
};

export function createRideError(code) {
  const status = STATUS_BY_REFUSAL_CODE[code];
  return new ApiError({ status, code, messages: RIDE_REFUSAL_MESSAGES[code] });
}
