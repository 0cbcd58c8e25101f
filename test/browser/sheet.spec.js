import { expect, test } from "./fixtures.js";

test.beforeEach(async ({ app, page }) => {
  await app.openSignedIn({ route: "/account" });
  await page.getByRole("button", { name: "Sign out" }).click();
});

test("pressing outside a sheet closes it", async ({ page }) => {
  await page.getByRole("dialog").getByRole("heading").hover();
  await page.mouse.click(100, 100);

  await expect(page.getByRole("dialog")).toBeHidden();
});

test("dragging a sheet down by its title closes it", async ({ page }) => {
  const title = page.getByRole("dialog").getByRole("heading");

  await title.hover();
  const { x, y } = await title.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y + 160, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole("dialog")).toBeHidden();
});
