import { getSampleTrip } from "../../dev/network/sample-trips.js";
import { expect, expectAccessiblePage, test } from "./fixtures.js";
import { getButton, getInspectionCode, startRide } from "./support/ride-flow.js";

test("a new rider signs up, adds a card and reaches a ticket", async ({ app, page, backend }) => {
  await test.step("Welcome", async () => {
    await app.open();
    await page.getByLabel("Mobile number").fill("050-123-4567");
    await expectAccessiblePage(page);
    await getButton(page, "Send code").click();
  });

  await test.step("Code", async () => {
    await expect(page.getByLabel("Sign-in code")).toBeFocused();
    await expectAccessiblePage(page);
    const [code] = backend.fakes.sms.messages.at(-1).text.match(/\d{6}/);
    await page.keyboard.type(code);
  });

  await test.step("Profile setup", async () => {
    await page.getByLabel("First name").fill("Test");
    await page.getByLabel("Last name").fill("Rider");
    await page.getByLabel("ID number").fill("123456782");
    await page.getByLabel("E-mail").fill("rider@kavli.example");
    await page.getByRole("radio", { name: "Student" }).click();
    await expectAccessiblePage(page);
    await getButton(page, "Continue").click();
  });

  await test.step("Add card", async () => {
    await expect(page.getByRole("heading", { name: "Add a card" })).toBeVisible();
    await expectAccessiblePage(page);
    const popupPromise = page.waitForEvent("popup");
    await getButton(page, "Add card").click();
    await getButton(await popupPromise, "Debit card").click();
  });

  await startRide(page, getSampleTrip(backend.context, "bus8Km"));
  await expect(page.getByText("Discount awaiting approval").last()).toBeVisible();
});

test("after a 401, Welcome still offers the live ticket", async ({ app, page, backend }) => {
  const rider = await app.openSignedIn();
  await startRide(page, getSampleTrip(backend.context, "bus8Km"));
  await rider.api.post("/auth/sign-out");

  await app.open();
  await page.getByRole("button", { name: "Show ticket" }).click();
  await expect(getInspectionCode(page)).toBeVisible();

  await getButton(page, "Back").click();
  await expect(page.getByLabel("Mobile number")).toBeVisible();
});
