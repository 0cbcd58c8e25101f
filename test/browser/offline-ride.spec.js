import { INSPECTION_SLOT_MS, parseInspectionCode } from "@kavli/rules/inspection-code";
import { MINUTE_MS, SECOND_MS } from "@kavli/rules/time";

import { getSampleTrip } from "../../dev/network/sample-trips.js";
import { expect, expectAccessiblePage, readQrCode, test } from "./fixtures.js";
import {
  confirmRide,
  endRide,
  getButton,
  getInspectionCode,
  getVisibleText,
  listServerFares,
  selectDestination,
  startRide,
  typeValidatorCode,
  waitUntilReadyForOffline
} from "./support/ride-flow.js";

async function openOffline({ app, page }) {
  const rider = await app.openSignedIn();
  await waitUntilReadyForOffline(page);
  app.setConnection("offline");
  await page.reload();
  return rider;
}

test("an offline ticket passes inspection before it syncs", async ({
  app,
  page,
  backend,
  camera
}) => {
  const trip = getSampleTrip(backend.context, "bus60Km");
  const inspectorKey = (await backend.runOffice("inspectors", "issue", "Test device")).trim();
  const headers = { Authorization: `Bearer ${inspectorKey}` };
  const inspectCode = async (code) =>
    (await backend.api.post("/inspections", { code }, headers)).body;
  const rider = await openOffline({ app, page });

  await getButton(page, "Scan to ride").click();
  camera.showSticker(trip.validatorCode);
  await selectDestination(page, trip.toStopName.en);
  await confirmRide(page);
  await expect(getVisibleText(page, "Saved on this phone")).toBeVisible();
  expect(await listServerFares(rider)).toEqual([]);

  await test.step("the code is valid now and stale 90 s later", async () => {
    const code = await readQrCode(page);
    expect(await inspectCode(code)).toMatchObject({ valid: true });
    await app.advanceClockBy(90 * SECOND_MS);
    expect(await inspectCode(code)).toMatchObject({ valid: false, reason: "stale" });
  });

  await test.step("within a minute of reconnecting it is one ride in Trips", async () => {
    app.setConnection("online");
    await app.advanceClockBy(MINUTE_MS / 2);
    await expect(getVisibleText(page, /^Sent$/)).toBeVisible();
    await getButton(page, "Back").click();
    await page.getByRole("tab", { name: "Trips" }).click();
    const rideRow = page.getByRole("button", { name: trip.toStopName.en });
    await expect(rideRow).toContainText("₪19.00");
    expect(await listServerFares(rider)).toEqual([1900]);
  });
});

test("a ticket survives a restart with no network, and its code rotates", async ({
  app,
  page,
  backend
}) => {
  const readSlot = async () => parseInspectionCode(await readQrCode(getInspectionCode(page))).slot;
  await app.openSignedIn();
  await startRide(page, getSampleTrip(backend.context, "rail10Km"));
  app.setConnection("offline");
  await app.open("/");

  await page.getByRole("button", { name: "Show ticket" }).click();
  await expect(getVisibleText(page, "₪11.50")).toBeVisible();
  const firstSlot = await readSlot();
  await app.advanceClockBy(INSPECTION_SLOT_MS);
  await expect.poll(readSlot).toBeGreaterThan(firstSlot);
});

test("a destination changed offline is billed at the fare shown", async ({
  app,
  page,
  backend
}) => {
  const rider = await openOffline({ app, page });
  await startRide(page, getSampleTrip(backend.context, "bus200Km"));
  await getButton(page, "Change destination").click();
  await selectDestination(page, getSampleTrip(backend.context, "bus100Km").toStopName.en);
  await confirmRide(page);
  await expect(getVisibleText(page, "₪19.00")).toBeVisible();

  app.setConnection("online");
  await app.advanceClockBy(MINUTE_MS);
  await expect.poll(() => listServerFares(rider)).toEqual([1900]);
});

test("light rail is refused until the office enables it", async ({ app, page, backend }) => {
  const trip = getSampleTrip(backend.context, "lightRail");
  const rider = await app.openSignedIn();
  await waitUntilReadyForOffline(page);

  await test.step("disabled", async () => {
    await typeValidatorCode(page, trip.validatorCode);
    await expect(
      page.getByRole("heading", { name: "Not yet available on this line" })
    ).toBeVisible();
    await expectAccessiblePage(page);
    await getButton(page, "Scan another code").click();
    await expect(page).toHaveURL(/\/scan$/);
    await getButton(page, "Back").click();
  });

  await backend.runOffice("modes", "enable", "lightrail");

  await test.step("paid online, which also updates the catalogue", async () => {
    const catalogueResponse = page.waitForResponse(`${app.apiUrl}/catalogue`);
    await startRide(page, trip);
    await catalogueResponse;
    await expect.poll(() => listServerFares(rider)).toEqual([800]);
    await endRide(page);
  });

  await test.step("paid offline", async () => {
    app.setConnection("offline");
    await page.reload();
    await startRide(page, trip);
    app.setConnection("online");
    await app.advanceClockBy(MINUTE_MS);
    await expect.poll(() => listServerFares(rider)).toEqual([800, 0]);
  });
});
