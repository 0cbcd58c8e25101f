import { apiClient } from "@/services/api-client";

export async function fetchSurveys() {
  const { data } = await apiClient.get("/surveys");
  return data.surveys;
}

export async function sendSurveyResponse(surveyId, answers) {
  try {
    await apiClient.post(`/surveys/${encodeURIComponent(surveyId)}/responses`, { answers });
  } catch (error) {
    // A retry gets this code when the first request was stored and its response was lost.
    if (error.code !== "survey_already_answered") throw error;
  }
}
