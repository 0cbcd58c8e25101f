import { deleteMail, listDueMails, rescheduleMail } from "./mail-queue.js";
import { MAX_MESSAGE_FAILURES, scheduleRetry } from "./delivery-job.js";

const MAIL_BATCH_SIZE = 100;

function handleMailResult(context, mail, { outcome, errorCode }) {
  if (outcome === "unavailable") return;
  if (outcome === "deferred" && mail.failureCount < MAX_MESSAGE_FAILURES) {
    rescheduleMail(context, { id: mail.id, ...scheduleRetry(context, mail.failureCount) });
    return;
  }
  if (outcome !== "sent") {
    context.logger.warn({ userId: mail.userId, kind: mail.kind, errorCode }, "mail rejected");
  }
  deleteMail(context, mail.id);
}

/** Sends one batch of due mails. Throws if the SMTP server is failing, and leaves those queued. */
export async function sendMailBatch(context) {
  const mails = listDueMails(context, MAIL_BATCH_SIZE);
  const messages = mails.map(({ email, subject, text }) => ({ to: email, subject, text }));
  const results = await context.adapters.mail.sendMessages(messages);
  await context.database.enqueueTransaction(() => {
    mails.forEach((mail, index) => handleMailResult(context, mail, results[index]));
  });
  const serverFailure = results.find(({ outcome }) => outcome === "unavailable");
  if (serverFailure) throw new Error(`The SMTP server failed with ${serverFailure.errorCode}`);
}
