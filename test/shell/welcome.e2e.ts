import { expect, test } from "../support/app-test";

test.use({ settings: { hasSeenWelcome: false }, locale: "zh-CN" });

test("a skipped welcome, in the phone's language, does not return", async ({ app }) => {
  await app.launchApp();
  await app.getButton("跳过").click();

  await app.launchApp();

  await expect(app.getButton(/^拍照搜题/)).toBeVisible();
});
