import { sendAppCommand } from "./app-frame.js";
import { requestJson } from "./desk-api.js";
import { createElement, createListener, createListItem, getElement, renderList } from "./dom.js";
import { formatLine, formatName, MODE_LABELS } from "./labels.js";

const form = getElement("sticker-form");

const getImageProperties = (code) => ({ src: `/stickers/${code}.svg`, alt: `QR code ${code}` });
const getQueryString = () => new URLSearchParams(new FormData(form)).toString();

function showStickerDialog(code) {
  Object.assign(getElement("sticker-image"), getImageProperties(code));
  getElement("sticker-code").textContent = code;
  getElement("sticker-dialog").showModal();
}

function createThumbnail(code) {
  const properties = { loading: "lazy", width: 52, height: 52, ...getImageProperties(code) };
  const onclick = () => showStickerDialog(code);
  const image = createElement("img", properties);
  return createElement("button", { className: "thumbnail", title: "Enlarge", onclick }, image);
}

function createStickerItem(sticker) {
  const { code, mode, enabled, stopName, headsign } = sticker;
  const badge = createElement("bdi", { className: "badge" }, formatLine(sticker));
  badge.style.background = `var(--${mode})`;
  const route = [stopName, headsign].filter(Boolean).map(formatName).join(" to ");
  const onclick = createListener(() => sendAppCommand("openSticker", code));
  return createListItem({
    leading: createThumbnail(code),
    title: createElement("strong", {}, badge, code),
    subtitle: createElement("span", { title: route }, enabled ? route : `Disabled · ${route}`),
    trailing: createElement("button", { onclick, ariaLabel: `Open ${code} in the app` }, "Open")
  });
}

async function refreshStickers() {
  const queryString = getQueryString();
  const { stickers } = await requestJson(`/stickers?${queryString}`);
  const isOutdated = queryString !== getQueryString();
  if (!isOutdated) renderList("stickers", stickers.map(createStickerItem), "No sticker matches.");
}

export async function setUpStickers() {
  for (const [mode, label] of Object.entries(MODE_LABELS)) {
    form.elements.mode.add(new Option(label, mode));
  }
  form.addEventListener("input", createListener(refreshStickers));
  form.addEventListener("submit", createListener(refreshStickers));
  await refreshStickers();
}
