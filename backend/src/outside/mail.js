import escapeHtml from "escape-html";
import nodemailer from "nodemailer";

const TIMEOUT_MS = 10_000;
const TRANSPORT_OPTIONS = {
  pool: true,
  // The mail queue does the retrying.
  maxRequeues: 0,
  connectionTimeout: TIMEOUT_MS,
  greetingTimeout: TIMEOUT_MS,
  socketTimeout: TIMEOUT_MS
};

// Mail clients lay plain text out left to right, so Hebrew and Arabic need an HTML part.
function renderHtml(text) {
  return `<div dir="auto">${escapeHtml(text).replaceAll("\n", "<br>")}</div>`;
}

function getFailureOutcome({ command, responseCode }) {
  const concernsOneMessage = command === "RCPT TO" || command === "DATA";
  if (!concernsOneMessage) return "unavailable";
  return responseCode >= 500 ? "rejected" : "deferred";
}

/** Returns a client for the SMTP server at `url`. */
export function createMailAdapter({ url, from }) {
  async function sendMessage(transport, { to, subject, text }) {
    try {
      const sender = { name: "Kavli", address: from };
      await transport.sendMail({ from: sender, to, subject, text, html: renderHtml(text) });
      return { outcome: "sent" };
    } catch (error) {
      const outcome = getFailureOutcome(error);
      // Closing fails the waiting messages at once, instead of after a timeout each.
      if (outcome === "unavailable") transport.close();
      // error.message is left out, because it may quote the recipient's address.
      return { outcome, errorCode: error.responseCode ?? error.code };
    }
  }

  return {
    /**
     * Resolves to one { outcome, errorCode } for each { to, subject, text } in `messages`. `outcome`
     * is "sent", "rejected" (5xx), "deferred" (4xx) or "unavailable" (the server itself failed).
     */
    async sendMessages(messages) {
      const transport = nodemailer.createTransport({ url, ...TRANSPORT_OPTIONS });
      const results = await Promise.all(messages.map((message) => sendMessage(transport, message)));
      transport.close();
      return results;
    }
  };
}
