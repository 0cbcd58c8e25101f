import { freeTextSchema, MAX_FREE_TEXT_LENGTH } from "@kavli/rules/feedback";
import { InvalidArgumentError } from "commander";

import { parsePositiveInteger } from "../office/argument-parsers.js";
import { formatTimestamp } from "../office/format.js";
import { countPendingUsers, listPendingUsers } from "./discount-store.js";
import { decideProfileRequest } from "./profile-decisions.js";

const DEFAULT_ROW_LIMIT = 50;

function parseReason(text) {
  const { success, data } = freeTextSchema.safeParse(text);
  if (!success) throw new InvalidArgumentError(`Expected 1 to ${MAX_FREE_TEXT_LENGTH} characters.`);
  return data;
}

function printPendingRequests(context, output, limit) {
  const rows = listPendingUsers(context, limit).map((user) => ({
    request: user.profileRequestId,
    requested: formatTimestamp(context, user.profileRequestedAt),
    profile: user.profile,
    nationalId: user.nationalId,
    approvedAccounts: user.approvedAccountCount,
    phone: user.phone,
    language: user.language,
    name: `${user.firstName} ${user.lastName}`
  }));
  output.printTable(rows, "No profile awaits approval.");
  const remainingCount = countPendingUsers(context) - rows.length;
  if (remainingCount > 0) output.printLine(`${remainingCount} more. Raise --limit to see them.`);
}

export function registerAccountCommands({ program, getContext, output }) {
  function runDecision(decision) {
    const user = decideProfileRequest(getContext(), decision);
    output.printLine(`The ${user.profile} profile of ${user.phone} is ${decision.status}.`);
  }

  const group = program.command("profiles").description("verify discount profiles");
  group
    .command("list")
    .description("list the requests that await a decision, oldest first")
    .option("--limit <count>", "the most rows to print", parsePositiveInteger, DEFAULT_ROW_LIMIT)
    .action(({ limit }) => printPendingRequests(getContext(), output, limit));
  group
    .command("approve <request>")
    .description("grant the discount from the rider's next boarding")
    .option("--reason <text>", "a note that the rider reads", parseReason)
    .action((requestId, { reason }) => runDecision({ requestId, status: "approved", reason }));
  group
    .command("reject <request>")
    .description("refuse the discount")
    .requiredOption("--reason <text>", "the reason that the rider reads", parseReason)
    .action((requestId, { reason }) => runDecision({ requestId, status: "rejected", reason }));
}
