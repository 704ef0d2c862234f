import fc from "fast-check";
import { createRecognizedQuery, rankStems } from "../../../../test/support/search-fixtures";

const createBookStem = (count: number) => `图书馆有${count}本故事书，借出35本，还剩多少本？`;
const BOOK_STEMS = Array.from({ length: 199 }, (_, index) => createBookStem(index + 1));
const ROPE = "一根绳子长48米，平均剪成6段，每段长多少米？";

test.each([1, 12, 123])("the sibling with the number %i comes first", (count) => {
  const matches = rankStems({ text: createBookStem(count) }, BOOK_STEMS);
  expect(matches[0].candidate.stem).toBe(createBookStem(count));
  expect(matches.map((match) => match.verdict)).toEqual(["same", "differs", "differs"]);
});

test("mistyped text finds its own stem before shorter stems that it contains", () => {
  const ending = "with a tree at each end. How many trees are planted?";
  const stem = `Trees are planted every 4 m along one side of a path 985 m long, ${ending}`;
  const shorterStems = Array.from("ABCDEFGHIJ", (letter) => `${letter} ${ending}`);
  const text = `Trees are planed every 4 m along one side of a pth 985 m long, ${ending}`;
  expect(rankStems({ text }, [...shorterStems, stem])[0].candidate.stem).toBe(stem);
});

test("the central question outranks a neighbor that is read better and has many siblings", () => {
  const query = createRecognizedQuery(
    `2. ${createBookStem(80)}\n3. ${ROPE.replace("平均", "平")}\n4. 求下面各数`,
  );
  expect(rankStems(query, [...BOOK_STEMS, ROPE])[0].candidate.stem).toBe(ROPE);
});

test.each([
  ["一根绳子长48米，平均剪\n48÷6=8（米）\n成6段，每段长多少米？\n答：每段长8米。", ROPE],
  ["2x+3=7\n解：2x=7-3\n2x=4\nx=2", "$2x+3=7$"],
])("the working in %j does not lower the score", (text, stem) => {
  expect(rankStems(createRecognizedQuery(text), [stem])[0].score).toBe(1);
});

test("a calculation in the student's working does not outrank the question", () => {
  const query = createRecognizedQuery(`${ROPE.replace("平均", "")}\n解：\n48÷6=8\n8×6=48\n答：8米`);
  expect(rankStems(query, ["$48\\div6=$", ROPE])[0].candidate.stem).toBe(ROPE);
});

test("a generic stem does not match a question that merely contains it", () => {
  expect(rankStems({ text: `看图列式计算\n${ROPE}` }, ["看图列式计算"])).toEqual([]);
});

test("a generic body does not match when the options are unrelated", () => {
  const text = "下列说法正确的是\nA. 光在真空中传播最快\nB. 声音可以在真空中传播";
  expect(rankStems({ text }, ["下列说法正确的是\nA. 零是最小的整数\nB. 负数没有平方根"])).toEqual(
    [],
  );
});

test("a long stem is found from a part of it", () => {
  const passage = [
    ...BOOK_STEMS.slice(0, 20),
    ROPE,
    "请说明你的理由和计算过程。",
    ...BOOK_STEMS.slice(20, 40),
  ].join("");
  expect(rankStems({ text: `${ROPE}请说明你的理由和计算过程` }, [passage])).toMatchObject([
    { verdict: "unsure", reason: "missing_parts" },
  ]);
});

test("scores and marks stay in range for any text", () => {
  const unit = fc.constantFrom(..."12.x²($)\\{}\n 长😀", "\\frac", "the ");
  const texts = fc.string({ unit, maxLength: 40 });
  fc.assert(
    fc.property(texts, texts, texts, (common, querySuffix, stemSuffix) => {
      const text = common + querySuffix;
      for (const { score, differences } of rankStems({ text }, [common + stemSuffix, common])) {
        expect(score).toBeLessThanOrEqual(1);
        const offsets = [
          0,
          ...differences.query.flatMap(({ start, end }) => [start, end]),
          text.length,
        ];
        expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
