import { FAILURE_MARKER } from "@dogear/dev-server/model-server/model-server-stand-in";
import { renderPhoto } from "@dogear/dev-server/sample-photos/render-photo";
import { getCenter, importPhotos } from "../scanner/scanner-driver";
import type { AppDriver } from "../support/app-driver";
import { launchSignedIn } from "../support/app-sign-in";
import { expect, test } from "../support/app-test";

const SENTENCE = "The library opens at eight and closes before dinner.";
/** The stand-in translates nothing: it says so in the target language. */
const VIETNAMESE_NOTICE = "Đây không phải là bản dịch";
/** The server's first photo also loads its models. */
const RECOGNITION_TIMEOUT_MS = 60_000;

test.use({ settings: { isEdgeOverlayOn: false } });

test.beforeEach(async ({ app }) => {
  await launchSignedIn(app);
});

function getTextField({ page }: AppDriver) {
  return page.getByRole("textbox", { name: "Text to translate" });
}

/** Opens the camera from Home, and sets the target to Vietnamese. */
async function openCamera(app: AppDriver) {
  await app.getButton("Translate").click();
  await app.getButton(/^To \w+$/).click();
  await app.page.getByRole("radio", { name: "Vietnamese" }).click();
}

async function photographSentence(app: AppDriver) {
  await app.setCameraPhoto(await renderPhoto(SENTENCE));
  await openCamera(app);
  await app.waitForCamera();
  await app.getButton("Take photo").click();
  await app.getButton("Translate").click();
}

async function openTextEntry(app: AppDriver) {
  await openCamera(app);
  await app.getButton("Type text").click();
}

async function translateTypedText(app: AppDriver, text: string) {
  await openTextEntry(app);
  await getTextField(app).fill(text);
  await app.getButton("Translate").click();
}

test("acceptance 7: a photographed English sentence gets Vietnamese text from the stand-in, and one language on both sides is blocked", async ({
  app,
  page,
}) => {
  await photographSentence(app);

  await expect(getTextField(app)).toHaveValue(SENTENCE, { timeout: RECOGNITION_TIMEOUT_MS });
  await expect(page.getByTestId("translation")).toContainText(VIETNAMESE_NOTICE);
  await app.getButton("Detected English").click();
  await expect(page.getByRole("radio", { name: "Vietnamese" })).toBeDisabled();
  await app.getButton("Close").click();
  await app.getButton("To Vietnamese").click();
  await expect(page.getByRole("radio", { name: "English" })).toBeDisabled();
});

test("an offline translation keeps its photo and text across a restart, and is sent on reconnect", async ({
  app,
  page,
}) => {
  await app.setAirplaneMode(true);
  await photographSentence(app);
  await expect(app.getText("Your photo is saved.")).toBeVisible();
  await getTextField(app).fill("The library opens at nine.");
  await app.getButton("Translate").click();
  await expect(app.getText("Your text is saved.")).toBeVisible();

  await app.launchApp();
  await openTextEntry(app);
  await page.getByTestId("translation-row").click();
  await expect(page.getByRole("img", { name: "Your photo" })).toBeVisible();
  await app.setAirplaneMode(false);

  await expect(page.getByTestId("translation")).toContainText(VIETNAMESE_NOTICE);
  await expect(getTextField(app)).toHaveValue("The library opens at nine.");
});

test("only the text inside the adjusted corners is translated", async ({ app }) => {
  await openCamera(app);
  await importPhotos(app, [await renderPhoto("Keep off the grass.\n\n\n\nThe pool is closed.")]);
  const top = await getCenter(app.getButton("Top left corner"));
  const bottom = await getCenter(app.getButton("Bottom left corner"));
  for (const name of ["Top left corner", "Top right corner"])
    await app.dragElement(app.getButton(name), 0, (bottom.y - top.y) / 2);

  await app.getButton("Translate").click();

  await expect(getTextField(app)).toHaveValue("The pool is closed.", {
    timeout: RECOGNITION_TIMEOUT_MS,
  });
});

test("text that is detected as the target language waits for another target", async ({
  app,
  page,
}) => {
  await translateTypedText(app, "Thư viện mở cửa lúc tám giờ.");
  await expect(app.getText("This is already in Vietnamese")).toBeVisible();

  await app.getButton("Choose a language").click();
  await page.getByRole("radio", { name: "French" }).click();

  await expect(page.getByTestId("translation")).toContainText("Ceci n'est pas une traduction");
});

test("a translation can be copied", async ({ app, page }) => {
  await translateTypedText(app, SENTENCE);
  await app.getButton("Copy").click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(VIETNAMESE_NOTICE);
});

test("5,001 characters cannot be sent, and the counter shows why", async ({ app }) => {
  await openTextEntry(app);
  await getTextField(app).fill("a".repeat(5_001));
  await expect(app.getText("5,001 / 5,000")).toBeVisible();
  await expect(app.getButton("Translate")).toBeDisabled();
});

test("a failed translation says so and keeps the text", async ({ app }) => {
  await translateTypedText(app, `${SENTENCE} ${FAILURE_MARKER}`);
  await expect(app.getText("Translation unavailable, try later")).toBeVisible();
  await expect(getTextField(app)).toHaveValue(`${SENTENCE} ${FAILURE_MARKER}`);
});
