import { createRecognizedQuery, rankStems } from "../../../../test/support/search-fixtures";

const tex = String.raw;

function getTypedVerdict(text: string, stem: string) {
  return rankStems({ text }, [stem])[0].verdict;
}

function getFormulaVerdict(formula: string, stemTex: string) {
  const addContext = (text: string) => `Look carefully at ${text} and explain your reasons.`;
  return getTypedVerdict(addContext(formula), addContext(`$${stemTex}$`));
}

test.each([
  ["a ratio", "2:xy", "2xy"],
  ["a ratio", "ab : cd", "abcd"],
  ["a ratio", "sinA:sinB", tex`\sin A\sin B`],
  ["a ratio", "2:|x|", "2|x|"],
  ["a prime", "x'y", "xy"],
  ["a prime", "uv'+u", "uv+u"],
  ["a prime", 'y"+y', "y+y"],
  ["a factorial", "mn!", "mn"],
  ["a list", "2,xy", "2xy"],
  ["a list", "3,+5", "3+5"],
  ["a list", "90°,-α", tex`90^\circ-\alpha`],
  ["a minus", "abc-xy", "abcxy"],
  ["a minus", "2-cotx", tex`2\cot x`],
  ["a minus", "y=a-bcosx", tex`y=ab\cos x`],
  ["a minus", "y=2xsinx", tex`y=2-x\sin x`],
  ["a minus", "3a-bcde", "3abcde"],
  ["a compound measure", "2 m 50 cm, 220 cm", tex`2\text{ m, }50\text{ cm, }220\text{ cm}`],
  ["a compound measure", "2 kg, 500 g", tex`2\text{ kg }500\text{ g}`],
  ["a set difference", "A\\B", "AB"],
  ["an argument", "f(1)/2", tex`f(\frac{1}{2})`],
  ["an argument", "sin(x)^2", tex`\sin x^2`],
  ["an argument", "ln(2)x", tex`\ln 2x`],
  ["a group", "(sin x)y", tex`\sin xy`],
  ["a group", "(COOH)2", "COOH_2"],
  ["a repeating decimal", "0.ab", tex`0.\overline{ab}`],
  ["a subscript", "2×1+3×2", "2x_1+3x_2"],
])("%s keeps %s apart from %s", (_kind, formula, stemTex) => {
  expect(getFormulaVerdict(formula, stemTex)).not.toBe("same");
});

test.each([
  ["a split operand", "2: x", "2x"],
  ["a split operand", "2:by", "2by"],
  ["a split operand", "2,3", "2(3)"],
  ["a split operand", "三十、五", "三十五"],
  ["a split operand", "1时:20分", "1时20分"],
  ["an operator's extent", "1/2ab", tex`\frac{1}{2}ab`],
  ["an operator's extent", "1/2(x+1)", tex`\frac{1}{2}(x+1)`],
  ["an operator's extent", "√x+1", tex`\sqrt{x}+1`],
  ["an operator's extent", "e^2x", "e^{2}x"],
  ["an operator's extent", "1 / 2x", tex`\frac{1}{2}x`],
  ["an operator's extent", "sqrt x+1", tex`\sqrt{x}+1`],
  ["an operator's extent", "根号4/9", tex`\frac{\sqrt{4}}{9}`],
  ["an operator's extent", "a^2n", tex`a^{2}n`],
  ["an operator's extent", "$1/2x$", tex`\frac{1}{2}x`],
  ["an operator's extent", "$x>0$, 1/2x", tex`x>0, \frac{1}{2}x`],
  ["an operator's extent", "√x + 1", tex`\sqrt{x}+1`],
  ["an operator's extent", "根号9+16", tex`\sqrt{9}+16`],
  ["a logarithm's base", "log 2x", tex`\log_2 x`],
  ["a logarithm's base", "log₂x", tex`\log 2x`],
  ["a subscript", "an+1", "a_n+1"],
  ["a decimal point", "是.5", "是5"],
  ["a decimal point", "5.( )>5.8", "5( )>5.8"],
  ["a thousands separator", "1,200", "1, 200"],
  ["a thousands separator", "12 500", tex`\text{12, 500}`],
  ["the case of a variable", "Mgh", "mgh"],
  ["the case of a variable", "aT²", "at^2"],
  ["the case of a unit", "8 MBps", tex`8\text{ Mbps}`],
  ["a product of vectors", "vector a×b", tex`\text{vector }a\cdot b`],
  ["a defined operator", "a*b=2a+b, 3×4", "a*b=2a+b, 3*4"],
])("%s makes %s unsure against %s", (_kind, formula, stemTex) => {
  expect(getFormulaVerdict(formula, stemTex)).toBe("unsure");
});

