import { createDetail } from "../../../../test/mistakes/answer-fixtures";
import { setUpSimulatedPhones } from "../../../../test/support/simulated-phones";
import { createMistake } from "../mistakes/create-mistake";
import { countDueMistakes, gradeMistake, listDueMistakeIds, listReviews } from "./reviews";
import { getEndOfDay, RATINGS } from "./schedule";
import { listWeakPoints } from "./weak-points";

const DAY_MS = 86_400_000;

const startPhone = setUpSimulatedPhones();
let phone, scope, mistakeId;

beforeEach(async () => {
  phone = await startPhone();
  scope = phone.scope;
  phone.clockErrorMs = new Date(2026, 0, 5, 12).getTime() - Date.now();
  mistakeId = await addMistake("Multiplication");
});

function addMistake(...knowledgePointNames) {
  const answer = { kind: "question", detail: createDetail({}, knowledgePointNames) };
  return createMistake(scope.records, { subject: "math", answer });
}

function advanceDays(dayCount) {
  phone.clockErrorMs += dayCount * DAY_MS;
}

const getEndOfToday = () => getEndOfDay(scope.clock.getTime());
const countDueToday = () => countDueMistakes(scope, getEndOfToday());

async function gradeWhenDue(...ratingNames) {
  const outcomes = [];
  for (const name of ratingNames) {
    outcomes.push(await gradeMistake(scope, mistakeId, RATINGS[name]));
    advanceDays(outcomes.at(-1).intervalDays);
  }
  return outcomes;
}

describe("the schedule", () => {
  test("makes a new entry due at once", async () => {
    expect(await countDueToday()).toBe(1);
  });

  test("leaves out a mastered entry", async () => {
    await scope.records.updateRecord("mistake", mistakeId, { mastered: true });
    expect(await countDueToday()).toBe(0);
  });

  test("holds a graded entry back until its interval ends", async () => {
    const { intervalDays } = await gradeMistake(scope, mistakeId, RATINGS.good);
    advanceDays(intervalDays - 1);
    expect(await countDueToday()).toBe(0);
  });

  test("brings a wrong answer back the next morning", async () => {
    await gradeMistake(scope, mistakeId, RATINGS.again);
    advanceDays(0.75);
    expect(await countDueToday()).toBe(1);
  });

  test("lengthens the interval with each right answer", async () => {
    const outcomes = await gradeWhenDue("good", "good", "good");
    expect(outcomes.map(({ intervalDays }) => intervalDays)).toEqual([3, 14, 57]);
  });

  test("suggests mastery after the third right answer, and not after a wrong one", async () => {
    const outcomes = await gradeWhenDue("good", "good", "good", "again");
    expect(outcomes.map((outcome) => outcome.suggestsMastery)).toEqual([false, false, true, false]);
  });

  test("keeps only the last grade of a day", async () => {
    await gradeMistake(scope, mistakeId, RATINGS.easy);
    await gradeMistake(scope, mistakeId, RATINGS.again);
    expect(await listReviews(scope, mistakeId)).toMatchObject([{ rating: RATINGS.again }]);
  });

  test("puts a due review before an older entry that is new", async () => {
    advanceDays(1);
    const reviewedId = await addMistake();
    await gradeMistake(scope, reviewedId, RATINGS.again);
    advanceDays(1);
    expect(await listDueMistakeIds(scope, getEndOfToday())).toEqual([reviewedId, mistakeId]);
  });
});

describe("the weakest knowledge points", () => {
  test("rank by unmastered entries plus wrong reviews", async () => {
    await addMistake("Fractions", "Area");
    await addMistake("Fractions");
    await gradeWhenDue("again", "again", "good");
    expect(await listWeakPoints(scope)).toMatchObject([
      { knowledgePoint: { name: "Multiplication" }, mistakeCount: 1, lapseCount: 2 },
      { knowledgePoint: { name: "Fractions" }, mistakeCount: 2, lapseCount: 0 },
      { knowledgePoint: { name: "Area" }, mistakeCount: 1, lapseCount: 0 },
    ]);
  });

  test("leave out mastered entries", async () => {
    await scope.records.updateRecord("mistake", mistakeId, { mastered: true });
    expect(await listWeakPoints(scope)).toEqual([]);
  });
});
