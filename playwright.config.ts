import { defineConfig } from "@playwright/test";
import { BROWSER_CONTEXT_OPTIONS } from "./test/support/browser";

export default defineConfig({
  testDir: "test",
  testMatch: "**/*.e2e.ts",
  globalSetup: "./test/support/playwright-global-setup.ts",
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...BROWSER_CONTEXT_OPTIONS,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
