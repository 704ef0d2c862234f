import { test as baseTest, expect } from "@playwright/test";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";
import { AppDriver } from "./app-driver";
import { createLaunchOptions } from "./browser";

export { expect };

export function createBlankPhoto() {
  return sharp({ create: { width: 600, height: 800, channels: 3, background: "#ECE9E2" } })
    .jpeg()
    .toBuffer();
}

/** Playwright's `test` with an `app` fixture: a fresh install, not yet launched. */
export const test = baseTest.extend<
  { app: AppDriver; settings: object },
  { cameraFilePath: string }
>({
  settings: [{}, { option: true }],

  cameraFilePath: [
    async ({ browserName }, use) => {
      const directory = await mkdtemp(path.join(tmpdir(), `dogear-${browserName}-`));
      await use(path.join(directory, "camera.mjpeg"));
      await rm(directory, { recursive: true });
    },
    { scope: "worker" },
  ],

  launchOptions: [
    ({ cameraFilePath }, use) => use(createLaunchOptions(cameraFilePath)),
    { scope: "worker" },
  ],

  app: async ({ page, settings, cameraFilePath }, use) => {
    const {
      E2E_API_URL: apiUrl = "",
      E2E_APP_URL: appUrl = "",
      E2E_DATABASE_URL: databaseUrl = "",
    } = process.env;
    const app = new AppDriver(page, { apiUrl, appUrl, databaseUrl }, cameraFilePath);
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await app.presetSettings({ hasSeenWelcome: true, ...settings });
    await app.installNetworkControl();
    await app.setCameraPhoto(await createBlankPhoto());
    await use(app);
    expect(uncaughtErrors).toEqual([]);
  },
});
