import { findBands, isRed, readInkRows, readPdf, readPdfText } from "../support/pdf-reader";
import { buildWorksheet, createQuestion, createSearchedQuestion } from "./build-worksheet";
import { createDetail, createMatchAnswer } from "./export-fixtures";
import { cropQuestionArea, listInkShapes } from "./worksheet-pixels";

const EM_PX = 22;

async function renderQuestionArea(stems: string[]) {
  const [page] = await readPdf(await buildWorksheet(stems));
  return cropQuestionArea(page);
}

/** Returns the ink at the start of a worksheet's only question. */
async function readQuestionInk(stem: string) {
  const area = await renderQuestionArea([stem]);
  return readInkRows(area, { x: 0, y: 0, width: 300, height: 100 });
}

async function readWorksheetText(...args: Parameters<typeof buildWorksheet>) {
  return readPdfText(await buildWorksheet(...args));
}

describe("glyphs", () => {
  test("every Chinese character prints as its own full-width glyph", async () => {
    const characters = [..."已知三角形求面积"];
    const glyphs = await Promise.all(characters.map(readQuestionInk));
    const widths = glyphs.map((rows) => Math.max(...rows.map((row) => row.trim().length)));
    expect(Math.min(...widths)).toBeGreaterThan(0.7 * EM_PX);
    expect(new Set(glyphs.map(String)).size).toBe(characters.length);
  });

  test("mixed Chinese and Latin text has no gap but the one after its comma", async () => {
    const rows = await readQuestionInk("已知三角形ABC，求面积");
    const columns = [...rows[0]].map((_pixel, x) =>
      rows.some((row) => row[x] === "#") ? "#" : " ",
    );
    const inkProfile = columns.join("").trim();
    expect(inkProfile.length).toBeGreaterThan(10.5 * EM_PX);
    expect(inkProfile.split(/ {11,}/)).toHaveLength(2);
  });

  test("Thai looks the same after a Latin letter", async () => {
    // Counts the ink in each pixel row of the last word, at four pixels a point.
    const countWordInk = async (stem: string) => {
      const [page] = await readPdf(await buildWorksheet([stem]), 4);
      const rows = readInkRows(page, { x: 280, y: 460, width: 200, height: 80 });
      const right = Math.max(...rows.map((row) => row.trimEnd().length));
      return rows.map((row) => row.slice(right - 70, right).replaceAll(" ", "").length);
    };
    const [alone, afterLatin] = [await countWordInk("วันที่"), await countWordInk("A วันที่")];
    const sumCounts = (counts: number[]) => counts.reduce((sum, count) => sum + count);
    const difference = sumCounts(alone.map((count, y) => Math.abs(count - afterLatin[y])));
    expect(afterLatin.map(Boolean)).toEqual(alone.map(Boolean));
    expect(difference).toBeLessThan(0.1 * sumCounts(alone));
  });

  test("a Thai tone mark sits above its vowel", async () => {
    const findTopRow = async (stem: string) =>
      (await readQuestionInk(stem)).findIndex((row) => row.includes("#"));
    expect(await findTopRow("A ที่")).toBeLessThan((await findTopRow("A ที")) - 2);
  });

  test("a fraction prints as a numerator, a rule and a denominator", async () => {
    const [page] = await readPdf(await buildWorksheet(["$\\frac{1}{2}$"]));
    expect(listInkShapes(page)).toEqual(["glyph", "rule", "glyph"]);
  });

  test("math shares the text's baseline", async () => {
    const findBottomRow = async (stem: string) =>
      (await readQuestionInk(stem)).findLastIndex((row) => row.includes("#"));
    const offset = (await findBottomRow("$H$")) - (await findBottomRow("H"));
    expect(Math.abs(offset)).toBeLessThanOrEqual(1);
  });
});

