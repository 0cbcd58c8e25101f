/** Runs in the app's browser build, and serves the dev desk that shows the app in an iframe. */
import { BarcodeDetector } from "barcode-detector/polyfill";
import { router } from "expo-router";

const MIN_QR_CODE_WIDTH = 200;

async function decodeQrCode(svgElement) {
  const image = new Image();
  const markup = new XMLSerializer().serializeToString(svgElement);
  image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
  await image.decode();
  const [barcode] = await new BarcodeDetector({ formats: ["qr_code"] }).detect(image);
  return barcode?.rawValue;
}

/** Returns the text of the QR code on screen, or null. It decodes pixels, as a scanner does. */
async function readQrCode() {
  for (const svgElement of document.querySelectorAll("svg")) {
    if (svgElement.getBoundingClientRect().width < MIN_QR_CODE_WIDTH) continue;
    const text = await decodeQrCode(svgElement);
    if (text) return text;
  }
  return null;
}

const COMMANDS = {
  openSticker: (code) => router.push(`/v/${code}`),
  reloadApp: () => location.reload(),
  readQrCode
};

export function connectToDesk() {
  const deskOrigin = `http://${location.hostname}:${process.env.EXPO_PUBLIC_DESK_PORT}`;
  window.addEventListener("message", async ({ origin, data, ports: [replyPort] }) => {
    if (origin !== deskOrigin) return;
    replyPort.postMessage(await COMMANDS[data.command](data.argument));
  });
}
