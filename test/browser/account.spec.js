import { MINUTE_MS } from "@kavli/rules/time";

import { getSampleTrip } from "../../dev/network/sample-trips.js";
import { addCard } from "../../dev/server/api-client.js";
import { createRidingRider } from "../support/ride-requests.js";
import { expect, expectAccessiblePage, test } from "./fixtures.js";
import {
  getButton,
  getVisibleText,
  startRide,
  waitUntilReadyForOffline
} from "./support/ride-flow.js";

/** Starts a ride that the server has not received, and leaves the app offline. */
async function startOfflineRide({ app, page, backend }) {
  const rider = await app.openSignedIn();
  await waitUntilReadyForOffline(page);
  await app.setConnection("offline");
  await startRide(page, getSampleTrip(backend.context, "bus8Km"));
  return rider;
}

test("each settings screen opens from Account and is accessible", async ({ app, page }) => {
  await app.openSignedIn({ route: "/account", profile: "student" });
  await expect(page.getByText("Student · Pending verification")).toBeVisible();
  await expectAccessiblePage(page);

  for (const name of [
    "Profile and discount",
    "Payment cards",
    "Notifications",
    "Help",
    "Delete account"
  ]) {
    await getButton(page, name).click();
    await expect(page.getByRole("heading", { name })).toBeVisible();
    await expectAccessiblePage(page);
    await getButton(page, "Back").click();
  }
});

test("a rider replaces their default card", async ({ app, page, backend }) => {
  const rider = await backend.createRider({ card: "debit" });
  await addCard(rider.api, "credit");
  await app.openSignedIn({ rider, route: "/settings/cards" });

  await getButton(page, "Make default").click();
  await page.getByRole("button", { name: "Remove" }).first().click();
  await getButton(page, "Remove card").click();

  await expect(page.getByText("Debit · expires")).toBeHidden();
  const { cards } = (await rider.api.get("/cards")).body;
  expect(cards).toMatchObject([{ cardType: "credit", isDefault: true }]);
});

test("a ride queued at sign-out is sent after the next sign-in", async ({ app, page, backend }) => {
  const rider = await startOfflineRide({ app, page, backend });
  const listRides = () => backend.context.database.all("SELECT userId FROM rides");
  await app.open("/account");
  await getButton(page, "Sign out").click();
  await expect(page.getByText("Some rides have not been sent yet")).toBeVisible();
  await getButton(page, "Yes, sign out").click();

  await page.getByRole("textbox", { name: "Mobile number" }).fill(rider.phone);
  await app.setConnection("online");
  await getButton(page, "Send code").click();
  const codeField = page.getByRole("textbox", { name: "Sign-in code" });
  await codeField.waitFor();
  expect(listRides()).toEqual([]);
  await codeField.fill(backend.fakes.sms.messages.at(-1).text.match(/\d{6}/)[0]);

  await expect.poll(listRides).toEqual([{ userId: rider.user.id }]);
});

test("an unsent ride prevents deletion", async ({ app, page, backend }) => {
  await startOfflineRide({ app, page, backend });
  await app.advanceClockBy(180 * MINUTE_MS);
  await app.open("/settings/delete-account");

  await expect(getVisibleText(page, "rides that have not been sent yet")).toBeVisible();
  await expect(getButton(page, "Delete my account")).toBeDisabled();
});

test("an account is deleted once its period has settled", async ({ app, page, backend }) => {
  const rider = await createRidingRider(backend);
  await rider.patchRide((await rider.startRide()).id, { state: "completed" });
  await app.openSignedIn({ rider, route: "/settings/delete-account" });
  await expect(page.getByText(/₪8\.00.*25\.01\.2027/)).toBeVisible();

  await app.advanceClockTo("2027-01-26T08:00:00Z");
  await page.reload();
  await getButton(page, "Delete my account").click();
  await getButton(page, "Delete permanently").click();

  await expect(getButton(page, "Send code")).toBeVisible();
  expect((await rider.api.get("/me")).status).toBe(401);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(rider.user.id);
});
