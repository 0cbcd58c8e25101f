import { requestJson } from "./desk-api.js";
import { createCopyButton, createListItem, getElement, renderList } from "./dom.js";

function createSmsItem({ to, text }) {
  const code = text.match(/\d{6}/)?.[0];
  return createListItem({ title: text, subtitle: to, trailing: code && createCopyButton(code) });
}

const CHANNELS = {
  sms: { createItem: createSmsItem, emptyMessage: "Sign-in codes arrive here." },
  push: {
    createItem: ({ to, title, body }) =>
      createListItem({ title: `${title}\n${body}`, subtitle: to }),
    emptyMessage: "Notifications arrive here."
  },
  mail: {
    createItem: ({ to, subject, text }) =>
      createListItem({ title: `${subject}\n${text}`, subtitle: to }),
    emptyMessage: "Statements and replies arrive here."
  }
};

const messagesByChannel = { sms: [], push: [], mail: [] };

function renderMessages() {
  const channel = getElement("channels").querySelector(":checked").value;
  const { createItem, emptyMessage } = CHANNELS[channel];
  renderList("messages", messagesByChannel[channel].map(createItem).reverse(), emptyMessage);
}

export async function refreshInbox() {
  for (const channel of Object.keys(CHANNELS)) {
    const { messages } = await requestJson(`/${channel}`);
    if (messages.length === messagesByChannel[channel].length) continue;
    messagesByChannel[channel] = messages;
    getElement(`${channel}-count`).textContent = messages.length || "";
    renderMessages();
  }
}

export function setUpInbox() {
  getElement("channels").addEventListener("change", renderMessages);
  renderMessages();
}
