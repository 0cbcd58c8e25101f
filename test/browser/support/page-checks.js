import axe from "axe-core";
import decodeQrCode from "jsqr";
import { PNG } from "pngjs";

const SERIOUS_IMPACTS = ["serious", "critical"];

/** Returns the text of the QR code in a screenshot of `target` (a page or locator), or null. */
export async function readQrCode(target) {
  const { data, width, height } = PNG.sync.read(await target.screenshot());
  return decodeQrCode(new Uint8ClampedArray(data), width, height)?.data ?? null;
}

/** Returns the visible characters of the one-line text in `locator`, ordered from left to right. */
export function readVisualOrder(locator) {
  return locator.evaluate(({ firstChild: textNode }) => {
    const range = new Range();
    const glyphs = textNode.data.split("").map((character, index) => {
      range.setStart(textNode, index);
      range.setEnd(textNode, index + 1);
      return { character, box: range.getBoundingClientRect() };
    });
    return glyphs
      .filter(({ box }) => box.width > 1)
      .sort((first, second) => first.box.x - second.box.x)
      .map(({ character }) => character)
      .join("");
  });
}

/** Returns axe's serious and critical violations on `page`, one entry an element. */
export async function findAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({ resultTypes: ["violations"], iframes: false })
  );
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ rule: id, html, failureSummary }))
    );
}
