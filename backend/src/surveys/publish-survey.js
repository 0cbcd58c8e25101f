import { getIsraelTimestamp } from "@kavli/rules/time";

import { OfficeError } from "../core/errors.js";
import { broadcastNotice } from "../notices/notices.js";
import { recordAuditEntry } from "../office/audit-log.js";
import { readJsonFile } from "../office/json-file.js";
import { surveyFileSchema } from "./survey-file.js";
import { findSurvey, insertSurvey, setSurveyOpenUntil } from "./survey-store.js";

const CLOSING_TIME = "23:59";

const NOTICE_TITLE = {
  en: "A new survey is open",
  he: "סקר חדש מחכה לך",
  ar: "استطلاع جديد بانتظارك",
  ru: "Открыт новый опрос"
};

/** Returns the survey with `surveyId`, or throws an OfficeError. */
export function requireSurvey(context, surveyId) {
  const survey = findSurvey(context, surveyId);
  if (!survey) throw new OfficeError(`No survey has the id ${surveyId}`);
  return survey;
}

/** Publishes the survey in the JSON file at `filePath`, notifies every rider, and returns it. */
export function publishSurveyFile(context, filePath) {
  const { id, title, questions, openUntil: lastDate } = readJsonFile(filePath, surveyFileSchema);
  const { utcOffsets } = context.getPricing();
  const openUntil = getIsraelTimestamp(lastDate, CLOSING_TIME, utcOffsets);
  if (openUntil <= context.clock.now()) {
    throw new OfficeError(`${filePath}: openUntil: ${lastDate} is in the past`);
  }
  const survey = { id, title, questions, openUntil };
  context.database.transaction(() => {
    if (findSurvey(context, id)) {
      throw new OfficeError(`${filePath}: id: the survey ${id} is already published`);
    }
    insertSurvey(context, survey);
    const link = `/surveys/${id}`;
    broadcastNotice(context, { kind: "survey", title: NOTICE_TITLE, body: title, link });
    recordAuditEntry(context, "surveys publish", { surveyId: id });
  });
  return survey;
}

export function closeSurvey(context, surveyId) {
  context.database.transaction(() => {
    const now = context.clock.now();
    if (requireSurvey(context, surveyId).openUntil <= now) {
      throw new OfficeError(`The survey ${surveyId} is already closed`);
    }
    setSurveyOpenUntil(context, surveyId, now);
    recordAuditEntry(context, "surveys close", { surveyId });
  });
}
