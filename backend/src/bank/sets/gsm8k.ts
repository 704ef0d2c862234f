import type { BankRecord } from "@dogear/contract";
import { escapeDollarSigns } from "@dogear/text";
import path from "node:path";
import { z } from "zod";
import { applyReplacements, type Replacement } from "../../markup/prose";
import { readJsonLines } from "../files/read-json-lines";
import type { ImportEntry } from "../import/import-types";
import { findWordProblemPointId } from "./gsm8k-topics";

const SPLITS = ["train", "test"];

const TEXT_REPLACEMENTS: Replacement[] = [
  [/[^\S\n]{2,}|[^\S\n ]/g, " "],
  [/(?<=^|[\s$(])\.(?=\d)/g, "0."],
  [/\^2\b/g, "²"],
  [/\^3\b/g, "³"],
];

const EXPLANATION_REPLACEMENTS: Replacement[] = [
  [/<<[^<>]*>>/g, ""],
  // Keyboard operators become the signs that schools use. An x without a number after it is a variable.
  [/\*|(?<=\d ?)x(?= ?\$?\.?\d)|(?<=[a-z)%] )x(?= \$?\.?\d)/g, "×"],
  // In `14 / 1 / 4`, one of the slashes may be a fraction bar, so both stay.
  [/(?<=\S) \/ (?=\$?\.?\d)(?!\d+ \/ \d)(?<!\/ \d+ \/ )/g, " ÷ "],
  [/(?<=[\d)%])-(?=[$(]?\.?\d[\d.,$()%×+/ -]*=)/g, " - "],
  [/(?<![<>=])[=+×](?![<>=])/g, " $& "],
];

const recordSchema = z.object({ question: z.string(), answer: z.string() });

/** GSM8K has no TeX: every dollar sign is money. */
function convertText(text: string): string {
  return escapeDollarSigns(applyReplacements(text, TEXT_REPLACEMENTS));
}

export function convertGsm8kRecord(source: z.infer<typeof recordSchema>, id: string): BankRecord {
  const [solution, result = ""] = source.answer.split("####");
  return {
    id: `gsm8k:${id}`,
    subject: "math",
    gradeBand: "P3-P6",
    language: "en",
    stem: convertText(source.question),
    answer: result.trim(),
    explanation: convertText(applyReplacements(solution, EXPLANATION_REPLACEMENTS)).trim(),
    knowledgePoints: [findWordProblemPointId(source.question)],
  };
}

export async function* readGsm8k(directory: string): AsyncGenerator<ImportEntry> {
  for (const split of SPLITS) {
    const filePath = path.join(directory, `grade_school_math/data/${split}.jsonl`);
    yield* readJsonLines(filePath, recordSchema, (source, lineIndex) =>
      convertGsm8kRecord(source, `${split}-${lineIndex}`),
    );
  }
}
