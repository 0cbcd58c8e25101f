import { sendAppCommand } from "./app-frame.js";
import { requestJson } from "./desk-api.js";
import { createElement, createListener, getElement } from "./dom.js";
import { formatLine, formatName } from "./labels.js";

const REASON_LABELS = {
  valid: "Valid ticket",
  stale: "Not valid: this code is out of date",
  ended: "Not valid: the ride has ended",
  cancelled: "Not valid: the ride was cancelled",
  forged: "Not valid: Kavli did not issue this code"
};

const form = getElement("inspection-form");
const result = getElement("inspection-result");

function describeRide(ride) {
  const route = `${formatName(ride.fromStopName)} to ${formatName(ride.toStopName)}`;
  return `${formatLine(ride)} · ${route} · ${ride.profile} fare`;
}

async function inspectCode() {
  const code = form.elements.code.value.trim();
  const { valid, reason, ride } = await requestJson("/inspections", { code });
  result.replaceChildren(
    createElement("strong", { className: valid ? "success" : "failure" }, REASON_LABELS[reason]),
    createElement("small", {}, ride ? describeRide(ride) : "")
  );
}

async function inspectScreen() {
  result.replaceChildren();
  const code = await sendAppCommand("readQrCode");
  if (!code) throw new Error("The app shows no code. Open a live ticket first.");
  form.elements.code.value = code;
  await inspectCode();
}

export function setUpInspector() {
  getElement("inspect-screen").addEventListener("click", createListener(inspectScreen));
  form.addEventListener("submit", createListener(inspectCode));
}
