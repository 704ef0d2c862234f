import { BANK_STEM, createMatchAnswer, PHOTO_KEY } from "../../../../test/mistakes/answer-fixtures";
import { setUpSimulatedPhones } from "../../../../test/support/simulated-phones";
import { selectHiddenPart } from "../review/question-side";
import { attachMatch, createMistake } from "./create-mistake";
import { getFormValues, saveMistakeEdit } from "./edit-mistake";
import { getMistakeEntry } from "./mistake-entry";

const RECOGNIZED_TEXT = "A box holds 12 pencils. How many pencils are in 6 boxes? 12+6=18";
const SOLUTION = {
  kind: "solution",
  solution: { readAs: "$2x+3=7$", answer: "$x=2$", steps: [], needsConfirmation: false },
};

const startPhone = setUpSimulatedPhones();
let scope;

beforeEach(async () => {
  ({ scope } = await startPhone());
});

async function addEntry(answer, fields = {}) {
  const mistake = { subject: "math", photoKey: PHOTO_KEY, recognizedText: RECOGNIZED_TEXT, answer };
  return getMistakeEntry(scope, await createMistake(scope.records, { ...mistake, ...fields }));
}

async function editEntry(entry, changes) {
  await saveMistakeEdit(scope, entry, { ...getFormValues(entry), ...changes });
  return getMistakeEntry(scope, entry.id);
}

describe("the question of an entry", () => {
  test("is the bank's clean text for the same question", async () => {
    expect((await addEntry(createMatchAnswer("same"))).question.text).toBe(BANK_STEM);
  });

  test.each(["differs", "unsure"])("is the student's own for the verdict %s", async (verdict) => {
    expect((await addEntry(createMatchAnswer(verdict))).question.text).toBe(RECOGNIZED_TEXT);
  });

  test.each([
    ["A pen costs $5 and a book $7.", true],
    ["Simplify $\\frac{2}{4}$.", false],
  ])("typed as %s has isPlainText %s", async (stemText, isPlainText) => {
    const entry = await editEntry(await addEntry(null), { stemText });
    expect(entry.question).toMatchObject({ text: stemText, isPlainText });
  });
});

describe("retyping the question", () => {
  test("with another number turns the same question into one that differs", async () => {
    const stemText = "A box holds 12 pencils. How many pencils are in 7 boxes?";
    const entry = await editEntry(await addEntry(createMatchAnswer("same")), { stemText });
    expect(entry.answer.detail).toMatchObject({ verdict: "differs", reason: "values_differ" });
  });

  test("as an unrelated one marks the bank's question as different", async () => {
    const stemText = "Name the longest river in China.";
    const entry = await editEntry(await addEntry(createMatchAnswer("same")), { stemText });
    expect(entry.answer.detail.verdict).toBe("differs");
  });

  test("to correct a misreading confirms the bank's answer", async () => {
    const stemText = "A box holds 12 pencils. How many pencils are in 5 boxes?";
    const entry = await editEntry(await addEntry(createMatchAnswer("differs")), { stemText });
    expect(entry.answer.detail.verdict).toBe("same");
  });

  test("with another number withholds a worked solution", async () => {
    expect((await editEntry(await addEntry(SOLUTION), { stemText: "2x+3=9" })).answer).toBeNull();
  });

  test("with other spacing keeps a worked solution", async () => {
    const entry = await editEntry(await addEntry(SOLUTION), { stemText: "2x + 3 = 7" });
    expect(entry.answer).toEqual(SOLUTION);
  });
});

describe("an attached match", () => {
  const result = { recognizedText: RECOGNIZED_TEXT, answer: createMatchAnswer("same") };

  test("gives a photo its answer", async () => {
    const { id } = await addEntry(null, { recognizedText: "" });
    await attachMatch(scope.records, id, result);
    expect((await getMistakeEntry(scope, id)).answer).toEqual(createMatchAnswer("same"));
  });

  test("is compared with a typed question, which it does not replace", async () => {
    const stemText = "A box holds 15 pencils. How many pencils are in 5 boxes?";
    const { id } = await editEntry(await addEntry(null), { stemText });
    await attachMatch(scope.records, id, result);
    expect(await getMistakeEntry(scope, id)).toMatchObject({
      question: { text: stemText },
      answer: { detail: { verdict: "differs" } },
    });
  });
});

describe("saving an edit", () => {
  test("of the note leaves a warning as it was", async () => {
    const entry = await editEntry(await addEntry(createMatchAnswer("unsure")), { myNote: "Check" });
    expect(entry.answer).toEqual(createMatchAnswer("unsure"));
  });

  test("keeps a field that changed while the editor was open", async () => {
    const entry = await addEntry(null);
    await scope.records.updateRecord("mistake", entry.id, { mySolution: "72" });
    expect((await editEntry(entry, { myNote: "Multiply" })).mySolution).toBe("72");
  });

  test("brings back an entry that was deleted while the editor was open", async () => {
    const entry = await addEntry(null);
    await scope.records.deleteRecords("mistake", [entry.id]);
    expect((await editEntry(entry, { myNote: "Multiply" })).myNote).toBe("Multiply");
  });
});

describe("the question side of a review", () => {
  test("hides recognized text, which may include the student's working", async () => {
    expect(selectHiddenPart(await addEntry(createMatchAnswer("differs")))).toBe("text");
  });

  test("hides an uncovered photo when there is clean text", async () => {
    expect(selectHiddenPart(await addEntry(createMatchAnswer("same")))).toBe("photo");
  });

  test("shows a covered photo beside clean text", async () => {
    const entry = await addEntry(createMatchAnswer("same"), { coveredPhotoKey: PHOTO_KEY });
    expect(selectHiddenPart(entry)).toBeNull();
  });
});
