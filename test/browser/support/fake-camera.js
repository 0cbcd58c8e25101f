import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { formatStickerPayload } from "@kavli/rules/sticker";
import QRCode from "qrcode";

const WIDTH = 640;
const HEIGHT = 480;
const MAX_SYMBOL_PIXELS = 360;
const BLACK_LUMA = 16;
const WHITE_LUMA = 235;
const Y4M_HEADER = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
const NEUTRAL_CHROMA_PLANES = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);

const createBlankLumaPlane = () => Buffer.alloc(WIDTH * HEIGHT, WHITE_LUMA);

function drawQrCode(text) {
  const { modules } = QRCode.create(text, { errorCorrectionLevel: "L" });
  const scale = Math.floor(MAX_SYMBOL_PIXELS / modules.size);
  const symbolPixels = modules.size * scale;
  const left = Math.floor((WIDTH - symbolPixels) / 2);
  const top = Math.floor((HEIGHT - symbolPixels) / 2);
  const lumaPlane = createBlankLumaPlane();
  for (let y = 0; y < symbolPixels; y += 1) {
    for (let x = 0; x < symbolPixels; x += 1) {
      const isDark = modules.get(Math.floor(y / scale), Math.floor(x / scale));
      if (isDark) lumaPlane[(top + y) * WIDTH + left + x] = BLACK_LUMA;
    }
  }
  return lumaPlane;
}

/**
 * Creates the one-frame Y4M video that Chromium loops as its webcam. Chromium reads the open file
 * again for each frame, so overwriting it in place changes the picture of a running camera.
 */
export function createFakeCamera() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "kavli-camera-"));
  const videoPath = path.join(directory, "camera.y4m");
  const descriptor = fs.openSync(videoPath, "w");
  const writeFrame = (lumaPlane) =>
    fs.writevSync(descriptor, [Y4M_HEADER, lumaPlane, NEUTRAL_CHROMA_PLANES], 0);

  writeFrame(createBlankLumaPlane());
  return {
    videoPath,
    showQrCode: (text) => writeFrame(drawQrCode(text)),
    showSticker: (validatorCode) => writeFrame(drawQrCode(formatStickerPayload(validatorCode))),
    clear: () => writeFrame(createBlankLumaPlane()),
    close() {
      fs.closeSync(descriptor);
      fs.rmSync(directory, { recursive: true });
    }
  };
}
