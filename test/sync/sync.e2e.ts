import type { Route } from "@playwright/test";
import { launchSignedIn } from "../support/app-sign-in";
import { expect, test } from "../support/app-test";
import { pushMistakes } from "./sync-data";

test("the app stays usable while 10,000 records arrive", async ({ app, page }) => {
  const { client } = await launchSignedIn(app);
  await expect(app.getButton("Sync: Synced")).toBeVisible();
  await app.setAirplaneMode(true);
  await pushMistakes(client, 10_000);

  // Holding one page back keeps the sync unfinished, however fast the machine is.
  const heldRoutes: Route[] = [];
  await page.route(/\/sync\?since=9000_/, (route) => heldRoutes.push(route), { times: 1 });
  await app.setAirplaneMode(false);
  await app.getButton("Sync: Syncing").click();
  await expect(app.getText("You can keep working while this finishes.")).toBeVisible();

  await expect.poll(() => heldRoutes.length, { timeout: 90_000 }).toBe(1);
  await heldRoutes[0].continue();
  await expect(app.getText("Everything on this phone is saved to your account.")).toBeVisible();
});

test("the indicator waits while the server is unreachable, until a sync succeeds", async ({
  app,
  page,
}) => {
  const syncUrl = `${app.addresses.apiUrl}/sync*`;
  await page.route(syncUrl, (route) => route.abort());
  await launchSignedIn(app);
  await app.getButton("Sync: Waiting to sync").click();

  await page.unroute(syncUrl);
  await app.getButton("Sync now").click();
  await expect(app.getText("Everything on this phone is saved to your account.")).toBeVisible();
});
