import { getSampleTrip } from "../../dev/network/sample-trips.js";
import { typography } from "../../mobile/src/design/tokens.js";
import { expect, readQrCode, test } from "./fixtures.js";
import { getButton, getStopRow, getVisibleText } from "./support/ride-flow.js";

const FONT_SCALE = 2;
// The limits that AppText gives the phone for its heading variants.
const MAX_FONT_SCALES = { display: 1.3, title: 1.4, heading: 1.6, tab: 1.2 };
const MIN_QR_SIZE = 220;

/** Returns the selector of each font size that the page's style sheets set, such as "16px". */
function getFontSizeSelectors(page) {
  return page.evaluate(() => {
    const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
    const sizeRules = rules.filter(({ style }) => style?.length === 1 && style.fontSize);
    return Object.fromEntries(sizeRules.map((rule) => [rule.style.fontSize, rule.selectorText]));
  });
}

/** A browser has no system font scale, so this CSS enlarges each text variant as a phone would. */
function createLargeTextCss(selectorsByFontSize) {
  const createRule = ([variant, { fontSize, lineHeight }]) => {
    const scale = MAX_FONT_SCALES[variant] ?? FONT_SCALE;
    const selector = selectorsByFontSize[`${fontSize}px`];
    return `${selector} {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
  };
  return Object.entries(typography).map(createRule).join("\n");
}

test.use({ viewport: { width: 320, height: 640 } });

test("a ride can be paid at 200% text on a 320 pt screen in Russian", async ({
  app,
  page,
  backend
}) => {
  const trip = getSampleTrip(backend.context, "bus30Km");
  await app.openSignedIn({ route: `/v/${trip.validatorCode}`, language: "ru" });
  await page.addStyleTag({ content: createLargeTextCss(await getFontSizeSelectors(page)) });

  await getStopRow(page, trip.toStopName.ru).click();
  await expect(getVisibleText(page, "Подтвердить")).toHaveCSS("font-size", "32px");
  for (const text of [trip.toStopName.ru, "₪14.50", "Подтвердить"]) {
    await expect(getVisibleText(page, text).last()).toBeInViewport({ ratio: 1 });
  }

  await getButton(page, "Подтвердить").click();
  const code = page.getByRole("img", { name: "Код для контролёра" });
  await code.scrollIntoViewIfNeeded();
  await expect(code).toBeInViewport({ ratio: 0.99 });
  expect((await code.boundingBox()).width).toBeGreaterThanOrEqual(MIN_QR_SIZE);
  expect(await readQrCode(code)).toMatch(/^K1:/);
});
