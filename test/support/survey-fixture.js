import fs from "node:fs";
import { fileURLToPath } from "node:url";

export const SURVEY_PATH = fileURLToPath(new URL("../../dev/seed/survey.json", import.meta.url));
export const SURVEY = JSON.parse(fs.readFileSync(SURVEY_PATH, "utf8"));
export const VALID_ANSWERS = { frequency: 0, punctuality: 4, suggestion: "More night buses" };

export function postAnswers({ api }, answers, fields) {
  const body = { answers: { ...VALID_ANSWERS, ...answers }, ...fields };
  return api.post(`/surveys/${SURVEY.id}/responses`, body);
}

export async function listSurveys({ api }, headers) {
  return (await api.get("/surveys", headers)).body.surveys;
}
