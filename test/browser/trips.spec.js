import { DAY_MS, HOUR_MS, MINUTE_MS } from "@kavli/rules/time";

import { completeRide } from "../support/feedback-requests.js";
import { createRidingRider } from "../support/ride-requests.js";
import { expect, expectAccessiblePage, test } from "./fixtures.js";

/** Locates the row of a bill that has `label`, with its value. */
const getBillRow = (page, label) => page.getByText(label, { exact: true }).locator("..");

const getButton = (page, name) => page.getByRole("button", { name });

test("a debit card is charged once at 23:59 for the day's rides", async ({
  app,
  page,
  backend
}) => {
  const rider = await createRidingRider(backend, { card: "debit" });
  await completeRide(rider, "bus8Km");
  await app.advanceClockBy(3 * HOUR_MS);
  await completeRide(rider, "bus8Km");
  await app.advanceClockTo("2027-01-10T23:55:00+02:00");

  await app.openSignedIn({ rider, route: "/trips" });
  await expect(getButton(page, /₪8\.00/)).toHaveCount(2);
  await expectAccessiblePage(page);
  await getButton(page, /26 Dec – 25 Jan/).click();
  await expect(getBillRow(page, "Balance due")).toContainText("₪16.00");

  await app.advanceClockTo("2027-01-10T23:59:30+02:00");
  await page.reload();
  await expect(getBillRow(page, "Daily charge")).toContainText("₪16.00");
  await expect(page.getByText(/10 Jan, .23:59/)).toBeVisible();
  await expect(getBillRow(page, "Balance due")).toContainText("₪0.00");
  await expectAccessiblePage(page);
});

test("a period costs the monthly pass, and an upheld dispute is refunded", async ({
  app,
  page,
  backend
}) => {
  const rider = await createRidingRider(backend, { card: "debit" });
  let ride;
  for (let dayIndex = 0; dayIndex < 11; dayIndex += 1) {
    ride = await completeRide(rider, "bus200Km");
    await backend.advanceClockBy(DAY_MS);
  }
  await app.advanceClockTo("2027-01-26T08:00:00+02:00");

  await test.step("the settled period costs the pass", async () => {
    await app.openSignedIn({ rider, route: `/periods/${ride.periodId}` });
    await expect(page.getByText("Settled")).toBeVisible();
    await expect(getBillRow(page, "Paying per ride")).toContainText("₪335.50");
    await expect(getBillRow(page, "Your best price")).toContainText("₪315.00");
    await expect(getBillRow(page, "You save")).toContainText("₪20.50");
    await expect(page.getByText("Monthly pass, up to 225 km")).toBeVisible();
    await expect(getBillRow(page, "Paid")).toContainText("₪315.00");
  });

  await test.step("the rider disputes a ride", async () => {
    await page.getByText("11 rides").scrollIntoViewIfNeeded();
    await getButton(page, /Wed, 20 Jan/).click();
    await expect(page.getByText(/You can dispute this fare until 19 Feb/)).toBeVisible();
    await expectAccessiblePage(page);
    await getButton(page, "Report a problem").click();
    await page.getByRole("textbox", { name: "Your message" }).fill("The bus broke down");
    await expectAccessiblePage(page);
    await getButton(page, "Send").click();
    await getButton(page, "Done").click();
    await expect(page.getByText("Awaiting answer")).toBeVisible();
  });

  await test.step("the office cancels the ride, and the excess is refunded", async () => {
    const [dispute] = (await rider.api.get("/feedback")).body.feedback;
    await backend.runOffice("disputes", "cancel", dispute.id, "--reason", "Breakdown confirmed");
    await app.advanceClockBy(MINUTE_MS);
    await app.open("/");
    const notice = page.getByText("We took the ride off your bill").locator("..");
    await expect(notice).toContainText("Breakdown confirmed");
    await notice.getByRole("button").click();
    await expect(page.getByText("Taken off the bill")).toBeVisible();
    await expectAccessiblePage(page);
    await getButton(page, "Show the ride").click();
    await getButton(page, "Bill for this period").click();
    await expect(getBillRow(page, "Refund")).toContainText("−₪10.00");
    await expect(getBillRow(page, "Paid")).toContainText("₪305.00");
    const refund = { kind: "refund", amountAgorot: 1000, state: "succeeded" };
    expect(backend.fakes.gateway.listTransactions().at(-1)).toMatchObject(refund);
  });
});

test("a third failed charge declines the card and blocks scanning", async ({
  app,
  page,
  backend
}) => {
  const rider = await createRidingRider(backend, { card: "declining" });
  await rider.api.post("/devices", { pushToken: "ExponentPushToken[test-rider]" });
  const ride = await completeRide(rider, "bus8Km");
  await app.advanceClockTo("2027-01-14T00:05:00+02:00");
  const transactionStates = backend.fakes.gateway.listTransactions().map(({ state }) => state);
  expect(transactionStates).toEqual(["failed", "failed", "failed"]);

  const { title: pushTitle } = backend.fakes.push.messages.at(-1);
  expect(pushTitle).toMatch(/declined/i);
  await app.openSignedIn({ rider });
  await expect(page.getByText(pushTitle).first()).toBeVisible();

  await getButton(page, "Scan to ride").click();
  await expect(
    page
      .getByRole("dialog")
      .getByText(/declined/i)
      .first()
  ).toBeVisible();

  await app.open("/settings/cards");
  await expect(page.getByText("Declined", { exact: true })).toBeVisible();

  await app.open(`/periods/${ride.periodId}`);
  await expect(page.getByText("Failed", { exact: true })).toBeVisible();
  await expect(getBillRow(page, "Balance due")).toContainText("₪8.00");
});

test.describe("on a phone set to New York time", () => {
  test.use({ now: "2027-01-25T22:20:00Z", timezoneId: "America/New_York" });

  test("a ride is shown in Israel time, in the new period", async ({ app, page, backend }) => {
    const rider = await createRidingRider(backend);
    await completeRide(rider, "bus8Km");
    await app.openSignedIn({ rider, route: "/trips" });
    await expect(getButton(page, /26 Jan – 25 Feb/)).toBeVisible();
    await expect(getButton(page, /Tue, 26 Jan · .?00:20/)).toBeVisible();
  });
});
