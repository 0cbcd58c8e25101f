import { isolateLeftToRight, LANGUAGES } from "@kavli/rules/languages";
import { formatAgorot } from "@kavli/rules/money";
import { getPassName } from "@kavli/rules/pass-names";

import { queueMail } from "../notices/mail-queue.js";
import { createNotice } from "../notices/notices.js";
import { STATEMENT_TEXTS } from "./statement-texts.js";

const formatDate = (date) => date.split("-").reverse().join(".");
const formatAmountLine = (label, agorot) => `${label}: ${isolateLeftToRight(formatAgorot(agorot))}`;

function listPassLines({ bestPass, payPerRideAgorot }, language) {
  if (!bestPass || bestPass.agorot >= payPerRideAgorot) return [];
  const texts = STATEMENT_TEXTS[language];
  const lines = bestPass.passes.map((pass) => {
    const discount = pass.discountPercent ? ` (${texts.formatDiscount(pass.discountPercent)})` : "";
    const label = `- ${formatDate(pass.startsOn)} ${getPassName(pass, language)}${discount}`;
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

/**
 * Queues the statement of `period` as a mail, and its totals as a notice. `statement` is the result
 * of `calculateBill` with { rideCount, chargedAgorot, isRevision }.
 */
export function sendStatement(context, { id, userId, start, end, waivedAgorot }, statement) {
  const dateRange = isolateLeftToRight(`${formatDate(start)} – ${formatDate(end)}`);
  const title = {};
  const body = {};
  const text = {};
  for (const language of LANGUAGES) {
    const texts = STATEMENT_TEXTS[language];
    const periodLine = `${texts.period}: ${dateRange}`;
    const totalLines = listTotalLines(statement, texts);
    title[language] = statement.isRevision ? texts.revisedTitle : texts.title;
    body[language] = [periodLine, ...totalLines].join("\n");
    text[language] = [
      periodLine,
      `${texts.rideCount}: ${statement.rideCount}`,
      formatAmountLine(texts.payPerRide, statement.payPerRideAgorot),
      "",
      ...listPassLines(statement, language),
      ...(waivedAgorot > 0 ? [formatAmountLine(texts.waived, waivedAgorot)] : []),
      ...totalLines,
      "",
      texts.footer
    ].join("\n");
  }
  createNotice(context, { userId, kind: "billing", title, body, link: `/periods/${id}` });
  queueMail(context, { userId, kind: "billing", subject: title, text });
}
