import { freeTextSchema, MAX_FREE_TEXT_LENGTH } from "@kavli/rules/feedback";
import { formatAgorot } from "@kavli/rules/money";

import { OfficeError } from "../core/errors.js";
import { parsePositiveInteger } from "../office/argument-parsers.js";
import { answerFeedback, decideDispute, requireFeedback } from "./answer-feedback.js";
import { printFeedback, printOpenFeedback } from "./print-feedback.js";

const DEFAULT_ROW_LIMIT = 50;

function parseRiderFacingText(value) {
  const result = freeTextSchema.safeParse(value);
  if (result.success) return result.data;
  throw new OfficeError(`The text for the rider must have 1 to ${MAX_FREE_TEXT_LENGTH} characters`);
}

function registerReadCommands(group, { getContext, output, isDispute }) {
  group
    .command("list")
    .description("list the open ones, oldest first")
    .option("--limit <count>", "the most rows to print", parsePositiveInteger, DEFAULT_ROW_LIMIT)
    .action(({ limit }) => printOpenFeedback(getContext(), output, { isDispute, limit }));
  group
    .command("show <id>")
    .description("print one in full, with its ride")
    .action((id) => printFeedback(getContext(), output, requireFeedback(getContext(), id)));
}

function registerDecisionCommands(group, { getContext, output }) {
  function createDecisionCommand(name, description) {
    return group
      .command(`${name} <id>`)
      .description(description)
      .requiredOption("--reason <text>", "the reason that the rider reads", parseRiderFacingText);
  }

  function runDecision(id, options) {
    const { previousRide, currentRide } = decideDispute(getContext(), id, options);
    const [previousFare, fare] = [previousRide, currentRide].map((ride) =>
      formatAgorot(ride.fareAgorot)
    );
    output.printLine(`Decided. The fare was ${previousFare} and is now ${fare}.`);
  }

  createDecisionCommand("correct", "correct the ride's stops and reprice it")
    .option("--from <stopId>", "the stop where the rider boarded")
    .option("--to <stopId>", "the stop where the rider alighted")
    .action((id, { from: fromStopId, to: toStopId, reason }) => {
      if (!fromStopId && !toStopId) throw new OfficeError("Give --from, --to or both");
      runDecision(id, { decision: "corrected", reason, stops: { fromStopId, toStopId } });
    });
  createDecisionCommand("cancel", "take the ride off the bill").action((id, { reason }) =>
    runDecision(id, { decision: "cancelled", reason })
  );
  createDecisionCommand("reject", "leave the ride as billed").action((id, { reason }) =>
    runDecision(id, { decision: "rejected", reason })
  );
}

export function registerFeedbackCommands({ program, getContext, output }) {
  const feedbackGroup = program.command("feedback").description("answer riders' messages");
  registerReadCommands(feedbackGroup, { getContext, output, isDispute: false });
  feedbackGroup
    .command("answer <id>")
    .description("answer a message in the app and by e-mail")
    .argument("<text>", "the answer that the rider reads", parseRiderFacingText)
    .action((id, text) => {
      answerFeedback(getContext(), id, text);
      output.printLine("Answered.");
    });

  const disputesGroup = program.command("disputes").description("decide fare disputes");
  registerReadCommands(disputesGroup, { getContext, output, isDispute: true });
  registerDecisionCommands(disputesGroup, { getContext, output });
}