test.each([
  ["a blank in a list", "找规律填数：1，2，( )，4，( )", "找规律填数：1，2，4，( )"],
  ["the number of blanks", "Complete: 2, __, __, 16", "Complete: 2, ____, 16"],
  ["a question mark as a blank", "Find the digit: 3?+5=42", "Find the digit: ?3+5=42"],
  ["a first item", "0，π，3.14，2中无理数有几个", "π，3.14，2中无理数有几个"],
  ["an apostrophe in an option", "Choose:\nA. boys'\nB. men", "Choose:\nA. boy's\nB. men"],
  ["options in another case", "Choose:\nA. london\nB. London", "Choose:\nA. London\nB. london"],
  ["punctuation that is asked about", "判断标点：你去哪里。", "判断标点：你去哪里？"],
  [
    "an underline",
    "Name the underlined digit: 4352",
    tex`Name the underlined digit: $4\underline{3}52$`,
  ],
  ["an emphasis dot", "给加点的字注音：长大以后", "给加点的字注音：长大以后"],
])("%s makes typed text and a photo unsure", (_kind, text, stem) => {
  const verdicts = [{ text }, createRecognizedQuery(text)].map(
    (query) => rankStems(query, [stem])[0].verdict,
  );
  expect(verdicts).toEqual(["unsure", "unsure"]);
});

test.each([
  ["every day", "everyday"],
  ["the teachers' office", "the teacher's office"],
  ["twenty five-hundredths", "twenty-five hundredths"],
])("the typed words %j are unsure against %j", (words, stemWords) => {
  expect(getTypedVerdict(`Translate ${words}.`, `Translate ${stemWords}.`)).toBe("unsure");
});

test.each([
  ["2 : xy", "2:xy"],
  ["-1<=x<=3", tex`-1\le x\le3`],
  ["2sqrt(x+1)", tex`2\sqrt{x+1}`],
  ["根号2+pi/6", tex`\sqrt{2}+\frac{\pi}{6}`],
  ["30º+15度", tex`30^\circ+15^\circ`],
  ["5㎡", "5m^2"],
  ["AB//CD", tex`AB\parallel CD`],
  ["丨x丨", "|x|"],
  ['f"(x)', "f''(x)"],
  ["log2(x)", tex`\log_2 x`],
  ["Ca(HCO3)2", "Ca(HCO_3)_2"],
  ["5 cm 6 cm", tex`5\text{ cm, }6\text{ cm}`],
  [tex`$\dfrac{1}{2}x+\sqrt{2}y$`, tex`\frac{1}{2}x+\sqrt{2}y`],
  ["x-alnx", tex`x-a\ln x`],
  ["x=2 y=3", "x=2,y=3"],
  ["1/2kg", tex`\frac{1}{2}\text{kg}`],
  ["(3,100)", "(3, 100)"],
  ["y axis", tex`y\text{-axis}`],
])("%s is a way to type %s", (formula, stemTex) => {
  expect(getFormulaVerdict(formula, stemTex)).toBe("same");
});

test("a sign that is typed as a word is marked whole", () => {
  const text = "Work out sqrt(16)+sqrt(25) exactly";
  const [{ differences }] = rankStems({ text }, [tex`Work out $\sqrt{16}+25$ exactly`]);
  expect(differences.query).toEqual([{ start: 18, end: 22 }]);
});

test("a system of equations that is read as one line is the same", () => {
  const stem = tex`解方程组$\begin{cases}x+y=3 \\ ax-y=1\end{cases}$`;
  const [{ verdict }] = rankStems(createRecognizedQuery("解方程组x+y=3ax-y=1"), [stem]);
  expect(verdict).toBe("same");
});
