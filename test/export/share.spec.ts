import { selectQuestionContent } from "@dogear/mobile/src/services/export/questions/question-content";
import { loadFontSet } from "@dogear/mobile/src/services/pdf/fonts/font-set";
import { layOutCard } from "@dogear/mobile/src/services/share/card-layout";
import { formatQuestionText } from "@dogear/mobile/src/services/share/question-text";
import { lightTheme } from "@dogear/mobile/src/theme/themes";
import { buildContext } from "../support/pdf-build-context";
import { createQuestion, createSearchedQuestion, loadMarkedPicture } from "./build-worksheet";
import { createDetail, createMatchAnswer } from "./export-fixtures";

const bankQuestion = createQuestion({ stem: "What is $\\frac{1}{2}$ of $x^2$?" });
const unsureAnswer = createMatchAnswer("unsure", createDetail({ stem: "Pens cost 3 or 4." }));
const nearMiss = createSearchedQuestion("Pens cost $5 or $6.", unsureAnswer);

describe("plain text", () => {
  test("has readable math and no answer by default", () => {
    expect(formatQuestionText(bankQuestion, false)).toBe(
      "What is 1/2 of x²?\n\nSource: Workbook (CC0)",
    );
  });

  test("of a near miss has the own question, the warning and the bank's question in order", () => {
    expect(formatQuestionText(nearMiss, true)).toMatch(
      /^Pens cost \$5 or \$6\.\n\nCheck that this[^]*3 or 4[^]*the bank's question: Twelve/,
    );
  });

  test("withholds a solution whose reading is unconfirmed", () => {
    const solution = { readAs: "Solve: $x+1=8$", answer: "7", steps: [], needsConfirmation: true };
    const question = createSearchedQuestion("x+1=3", { kind: "solution", solution });
    expect(formatQuestionText(question, true)).not.toContain("7");
  });

  test("of a generated answer has the text that was explained", () => {
    const answer = { kind: "generated", explanation: "Add.", explainedText: "$2 and $3" } as const;
    const question = createSearchedQuestion("How much?", answer);
    expect(formatQuestionText(question, true)).toMatch(/Generated[^]*\$2 and \$3[^]*Add\./);
  });

  test("says when a figure is missing from it", () => {
    const question = createQuestion({ stem: "Find the area.", imageUrls: ["/figures/1"] });
    expect(formatQuestionText(question, false)).toContain("has a figure");
  });
});

describe("the image card", () => {
  async function readCard(question, hasAnswer: boolean) {
    const card = { question, hasAnswer, questionFormat: "text" } as const;
    const { graphics } = await layOutCard(
      card,
      await loadFontSet(buildContext.loadFont),
      loadMarkedPicture,
    );
    const clusters = graphics.flatMap((graphic) =>
      graphic.kind === "text" ? graphic.clusters : [],
    );
    const limeShapes = graphics.filter(({ color }) => color === lightTheme.colors.action);
    return { text: clusters.map(({ text }) => text).join(""), limeShapeCount: limeShapes.length };
  }

  test.each([false, true])("shows the answer only if hasAnswer is true (%s)", async (hasAnswer) => {
    expect((await readCard(bankQuestion, hasAnswer)).text.includes("Twelve")).toBe(hasAnswer);
  });

  test("does not highlight the answer of a near miss", async () => {
    const [withAnswer, withoutAnswer] = [
      await readCard(nearMiss, true),
      await readCard(nearMiss, false),
    ];
    expect(withAnswer.limeShapeCount).toBe(withoutAnswer.limeShapeCount);
  });
});

test("a near miss with a figure shows the student's photo, never the bank's figure", () => {
  const detail = createDetail({ stem: "Find the area.", imageUrls: ["/figures/1"] });
  const question = createSearchedQuestion("Find it.", createMatchAnswer("unsure", detail), "a.jpg");
  expect(selectQuestionContent(question, "text")).toEqual({
    stem: "Find it.",
    pictures: [{ kind: "photo", mediaKey: "a.jpg" }],
  });
});
