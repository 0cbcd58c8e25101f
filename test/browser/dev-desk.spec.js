import { createInspector } from "../../backend/src/inspections/inspector-store.js";
import { createDeskApp } from "../../dev/desk/desk-app.js";
import { getSampleTrip } from "../../dev/network/sample-trips.js";
import { startHttpServer } from "../../dev/server/http-server.js";
import { test as appTest, expect, expectAccessiblePage, readQrCode } from "./fixtures.js";
import {
  confirmRide,
  getButton,
  selectDestination,
  waitUntilReadyForOffline
} from "./support/ride-flow.js";

const test = appTest.extend({
  viewport: { width: 1440, height: 900 },
  deskUrl: async ({ app, backend }, provide) => {
    const seed = {
      inspectorKey: createInspector(backend.context, "Desk").key,
      transactionCount: 0
    };
    const expo = { getStatus: () => ({ port: new URL(app.url).port, isReady: true }) };
    const { connection } = app;
    const server = await startHttpServer(createDeskApp({ stack: backend, connection, seed, expo }));
    await provide(server.url);
    await server.close();
  }
});

test("the desk inspects a ticket that the app made offline", async ({
  app,
  page,
  backend,
  deskUrl
}) => {
  const trip = getSampleTrip(backend.context, "bus8Km");
  const rider = await app.openSignedIn();
  await page.goto(deskUrl);
  const frame = page.frameLocator("iframe");
  await waitUntilReadyForOffline(frame);

  await page.getByRole("radio", { name: "Offline" }).click();
  await getButton(page, `Open ${trip.validatorCode} in the app`).click();
  await selectDestination(frame, trip.toStopName.en);
  await confirmRide(frame);
  expect((await rider.api.get("/standing")).body.rides).toEqual([]);
  await getButton(page, "Inspect the ticket on screen").click();

  await expect(page.getByText("Valid ticket")).toBeVisible();
});

test("the desk's inbox offers a new sign-in code", async ({ page, backend, deskUrl }) => {
  await page.goto(deskUrl);
  await backend.api.post("/auth/otp", { phone: "0501234567" });
  const [code] = backend.fakes.sms.messages[0].text.match(/\d{6}/);
  await expect(getButton(page, code)).toBeVisible();
  await expectAccessiblePage(page);
});

test("the desk enlarges a sticker for a camera", async ({ page, backend, deskUrl }) => {
  const { validatorCode } = getSampleTrip(backend.context, "bus8Km");
  await page.goto(deskUrl);
  await getButton(page, `QR code ${validatorCode}`).click();
  await expect.poll(() => readQrCode(page.getByRole("dialog"))).toBe(`kavli://v/${validatorCode}`);
});
