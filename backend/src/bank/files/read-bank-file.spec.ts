import { Workbook } from "exceljs";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { Readable } from "node:stream";
import { readBankFile } from "./read-bank-file";

const directory = mkdtempSync(path.join(tmpdir(), "dogear-bank-files-"));
afterAll(() => rmSync(directory, { recursive: true }));

const HEADER = "stem,answer,explanation";

function readFile(fileName, content) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  return Readable.from(readBankFile(filePath, { subject: "math", gradeBand: "P3" })).toArray();
}

async function readAnswerCell(value, numFmt) {
  const workbook = new Workbook();
  workbook.addWorksheet("Cover").addRow(["Read me first"]);
  const sheet = workbook.addWorksheet("Week 1");
  sheet.addRows([["Fractions"], [], HEADER.split(","), ["Halve 1.", value, "Divide by two."]]);
  sheet.getCell("B4").numFmt = numFmt;
  const [entry] = await readFile("a.xlsx", await workbook.xlsx.writeBuffer());
  return entry;
}

describe("CSV", () => {
  it.each([
    ["a BOM and CRLF", `\ufeff${HEADER}\r\n"1,5+1",2.5,Add.\r\n`],
    ["semicolons", "stem;answer;explanation\n1,5+1;2.5;Add."],
    ["tabs", "stem\tid\tanswer\texplanation\n1,5+1\t\t2.5\tAdd."],
    ["a title and empty rows", `Week 1; fractions,,\n\n${HEADER}\n,,\n"1,5+1",2.5,Add.\n\n`],
    ["respelled headers", ` STEM ,Correct_Answer,Explanation (required)\n"1,5+1", 2.5 ,Add.`],
    ["Chinese headers", `备注,解析,答案,题目\n无,Add.,2.5,"1,5+1"`],
    ["a repeated header", `${HEADER}\n"1,5+1",2.5,Add.\n${HEADER}`],
  ])("reads a file with %s", async (_variant, content) => {
    const expected = { stem: "1,5+1", answer: "2.5", explanation: "Add." };
    expect(await readFile("a.csv", content)).toMatchObject([expected]);
  });

  it("counts the lines inside a quoted cell", async () => {
    const entries = await readFile("a.csv", `${HEADER}\r\n"One\r\nTwo",1,Add.\r\n\r\n,1,Add.`);
    expect(entries[1]).toMatchObject({ location: "a.csv line 5", message: "stem is empty" });
  });

  it.each([
    ["Add 1, then 2,3,Add.", "has 4 cells, but the header has 3"],
    ['"Never closed,3,Add.', "never closed"],
    ["Halve 1.,2-Jan,Divide.", "is a date"],
    ["1的一半是多少？,1月2日,除以2。", "is a date"],
    ["Negate x.,#NAME?,Negate.", "formula error"],
    ["Multiply.,1.23457E+11,Multiply.", "rounded"],
  ])("rejects the row %s", async (row, cause) => {
    const expected = { location: "a.csv line 2", message: expect.stringContaining(cause) };
    expect(await readFile("a.csv", `${HEADER}\n${row}`)).toMatchObject([expected]);
  });

  it("accepts a date as the answer to a calendar question", async () => {
    const [entry] = await readFile("a.csv", `${HEADER}\n元旦的第二天是几月几日？,1月2日,加一天。`);
    expect(entry.answer).toBe("1月2日");
  });

  it("names the required columns when there is no header", async () => {
    const [entry] = await readFile("a.csv", "1+1,2,Add.");
    expect(entry.message).toContain("stem, answer and explanation");
  });

  it("names a missing column", async () => {
    const [entry] = await readFile("a.csv", "stem,answer\n1+1,2");
    expect(entry.message).toBe("the header has no explanation column");
  });

  it("refuses a file that is not UTF-8, and says how to save it", async () => {
    const content = Buffer.from(`${HEADER}\n3×4,12,Multiply.`, "latin1");
    await expect(readFile("a.csv", content)).rejects.toThrow('"CSV UTF-8"');
  });
});

