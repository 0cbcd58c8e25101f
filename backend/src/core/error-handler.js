import { getLocalizedText } from "@kavli/rules/languages";

import { ApiError, INTERNAL_ERROR, INVALID_REQUEST, REQUEST_TOO_LARGE } from "./errors.js";
import { getRequestLanguage } from "./request.js";

function convertToApiError(error, logger) {
  if (error instanceof ApiError) return error;
  // Express marks malformed bodies with `expose`, and throws URIError for malformed paths.
  if (error.status === 413 && error.expose) return new ApiError(REQUEST_TOO_LARGE);
  if (error.expose || error instanceof URIError) return new ApiError(INVALID_REQUEST);
  logger.error({ error }, "request failed");
  return new ApiError(INTERNAL_ERROR);
}

/** Returns the `error` object of a response, with its message in the language of `request`. */
export function serializeApiError({ code, messages, details }, request) {
  return { code, message: getLocalizedText(messages, getRequestLanguage(request)), ...details };
}

export function createErrorHandler(logger) {
  return function handleError(error, request, response, next) {
    if (response.headersSent) return next(error);
    const apiError = convertToApiError(error, logger);
    const { retryAfterSeconds } = apiError.details;
    if (retryAfterSeconds !== undefined) response.set("Retry-After", String(retryAfterSeconds));
    response.status(apiError.status).json({ error: serializeApiError(apiError, request) });
  };
}
