import { test as baseTest, expect } from "@playwright/test";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";
import { AppDriver } from "./app-driver";
import { createLaunchOptions } from "./browser";
import { startWebStack, type WebStackAddresses } from "./web-stack";

export { expect };

export function createBlankPhoto() {
  return sharp({ create: { width: 600, height: 800, channels: 3, background: "#ECE9E2" } })
    .jpeg()
    .toBuffer();
}

/** Playwright's `test` with an `app` fixture: a fresh install, not yet launched. */
export const test = baseTest.extend<
  { app: AppDriver; settings: object },
  { addresses: WebStackAddresses; cameraFilePath: string }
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

  // Each worker has its own server, because some tests advance the server's clock.
  addresses: [
    async ({ browserName: _browserName }, use) => {
      const stack = await startWebStack();
      await use(stack);
      await stack.stop();
    },
    { scope: "worker" },
  ],

  app: async ({ page, settings, addresses, cameraFilePath }, use) => {
    const app = new AppDriver(page, addresses, cameraFilePath);
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await app.presetSettings({ hasSeenWelcome: true, ...settings });
    await app.installNetworkControl();
    await app.setCameraPhoto(await createBlankPhoto());
    await use(app);
    expect(uncaughtErrors).toEqual([]);
  },
});
