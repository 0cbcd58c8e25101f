const REQUEST_TIMEOUT_MS = 10_000;
const ACCEPTED_STATUS = 202;
const UCS2_PARAMETERS = { coding: "2", charset: "UTF-8" };

/** Returns a client for Kannel's sendsms interface. */
export function createSmsAdapter({ url, username, password, sender }) {
  return {
    /** Resolves once Kannel has accepted `text` for the E.164 number `to`, and rejects otherwise. */
    async sendMessage({ to, text }) {
      const encoding = /^\p{ASCII}*$/u.test(text) ? {} : UCS2_PARAMETERS;
      const query = new URLSearchParams({
        username,
        password,
        from: sender,
        to,
        text,
        ...encoding
      });
      const response = await fetch(`${url}/cgi-bin/sendsms?${query}`, {
        redirect: "manual",
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)
      });
      // The body stays out of the error, because Kannel may repeat the number in it.
      await response.body?.cancel();
      if (response.status !== ACCEPTED_STATUS) {
        throw new Error(`sendsms returned HTTP ${response.status}, expected ${ACCEPTED_STATUS}`);
      }
    }
  };
}
