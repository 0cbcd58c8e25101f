import { isolateLeftToRight, LANGUAGES } from "@kavli/rules/languages";

import { ApiError, INVALID_REQUEST } from "./errors.js";

/** Returns the supported language that best matches Accept-Language. The default is English. */
export function getRequestLanguage(request) {
  // "iw" is the legacy code for Hebrew, which Android still reports.
  const language = request.acceptsLanguages("en", ...LANGUAGES, "iw") || "en";
  return language === "iw" ? "he" : language;
}

/** Returns the token in the Authorization header, or undefined. */
export function getBearerToken(request) {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
}

function createFieldMessages(field) {
  const entries = LANGUAGES.map((language) => [
    language,
    `${INVALID_REQUEST.messages[language]}: ${isolateLeftToRight(field)}`
  ]);
  return Object.fromEntries(entries);
}

/**
 * Returns `input` parsed by the zod `schema`, or throws a 400 that names the first invalid field.
 * `messagesByField` gives the rider's { he, ar, en, ru } text for fields that riders type.
 */
export function parseRequest(schema, input, messagesByField = {}) {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;
  const field = result.error.issues[0].path.join(".") || "body";
  const messages = Object.hasOwn(messagesByField, field)
    ? messagesByField[field]
    : createFieldMessages(field);
  throw new ApiError({ ...INVALID_REQUEST, messages }, { field });
}
