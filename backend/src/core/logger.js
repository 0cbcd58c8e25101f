import pino from "pino";

const SECRET_FIELDS = ["token", "key", "password", "nationalId", "phone", "email", "url"];

// Other error properties are dropped: HTTP and SMTP errors carry URLs, keys and addresses in them.
function serializeError({ name, code, stack }) {
  return { name, code, stack };
}

/** Returns a JSON logger. Log an error as `{ error }`. `destination` defaults to stdout. */
export function createLogger(level, destination) {
  const redact = ["code", ...SECRET_FIELDS, ...SECRET_FIELDS.map((field) => `*.${field}`)];
  return pino({ level, redact, base: null, serializers: { error: serializeError } }, destination);
}

/** Logs each request by its route pattern, so that no path parameter or query reaches the log. */
export function createRequestLogger(logger) {
  return function logRequest(request, response, next) {
    const startTime = performance.now();
    response.on("finish", () => {
      const durationMs = Math.round(performance.now() - startTime);
      const { method, route } = request;
      logger.info({ method, route: route?.path, status: response.statusCode, durationMs });
    });
    next();
  };
}
