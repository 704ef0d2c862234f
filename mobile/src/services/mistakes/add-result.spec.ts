import { createMatchAnswer } from "../../../../test/mistakes/answer-fixtures";
import { setUpSimulatedPhones } from "../../../../test/support/simulated-phones";
import { addResultToBook, inferSubject } from "./add-result";

const startPhone = setUpSimulatedPhones();
const search = { id: "search", ocrText: "Why is the sky blue?", result: { matches: [] } };
const explanation = { kind: "generated", explanation: "Air scatters blue light most." };

test("three concurrent additions make one entry", async () => {
  const { scope } = await startPhone();
  const item = { search, answer: createMatchAnswer("same") };
  await Promise.all([1, 2, 3].map(() => addResultToBook(scope, item, "math")));
  expect(await scope.records.countRecords("mistake")).toBe(1);
});

test("two questions that resemble one bank question are separate entries", async () => {
  const { scope } = await startPhone();
  const answer = createMatchAnswer("differs");
  await addResultToBook(scope, { search, answer }, "math");
  await addResultToBook(scope, { search: { ...search, id: "other" }, answer }, "math");
  expect(await scope.records.countRecords("mistake")).toBe(2);
});

test("a later answer joins the entry without changing its typed text", async () => {
  const { scope } = await startPhone();
  const id = await addResultToBook(scope, { search, answer: null }, "physics");
  const typedFields = { stemText: "Why is a clear sky blue?", myNote: "Not reflection" };
  await scope.records.updateRecord("mistake", id, typedFields);

  await addResultToBook(scope, { search, answer: explanation }, "physics");

  expect(await scope.records.listRecords("mistake")).toMatchObject([
    { ...typedFields, answer: explanation },
  ]);
});

test("the subject of a question without a match is not guessed", () => {
  expect(inferSubject({ search, answer: explanation })).toBeNull();
});