describe("layout", () => {
  test.each([
    ["one row", "4", 1],
    ["two columns", "a phrase of about six words", 2],
    ["one column", "a sentence that is too long to share its line with another one", 4],
  ])("options are set in %s when that is the tightest fit", async (_name, text, rowCount) => {
    const stem = ["Which?", ...[..."ABCD"].map((label) => `${label}. ${text}`)].join("\n");
    expect(findBands(await renderQuestionArea([stem]))).toHaveLength(1 + rowCount);
  });

  test("a figure prints", async () => {
    const question = createQuestion({ stem: "Find the area.", imageUrls: ["/figures/1"] });
    const [page] = await readPdf(await buildWorksheet([question]));
    expect(findBands(page, isRed)).toHaveLength(1);
  });

  test("a figure that cannot be read stops the build, and names its question", async () => {
    const questions = ["First", createQuestion({ stem: "Second", imageUrls: ["/figures/1"] })];
    const build = buildWorksheet(questions, {}, () => Promise.reject(new Error("Offline")));
    await expect(build).rejects.toMatchObject({ ownerKind: "question", ownerNumber: 2 });
  });

  test("no question is split across pages", async () => {
    const stems = Array.from(
      { length: 12 },
      (_, index) => `Start${"\nline".repeat(5 + index)}\nEnd`,
    );
    const texts = await readWorksheetText(stems);
    const countByPage = (word: string) => texts.map((text) => text.split(word).length - 1);
    expect(countByPage("Start")).toEqual(countByPage("End"));
  });

  test("a question taller than a page continues on the next", async () => {
    const texts = await readWorksheetText(["line\n".repeat(60)]);
    expect(texts.map((text) => text.match(/line/g).length)).toEqual([37, 23]);
  });

  test("working space separates the questions", async () => {
    const [page] = await readPdf(await buildWorksheet(["One", "Two"], { hasWorkingSpace: true }));
    const [first, second] = findBands(cropQuestionArea(page));
    expect(second.y - first.y).toBeGreaterThan(10 * EM_PX);
  });

  test("the header has the title and a name and date line", async () => {
    const [text] = await readWorksheetText(["One"], { title: "Costs $5 or $6", hasNameLine: true });
    expect(text).toMatch(/^Costs \$5 or \$6\s+Name\s+Date\s+1\. One/);
  });

  test("Letter paper is 8.5 by 11 inches", async () => {
    const [page] = await readPdf(await buildWorksheet(["One"], { paperSize: "letter" }), 1);
    expect([page.width, page.height]).toEqual([612, 792]);
  });
});

describe("answers", () => {
  const bankDetail = createDetail({ stem: "Tom has 3 bags of 4 apples." });
  const nearMiss = createSearchedQuestion(
    "Tom has 5 bags of 4 apples.",
    createMatchAnswer("differs", bankDetail),
  );

  test("with answers off, the file's bytes do not depend on the answer", async () => {
    const buildWithAnswer = (answer: string) =>
      buildWorksheet([createQuestion({ stem: "What is it?", answer, steps: [answer] })]);
    const [first, second] = [await buildWithAnswer("$\\sqrt{7}$"), await buildWithAnswer("五十")];
    expect(Buffer.compare(first, second)).toBe(0);
  });

  test("answers are on their own pages, with their own page numbers", async () => {
    expect(await readWorksheetText(["What is it?"], { hasAnswers: true })).toEqual([
      expect.stringMatching(/^(?![^]*Twelve)[^]*Page 1 of 1/),
      expect.stringMatching(/^Answers\s+1\. Answer Twelve\s+Multiply[^]*Page 1 of 1/),
    ]);
  });

  test("a near miss prints the student's own question", async () => {
    const [text] = await readWorksheetText([nearMiss], { hasAnswers: true });
    expect(text.match(/Tom has \d/g)).toEqual(["Tom has 5"]);
  });

  test("a near miss has the warning and the bank's question above its answer", async () => {
    const [, text] = await readWorksheetText([nearMiss], { hasAnswers: true });
    expect(text).toMatch(/not your question[^]*Tom has 3[^]*to the bank's question\s+Twelve/);
  });

  test("a generated explanation has its label", async () => {
    const question = createSearchedQuestion("Why?", { kind: "generated", explanation: "Because." });
    const [, text] = await readWorksheetText([question], { hasAnswers: true });
    expect(text).toMatch(/Generated, not from the bank[^]*Because\./);
  });

  test("a question without an answer says so", async () => {
    const question = createSearchedQuestion("Why?", null);
    const [, text] = await readWorksheetText([question], { hasAnswers: true });
    expect(text).toContain("1. No answer has been saved");
  });
});
