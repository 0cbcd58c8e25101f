import { SURVEY, SURVEY_PATH } from "../support/survey-fixture.js";
import { expect, expectAccessiblePage, test } from "./fixtures.js";

test("a submitted survey leaves the list and cannot be submitted again", async ({
  app,
  page,
  backend
}) => {
  const pressButton = (name) => page.getByRole("button", { name }).click();
  await backend.runOffice("surveys", "publish", SURVEY_PATH);
  await app.openSignedIn();

  await pressButton(SURVEY.title.en);
  await page.getByRole("radio", { name: "Most days" }).click();
  await expectAccessiblePage(page);
  await pressButton("Next");
  await page.getByRole("radio", { name: "4 out of 5" }).click();
  await expectAccessiblePage(page);
  await pressButton("Next");
  await page.getByRole("textbox", { name: "Your answer" }).fill("More night buses");
  await pressButton("Submit");
  await expect(page.getByRole("heading", { name: "Thank you" })).toBeVisible();
  await expectAccessiblePage(page);
  await pressButton("Done");

  await expect(page.getByRole("button", { name: "Scan to ride" })).toBeVisible();
  await expect(page.getByText(SURVEY.title.en)).toHaveCount(0);
  await app.open(`/surveys/${SURVEY.id}`);
  await expect(page.getByText("This survey is not open")).toBeVisible();
  await pressButton("Show open surveys");
  await expect(page.getByText("No open surveys")).toBeVisible();
  expect(await backend.runOffice("surveys", "list")).toMatch(/23:59:00 +1 /);
});
