import { type BrowserContext, type BrowserContextOptions, chromium } from "@playwright/test";
import which from "which";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

const DISABLED_FEATURES = [
  // These start extra renderers.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxFullPopup",
  // The flag replaces Playwright's own list, so its background networking entries are repeated.
  "AimEnabled",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "Translate",
];

export const BROWSER_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: "en-US",
  permissions: ["camera", "clipboard-read", "clipboard-write"],
} satisfies BrowserContextOptions;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  return executablePath;
}

/**
 * Launches Chromium on a temporary profile. An incognito context would not do: it caches no compiled
 * code, and it sends each of SQLite's file operations to another process.
 * The camera plays the video that `cameraFilePath` holds when it opens.
 */
export function launchBrowser(
  cameraFilePath: string,
  options: BrowserContextOptions = {},
): Promise<BrowserContext> {
  return chromium.launchPersistentContext("", {
    ...BROWSER_CONTEXT_OPTIONS,
    ...options,
    executablePath: findChromium(),
    args: [
      `--disable-features=${DISABLED_FEATURES.join()}`,
      "--process-per-site",
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-video-capture=${cameraFilePath}`,
    ],
  });
}
