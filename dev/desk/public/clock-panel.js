import { isAppShown, sendAppCommand } from "./app-frame.js";
import { requestJson } from "./desk-api.js";
import { createElement, createListener, getElement } from "./dom.js";

const timeFormat = new Intl.DateTimeFormat("en-GB", {
  timeZone: "Asia/Jerusalem",
  dateStyle: "medium",
  timeStyle: "medium"
});

const addMinutes = (isoTime, minutes) => new Date(Date.parse(isoTime) + minutes * 60_000);

/** Each returns the target time, given the body of GET /status. */
const SHORTCUTS = {
  "+5 min": ({ now }) => addMinutes(now, 5),
  "+1 hour": ({ now }) => addMinutes(now, 60),
  "Next day": ({ nextDayAt }) => nextDayAt,
  "Next period": ({ nextPeriodAt }) => nextPeriodAt
};

export function renderClock(isoTime) {
  getElement("clock").textContent = timeFormat.format(new Date(isoTime));
}

async function moveClock(targetTime) {
  const { now } = await requestJson("/clock", { now: targetTime });
  renderClock(now);
  // The app reads the server's time, and fetches its lists, when it starts.
  if (isAppShown()) await sendAppCommand("reloadApp");
}

export function setUpClock() {
  for (const [label, getTargetTime] of Object.entries(SHORTCUTS)) {
    const onclick = createListener(async () =>
      moveClock(getTargetTime(await requestJson("/status")))
    );
    getElement("clock-shortcuts").append(createElement("button", { onclick }, label));
  }
  const form = getElement("clock-form");
  form.addEventListener(
    "submit",
    createListener(() => moveClock(form.elements.now.value))
  );
}
