import { eraseUserDevices } from "../auth/device-store.js";
import { clearSignInState } from "../auth/sign-in-codes.js";
import { getOutstandingBalance } from "../billing/balance.js";
import { eraseUserCards } from "../cards/card-store.js";
import { ApiError } from "../core/errors.js";
import { eraseUserFeedback, hasUserOpenDispute } from "../feedback/feedback-store.js";
import { eraseUserMails } from "../notices/mail-queue.js";
import { eraseUserNotices } from "../notices/notice-store.js";
import { createRideError } from "../rides/errors.js";
import { hasActiveRide } from "../rides/ride-store.js";
import { eraseUserSurveyResponses } from "../surveys/survey-store.js";
import { deleteProfileRejection, eraseUserDiscountGrants } from "./discount-store.js";
import { ERASURE_JOB, scheduleErasure } from "./erasure-job.js";
import { definePeriodUnsettledError, DISPUTE_UNDECIDED } from "./errors.js";
import { anonymizeUser, findUser } from "./user-store.js";

const ERASE_FUNCTIONS = [
  eraseUserDevices,
  eraseUserCards,
  eraseUserFeedback,
  eraseUserSurveyResponses,
  eraseUserNotices,
  eraseUserMails,
  eraseUserDiscountGrants,
  deleteProfileRejection,
  anonymizeUser
];

/** Returns the ApiError that prevents deleting the account of `userId`, or null. */
export function findDeletionRefusal(context, userId) {
  if (hasActiveRide(context, userId, context.clock.now())) return createRideError("ride_active");
  if (hasUserOpenDispute(context, userId)) return new ApiError(DISPUTE_UNDECIDED);
  const { isSettled, ...balance } = getOutstandingBalance(context, userId);
  return isSettled ? null : new ApiError(definePeriodUnsettledError(balance), balance);
}

/** Erases the personal data of `userId`. Rides, periods and charges stay, under the same id. */
export function deleteAccount(context, userId) {
  context.database.transaction(() => {
    const refusal = findDeletionRefusal(context, userId);
    if (refusal) throw refusal;
    clearSignInState(context, findUser(context, userId).phone);
    for (const eraseUserData of ERASE_FUNCTIONS) eraseUserData(context, userId);
    scheduleErasure(context, userId);
  });
  ERASURE_JOB.run(context);
}
