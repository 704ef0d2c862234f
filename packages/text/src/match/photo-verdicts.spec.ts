import { createRecognizedQuery, rankStems } from "../../../../test/support/search-fixtures";

const TRAIN = "A train travels at least 120 km in 3 hours. We know its speed is $x$. Find $x+5$.";
const TRAIN_TEXT = TRAIN.replaceAll("$", "");
const GARDEN = "一块长方形菜地长12米，宽8米，它的周长是多少？";

function assessPhoto(text: string, stem: string, blurredText?: string) {
  return rankStems(createRecognizedQuery(text, blurredText), [stem])[0];
}

test.each([
  ["lost spaces", TRAIN_TEXT.replaceAll(" ", ""), undefined],
  ["a plus read as 十", TRAIN_TEXT.replace("+", "十"), undefined],
  ["a zero read as O", TRAIN_TEXT.replace("120", "12O"), undefined],
  ["a letter dropped inside a word", TRAIN_TEXT.replace("know", "kow"), undefined],
  ["a struck-through letter", TRAIN_TEXT.replace("speed", "spced"), undefined],
  ["a pen mark inside a word", TRAIN_TEXT.replace("hours", "houlrs"), "lr"],
  ["an italic x read as c", TRAIN_TEXT.replace("x+", "c+"), "c+"],
])("a photo with %s is the same", (_name, text, blurredText) => {
  expect(assessPhoto(text, TRAIN, blurredText).verdict).toBe("same");
});

test.each([
  ["number", TRAIN_TEXT.replace("120", "150"), TRAIN],
  ["number of digits", TRAIN_TEXT.replace("120", "1200"), TRAIN],
  ["sign", TRAIN_TEXT.replace("+", "-"), TRAIN],
  ["deciding word", TRAIN_TEXT.replace("least", "most"), TRAIN],
  ["negation", TRAIN_TEXT.replace("is", "is not"), TRAIN],
  ["quantity", GARDEN.replace("周长", "面积"), GARDEN],
])("a clearly read change of %s differs", (_name, text, stem) => {
  expect(assessPhoto(text, stem).verdict).toBe("differs");
});

test.each([
  ["a blurred digit that disagrees", GARDEN.replace("8", "3"), "3"],
  ["a blurred digit that agrees", GARDEN, "8"],
  ["a blurred word that disagrees", GARDEN.replace("周长", "同卡"), "同卡"],
])("%s is unreadable, and is marked", (_name, text, blurredText) => {
  const start = text.indexOf(blurredText);
  expect(assessPhoto(text, GARDEN, blurredText)).toMatchObject({
    verdict: "unsure",
    reason: "unreadable",
    differences: { query: [{ start, end: start + blurredText.length }] },
  });
});

test.each([
  ["least", "last"],
  ["neither", "either"],
  ["tenths", "tents"],
  ["methane", "ethane"],
  ["mmol", "mol"],
  ["plays", "play"],
  ["sulfate", "sulfite"],
])("%s read as %s is not ignored as a misspelling", (word, reading) => {
  const createText = (term: string) => `Explain what ${term} means in this sentence.`;
  expect(assessPhoto(createText(reading), createText(word)).verdict).not.toBe("same");
});

test.each(["11", "11.【例题】", "11.（2021·北京）（5分）"])(
  "the label %s is not part of the question",
  (label) => {
    expect(assessPhoto(label + GARDEN, GARDEN).verdict).toBe("same");
  },
);

test("an illegible mark beside a number is not a speck", () => {
  expect(assessPhoto(GARDEN.replace("8", "8/"), GARDEN, "/").verdict).toBe("unsure");
});

test("a clearly read c is not taken for an x", () => {
  const stem = "Given that $x=2$ and $c=3$, work out $x+1$.";
  expect(assessPhoto("Given that x=2 and c=3, work out c+1.", stem).verdict).toBe("unsure");
});

test("an answer written in the blank does not make the question differ", () => {
  expect(
    assessPhoto("一根绳子对折后长6米，原来长（12）米。", "一根绳子对折后长6米，原来长（ ）米。")
      .verdict,
  ).toBe("unsure");
});

test("a further printed part rules out same", () => {
  expect(assessPhoto(`3. ${GARDEN}\n(2)它的面积是多少？`, GARDEN)).toMatchObject({
    verdict: "unsure",
    reason: "extra_parts",
  });
});

test("numbered neighbors do not rule out same", () => {
  const text = `还剩多少千克？\n4. ${GARDEN}\n5. 小明有20本书`;
  expect(assessPhoto(text, GARDEN)).toMatchObject({ verdict: "same", score: 1 });
});

test("a neighbor is not the same, even when the central question is absent", () => {
  const text = `4. ${GARDEN}\n5. 小明有20本书，借给同学\n7本，又买来9本，\n现在有多少本？`;
  expect(assessPhoto(text, GARDEN).verdict).toBe("unsure");
});

test.each(["3.5", "3. 5"])("the decimal %s is not taken for a question number", (decimal) => {
  expect(assessPhoto(`${decimal}+27×4-16=`, "$5+27\\times4-16=$").verdict).not.toBe("same");
});

test("a near-duplicate with a point that recognition could have lost rules out same", () => {
  const stems = ["一根绳子长16米，用去一半，还剩几米？", "一根绳子长1.6米，用去一半，还剩几米？"];
  const matches = rankStems(createRecognizedQuery(stems[0]), stems);
  expect(matches.map((match) => match.verdict)).toEqual(["unsure", "unsure"]);
});

test("a fairly clear digit is trusted unless a sibling differs only in it", () => {
  const query = createRecognizedQuery(GARDEN, "8", 0.8);
  expect(rankStems(query, [GARDEN, GARDEN.replace("12", "15")])[0].verdict).toBe("same");
  expect(rankStems(query, [GARDEN, GARDEN.replace("8", "3")])[0].verdict).toBe("unsure");
});

test("a power of ten that may have been flattened is never the same", () => {
  expect(assessPhoto("Write 5×104 in words.", "Write $5\\times104$ in words.").verdict).toBe(
    "unsure",
  );
});
