import { renderAppFrame } from "./app-frame.js";
import { renderClock, setUpClock } from "./clock-panel.js";
import { requestJson } from "./desk-api.js";
import { createCopyButton, createListener, createListItem, getElement, renderList } from "./dom.js";
import { refreshInbox, setUpInbox } from "./inbox-panel.js";
import { setUpInspector } from "./inspector-panel.js";
import { refreshLedger } from "./ledger-panel.js";
import { setUpStickers } from "./stickers-panel.js";

const POLL_INTERVAL_MS = 1000;

function renderSignInDetails({ sampleSignUp, testRiders }) {
  getElement("sample-phone").append(createCopyButton(sampleSignUp.phone));
  getElement("sample-id").append(createCopyButton(sampleSignUp.nationalId));
  const items = testRiders.map(({ title, description, phone }) =>
    createListItem({ title, subtitle: description, trailing: createCopyButton(phone) })
  );
  renderList("riders", items);
}

function setUpConnectionSwitch() {
  const setConnection = ({ target }) => requestJson("/connection", { state: target.value });
  getElement("connection").addEventListener("change", createListener(setConnection));
}

async function refreshStatus() {
  const { app, now, connection } = await requestJson("/status");
  renderAppFrame(app);
  renderClock(now);
  getElement("connection").querySelector(`[value="${connection}"]`).checked = true;
}

async function pollServer() {
  const results = await Promise.allSettled([refreshStatus(), refreshInbox(), refreshLedger()]);
  getElement("server-error").hidden = results.every(({ status }) => status === "fulfilled");
  setTimeout(pollServer, POLL_INTERVAL_MS);
}

setUpConnectionSwitch();
setUpInbox();
setUpInspector();
setUpClock();
pollServer();
renderSignInDetails(await requestJson("/status"));
await setUpStickers();
