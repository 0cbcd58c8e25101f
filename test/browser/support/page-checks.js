import axe from "axe-core";
import decodeQrCode from "jsqr";
import { PNG } from "pngjs";

const SERIOUS_IMPACTS = ["serious", "critical"];

/** Returns the text of the QR code in a screenshot of `target` (a page or locator), or null. */
export async function readQrCode(target) {
  const { data, width, height } = PNG.sync.read(await target.screenshot());
  return decodeQrCode(new Uint8ClampedArray(data), width, height)?.data ?? null;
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
