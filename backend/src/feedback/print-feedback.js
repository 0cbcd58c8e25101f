/** Prints feedback for the office commands. */
import { getLocalizedText } from "@kavli/rules/languages";
import { formatAgorot } from "@kavli/rules/money";

import { formatTimestamp } from "../office/format.js";
import { findRide } from "../rides/ride-store.js";
import { listOpenFeedback } from "./feedback-store.js";

const EXCERPT_LENGTH = 60;
const LATE_CANCELLATION_TEXT = "A free cancellation arrived late and was not honoured.";

const getText = ({ kind, text }) => (kind === "late_cancellation" ? LATE_CANCELLATION_TEXT : text);

function truncateText(text) {
  return text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH)}…` : text;
}

export function printOpenFeedback(context, output, { isDispute, limit }) {
  const rows = listOpenFeedback(context, { isDispute, limit: limit + 1 });
  output.printTable(
    rows.slice(0, limit).map((feedback) => ({
      id: feedback.id,
      received: formatTimestamp(context, feedback.createdAt),
      language: feedback.language,
      category: feedback.category,
      text: truncateText(getText(feedback))
    })),
    "Nothing is open."
  );
  if (rows.length > limit) output.printLine(`More than ${limit} are open: raise --limit.`);
}

function printRide(context, output, ride) {
  const formatStop = (name, stopId) => `${getLocalizedText(name, "en")} (stop ${stopId})`;
  const operatorName = getLocalizedText(ride.operatorName, "en");
  output.printLine(`Ride: ${ride.id}`);
  output.printLine(`Started: ${formatTimestamp(context, ride.startedAt)}`);
  output.printLine(`Line: ${operatorName}, ${ride.mode} ${ride.lineNumber}`);
  output.printLine(`From: ${formatStop(ride.fromStopName, ride.fromStopId)}`);
  output.printLine(`To: ${formatStop(ride.toStopName, ride.toStopId)}`);
  output.printLine(`Fare: ${formatAgorot(ride.fareAgorot)} for ${ride.distanceKm} km`);
  if (ride.inspectedDistanceKm !== null) {
    output.printLine(`Inspected: with a ticket for ${ride.inspectedDistanceKm} km`);
  }
}

function printLineStops(context, output, ride) {
  const { stops } = context.network.resolveValidator(ride.boardingCode).line;
  output.printLine("");
  output.printTable(
    stops.map(({ stopId, name }) => ({ stopId, name: getLocalizedText(name, "en") }))
  );
}

/** Prints one feedback row. An open dispute also lists the stops of its line, for a correction. */
export function printFeedback(context, output, feedback) {
  const { userId, language, kind, category, status, answerText, decision, rideId } = feedback;
  output.printLine(`Rider: ${userId} (language ${language})`);
  output.printLine(`Received: ${formatTimestamp(context, feedback.createdAt)}`);
  output.printLine(`Category: ${category} (${kind})`);
  output.printLine(`Status: ${decision ?? status}`);
  output.printLine(`Text: ${getText(feedback)}`);
  if (answerText) output.printLine(`Answer: ${answerText}`);
  if (!rideId) return;
  const ride = findRide(context, rideId);
  printRide(context, output, ride);
  if (kind !== "message" && status === "open") printLineStops(context, output, ride);
}
