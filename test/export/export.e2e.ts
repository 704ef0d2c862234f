import type { QuestionDetail } from "@dogear/contract";
import sharp from "sharp";
import type { AppDriver } from "../support/app-driver";
import { launchSignedIn } from "../support/app-sign-in";
import { expect, test } from "../support/app-test";
import { receiveSharedFile } from "../support/pdf-download";
import { findBands, isRed, readPdf, readPdfText } from "../support/pdf-reader";
import { createDetail, createMarkedJpeg } from "./export-fixtures";
import { createWorksheetPdf, openExportOfAll, pushFavorites } from "./export-steps";
import { listInkShapes } from "./worksheet-pixels";

const BANK_QUESTION =
  "Choose the correct word: We will have a picnic ____ Saturday morning.\nA. in\nB. on\nC. at\nD. to";
const FAVORITES = [
  createDetail({ stem: "Name the largest planet.", answer: "Jupiter" }),
  createDetail({ stem: "已知三角形ABC，求面积", answer: "十二平方米" }),
  createDetail({ stem: "Name the longest river.", answer: "The Nile" }),
];

async function launchWithFavorites(app: AppDriver, details: QuestionDetail[]) {
  const { client } = await launchSignedIn(app);
  await app.setAirplaneMode(true);
  await pushFavorites(client, details);
  await app.setAirplaneMode(false);
  await app.openTab("Favorites");
  await app.getButton("Select").waitFor();
}

async function openSearchResult(app: AppDriver) {
  await launchSignedIn(app);
  await app.getButton("Type a question").click();
  await app.page.getByRole("textbox").fill(BANK_QUESTION);
  await app.getButton("Search").click();
}

function toggleSwitch(app: AppDriver, name: string) {
  return app.page.getByRole("switch", { name }).click();
}

test("acceptance 9: three favorites export to a PDF without answers", async ({ app }) => {
  await launchWithFavorites(app, FAVORITES);
  await openExportOfAll(app);
  await expect(app.page.getByRole("switch", { name: "Include answers" })).not.toBeChecked();

  const { fileName, bytes } = await createWorksheetPdf(app);

  const pages = await readPdf(bytes);
  expect(fileName).toBe("Practice worksheet.pdf");
  expect(pages).toHaveLength(1);
  expect(pages[0].text).toMatch(/1\. Name the largest[^]*2\. 已知三角形[^]*3\. Name the longest/);
  expect(pages[0].text).not.toMatch(/Jupiter|十二|Nile|Multiply/);
  expect(listInkShapes(pages[0])).toHaveLength(3);
});

test("after a restart, an unopened favorite prints its fraction offline", async ({ app }) => {
  await launchWithFavorites(app, [createDetail({ stem: "$\\frac{1}{2}$" })]);
  await app.setAirplaneMode(true);
  await app.launchApp();
  await app.openTab("Favorites");
  await openExportOfAll(app);

  const [page] = await readPdf((await createWorksheetPdf(app)).bytes);

  expect(listInkShapes(page)).toEqual(["glyph", "rule", "glyph"]);
});

test("a rearranged worksheet is printed, kept and deleted offline", async ({ app }) => {
  const png = await sharp(await createMarkedJpeg())
    .png()
    .toBuffer();
  await app.page.route("**/figures/triangle", (route) => route.fulfill({ body: png }));
  const imageUrls = ["/figures/triangle"];
  await launchWithFavorites(app, [
    createDetail({ stem: "Find the area.", imageUrls }),
    ...FAVORITES,
  ]);
  await openExportOfAll(app);
  await app.getButton(/bank's figure/).waitFor();
  await app.setAirplaneMode(true);
  await app.getButton("Move question 1 down").click();
  await app.getButton("Remove question 3").click();
  const { bytes } = await createWorksheetPdf(app);

  await test.step("the PDF follows the preview, with its figure", async () => {
    const [page] = await readPdf(bytes);
    expect(page.text).toMatch(/1\. Name the largest[^]*2\. Find the area[^]*3\. Name the longest/);
    expect(findBands(page, isRed)).toHaveLength(1);
  });

  await test.step("Recent exports shares the same file", async () => {
    await app.getButton("Recent exports").click();
    const file = await receiveSharedFile(app, () => app.page.getByTestId("export-row").click());
    expect(file.bytes.equals(bytes)).toBe(true);
  });

  await test.step("deleting it empties the list", async () => {
    await app.getButton("Delete Practice worksheet").click();
    await expect(app.getText("No worksheets yet")).toBeVisible();
  });
});

test("a similar question is added and swapped, and prints with its answer", async ({ app }) => {
  await openSearchResult(app);
  await app.getButton("Export").click();
  await toggleSwitch(app, "Include answers");
  await toggleSwitch(app, "Add similar questions");
  await app.getText("Added 1 similar question").waitFor();
  const [questionsBeforeSwap] = await readPdfText((await createWorksheetPdf(app)).bytes);

  await app.getButton("Swap question 2 for a similar one").click();
  await app.getText("Swapped for a similar question").waitFor();

  const [questions, answers] = await readPdfText((await createWorksheetPdf(app)).bytes);
  expect(questions).not.toBe(questionsBeforeSwap);
  expect(answers).toContain("2. Answer");
});

test("a result is shared as an image card and as text", async ({ app }) => {
  await openSearchResult(app);
  await app.getButton("Share").click();
  await toggleSwitch(app, "Include the answer");
  await app.page.getByTestId("question-card").waitFor();

  await test.step("the image has a lime folded corner and a lime answer", async () => {
    const { bytes } = await receiveSharedFile(app, () => app.getButton("Share image").click());
    const { data, info } = await sharp(bytes)
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const bands = findBands(
      { ...info, pixels: data },
      (_red, green, blue) => green > 240 && blue < 90,
    );
    expect(bands).toHaveLength(2);
  });

  await test.step("the copied text has the question and its answer", async () => {
    await app.getButton("Copy text").click();
    await app.getText("Copied").waitFor();
    const text = await app.page.evaluate(() => navigator.clipboard.readText());
    expect(text).toMatch(/have a picnic[^]*Answer: B\. on/);
  });
});
