import { strFromU8, unzipSync } from "fflate";
import { getCenter } from "../scanner/scanner-driver";
import { pushDocument, uploadPageImage } from "../scanner/seed-document";
import { launchSignedIn } from "../support/app-sign-in";
import { createBlankPhoto, expect, test } from "../support/app-test";
import { receiveSharedFile } from "../support/pdf-download";
import { findBands, readPdf } from "../support/pdf-reader";
import { getPageTextInput, openNotes } from "./notes-driver";

const TITLE = "Biology";
const PAGES = [
  { ocrText: "Plants make food from light.\nRoots take up water." },
  {
    ocrText: "Leaves are green.\nStems cary sap.",
    highlights: [{ start: 0, end: 6 }],
    doubtfulRanges: [{ start: 18, end: 33 }],
  },
];

const isLime = (red, green, blue) => red < 235 && green > 240 && blue < 190;

async function launchWithNotes(app) {
  const { client } = await launchSignedIn(app);
  const imageFields = await uploadPageImage(client, await createBlankPhoto());
  await pushDocument(
    client,
    { kind: "notes", title: TITLE },
    PAGES.map((page) => ({ ...page, ...imageFields })),
  );
  await openNotes(app, TITLE);
}

/** Puts a finger on `firstPoint`, moves it through `laterPoints`, and lifts it. */
async function touchPoints({ page }, [firstPoint, ...laterPoints]) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, ...touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await sendTouch("touchStart", firstPoint);
  for (const point of laterPoints) await sendTouch("touchMove", point);
  await sendTouch("touchEnd");
}

function getWordCenter({ page }, name) {
  return getCenter(page.getByRole("checkbox", { name }));
}

async function swipeAcrossWords(app, firstWord, lastWord) {
  const start = await getWordCenter(app, firstWord);
  await touchPoints(app, [
    start,
    { ...start, x: start.x + 24 },
    await getWordCenter(app, lastWord),
  ]);
}

async function shareAs(app, format) {
  await app.getButton("Share").click();
  return receiveSharedFile(app, () => app.getButton(format).click());
}

test("a highlight made with a finger stays on its words through typing and a restart", async ({
  app,
}) => {
  await launchWithNotes(app);
  await app.getButton("Highlight").click();
  await swipeAcrossWords(app, "make", "food");
  await touchPoints(app, [await getWordCenter(app, "water")]);
  await expect(app.page.getByRole("checkbox", { checked: true })).toHaveCount(3);

  await app.getButton("Edit text").click();
  await getPageTextInput(app).press("ControlOrMeta+Home");
  await app.page.keyboard.type("🌱 All ");
  await app.getButton("Next page").click();
  await getPageTextInput(app, 2).waitFor();
  await openNotes(app, TITLE);
  await expect(getPageTextInput(app)).toHaveValue(`🌱 All ${PAGES[0].ocrText}`);
  await expect(app.page.getByTestId("highlight")).toHaveText(["make food", "water."]);
});

test("notes are shared with their photos, highlights and doubtful lines", async ({ app }) => {
  await launchWithNotes(app);

  await test.step("as PDF", async () => {
    const pages = await readPdf((await shareAs(app, /^PDF/)).bytes, 1);
    expect(pages.map(({ text }) => text).join()).toMatch(/Plants make food.*Stems cary sap/s);
    expect(pages.flatMap((page) => findBands(page, isLime))).toHaveLength(1);
  });

  await test.step("as Word", async () => {
    const files = unzipSync((await shareAs(app, /^Word/)).bytes);
    const documentXml = strFromU8(files["word/document.xml"]);
    expect(documentXml).toContain("Roots take up water.");
    expect(documentXml.match(/<w:drawing>/g)).toHaveLength(PAGES.length);
  });

  await test.step("as text", async () => {
    const { fileName, bytes } = await shareAs(app, /^Text file/);
    expect([fileName, bytes.toString()]).toEqual([
      `${TITLE}.txt`,
      expect.stringContaining("cary sap.[?]"),
    ]);
  });
});

test("a doubtful line that the student confirms is no longer marked", async ({ app }) => {
  await launchWithNotes(app);
  await app.getButton("Share").click();
  await app.getButton("Check first").click();
  await expect(app.getText("1 line to check")).toBeVisible();

  await app.getButton("Looks right").click();
  await app.getButton("Share").click();
  await app.getButton(/^Copy text/).click();
  await app.getText("Copied").waitFor();
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toMatch(/cary sap\.$/);
});
