import { listKnowledgePoints } from "@dogear/curriculum";
import { convertGaokaoExample } from "./gaokao";
import { convertGsm8kRecord } from "./gsm8k";
import { findWordProblemPointId, POINT_RULES } from "./gsm8k-topics";
import { convertTalRecord } from "./tal-scq5k";

const tex = String.raw;

describe("TAL-SCQ5K", () => {
  const convertRecord = (fields, language = "zh") =>
    convertTalRecord(
      {
        queId: "1",
        dataset_name: "mid_math",
        problem: "求和？",
        answer_option_list: [
          [{ aoVal: "A", content: "$$3$$ " }],
          [{ aoVal: "B", content: "$$4$$ " }],
        ],
        answer_value: "A",
        answer_analysis: ["$$1+2=3$$． "],
        knowledge_point_routes: [],
        ...fields,
      },
      language,
    );

  it.each([
    ["escapes", tex`$$a\textless{}\textbar b\textbar$$？`, "$a<|b|$？"],
    ["blanks", tex`和是~\uline{~~~~}~．`, "和是____。"],
    ["two minus signs", tex`$$2-\/-1$$？`, "$2--1$？"],
    ["a dropped blank", "篮子里还有个．", "篮子里还有____个。"],
    ["HTML", "<p>$$1&lt;x$$？</p>", "$1<x$？"],
    ["a source label", "【例$$4$$】共$$12$$人？", "共12人？"],
    ["set braces", tex`$$A= {1,\frac{\pi }{2} }$$？`, tex`$A= \{1,\frac{\pi }{2} \}$？`],
    [
      "row breaks",
      tex`$$\begin{cases}x=1    y=2\end{cases}$$`,
      tex`$\begin{cases}x=1 \\ y=2\end{cases}$`,
    ],
  ])("repairs %s", (_kind, problem, expected) => {
    expect(convertRecord({ problem }).stem).toBe(`${expected}\nA. 3\nB. 4`);
  });

  it("keeps money out of math", () => {
    const { stem } = convertRecord({ problem: tex`Pay $$$6$$ or $\textbackslash$8$?` }, "en");
    expect(stem).toContain(tex`Pay \$6 or \$8?`);
  });

  it("joins the lines of one calculation into one step", () => {
    const analysis = tex`原式$$=1+2$$  $$=3$$．  故选$$\text{A}$$．`;
    expect(convertRecord({ answer_analysis: [analysis] }).explanation).toBe(
      "原式$=1+2 =3$。\n故选A。",
    );
  });

  it("takes topics, but not abilities, from the routes", () => {
    const routes = ["课内体系->知识点->数->有理数", "课内体系->能力->运算能力"];
    expect(convertRecord({ knowledge_point_routes: routes }).knowledgePoints).toEqual(["有理数"]);
  });

  it("rejects an answer that its explanation contradicts", () => {
    expect(() => convertRecord({ answer_analysis: ["故选B．"] })).toThrow(
      "explanation concludes B",
    );
  });

  it("rejects a stem that lost a math delimiter", () => {
    expect(() => convertRecord({ problem: "已知x+1$$，求和？" })).toThrow("damaged formula");
  });
});

describe("GSM8K", () => {
  const source = {
    question: "Kites cost $3.  Lee pays $9.",
    answer: "He has 3*3=$<<3*3=9>>9\n#### 9",
  };

  it("keeps money out of math", () => {
    expect(convertGsm8kRecord(source, "test-0").stem).toBe(tex`Kites cost \$3. Lee pays \$9.`);
  });

  it("removes calculator notes and the result line", () => {
    const expected = { answer: "9", explanation: tex`He has 3 × 3 = \$9` };
    expect(convertGsm8kRecord(source, "test-0")).toMatchObject(expected);
  });

  it("keeps slashes of which one may be a fraction bar", () => {
    const answer = "It lasts 14 / 1 / 4 = 56 washes\n#### 56";
    expect(convertGsm8kRecord({ ...source, answer }, "test-0").explanation).toContain("14 / 1 / 4");
  });

  it("names only points that the curriculum has", () => {
    const pointIds = [findWordProblemPointId(""), ...POINT_RULES.map(([pointId]) => pointId)];
    expect(listKnowledgePoints().map(({ id }) => id)).toEqual(expect.arrayContaining(pointIds));
  });
});

describe("GAOKAO", () => {
  const convertExample = (fields, fileName = "2010-2022_Math_I_MCQs") =>
    convertGaokaoExample(
      { index: 0, question: "求值？", answer: "2", analysis: "相加。", picture: [], ...fields },
      fileName,
    );

  it("removes the number and marks, and gives each option a line", () => {
    const question = tex`3. （5 分 $) 1+1=(\quad)$` + "\nA．1  B．2  C．3\n";
    expect(convertExample({ question }).stem).toBe("$1+1=$（\u3000）\nA. 1\nB. 2\nC. 3");
  });

  it("joins a line that the paper wrapped in mid-sentence", () => {
    const line = "这条河流从高原出发".repeat(4);
    expect(convertExample({ question: `${line}\n流向哪里？` }).stem).toBe(`${line}流向哪里？`);
  });

  it("removes headings and editorial remarks", () => {
    const analysis = "【解答】解：两数相加。\n故选： B。\n【点评】本题是基础题。";
    expect(convertExample({ analysis }).explanation).toBe("两数相加。\n故选：B。");
  });

  it("corrects 入 that the publisher misread as 人", () => {
    expect(convertExample({ question: "年收人是多少？" }).stem).toBe("年收入是多少？");
  });

  it("shows a table as one line a row", () => {
    const question = tex`\begin{tabular}{|c|c|} \hline 甲 & $x$ \\ \hline 乙 & 2 \end{tabular}`;
    expect(convertExample({ question }).stem).toBe("甲 | $x$\n乙 | 2");
  });

  it("answers each part of a passage with its option's text", () => {
    const question =
      "Tea costs $2.\n21. Price?\nA. $1 B. $2 C. $3\n22. Drink?\nA. Tea B. Milk C. Ale";
    const { answer } = convertExample(
      { question, answer: ["B", "A"] },
      "2010_English_Reading_Comp",
    );
    expect(answer).toBe("（21）B. \\$2\n（22）A. Tea");
  });
});
