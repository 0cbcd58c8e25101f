import { expect, expectAccessiblePage, test } from "./fixtures.js";

const NEAR_RABIN_SQUARE = { latitude: 32.0801, longitude: 34.7802 };

const getJourneyCards = (page) => page.getByRole("button", { name: /Leaves .* at/ });

async function selectStop(page, fieldName, stopName) {
  await page.getByRole("textbox", { name: fieldName, exact: true }).fill(stopName.toLowerCase());
  await page.getByRole("button", { name: stopName }).first().click();
}

async function planToBatYam(page) {
  await selectStop(page, "From", "Rabin Square");
  await selectStop(page, "To", "Culture Hall");
}

test.describe("with location access", () => {
  test.use({ permissions: ["geolocation"], geolocation: NEAR_RABIN_SQUARE });

  test("a destination gives five journeys with a live marker, and one opens on the map", async ({
    app,
    page
  }) => {
    await app.openSignedIn({ route: "/plan", card: null });
    await selectStop(page, "To", "Culture Hall");
    await expect(getJourneyCards(page)).toHaveCount(5);
    await expect(getJourneyCards(page).first()).toContainText(/₪8\.00.*Live/);
    await expectAccessiblePage(page);

    await getJourneyCards(page).first().click();
    await expect(page.getByTestId("map-leg")).toHaveCount(2);
    await expect(page.getByTestId("map-rider")).toBeVisible();
    await expect(page.getByText(/Walk to .Rabin Square/)).toBeVisible();
    await expectAccessiblePage(page);
  });
});

test.describe("on a phone in New York time", () => {
  test.use({ timezoneId: "America/New_York" });

  test("arrive-by uses the time in Israel", async ({ app, page }) => {
    await app.openSignedIn({ route: "/plan", card: null });
    await selectStop(page, "From", "Arlozorov Terminal");
    await selectStop(page, "To", "Jabotinsky House");
    await page.getByRole("radio", { name: "Arrive by" }).click();
    await page.getByLabel("Date and time in Israel").fill("2027-01-11T18:00");
    await expect(getJourneyCards(page).first()).toContainText(/Mon, 11 Jan.*17:40/);
  });
});

test("offline after a restart, the last plan of the pair shows with its time", async ({
  app,
  page
}) => {
  await app.openSignedIn({ route: "/plan", card: null });
  await planToBatYam(page);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain("saved-plan");

  await app.setConnection("offline");
  await page.reload();
  await planToBatYam(page);
  await expect(page.getByText(/Saved plan from .*10 Jan, .?10:0\d/)).toBeVisible();
  await expect(getJourneyCards(page)).toHaveCount(5);
});

test("a failing planner with no saved plan shows Planning unavailable", async ({ app, page }) => {
  await app.openSignedIn({ route: "/plan", card: null });
  await page.route(`${app.apiUrl}/plan*`, (route) => route.abort());
  await planToBatYam(page);
  await expect(page.getByRole("heading", { name: "Planning unavailable" })).toBeVisible();
});
