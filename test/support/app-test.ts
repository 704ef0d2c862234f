import { test as baseTest, type BrowserContext, expect } from "@playwright/test";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";
import { AppDriver } from "./app-driver";
import { BROWSER_CONTEXT_OPTIONS, launchBrowser } from "./browser";
import { encodeCameraVideo } from "./camera-video";
import { startWebStack, type WebStackAddresses } from "./web-stack";

export { expect };

export function createBlankPhoto() {
  return sharp({ create: { width: 600, height: 800, channels: 3, background: "#ECE9E2" } })
    .jpeg()
    .toBuffer();
}

let blankVideo: Buffer | undefined;

/** Playwright's `test` with an `app` fixture: a fresh install, not yet launched. */
export const test = baseTest.extend<
  { app: AppDriver; settings: object },
  { addresses: WebStackAddresses; cameraFilePath: string; sharedContext: BrowserContext }
>({
  settings: [{}, { option: true }],

  cameraFilePath: [
    async ({ browserName }, use) => {
      const directory = await mkdtemp(path.join(tmpdir(), `dogear-${browserName}-`));
      await use(path.join(directory, "camera.y4m"));
      await rm(directory, { recursive: true });
    },
    { scope: "worker" },
  ],

  sharedContext: [
    async ({ addresses, cameraFilePath }, use) => {
      const context = await launchBrowser(cameraFilePath, { reducedMotion: "reduce" });
      // An open page of the app's site keeps its renderer, and the compiled app, between tests.
      await context.pages()[0].goto(new URL("/metadata.json", addresses.appUrl).href);
      await use(context);
      await context.close();
    },
    { scope: "worker" },
  ],

  context: async ({ sharedContext, addresses }, use) => {
    const session = await sharedContext.newCDPSession(sharedContext.pages()[0]);
    await session.send("Storage.clearDataForOrigin", {
      origin: new URL(addresses.appUrl).origin,
      storageTypes: "all",
    });
    await session.detach();
    await sharedContext.grantPermissions(BROWSER_CONTEXT_OPTIONS.permissions);
    await use(sharedContext);
  },

  page: async ({ context, viewport, actionTimeout }, use) => {
    const page = await context.newPage();
    page.setDefaultTimeout(actionTimeout);
    await page.setViewportSize(viewport);
    await use(page);
    await page.close();
  },

  // Each worker has its own server, because some tests advance the server's clock.
  addresses: [
    async ({ browserName: _browserName }, use) => {
      const stack = await startWebStack();
      await use(stack);
      await stack.stop();
    },
    { scope: "worker" },
  ],

  app: async ({ page, locale, settings, addresses, cameraFilePath }, use) => {
    const app = new AppDriver(page, addresses, cameraFilePath);
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await app.presetSettings({ hasSeenWelcome: true, ...settings });
    await app.presetSystemLocale(locale);
    await app.installNetworkControl();
    blankVideo ??= await encodeCameraVideo(await createBlankPhoto());
    await writeFile(cameraFilePath, blankVideo);
    await use(app);
    expect(uncaughtErrors).toEqual([]);
  },
});
