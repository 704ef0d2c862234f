import { expect, test } from "../support/app-test";

test("each of the five tabs opens", async ({ app, page }) => {
  await app.launchApp();
  for (const name of ["Mistakes", "Library", "Favorites", "Account", "Home"]) {
    await app.openTab(name);
    await expect(page.getByRole("tab", { selected: true })).toHaveAccessibleName(name);
  }
});
