import * as z from "zod";

import { freeTextSchema } from "./feedback.js";

export const RATINGS = [1, 2, 3, 4, 5];

const convertBlankToUndefined = (value) =>
  value === null || (typeof value === "string" && value.trim() === "") ? undefined : value;

function createValueSchema({ type, options }) {
  if (type === "choice") return z.literal([...options.keys()]);
  return type === "rating" ? z.literal(RATINGS) : freeTextSchema;
}

function createAnswerSchema(question) {
  const valueSchema = createValueSchema(question);
  const answerSchema = z.preprocess(
    convertBlankToUndefined,
    question.isOptional ? valueSchema.optional() : valueSchema
  );
  return question.isOptional ? answerSchema.optional() : answerSchema;
}

/**
 * Returns the schema of the `answers` map for `questions`. Its keys are question ids. A value is an
 * index into `options`, a rating or a text. Null and blank text count as no answer.
 */
export function createAnswersSchema(questions) {
  const entries = questions.map((question) => [question.id, createAnswerSchema(question)]);
  return z.strictObject(Object.fromEntries(entries));
}
