const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1)(:\d+)?$/i;

export function sendError(response, status, code, message) {
  response.status(status).json({ error: { code, message } });
}

/**
 * The desk shows sign-in codes, so no other site may use it through the developer's browser. The
 * Host check stops DNS rebinding, and the Origin check stops cross-origin requests.
 */
export function requireLocalRequest(request, response, next) {
  const { host, origin = `http://${host}` } = request.headers;
  if (!LOOPBACK_HOST_PATTERN.test(host) || origin !== `http://${host}`) {
    return sendError(response, 403, "forbidden", "The desk serves only its own page on localhost");
  }
  response.set({
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'self'; frame-src http:; frame-ancestors 'none'",
    "Cross-Origin-Resource-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff"
  });
  next();
}
