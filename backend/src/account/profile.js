import { randomBytes } from "node:crypto";

import { endsApprovedDiscount } from "@kavli/rules/profile";

import { closeDiscountGrant, deleteProfileRejection } from "./discount-store.js";
import { findUser, updateUserProfile } from "./user-store.js";

/** The fields that an operator checks before approving a discount. */
const REVIEWED_FIELDS = ["firstName", "lastName", "nationalId", "profile"];

const NO_VERIFICATION = {
  profileStatus: "none",
  profileRequestId: null,
  profileRequestedAt: null
};

/** Returns the verification columns that change when `user` saves `details` at `now`. */
function getVerificationChanges(user, details, now) {
  if (details.profile === "regular") return NO_VERIFICATION;
  if (user.profileStatus === "approved" && !endsApprovedDiscount(user, details)) return {};
  const isSameRequest = REVIEWED_FIELDS.every((field) => user[field] === details[field]);
  if (user.profileStatus === "pending" && isSameRequest) return {};
  return {
    profileStatus: "pending",
    profileRequestId: randomBytes(6).toString("hex"),
    // A corrected request keeps its position in the queue.
    profileRequestedAt: user.profileRequestedAt ?? now
  };
}

/** Saves the parsed profile form `details`, and asks for approval where a discount needs it. */
export function saveProfile(context, userId, details) {
  context.database.transaction(() => {
    const user = findUser(context, userId);
    if (endsApprovedDiscount(user, details)) closeDiscountGrant(context, userId);
    deleteProfileRejection(context, userId);
    const verificationChanges = getVerificationChanges(user, details, context.clock.now());
    updateUserProfile(context, { ...user, ...details, ...verificationChanges });
  });
}
