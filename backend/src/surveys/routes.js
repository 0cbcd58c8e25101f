import { formatIsoTimestamp } from "@kavli/rules/time";

import { getRequestLanguage } from "../core/request.js";
import { submitSurveyResponse } from "./submit-response.js";
import { listPendingSurveys } from "./survey-store.js";

function serializeSurvey({ id, title, questions, openUntil }, language) {
  return {
    id,
    title: title[language],
    questions: questions.map(({ text, options = [], ...question }) => ({
      ...question,
      text: text[language],
      options: options.map((option) => option[language])
    })),
    openUntil: formatIsoTimestamp(openUntil)
  };
}

export function registerSurveyRoutes({ app, context, requireRider }) {
  app.get("/surveys", requireRider, (request, response) => {
    const language = getRequestLanguage(request);
    const surveys = listPendingSurveys(context, request.rider.userId);
    response.json({ surveys: surveys.map((survey) => serializeSurvey(survey, language)) });
  });

  app.post("/surveys/:id/responses", requireRider, (request, response) => {
    const surveyResponse = submitSurveyResponse(context, {
      surveyId: request.params.id,
      userId: request.rider.userId,
      language: getRequestLanguage(request),
      body: request.body
    });
    const submittedAt = formatIsoTimestamp(surveyResponse.submittedAt);
    response.json({ response: { ...surveyResponse, submittedAt } });
  });
}
