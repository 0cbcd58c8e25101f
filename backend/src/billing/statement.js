import { isolateLeftToRight } from "@kavli/rules/languages";
import { formatAgorot } from "@kavli/rules/money";
import { getPassName } from "@kavli/rules/pass-names";
import { formatDisplayDate } from "@kavli/rules/time";

import { findUser } from "../account/user-store.js";
import { queueMail } from "../notices/mail-queue.js";
import { withdrawNotices } from "../notices/notice-store.js";
import { createNotice } from "../notices/notices.js";
import { findPeriod } from "./period-store.js";
import { dequeueStatement } from "./statement-store.js";
import { STATEMENT_TEXTS } from "./statement-texts.js";

const formatAmountLine = (label, agorot) => `${label}: ${isolateLeftToRight(formatAgorot(agorot))}`;

function listPassLines({ bestPass, payPerRideAgorot }, language) {
  if (!bestPass || bestPass.agorot >= payPerRideAgorot) return [];
  const texts = STATEMENT_TEXTS[language];
  const lines = bestPass.passes.map((pass) => {
    const discount = pass.discountPercent ? ` (${texts.formatDiscount(pass.discountPercent)})` : "";
    const label = `- ${formatDisplayDate(pass.startsOn)} ${getPassName(pass, language)}${discount}`;
    return formatAmountLine(label, pass.agorot);
  });
  const { uncoveredAgorot } = bestPass;
  if (uncoveredAgorot > 0) lines.push(formatAmountLine(texts.uncovered, uncoveredAgorot));
  return [`${texts.passes}:`, ...lines, ""];
}

function listTotalLines({ payPerRideAgorot, optimalAgorot, chargedAgorot }, texts) {
  const optionalAmounts = [
    [texts.saving, payPerRideAgorot - optimalAgorot],
    [texts.charged, chargedAgorot],
    [texts.balanceDue, optimalAgorot - chargedAgorot],
    [texts.refundDue, chargedAgorot - optimalAgorot]
  ];
  return [[texts.total, optimalAgorot], ...optionalAmounts.filter(([, agorot]) => agorot > 0)].map(
    ([label, agorot]) => formatAmountLine(label, agorot)
  );
}

// Each date has its own isolate, because a line break inside one scrambles right-to-left text.
function formatPeriodLine({ start, end }, texts) {
  const dates = [start, end].map((date) => isolateLeftToRight(formatDisplayDate(date)));
  return `${texts.period}: ${dates.join(" – ")}`;
}

function formatStatement(period, statement, language) {
  const texts = STATEMENT_TEXTS[language];
  return [
    formatPeriodLine(period, texts),
    `${texts.rideCount}: ${statement.rideCount}`,
    formatAmountLine(texts.payPerRide, statement.payPerRideAgorot),
    "",
    ...listPassLines(statement, language),
    ...(period.waivedAgorot > 0 ? [formatAmountLine(texts.waived, period.waivedAgorot)] : []),
    ...listTotalLines(statement, texts),
    "",
    texts.footer
  ].join("\n");
}

/**
 * Queues the pending statement `statementId` as a mail, and its total as a notice. A statement is
 * the result of `calculateBill` with { rideCount, chargedAgorot, isRevision }.
 */
export function sendStatement(context, statementId) {
  const { periodId, statement } = dequeueStatement(context, statementId);
  const period = findPeriod(context, periodId);
  const { id: userId, language, deletedAt } = findUser(context, period.userId);
  if (deletedAt !== null) return;

  const link = `/periods/${periodId}`;
  const title = {};
  const body = {};
  for (const [language, texts] of Object.entries(STATEMENT_TEXTS)) {
    title[language] = statement.isRevision ? texts.revisedTitle : texts.title;
    const totalLine = formatAmountLine(texts.total, statement.optimalAgorot);
    body[language] = `${totalLine}\n${formatPeriodLine(period, texts)}`;
  }
  if (statement.isRevision) withdrawNotices(context, { userId, kind: "billing", link });
  createNotice(context, { userId, kind: "billing", title, body, link });

  const text = { [language]: formatStatement(period, statement, language) };
  queueMail(context, { userId, kind: "billing", subject: title, text });
}
