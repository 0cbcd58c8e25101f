import { HOUR_MS } from "@kavli/rules/time";

import { getSampleTrip } from "../../dev/network/sample-trips.js";
import { expect, expectAccessiblePage, test } from "./fixtures.js";
import {
  confirmRide,
  getButton,
  getInspectionCode,
  getVisibleText,
  listServerFares,
  selectDestination,
  startRide,
  typeValidatorCode
} from "./support/ride-flow.js";

// Sheets appear at once, so that axe sees their final state.
test.use({ contextOptions: { reducedMotion: "reduce" } });

test("a rider without a card is asked to add one, and no ride starts", async ({ app, page }) => {
  const rider = await app.openSignedIn({ card: null });
  await getButton(page, "Scan to ride").waitFor();
  await expectAccessiblePage(page);

  await getButton(page, "Scan to ride").click();
  await expect(page.getByRole("heading", { name: "Add a card to start riding" })).toBeVisible();
  await expectAccessiblePage(page);

  await getButton(page, "Close").click();
  await expect(getButton(page, "Scan to ride")).toBeVisible();
  expect(await listServerFares(rider)).toEqual([]);
});

test("a scanned sticker leads to a ticket at the 8 km fare", async ({
  app,
  page,
  backend,
  camera
}) => {
  const trip = getSampleTrip(backend.context, "bus8Km");
  const rider = await app.openSignedIn();
  await getButton(page, "Scan to ride").click();
  await getButton(page, "Turn torch on").waitFor();
  await expectAccessiblePage(page);

  camera.showSticker(trip.validatorCode);
  await selectDestination(page, trip.toStopName.en);
  await expectAccessiblePage(page);
  await confirmRide(page);

  await expect(page.getByRole("img", { name: `Bus ${trip.lineNumber}` })).toBeVisible();
  for (const text of [trip.fromStopName.en, trip.toStopName.en, "₪8.00", /^Sent$/]) {
    await expect(getVisibleText(page, text)).toBeInViewport({ ratio: 1 });
  }
  await expect(getInspectionCode(page)).toBeInViewport({ ratio: 1 });
  await expectAccessiblePage(page);
  expect(await listServerFares(rider)).toEqual([800]);
});

test("a second boarding ends the first ride and costs the difference", async ({
  app,
  page,
  backend
}) => {
  const secondTrip = getSampleTrip(backend.context, "bus30Km");
  const rider = await app.openSignedIn();
  await startRide(page, getSampleTrip(backend.context, "bus8Km"));
  await getVisibleText(page, /^Sent$/).waitFor();
  await getButton(page, "Back").click();
  await expectAccessiblePage(page);
  await app.advanceClockBy(HOUR_MS);

  await test.step("the active ride is refused first", async () => {
    await typeValidatorCode(page, secondTrip.validatorCode);
    await expect(page.getByRole("heading", { name: "End current ride first" })).toBeVisible();
    await expectAccessiblePage(page);
  });

  await test.step("ending it goes on to the transfer with no second scan", async () => {
    await getButton(page, "End ride and continue").click();
    await selectDestination(page, secondTrip.toStopName.en);
    await expect(getVisibleText(page, /Transfer: you already paid .₪8\.00/)).toBeVisible();
    await confirmRide(page);
    await expect(getVisibleText(page, "₪6.50")).toBeVisible();
    await expect.poll(() => listServerFares(rider)).toEqual([800, 650]);
  });
});

test.describe("with the camera denied", () => {
  test.use({ permissions: [] });

  test("every step from a typed code to an ended ticket is accessible", async ({
    app,
    page,
    backend
  }) => {
    const trip = getSampleTrip(backend.context, "bus30Km");
    await app.openSignedIn({ route: "/scan" });

    async function checkPageAndPress(label) {
      await getButton(page, label).waitFor();
      await expectAccessiblePage(page);
      await getButton(page, label).click();
    }

    await checkPageAndPress("Enter code");
    await checkPageAndPress("Continue");
    await page.getByRole("textbox").fill(trip.validatorCode);
    await getButton(page, "Change boarding stop or direction").click();
    await checkPageAndPress("Close");
    await page.getByRole("dialog").waitFor({ state: "detached" });
    await selectDestination(page, trip.toStopName.en);
    await confirmRide(page);
    await getButton(page, "Change destination").click();
    await page.getByRole("radio").first().click();
    await checkPageAndPress("Confirm");
    await getButton(page, /^Cancel for free/).click();
    await checkPageAndPress("Keep my ticket");
    await getButton(page, "End ride").click();
    await checkPageAndPress("End ride now");
    await page.getByRole("dialog").waitFor({ state: "detached" });
    await expect(getInspectionCode(page)).toHaveCount(0);
    await checkPageAndPress("Done");
  });
});
