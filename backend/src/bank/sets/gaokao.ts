import { type BankRecord, type Subject, SUBJECTS } from "@dogear/contract";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";
import { restoreAnswerSlot } from "../cleaning/answer-slot";
import { checkContent } from "../cleaning/check-content";
import { convertGaokaoMarkup } from "../cleaning/gaokao-markup";
import { restoreStemLayout } from "../cleaning/gaokao-stem";
import { removeHeadings } from "../cleaning/headings";
import { addOptionTexts, formatPassageAnswer } from "../cleaning/passage-answer";
import { arrangeSteps } from "../cleaning/steps";
import { createEntry, type ImportEntry, RecordError } from "../import/import-types";

const SUBJECTS_WITH_MATH: Subject[] = ["math", "physics", "chemistry", "biology"];
/** A longer "answer" to a calculation is its whole solution. */
const MAX_CALCULATED_ANSWER_LENGTH = 400;
const SEE_EXPLANATION = "见解析";

const exampleSchema = z.object({
  index: z.number(),
  question: z.string(),
  answer: z.union([z.string(), z.array(z.string())]),
  analysis: z.string(),
  picture: z.array(z.string()).default([]),
});
const fileSchema = z.object({ example: z.array(exampleSchema) });

function getSubject(fileName: string): Subject {
  const name = fileName.toLowerCase().replace("political", "politics");
  const subject = SUBJECTS.find((candidate) => name.includes(candidate));
  if (!subject) throw new RecordError("the file name has no subject");
  return subject;
}

/** Returns the question type in a name such as `2010-2022_English_Reading_Comp`, if it has one. */
function listTopics(fileName: string, subject: Subject): string[] {
  if (subject !== "chinese" && subject !== "english") return [];
  const topic = fileName
    .replace(/^[\d-]+_[A-Za-z]+_(?:Language_)?|MCQs|Open-ended_Questions/g, "")
    .replaceAll("_", " ")
    .trim();
  return topic ? [topic] : [];
}

export function convertGaokaoExample(
  example: z.infer<typeof exampleSchema>,
  fileName: string,
): Omit<BankRecord, "id"> {
  const subject = getSubject(fileName);
  const hasMath = SUBJECTS_WITH_MATH.includes(subject);
  const convertSolution = (text: string) => removeHeadings(convertGaokaoMarkup(text, { hasMath }));
  const stem = restoreAnswerSlot(
    convertGaokaoMarkup(example.question, { hasMath, restoreLayout: restoreStemLayout }),
  );
  const answer = Array.isArray(example.answer)
    ? formatPassageAnswer(example.answer, stem)
    : addOptionTexts(convertSolution(example.answer), stem);
  const analysis = convertSolution(example.analysis);
  const isAnswerSolution =
    answer === analysis ||
    answer === "" ||
    (subject === "math" && answer.length > Math.max(MAX_CALCULATED_ANSWER_LENGTH, analysis.length));
  const explanation = arrangeSteps(isAnswerSolution ? answer : analysis);
  checkContent({ stem, answer, explanation }, example.picture.length > 0);
  return {
    subject,
    gradeBand: "S1-S3",
    // The English papers, too, are explained in Chinese.
    language: "zh",
    stem,
    answer: isAnswerSolution ? SEE_EXPLANATION : answer,
    explanation,
    knowledgePoints: listTopics(fileName, subject),
    imageUrls: example.picture.map((picturePath) => picturePath.replace(/^\.\.\//, "")),
  };
}

/** Reads GAOKAO-Bench or GAOKAO-MM, which share a format. */
export async function* readGaokao(setName: string, directory: string): AsyncGenerator<ImportEntry> {
  const dataDirectory = path.join(directory, "Data");
  const filePaths = await readdir(dataDirectory, { recursive: true });
  for (const filePath of filePaths.filter((name) => name.endsWith(".json")).sort()) {
    const fileName = path.basename(filePath, ".json");
    const content = await readFile(path.join(dataDirectory, filePath), "utf8");
    for (const example of fileSchema.parse(JSON.parse(content)).example) {
      const id = `${setName}:${fileName}-${example.index}`;
      yield createEntry(id, () => ({ id, ...convertGaokaoExample(example, fileName) }));
    }
  }
}
