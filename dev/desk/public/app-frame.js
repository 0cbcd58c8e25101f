import { getElement } from "./dom.js";

const REPLY_TIMEOUT_MS = 10_000;

const frame = getElement("app-frame");
const placeholder = getElement("app-placeholder");

export const isAppShown = () => !frame.hidden;

export function renderAppFrame(app) {
  const isReady = Boolean(app?.isReady);
  // The desk's own hostname keeps the frame same-site, so it shares storage with the card pop-up.
  if (isReady && !isAppShown()) frame.src = `http://${location.hostname}:${app.port}/`;
  frame.hidden = !isReady;
  placeholder.hidden = isReady;
  const message = app
    ? "Bundling the app. The first time takes about a minute."
    : "The app is off. Start without --no-app to see it here.";
  if (placeholder.textContent !== message) placeholder.textContent = message;
}

/** Runs a command of app-bridge.js in the frame, and resolves to its result. */
export async function sendAppCommand(command, argument) {
  if (!isAppShown()) throw new Error(placeholder.textContent);
  const { port1, port2 } = new MessageChannel();
  frame.contentWindow.postMessage({ command, argument }, new URL(frame.src).origin, [port2]);
  return new Promise((resolve, reject) => {
    port1.onmessage = ({ data }) => resolve(data);
    setTimeout(reject, REPLY_TIMEOUT_MS, new Error("The app did not answer. Try again."));
  });
}
