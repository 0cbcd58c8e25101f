/** Runs in the app's browser build, and serves the dev desk that shows the app in an iframe. */
import "barcode-detector/polyfill";
import { router } from "expo-router";

const MIN_QR_CODE_WIDTH = 200;
const CANVAS_SIZE = 600;

async function decodeQrCode(svgElement) {
  const image = new Image();
  const markup = new XMLSerializer().serializeToString(svgElement);
  image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
  await image.decode();
  const canvas = new OffscreenCanvas(CANVAS_SIZE, CANVAS_SIZE);
  canvas.getContext("2d").drawImage(image, 0, 0, CANVAS_SIZE, CANVAS_SIZE);
  const [barcode] = await new window.BarcodeDetector({ formats: ["qr_code"] }).detect(canvas);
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
  window.addEventListener("message", async ({ source, origin, data, ports: [replyPort] }) => {
    const isFromDesk =
      source === window.parent && origin.startsWith(`http://${location.hostname}:`);
    if (!isFromDesk || !Object.hasOwn(COMMANDS, data?.command)) return;
    replyPort.postMessage(await COMMANDS[data.command](data.argument));
  });
}
