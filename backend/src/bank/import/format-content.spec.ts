import { formatContent } from "./format-content";

const CONTENT = {
  stem: "Which are prime?\nA. 2 B. 4 C. $\\sqrt{9}$",
  answer: "A",
  explanation: "A prime has exactly two factors.",
};

it("puts each option on its own line", () => {
  expect(formatContent(CONTENT).stem).toBe("Which are prime?\nA. 2\nB. 4\nC. $\\sqrt{9}$");
});

it.each([
  ["a", "A. 2"],
  ["（Ｂ）", "B. 4"],
  ["故选B。", "B. 4"],
  ["A、C", "A. 2\nC. $\\sqrt{9}$"],
])("expands the answer %s", (answer, expected) => {
  expect(formatContent({ ...CONTENT, answer }).answer).toBe(expected);
});

it("does not read an option's text as a list of letters", () => {
  const content = { ...CONTENT, stem: "Which side is longer?\nA. BC\nB. AB", answer: "AB" };
  expect(formatContent(content).answer).toBe("B. AB");
});

it("rejects an answer that names a missing option", () => {
  expect(() => formatContent({ ...CONTENT, answer: "D" })).toThrow("option that the stem lacks");
});

it("keeps a formula that spans lines in one step", () => {
  const { explanation } = formatContent({ ...CONTENT, explanation: "So $1+\n1=2$.\n\nDone." });
  expect(explanation).toBe("So $1+ 1=2$.\nDone.");
});

it.each(["", "略", "N/A.", "$\\rm B$", "故选A。", "The answer is A.", "72"])(
  "does not accept %j as an explanation",
  (explanation) => {
    expect(() => formatContent({ ...CONTENT, explanation })).toThrow("explanation is empty");
  },
);

it("accepts one calculation as an explanation", () => {
  expect(formatContent({ ...CONTENT, explanation: "1+1=2" }).explanation).toBe("1+1=2");
});
