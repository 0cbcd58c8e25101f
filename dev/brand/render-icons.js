/** Renders the icons in mobile/assets from the mark's geometry: node dev/brand/render-icons.js */

import { fileURLToPath } from "node:url";

import { chromium } from "@playwright/test";

import { BRAND_MARK } from "../../mobile/src/design/brand-mark-geometry.js";
import { colors, gradients } from "../../mobile/src/design/tokens.js";
import { findChromium } from "../../test/browser/support/chromium.js";

const ASSETS_URL = new URL("../../mobile/assets/", import.meta.url);

function drawTile({ cornerRadius = 0 } = {}) {
  const [startColor, endColor] = gradients.primary;
  return `
    <linearGradient id="tile" x2="1" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#tile)"/>`;
}

function drawLetter({ scale = 1, branchColor = colors.accent } = {}) {
  const { lineWidth, branchesPath, stemPath } = BRAND_MARK;
  const { cx, cy, r, strokeWidth } = BRAND_MARK.interchange;
  return `
    <g transform="scale(${scale})" transform-origin="center" fill="none"
       stroke="${colors.white}" stroke-width="${lineWidth}" stroke-linecap="round">
      <path d="${branchesPath}" stroke="${branchColor}"/>
      <path d="${stemPath}"/>
      <circle cx="${cx}" cy="${cy}" r="${r}" stroke-width="${strokeWidth}"/>
    </g>`;
}

const IMAGES = [
  { name: "icon", pixelSize: 1024, content: drawTile() + drawLetter() },
  // Android shows the central two thirds of an adaptive icon.
  { name: "adaptive-icon-foreground", pixelSize: 1024, content: drawLetter({ scale: 0.64 }) },
  { name: "adaptive-icon-background", pixelSize: 432, content: drawTile() },
  { name: "splash-icon", pixelSize: 512, content: drawTile(BRAND_MARK) + drawLetter() },
  {
    name: "notification-icon",
    pixelSize: 96,
    content: drawLetter({ scale: 1.4, branchColor: colors.white })
  }
];

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const { name, pixelSize, content } of IMAGES) {
  const viewBox = `0 0 ${BRAND_MARK.size} ${BRAND_MARK.size}`;
  await page.setContent(`<svg width="${pixelSize}" viewBox="${viewBox}">${content}</svg>`);
  const outputPath = fileURLToPath(new URL(`${name}.png`, ASSETS_URL));
  await page.locator("svg").screenshot({ path: outputPath, omitBackground: true });
}
await browser.close();
