import { expect, test } from "./fixtures.js";

test("dragging a sheet down by its title closes it", async ({ app, page }) => {
  await app.openSignedIn({ route: "/account" });
  await page.getByRole("button", { name: "Sign out" }).click();
  const title = page.getByRole("dialog").getByRole("heading");

  await title.hover();
  const { x, y } = await title.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y + 160, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole("dialog")).toBeHidden();
});
