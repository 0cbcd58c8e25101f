const APP_PROTOCOL = "kavli:";
const SAME_HOST_PROTOCOLS = ["https:", "http:", "exp:"];

const normalizeHostname = ({ hostname }) => (hostname === "localhost" ? "127.0.0.1" : hostname);

/** Returns whether `returnUrl` has the app's scheme or the host name of `publicUrl`. */
export function isReturnUrlAllowed(returnUrl, publicUrl) {
  if (!URL.canParse(returnUrl)) return false;
  const url = new URL(returnUrl);
  if (url.protocol === APP_PROTOCOL) return true;
  return (
    SAME_HOST_PROTOCOLS.includes(url.protocol) &&
    normalizeHostname(url) === normalizeHostname(new URL(publicUrl))
  );
}

/** Returns the `returnUrl` of `session` with the query parameters `session` and `state`. */
export function buildReturnUrl(session, state) {
  const url = new URL(session.returnUrl);
  url.searchParams.set("session", session.id);
  url.searchParams.set("state", state);
  return url.href;
}
