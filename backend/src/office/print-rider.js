import { getLocalizedText } from "@kavli/rules/languages";
import { formatAgorot } from "@kavli/rules/money";
import { formatPhone } from "@kavli/rules/phone";
import { applyAutoClose } from "@kavli/rules/ride-lifecycle";
import { parseIsoTimestamp } from "@kavli/rules/time";

import { listPeriods } from "../billing/period-store.js";
import { getPeriodSummary } from "../billing/period-summary.js";
import { listCards } from "../cards/card-store.js";
import { listPeriodRides } from "../rides/ride-store.js";
import { formatTimestamp } from "./format.js";

function formatContactDetails({ deletedAt, firstName, lastName, phone, email }) {
  if (deletedAt !== null) return "The account was deleted.";
  const name = firstName && `${firstName} ${lastName}`;
  return [name, formatPhone(phone), email].filter(Boolean).join(", ");
}

function formatCardRow({ brandLast4, cardType, expiry, status, isDefault }) {
  return { card: brandLast4, type: cardType, expiry, status, default: isDefault ? "yes" : "" };
}

function formatPeriodRow({ period, balanceAgorot }) {
  return {
    start: period.start,
    end: period.end,
    state: period.state,
    payPerRide: formatAgorot(period.payPerRideAgorot),
    optimal: formatAgorot(period.optimalAgorot),
    charged: formatAgorot(period.chargedAgorot),
    balance: formatAgorot(balanceAgorot)
  };
}

function formatRideRow(context, ride) {
  return {
    id: ride.id,
    started: formatTimestamp(context, ride.startedAt),
    state: applyAutoClose(ride, context.clock.now()).state,
    fare: formatAgorot(ride.fareAgorot),
    km: ride.distanceKm,
    line: `${ride.mode} ${ride.lineNumber}`,
    from: getLocalizedText(ride.fromStopName, "en"),
    to: getLocalizedText(ride.toStopName, "en")
  };
}

function formatChargeRow(context, charge) {
  return {
    id: charge.id,
    created: formatTimestamp(context, parseIsoTimestamp(charge.createdAt)),
    kind: charge.kind,
    amount: formatAgorot(charge.amountAgorot),
    state: charge.isVoided ? "voided" : charge.state,
    card: charge.brandLast4,
    attempt: charge.attempt,
    nextAttempt: formatTimestamp(context, parseIsoTimestamp(charge.nextAttemptAt))
  };
}

/** Prints `user`, with the details of the period that contains `date`, or else of the latest. */
export function printRider(context, output, user, date) {
  function printSection(title, rows) {
    output.printLine("");
    output.printLine(title);
    output.printTable(rows, "None.");
  }

  const periods = listPeriods(context, user.id);
  output.printLine(`Rider ${user.id}`);
  output.printLine(formatContactDetails(user));
  output.printLine(`Profile: ${user.profile} (verification: ${user.profileStatus})`);
  printSection("Cards", listCards(context, user.id).map(formatCardRow));
  printSection(
    "Periods",
    periods.map((period) => formatPeriodRow(getPeriodSummary(context, period)))
  );

  const period = date ? periods.find(({ start, end }) => start <= date && date <= end) : periods[0];
  if (!period) return printSection(date ? `Rides in the period of ${date}` : "Rides", []);
  const rides = listPeriodRides(context, period);
  const { charges } = getPeriodSummary(context, period);
  printSection(
    `Rides, ${period.start} to ${period.end}`,
    rides.map((ride) => formatRideRow(context, ride))
  );
  printSection(
    "Charges",
    charges.map((charge) => formatChargeRow(context, charge))
  );
}
