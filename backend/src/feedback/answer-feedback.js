import { getIsraelDate } from "@kavli/rules/time";

import { preventBillIncrease } from "../billing/waiver.js";
import { OfficeError } from "../core/errors.js";
import { queueMail } from "../notices/mail-queue.js";
import { createNotice } from "../notices/notices.js";
import { recordAuditEntry } from "../office/audit-log.js";
import { correctRideStops, rejectRideDispute, voidRide } from "../rides/ride-disputes.js";
import { findRide } from "../rides/ride-store.js";
import { findFeedback, saveAnswer } from "./feedback-store.js";
import { createReplyTexts } from "./reply-texts.js";

const DECISIONS = {
  corrected: { auditAction: "disputes correct", updateRide: correctRideStops },
  cancelled: { auditAction: "disputes cancel", updateRide: voidRide },
  rejected: { auditAction: "disputes reject", updateRide: rejectRideDispute }
};

/** Returns the feedback row with `feedbackId`, or throws an OfficeError. */
export function requireFeedback(context, feedbackId) {
  const feedback = findFeedback(context, feedbackId.trim().toLowerCase());
  if (!feedback) throw new OfficeError(`No feedback has the id ${feedbackId}`);
  return feedback;
}

function requireOpenFeedback(context, feedbackId) {
  const feedback = requireFeedback(context, feedbackId);
  if (feedback.status !== "open") throw new OfficeError(`${feedback.id} is already answered`);
  return feedback;
}

function sendReply(context, feedback, { answerText, decision }) {
  const { id, userId, rideId, text: riderText } = feedback;
  const { utcOffsets } = context.getPricing();
  const rideDate = rideId && getIsraelDate(findRide(context, rideId).startedAt, utcOffsets);
  const texts = createReplyTexts({ decision, answerText, riderText, rideDate });
  const { title, noticeBody, mailText } = texts;
  saveAnswer(context, id, { answerText, decision });
  createNotice(context, { userId, kind: "reply", title, body: noticeBody, link: "/feedback" });
  queueMail(context, { userId, kind: "reply", subject: title, text: mailText });
}

export function answerFeedback(context, feedbackId, answerText) {
  context.database.transaction(() => {
    const feedback = requireOpenFeedback(context, feedbackId);
    if (feedback.kind !== "message") {
      throw new OfficeError(`${feedback.id} is a dispute: use "disputes correct|cancel|reject"`);
    }
    sendReply(context, feedback, { answerText, decision: null });
    recordAuditEntry(context, "feedback answer", { feedbackId: feedback.id });
  });
}

/**
 * Decides a dispute, and returns its ride as { previousRide, currentRide }.
 *
 * @param decision "corrected", "cancelled" or "rejected".
 * @param stops { fromStopId, toStopId } for a correction. An omitted stop stays as it is.
 */
export function decideDispute(context, feedbackId, { decision, reason, stops = {} }) {
  return context.database.transaction(() => {
    const feedback = requireOpenFeedback(context, feedbackId);
    const { id, userId, rideId } = feedback;
    if (feedback.kind === "message") {
      throw new OfficeError(`${id} is not a dispute: use "feedback answer"`);
    }
    const previousRide = findRide(context, rideId);
    const { auditAction, updateRide } = DECISIONS[decision];
    const currentRide = preventBillIncrease(context, userId, () =>
      updateRide(context, previousRide, stops)
    );
    sendReply(context, feedback, { answerText: reason, decision });
    recordAuditEntry(context, auditAction, { feedbackId: id, rideId, ...stops });
    return { previousRide, currentRide };
  });
}
