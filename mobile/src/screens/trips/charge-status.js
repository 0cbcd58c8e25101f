/** Returns the `state` of a charge, with "voided" and "retrying" told apart from "failed". */
export function getChargeStatus({ state, isVoided, nextAttemptAt }) {
  if (isVoided) return "voided";
  return nextAttemptAt ? "retrying" : state;
}
