import { convertToPlainText } from "@dogear/text";
import fc from "fast-check";
import { loadCurriculum } from "../data/load-curriculum";
import { expandVariant } from "../family/expand-family";
import { solveFamilyQuestion } from "./solve-family-question";

const formatFarmQuestion = (heads, legs) =>
  `A farmer keeps chickens and rabbits. Together they have ${heads} heads and ${legs} legs. How many chickens and how many rabbits are there?`;
const formatPenQuestion = (price) =>
  `A pen costs $${price}. Mr. Lee buys 3 pens and pays with $20. How much change does he get?`;

const sampleWordings = loadCurriculum()
  .flatMap((point) => point.families)
  .flatMap((family) => family.variants.flatMap((variant) => expandVariant(family, variant, 4)))
  .flatMap((question) => [question.zh, question.en]);

test("works a family with numbers that the bank does not hold", () => {
  expect(solveFamilyQuestion(formatFarmQuestion(100, 274))).toEqual({
    readAs: formatFarmQuestion(100, 274),
    answer: "63 chickens and 37 rabbits",
    steps: [
      "If all were chickens, there would be $100\\times2=200$ legs.",
      "That is $274-200=74$ legs too few, because each rabbit has 2 more legs than a chicken.",
      "So the number of rabbits is $74\\div2=37$.",
      "The rest are chickens: $100-37=63$.",
    ],
  });
});

test.each([
  ["printed", convertToPlainText],
  ["pasted with their markup", (stem) => stem],
])("answers every family's own questions when they are %s", (_, formatStem) => {
  const unanswered = sampleWordings.filter(
    ({ stem, answer }) => solveFamilyQuestion(formatStem(stem))?.answer !== answer,
  );
  expect(unanswered.map(({ stem }) => stem)).toEqual([]);
});

test.each([
  ["a question number", `12. ${formatFarmQuestion(35, 94)}`, "23 chickens and 12 rabbits"],
  ["lower case", formatFarmQuestion(2, 6).toLowerCase(), "1 chicken and 1 rabbit"],
  ["grouped thousands", formatFarmQuestion("1,000", "2,400"), "800 chickens and 200 rabbits"],
  ["cents", formatPenQuestion("2.50"), "\\$12.50"],
  ["full-width digits", "（3）１２．５千米等于多少米？", "12500米"],
  ["spaces and line breaks", "小华有 95 枚邮票,小明有\n83 枚邮票.小华比小明多 多少枚", "12枚"],
  ["a caret", "Factor x^2 - x - 132", "$(x-12)(x+11)$"],
  [
    "a flattened unit",
    "重30N的物体静止在水平桌面上,与桌面的接触面积是60cm2。求它对桌面的压强。",
    "5000 Pa",
  ],
  ["a list without spaces", "求数据100,102,104,106,108的方差", "8"],
])("reads a question with %s", (_, text, expectedAnswer) => {
  expect(solveFamilyQuestion(text)?.answer).toBe(expectedAnswer);
});

test.each([
  ["a changed word", formatFarmQuestion(35, 94).replace("legs", "eyes")],
  ["an extra condition", `Two rabbits have run away. ${formatFarmQuestion(35, 94)}`],
  ["an extra question", `${formatFarmQuestion(35, 94)} How many ears do they have?`],
  ["a changed constant", "一个圆形花坛的直径是6米。它的周长和面积各是多少？（π取3）"],
  ["a changed variant constant", "在△ABC中，a=3，b=8，C=45°，求边c的长。"],
  [
    "a number that breaks the pattern",
    "A number pattern begins 1, 2, 4, 8, … What is term number 10?",
  ],
  ["half a rabbit", formatFarmQuestion(35, 95)],
  ["too few legs", formatFarmQuestion(35, 60)],
  ["a negative count", formatFarmQuestion(-35, 94)],
  ["an exponent on a number", formatFarmQuestion(35, "9²")],
  ["a space inside a number", formatFarmQuestion("3 5", 94)],
  ["a missing number", formatPenQuestion("")],
  ["a bare decimal point", formatPenQuestion(".5")],
  ["a mixed number in one character", "Work out 2½+1/3."],
  ["a repeating decimal", "Convert 0.333… hours to minutes."],
  ["a mixed number", "Convert 2 1/2 hours to minutes."],
  ["a question number that could be a decimal", "1. 5千米等于多少米？"],
  [
    "a subtraction in place of a point",
    "把点P(3-2)先向右平移2个单位长度，再向下平移1个单位长度，求所得的点的坐标。",
  ],
  [
    "an answer that is a repeating decimal",
    "A cyclist rides 100 m in 30 s. What is the average speed in m/s and in km/h?",
  ],
  ["two possible answers", "等腰三角形的两边长分别是4厘米和6厘米，求它的周长。"],
  ["a huge number", formatFarmQuestion("9".repeat(400), 94)],
  ["5,000 characters", "9".repeat(5_000)],
])("declines a question with %s", (_, text) => {
  expect(solveFamilyQuestion(text)).toBeNull();
});

test("declines any family's question once a letter or character of a word is removed", () => {
  fc.assert(
    fc.property(fc.constantFrom(...sampleWordings), fc.nat(), ({ stem }, choice) => {
      const text = convertToPlainText(stem);
      const letters = [...text.matchAll(/\p{L}/gu)];
      const { index } = letters[choice % letters.length];
      expect(solveFamilyQuestion(text.slice(0, index) + text.slice(index + 1))).toBeNull();
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("never throws, whatever replaces the numbers of a question", () => {
  const number = fc.constantFrom("0", "1", "-1", "2", "0.5", "999999999999", "0.000001", "007", "");
  fc.assert(
    fc.property(
      fc.constantFrom(...sampleWordings),
      fc.infiniteStream(number),
      ({ stem }, numbers) => {
        const text = convertToPlainText(stem).replace(/\d+/g, () => numbers.next().value);
        expect(() => solveFamilyQuestion(text)).not.toThrow();
      },
    ),
    { seed: 1, numRuns: 1_000 },
  );
});
