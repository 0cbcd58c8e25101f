/** The stop list of a line that is longer than the window, whose later rows are recycled. */
import { listDestinationStops } from "@kavli/rules/destinations";

import { getSampleTrip } from "../../dev/network/sample-trips.js";
import { expect, test } from "./fixtures.js";
import { getButton, getStopRow } from "./support/ride-flow.js";

function getLongLineBoarding({ context }) {
  return context.network.resolveValidator(getSampleTrip(context, "bus8Km").validatorCode);
}

/** Opens Destination on the long line, and resolves to its destinations' names in line order. */
async function openLongLine({ app, backend }) {
  const boarding = getLongLineBoarding(backend);
  await app.openSignedIn({ route: `/v/${boarding.validator.code}` });
  return listDestinationStops(boarding).map(({ name }) => name.en);
}

/** Runs in the page. Resolves `firstFrameRowsBottom` in the first frame that has a stop's row. */
function recordFirstFrame() {
  const listRows = () => [...document.querySelectorAll("[role=radio]")];
  async function measureRowsBottom() {
    while (listRows().length === 0) await new Promise(requestAnimationFrame);
    return listRows().at(-1).getBoundingClientRect().bottom;
  }
  globalThis.firstFrameRowsBottom = measureRowsBottom();
}

/** A click scrolls to its row, and fails if that row is missing, repeated or covered by another. */
async function expectSelectableStops(page, stopNames) {
  for (const stopName of stopNames) {
    await getStopRow(page, stopName).click();
    await expect(getStopRow(page, stopName)).toBeChecked();
  }
}

test("the first frame's rows reach the bottom of the window", async ({ app, page, backend }) => {
  await page.addInitScript(recordFirstFrame);
  await openLongLine({ app, backend });
  const rowsBottom = await page.evaluate(() => globalThis.firstFrameRowsBottom);
  expect(rowsBottom).toBeGreaterThanOrEqual(page.viewportSize().height);
});

test("every stop can be scrolled to and selected", async ({ app, page, backend }) => {
  await expectSelectableStops(page, await openLongLine({ app, backend }));
});

test("clearing a search brings back every stop", async ({ app, page, backend }) => {
  const stopNames = await openLongLine({ app, backend });
  await page.getByRole("textbox", { name: "Search stops" }).fill(stopNames.at(-1));
  await expect(page.getByRole("radio")).toHaveCount(1);
  await getButton(page, "Clear search").click();
  await expectSelectableStops(page, stopNames);
});

test("changing the order and back keeps every stop", async ({ app, page, backend, context }) => {
  const { line, stopIndex } = getLongLineBoarding(backend);
  const { lat: latitude, lon: longitude } = line.stops[stopIndex];
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude, longitude });
  const stopNames = await openLongLine({ app, backend });
  await getButton(page, "Show nearest first").click();
  await getButton(page, "Show in line order").click();
  await expectSelectableStops(page, stopNames);
});
