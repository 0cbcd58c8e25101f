import { formatAgorot } from "@kavli/rules/money";

import { OfficeError } from "../core/errors.js";
import { recordAuditEntry } from "../office/audit-log.js";
import { formatTimestamp } from "../office/format.js";
import { listAttempts } from "./attempt-store.js";
import {
  confirmCharge,
  getReviewReason,
  listChargesForReview,
  resendCharge,
  writeOffCharge
} from "./charge-review.js";
import { findCharge, listFailedCharges } from "./charge-store.js";
import { getIdempotencyKey } from "./gateway-policy.js";

function getCharge(context, chargeId) {
  const charge = findCharge(context, chargeId);
  if (!charge) throw new OfficeError(`No charge has the id ${chargeId}.`);
  return charge;
}

function formatChargeRow(context, charge) {
  return {
    id: charge.id,
    created: formatTimestamp(context, charge.createdAt),
    rider: charge.userId,
    kind: charge.kind,
    amount: formatAgorot(charge.amountAgorot),
    status: charge.status,
    reason: getReviewReason(context, charge)
  };
}

function printCharge(context, output, charge) {
  output.printTable([formatChargeRow(context, charge)]);
  output.printLine(
    charge.kind === "refund"
      ? `Refund of gateway transaction ${findCharge(context, charge.refundedChargeId).transactionId}`
      : `Gateway key ${getIdempotencyKey(charge)}`
  );
  const attemptRows = listAttempts(context, charge.id).map((attempt) => ({
    sent: formatTimestamp(context, attempt.sentAt),
    outcome: attempt.outcome ?? "unknown",
    transaction: attempt.transactionId
  }));
  output.printTable(attemptRows, "Never sent.");
}

export function registerBillingCommands({ program, getContext, output }) {
  const charges = program.command("charges").description("resolve unclear and unpaid charges");

  function printCharges(listCharges, emptyMessage) {
    const context = getContext();
    const rows = listCharges(context).map((charge) => formatChargeRow(context, charge));
    output.printTable(rows, emptyMessage);
  }

  function applyDecision(action, decide, chargeId, transactionId) {
    const context = getContext();
    context.database.transaction(() => {
      const charge = getCharge(context, chargeId);
      decide(context, charge, transactionId);
      recordAuditEntry(context, action, { chargeId: charge.id, transactionId });
    });
    const { id, status } = getCharge(context, chargeId);
    output.printLine(`Charge ${id} is now ${status}.`);
  }

  charges
    .command("list")
    .description("list the charges and refunds that need a person")
    .action(() => printCharges(listChargesForReview, "No charge needs a person."));

  charges
    .command("unpaid")
    .description("list the charges that wait for a retry or a new card")
    .action(() => printCharges(listFailedCharges, "No charge is unpaid."));

  charges
    .command("show <id>")
    .description("show a charge, its gateway reference and its attempts")
    .action((chargeId) => printCharge(getContext(), output, getCharge(getContext(), chargeId)));

  charges
    .command("confirm <id>")
    .description("record that the acquirer moved the money of a listed charge")
    .requiredOption("--transaction <id>", "the acquirer's id of that transaction")
    .action((chargeId, { transaction }) =>
      applyDecision("charges confirm", confirmCharge, chargeId, transaction.trim())
    );

  charges
    .command("resend <id>")
    .description("record that no money moved for a listed charge, and send it again")
    .action((chargeId) => applyDecision("charges resend", resendCharge, chargeId));

  charges
    .command("write-off <id>")
    .description("cancel an unpaid charge and take it off the rider's bill")
    .action((chargeId) => applyDecision("charges write-off", writeOffCharge, chargeId));
}
