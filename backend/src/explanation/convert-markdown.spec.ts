import { convertMarkdown } from "./convert-markdown";

test.each([
  ["parenthesized math", "So \\( x = \\frac{1}{2} \\).", "So $x = \\frac{1}{2}$."],
  ["bracketed math", "Then:\n\n\\[\n  2x = 4\n\\]\n\nDone.", "Then:\n$2x = 4$\nDone."],
  ["display math", "$$\nx^2 = 9\n$$", "$x^2 = 9$"],
  ["a math fence", "```latex\nx^2 = 9\n```", "$x^2 = 9$"],
  ["TeX without delimiters", "It is \\frac{3}{4} of it.", "It is $\\frac{3}{4}$ of it."],
  ["money", "It costs $5 and $8.", "It costs \\$5 and \\$8."],
  ["a percent sign in math", "$x = 20% + 5$", "$x = 20\\% + 5$"],
  ["headings and rules", "### Step 1\n\n---\n\nAdd `3`.", "Step 1\nAdd 3."],
  ["emphasis", "**Answer: $x = 2$**, *not* 3", "Answer: $x = 2$, not 3"],
  ["emphasis in Chinese", "所以**答案：**12个", "所以答案：12个"],
  ["bullets, which are not minus signs", "- $x = 2$\n* $y = 3$", "• $x = 2$\n• $y = 3$"],
  ["a table", "| x | y |\n|---|---|\n| 1 | 2 |", "x | y\n1 | 2"],
  ["a link", "See [this](https://example.test/a).", "See this."],
])("converts %s", (_name, markdown, expected) => {
  expect(convertMarkdown(markdown)).toBe(expected);
});

test.each([
  "2*3*4 = 24 and 2 * 3 * 4 = 24",
  "2**3 + x**2 = (a)**2",
  "长*宽*高",
  "$a_1 * b_1 * c_1$",
  "-3 + ____ = 5",
  "|x| = |y|",
  "> 0",
])("leaves %s as it is", (text) => {
  expect(convertMarkdown(text)).toBe(text);
});
