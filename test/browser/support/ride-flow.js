/** The steps of paying for a ride, in an app whose language is English. */

export const getButton = (page, name) => page.getByRole("button", { name, exact: true });

export const getInspectionCode = (page) => page.getByRole("img", { name: "Inspection code" });

/** Returns the stop list's row for `stopName`, which the row's label wraps in a bidi isolate. */
export function getStopRow(page, stopName) {
  return page.locator(`[role=radio][aria-label^=${JSON.stringify(`\u2068${stopName}\u2069`)}]`);
}

/** Screens below the top of the stack stay in the page, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

/** Waits on Home until the catalogue is stored. */
export function waitUntilReadyForOffline(page) {
  return page.getByText("Ready for offline rides", { exact: true }).waitFor();
}

/** Goes from Home to Destination by typing `validatorCode`. */
export async function typeValidatorCode(page, validatorCode) {
  await getButton(page, "Scan to ride").click();
  await getButton(page, "Enter code").click();
  await page.getByRole("textbox", { name: "6-digit code" }).fill(validatorCode);
}

/** Selects a stop on Destination. It searches first, because a long list renders only some rows. */
export async function selectDestination(page, stopName) {
  // The search field mounts in a task that follows the first frame of rows.
  const firstRow = page.getByRole("radio").first();
  await firstRow.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => setTimeout(resolve, 0));
    await globalThis.scheduler.postTask(() => {}, { priority: "background" });
  });
  const searchField = page.getByRole("textbox", { name: "Search stops" });
  if (await searchField.isVisible()) await searchField.fill(stopName);
  await getStopRow(page, stopName).first().click();
}

export async function confirmRide(page) {
  await getButton(page, "Confirm").click();
  await getInspectionCode(page).waitFor();
}

/** Goes from Home to the ticket of `trip`, a result of getSampleTrip. */
export async function startRide(page, trip) {
  await typeValidatorCode(page, trip.validatorCode);
  await selectDestination(page, trip.toStopName.en);
  await confirmRide(page);
}

/** Goes from a live ticket to Home, ending the ride. */
export async function endRide(page) {
  const confirmButton = getButton(page, "End ride now");
  await getButton(page, "End ride").click();
  // Unlike a click, a key press cannot miss a button in a sheet that is still sliding.
  await confirmButton.press("Enter");
  await confirmButton.waitFor({ state: "detached" });
  await getButton(page, "Done").click();
}

/** Returns the fares that the server holds for `rider`, in time order. */
export async function listServerFares(rider) {
  const { body } = await rider.api.get("/standing");
  return body.rides.map(({ fareAgorot }) => fareAgorot);
}
