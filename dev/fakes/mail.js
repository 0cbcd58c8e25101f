import { once } from "node:events";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { LOOPBACK_HOST } from "../server/http-server.js";

/** Returns the error that makes smtp-server reply with `responseCode`, or null without a code. */
function createReplyError(responseCode) {
  return responseCode ? Object.assign(new Error("Refused"), { responseCode }) : null;
}

/**
 * Starts an SMTP server. `messages` collects { from, to, subject, text, html }, oldest first. Set
 * `faults.status` to refuse connections with that reply code. `faults.recipient` maps an address to
 * the reply code that refuses it.
 */
export async function startFakeMail() {
  const messages = [];
  const faults = { status: null, recipient: new Map() };

  async function storeMessage(stream) {
    const { from, to, subject, text, html } = await simpleParser(stream);
    messages.push({ from: from.text, to: to.text, subject, text, html });
  }

  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (session, callback) => callback(createReplyError(faults.status)),
    onRcptTo: ({ address }, session, callback) =>
      callback(createReplyError(faults.recipient.get(address))),
    onData: (stream, session, callback) => storeMessage(stream).then(() => callback(), callback)
  });
  // A client that is killed resets its connection, which must not stop this server.
  server.on("error", () => {});
  const listener = server.listen(0, LOOPBACK_HOST);
  await once(listener, "listening");

  return {
    url: `smtp://${LOOPBACK_HOST}:${listener.address().port}`,
    messages,
    faults,
    close: () => new Promise((resolve) => server.close(resolve))
  };
}
