import { feedbackRequestSchema } from "@kavli/rules/feedback";
import { formatIsoTimestamp } from "@kavli/rules/time";

import { parseRequest } from "../core/request.js";
import { FEEDBACK_MESSAGES_BY_FIELD } from "./errors.js";
import { listUserFeedback } from "./feedback-store.js";
import { submitFeedback } from "./submit-feedback.js";

const MAX_LISTED_FEEDBACK_COUNT = 200;

function serializeFeedback(feedback) {
  return {
    ...feedback,
    createdAt: formatIsoTimestamp(feedback.createdAt),
    answeredAt: formatIsoTimestamp(feedback.answeredAt)
  };
}

export function registerFeedbackRoutes({ app, context, requireRider }) {
  app.post("/feedback", requireRider, (request, response) => {
    const submission = parseRequest(
      feedbackRequestSchema,
      request.body,
      FEEDBACK_MESSAGES_BY_FIELD
    );
    const feedback = submitFeedback(context, request.rider.userId, submission);
    response.json({ feedback: serializeFeedback(feedback) });
  });

  app.get("/feedback", requireRider, (request, response) => {
    const rows = listUserFeedback(context, request.rider.userId, MAX_LISTED_FEEDBACK_COUNT);
    response.json({ feedback: rows.map(serializeFeedback) });
  });
}
