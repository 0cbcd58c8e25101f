import fs from "node:fs";

import { getIsraelDate } from "@kavli/rules/time";
import Papa from "papaparse";

import { OfficeError } from "../core/errors.js";
import { iterateSurveyResponses } from "./survey-store.js";

// Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
const BYTE_ORDER_MARK = "\ufeff";
// Papa Parse's default pattern does not match a formula that contains a line break.
const FORMULA_PATTERN = /^[\s\p{Cc}]*[=+\-@＝＋－＠]/u;
const ROWS_PER_WRITE = 1000;

function formatCsv(rows) {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

function formatAnswer({ id, type, options }, answers, language) {
  if (answers[id] === undefined) return "";
  return type === "choice" ? options[answers[id]][language] : answers[id];
}

function openNewFile(filePath) {
  try {
    return fs.openSync(filePath, "wx", 0o600);
  } catch (error) {
    throw new OfficeError(`Cannot create ${filePath}: ${error.message}`);
  }
}

/**
 * Writes the responses to `survey` to a new CSV file, with choices in `language`, and returns their
 * count. No column identifies a rider.
 */
export function exportSurveyResponses(context, survey, { filePath, language }) {
  const { utcOffsets } = context.getPricing();
  const { questions } = survey;
  const descriptor = openNewFile(filePath);
  let bufferedRows = [["submittedOn", "rideMode", "rideLineId", ...questions.map(({ id }) => id)]];
  let responseCount = 0;
  try {
    fs.appendFileSync(descriptor, BYTE_ORDER_MARK);
    for (const response of iterateSurveyResponses(context, survey.id)) {
      if (bufferedRows.length === ROWS_PER_WRITE) {
        fs.appendFileSync(descriptor, formatCsv(bufferedRows));
        bufferedRows = [];
      }
      const { submittedAt, mode, lineId, answers } = response;
      const answerCells = questions.map((question) => formatAnswer(question, answers, language));
      bufferedRows.push([getIsraelDate(submittedAt, utcOffsets), mode, lineId, ...answerCells]);
      responseCount += 1;
    }
    fs.appendFileSync(descriptor, formatCsv(bufferedRows));
  } finally {
    fs.closeSync(descriptor);
  }
  return responseCount;
}
