import type { Locator, Page } from "@playwright/test";
import { writeFile } from "node:fs/promises";
import { encodeCameraVideo } from "./camera-video";
import type { WebStackAddresses } from "./web-stack";

export interface GalleryFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Operates the app in a browser page as a user operates a phone. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly addresses: WebStackAddresses,
    private readonly cameraFilePath: string,
  ) {}

  /** Opens the app, or restarts it with its stored data. */
  async launchApp() {
    await this.page.goto(this.addresses.appUrl);
    await this.page.getByRole("tablist").or(this.page.getByTestId("welcome")).waitFor();
  }

  /** Sets the stored settings for the first launch. */
  async presetSettings(settings: object) {
    await this.page.addInitScript((state) => {
      if (window === window.top) localStorage.settings ??= JSON.stringify({ state, version: 0 });
    }, settings);
  }

  async presetSystemLocale(locale: string) {
    await this.page.addInitScript((value) => {
      Object.defineProperties(navigator, { language: { value }, languages: { value: [value] } });
    }, locale);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Finds text on the current screen; the screens below it in the stack stay mounted. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async openTab(name: string) {
    await this.page.getByRole("tab", { name }).click();
  }

  /** Sets what the camera shows when it next opens. */
  async setCameraPhoto(photo: Buffer) {
    await writeFile(this.cameraFilePath, await encodeCameraVideo(photo));
  }

  /** A browser reports the camera as ready before it delivers the first frame. */
  async waitForCamera() {
    await this.page.waitForFunction(() => {
      const video = document.querySelector("video");
      return video && video.readyState === video.HAVE_ENOUGH_DATA;
    });
  }

  /** Drags the center of `element` by an offset in points. */
  async dragElement(element: Locator, deltaX: number, deltaY: number) {
    await element.hover();
    const { x, y, width, height } = await element.evaluate((node) => node.getBoundingClientRect());
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 5 });
    await this.page.mouse.up();
  }

  async pickFromGallery(buttonName: string, files: GalleryFile[]) {
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.getButton(buttonName).click();
    await (await fileChooser).setFiles(files);
  }

  /** Prepares `setAirplaneMode`. Playwright's offline mode would also block the app's own assets. */
  async installNetworkControl() {
    await this.page.addInitScript(() => {
      Object.defineProperty(navigator, "onLine", {
        get: () => localStorage.airplaneMode !== "true",
      });
    });
  }

  /** The mode persists across `launchApp`. */
  async setAirplaneMode(isOffline: boolean) {
    const apiPattern = `${this.addresses.apiUrl}/**`;
    if (isOffline)
      await this.page.route(apiPattern, (route) => route.abort("internetdisconnected"));
    else await this.page.unroute(apiPattern);
    await this.page.evaluate((isEnabled) => {
      localStorage.airplaneMode = isEnabled;
      window.dispatchEvent(new Event(isEnabled ? "offline" : "online"));
    }, isOffline);
  }
}
