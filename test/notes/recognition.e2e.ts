import { renderPhoto } from "@dogear/dev-server/sample-photos/render-photo";
import { importPhotos } from "../scanner/scanner-driver";
import { launchSignedIn } from "../support/app-sign-in";
import { expect, test } from "../support/app-test";
import { renderHandwritingPhoto } from "./handwriting-photo";
import { getPageTextInput } from "./notes-driver";

const RECOGNITION_TIMEOUT = { timeout: 90_000 };
const HANDWRITTEN_LINES = ["光合作用", "植物的生长需要阳光和水。", "明天上午有数学考试。"];

test.use({ settings: { isEdgeOverlayOn: false } });

async function openNotesCamera(app, language) {
  await app.getButton("Notes to text").click();
  await app.getButton("English").click();
  await app.page.getByRole("radio", { name: language }).click();
  await app.page.getByRole("dialog").getByRole("button", { name: "Done" }).click();
}

test("acceptance 6: a Chinese handwritten note is read offline, and syncs when the network returns", async ({
  app,
}) => {
  await app.setCameraPhoto(await renderHandwritingPhoto(HANDWRITTEN_LINES));
  const { client } = await launchSignedIn(app);
  const listServerRecords = async (type) =>
    (await client.get("/sync")).body.changes
      .filter((change) => change.type === type)
      .map(({ data }) => data);
  await app.setAirplaneMode(true);

  await openNotesCamera(app, "Chinese");
  await app.waitForCamera();
  await app.getButton("Take photo").click();
  await app.getButton("Done").click();
  const expectedText = HANDWRITTEN_LINES.join("\n");
  await expect(getPageTextInput(app)).toHaveValue(expectedText, RECOGNITION_TIMEOUT);
  expect(await listServerRecords("recognition")).toEqual([]);

  await app.setAirplaneMode(false);
  await expect.poll(() => listServerRecords("recognition")).toMatchObject([{ text: expectedText }]);
  const [{ imageKey }] = await listServerRecords("page");
  await expect.poll(async () => (await client.get(`/media/${imageKey}`)).status).toBe(200);
});

test("two columns of Vietnamese are read in order by a page that can reach no network", async ({
  app,
}) => {
  const columns = [
    "Hôm nay trời rất đẹp.\nChúng tôi đi học sớm.\nCô giáo giảng bài mới.",
    "Cây xanh cần ánh sáng.\nNước rất quan trọng.\nNgày mai có bài kiểm tra.",
  ];
  await launchSignedIn(app);
  await app.setAirplaneMode(true);
  await openNotesCamera(app, "Vietnamese");
  await importPhotos(app, [await renderPhoto(columns, { width: 1_200 })]);
  await app.getButton("Done").click();
  await expect(getPageTextInput(app)).toHaveValue(columns.join("\n\n"), RECOGNITION_TIMEOUT);

  const [recognizerFrame] = app.page.mainFrame().childFrames();
  const request = recognizerFrame.evaluate(
    (url) => fetch(url, { mode: "no-cors" }),
    app.addresses.appUrl,
  );
  await expect(request).rejects.toThrow("Failed to fetch");
});
