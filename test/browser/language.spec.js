import { getSampleTrip } from "../../dev/network/sample-trips.js";
import { expect, test } from "./fixtures.js";
import { readVisualOrder } from "./support/page-checks.js";
import { getButton, getVisibleText, startRide } from "./support/ride-flow.js";

async function getTabDirection(page) {
  const firstTab = await page.getByRole("tab").first().boundingBox();
  const lastTab = await page.getByRole("tab").last().boundingBox();
  return firstTab.x < lastTab.x ? "ltr" : "rtl";
}

test("switching to Hebrew mirrors the layout and keeps the ride and its price", async ({
  app,
  page,
  backend
}) => {
  const trip = getSampleTrip(backend.context, "bus8Km");
  await app.openSignedIn();
  await startRide(page, trip);
  await getButton(page, "Back").click();

  await page.getByRole("tab", { name: "Account" }).click();
  await page.getByLabel("Language").selectOption("עברית");
  await page.getByRole("tab", { name: "בית" }).click();

  expect(await getTabDirection(page)).toBe("rtl");
  await expect(getVisibleText(page, trip.toStopName.he).first()).toBeVisible();
  expect(await readVisualOrder(getVisibleText(page, "₪8.00").first())).toContain("₪8.00");
});

test.describe("on a phone set to Hebrew", () => {
  test.use({ locale: "he-IL" });

  test("a choice of English stays left-to-right after a restart", async ({ app, page }) => {
    await app.openSignedIn({ route: "/account" });
    await page.getByLabel("שפה").selectOption("English");
    await page.reload();

    await expect(page.getByRole("tab", { name: "Account" })).toBeVisible();
    expect(await getTabDirection(page)).toBe("ltr");
  });

  test("the sign-in code fills from left to right", async ({ app, page }) => {
    await app.open("/verify?phone=0501234567");
    await page.getByLabel("קוד כניסה").fill("٧٨");

    const firstDigit = await page.getByText("7", { exact: true }).boundingBox();
    const secondDigit = await page.getByText("8", { exact: true }).boundingBox();
    expect(firstDigit.x).toBeLessThan(secondDigit.x);
  });
});
