import express from "express";

import { startHttpServer } from "../server/http-server.js";

const MAX_UCS2_LENGTH = 70;
const MAX_GSM_LENGTH = 160;

/** Returns `text` as a phone receives it: cut to one SMS, and with "?" for what was not encoded. */
function getDeliveredText({ text, coding, charset }) {
  if (coding === "2" && charset === "UTF-8") return text.slice(0, MAX_UCS2_LENGTH);
  return text.replace(/\P{ASCII}/gu, "?").slice(0, MAX_GSM_LENGTH);
}

/**
 * Starts a fake of Kannel's sendsms interface. `messages` collects { to, text }, oldest first.
 * Set `faults.status` to fail every request with that HTTP status.
 */
export async function startFakeSms({ username, password }) {
  const messages = [];
  const faults = { status: null };

  const app = express().get("/cgi-bin/sendsms", ({ query }, response) => {
    if (faults.status) return response.sendStatus(faults.status);
    if (query.username !== username || query.password !== password) return response.sendStatus(403);
    if (!/^\+\d+$/.test(query.to) || !query.from || !query.text) return response.sendStatus(400);
    messages.push({ to: query.to, text: getDeliveredText(query) });
    response.status(202).send("0: Accepted for delivery");
  });

  return { ...(await startHttpServer(app)), messages, faults };
}