describe("fields", () => {
  it("appends option columns to the stem", async () => {
    const [entry] = await readFile("a.csv", `${HEADER},Option A,选项B\nPick.,B,Why.,7,B. 8`);
    expect(entry.stem).toBe("Pick.\nA. 7\nB. 8");
  });

  it.each([
    ["初二", "J2"],
    ["三年级", "P3"],
    ["j1 – j3", "J1-J3"],
    ["Grade 10", "S1"],
  ])("reads the grade %s", async (label, gradeBand) => {
    const [entry] = await readFile("a.csv", `${HEADER},grade\n1+1,2,Add.,${label}`);
    expect(entry.gradeBand).toBe(gradeBand);
  });

  it.each([
    ["<p>x<sup>2</sup> &lt; <b>9</b></p>", "x$^{2}$ < 9"],
    ["Order a<b>c.", "Order a<b>c."],
  ])("tells HTML from inequalities in %s", async (stem, expected) => {
    const [entry] = await readFile("a.jsonl", JSON.stringify({ stem }));
    expect(entry.stem).toBe(expected);
  });

  it("keeps a generated id when the answer is corrected", async () => {
    const [first, second] = await readFile("a.csv", `${HEADER}\n1+1,3,Add.\n1+1,2,Add.`);
    expect(second.id).toBe(first.id);
  });

  it.each([
    ["Pens cost $5 and books $8.", "Pens cost \\$5 and books \\$8."],
    ["Pay $5 for $x$ days.", "Pay \\$5 for $x$ days."],
    ["(1)求\\overrightarrow{AF}=____。", "(1)求$\\overrightarrow{AF}=$____。"],
    ["Pay 5$ or 8$.", "Pay 5\\$ or 8\\$."],
    ["Solve $2x=4$ and $3y=6$ for \\$1.", "Solve $2x=4$ and $3y=6$ for \\$1."],
    ["Use \\(a\\) and $$b$$.", "Use $a$ and $b$."],
  ])("tells money from math in %s", async (stem, expected) => {
    const [entry] = await readFile("a.jsonl", JSON.stringify({ stem }));
    expect(entry.stem).toBe(expected);
  });
});

describe("JSONL", () => {
  it("continues after a line that is not JSON", async () => {
    const entries = await readFile("a.jsonl", '\n{oops\n{"id": 7, "stem": "1-1", "answer": 0}');
    expect(entries).toMatchObject([
      { location: "a.jsonl line 2", rejection: "invalid" },
      { id: "7", answer: "0" },
    ]);
  });
});

describe("XLSX", () => {
  const superscript = { text: "2", font: { vertAlign: "superscript" } };

  it.each([
    ["a percentage", 0.5, "0%", "50%"],
    ["a fraction", 0.5, "# ?/?", "1/2"],
    ["a binary rounding error", 0.1 + 0.2, undefined, "0.3"],
    ["a formula", { formula: "1-1", result: 0 }, undefined, "0"],
    ["a superscript", { richText: [{ text: "10" }, superscript] }, undefined, "10$^{2}$"],
  ])("reads %s as the sheet shows it", async (_kind, value, numberFormat, expected) => {
    expect((await readAnswerCell(value, numberFormat)).answer).toBe(expected);
  });

  it.each([
    [new Date("2026-01-02"), "is a date"],
    [{ formula: "1/2" }, "no saved result"],
  ])("rejects the cell %j by its row", async (value, cause) => {
    expect(await readAnswerCell(value, "d-mmm")).toMatchObject({
      location: 'a.xlsx sheet "Week 1" row 4',
      message: expect.stringContaining(cause),
    });
  });

  it("refuses a file that is not a workbook", async () => {
    await expect(readFile("a.xlsx", HEADER)).rejects.toThrow("Save it as .xlsx");
  });
});
