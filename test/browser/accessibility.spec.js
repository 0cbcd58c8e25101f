import { SURVEY, SURVEY_PATH } from "../support/survey-fixture.js";
import { expect, expectAccessiblePage, test } from "./fixtures.js";
import { getVisibleText } from "./support/ride-flow.js";

/** The screens that no journey in another spec checks, each with a text of its loaded state. */
const TEXT_BY_ROUTE = {
  "/trips": "No rides yet",
  "/feedback": "No messages yet",
  "/surveys": SURVEY.title.en,
  "/v/999999": "No line or station has this code",
  "/ticket/unknown": "This ticket is not on this phone",
  "/periods/unknown": "Could not load this",
  "/unknown": "This link does not work"
};

test("the lists, empty states and error states are accessible", async ({ app, page, backend }) => {
  await backend.runOffice("surveys", "publish", SURVEY_PATH);
  await app.openSignedIn();

  for (const [route, text] of Object.entries(TEXT_BY_ROUTE)) {
    await test.step(route, async () => {
      await app.open(route);
      await expect(getVisibleText(page, text)).toBeVisible();
      await expectAccessiblePage(page);
    });
  }
});
