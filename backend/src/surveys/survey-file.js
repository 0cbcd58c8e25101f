/** The JSON file from which the back office publishes a survey. */
import { LANGUAGES } from "@kavli/rules/languages";
import * as z from "zod";

const areUnique = (values) => new Set(values).size === values.length;

// Question ids become object keys and form field names, so they start with a letter and have no dot.
const idSchema = z
  .string()
  .regex(/^[a-z][a-z0-9_-]{0,39}$/, "must be 1 to 40 of a-z, 0-9, - and _, starting with a letter")
  .refine((id) => !(id in Object.prototype), "is a reserved word");

const singleLineSchema = z
  .string()
  .trim()
  .min(1)
  .regex(/^\P{Cc}*$/u, "must not contain a line break, tab or other control character");

function createLocalizedTextSchema(maxLength) {
  return z.record(z.enum(LANGUAGES), singleLineSchema.max(maxLength));
}

const optionsSchema = z
  .array(createLocalizedTextSchema(100))
  .min(2)
  .max(10)
  .refine(
    (options) => LANGUAGES.every((language) => areUnique(options.map((text) => text[language]))),
    "options must differ from each other in every language"
  );

const baseQuestionSchema = z.strictObject({
  id: idSchema,
  text: createLocalizedTextSchema(300),
  isOptional: z.boolean().default(false)
});

const questionSchema = z.discriminatedUnion("type", [
  baseQuestionSchema.extend({ type: z.literal("choice"), options: optionsSchema }),
  baseQuestionSchema.extend({ type: z.enum(["rating", "text"]) })
]);

export const surveyFileSchema = z.strictObject({
  id: idSchema,
  title: createLocalizedTextSchema(100),
  openUntil: z.iso.date("must be a date in the form YYYY-MM-DD"),
  questions: z
    .array(questionSchema)
    .min(1)
    .max(20)
    .refine((questions) => areUnique(questions.map(({ id }) => id)), "question ids must be unique")
});
