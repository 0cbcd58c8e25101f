import { rideReferenceSchema } from "@kavli/rules/feedback";
import { createAnswersSchema } from "@kavli/rules/survey";
import * as z from "zod";

import { ApiError, NOT_FOUND } from "../core/errors.js";
import { parseRequest } from "../core/request.js";
import { requireOwnRide } from "../rides/own-ride.js";
import { SURVEY_ALREADY_ANSWERED, SURVEY_CLOSED } from "./errors.js";
import { findSurvey, hasSurveyResponse, insertSurveyResponse } from "./survey-store.js";

/** Replaces each choice that was given as an option's text in `language` by the option's index. */
function convertOptionTextsToIndexes(answers, questions, language) {
  const convertedAnswers = { ...answers };
  for (const { id, options = [] } of questions) {
    const optionIndex = options.findIndex((option) => option[language] === answers[id]);
    if (optionIndex !== -1) convertedAnswers[id] = optionIndex;
  }
  return convertedAnswers;
}

function createResponseSchema(questions, language) {
  const answersSchema = z
    .record(z.string(), z.unknown())
    .transform((answers) => convertOptionTextsToIndexes(answers, questions, language))
    .pipe(createAnswersSchema(questions));
  return z.object({ answers: answersSchema, rideId: rideReferenceSchema });
}

/** Validates the request `body` against the survey's questions, and returns the stored response. */
export function submitSurveyResponse(context, { surveyId, userId, language, body }) {
  return context.database.transaction(() => {
    const submittedAt = context.clock.now();
    const survey = findSurvey(context, surveyId);
    if (!survey) throw new ApiError(NOT_FOUND);
    if (hasSurveyResponse(context, { surveyId, userId })) {
      throw new ApiError(SURVEY_ALREADY_ANSWERED);
    }
    if (submittedAt >= survey.openUntil) throw new ApiError(SURVEY_CLOSED);

    const schema = createResponseSchema(survey.questions, language);
    const { answers, rideId } = parseRequest(schema, body);
    if (rideId) requireOwnRide(context, userId, rideId);
    const surveyResponse = { surveyId, userId, rideId, answers, submittedAt };
    insertSurveyResponse(context, surveyResponse);
    return surveyResponse;
  });
}
