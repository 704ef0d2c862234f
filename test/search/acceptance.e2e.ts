import { DAILY_PHOTO_SEARCH_LIMIT, DEVICE_ID_HEADER } from "@dogear/contract";
import supertest from "supertest";
import { SAMPLE_QUESTION, searchByCamera } from "../support/app-search";
import { createBlankPhoto, expect, test } from "../support/app-test";

test("acceptance 1: a guest snaps a printed question and gets its worked answer", async ({
  app,
  page,
}) => {
  await app.launchApp();
  await searchByCamera(app, SAMPLE_QUESTION.photo);

  await expect(page.getByTestId("query")).toContainText("39 heads");
  await expect(page.getByTestId("answer-card")).toContainText("Same question");
  await expect(page.getByTestId("answer")).toContainText(SAMPLE_QUESTION.answer);
  await expect(page.getByTestId("step")).toHaveCount(4);
  await expect(page.getByTestId("question-row")).toHaveCount(5);
});

test("acceptance 2: the eleventh photo search of a day is refused", async ({ app, page }) => {
  const allowanceRequest = page.waitForRequest("**/search/allowance");
  await app.launchApp();
  const deviceId = (await allowanceRequest).headers()[DEVICE_ID_HEADER];
  for (let index = 0; index < DAILY_PHOTO_SEARCH_LIMIT; index++) {
    await supertest(app.addresses.apiUrl)
      .post("/search")
      .set(DEVICE_ID_HEADER, deviceId)
      .attach("photo", SAMPLE_QUESTION.photo, "photo.jpg")
      .expect(200);
  }

  await searchByCamera(app, SAMPLE_QUESTION.photo);

  await expect(app.getText("You've used today's 10 photo searches")).toBeVisible();
  await expect(page.getByTestId("answer-card")).toHaveCount(0);
  await app.getButton("Sign in for 7 days of Premium").click();
  await expect(page.getByLabel("Phone number")).toBeVisible();
});

test("acceptance 11: a photo with no text costs no search", async ({ app, page }) => {
  await app.launchApp();
  await searchByCamera(app, await createBlankPhoto());
  await expect(app.getText("No question found, retake")).toBeVisible();

  const allowanceResponse = page.waitForResponse("**/search/allowance");
  await app.getButton("Back").click();

  expect(await (await allowanceResponse).json()).toEqual({ remainingToday: 10 });
  await expect(app.getText("10 searches left today")).toBeVisible();
});
