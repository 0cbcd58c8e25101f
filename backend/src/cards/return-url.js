const APP_PROTOCOL = "kavli:";
const NETWORK_PROTOCOLS = ["https:", "http:", "exp:"];
const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1"];

/** Returns whether `returnUrl` leads to the app, the host of `publicUrl` or the rider's device. */
export function isReturnUrlAllowed(returnUrl, publicUrl) {
  if (!URL.canParse(returnUrl)) return false;
  const { protocol, hostname } = new URL(returnUrl);
  if (protocol === APP_PROTOCOL) return true;
  const allowedHostnames = [new URL(publicUrl).hostname, ...LOOPBACK_HOSTNAMES];
  return NETWORK_PROTOCOLS.includes(protocol) && allowedHostnames.includes(hostname);
}

/** Returns the `returnUrl` of `session` with the query parameters `session` and `state`. */
export function buildReturnUrl(session, state) {
  const url = new URL(session.returnUrl);
  url.searchParams.set("session", session.id);
  url.searchParams.set("state", state);
  return url.href;
}
