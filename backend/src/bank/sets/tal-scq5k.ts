import type { BankRecord, InterfaceLanguage } from "@dogear/contract";
import path from "node:path";
import { z } from "zod";
import { restoreAnswerSlot } from "../cleaning/answer-slot";
import { checkContent } from "../cleaning/check-content";
import { removeHeadings } from "../cleaning/headings";
import { applyReplacements, type Replacement, transformProse } from "../../markup/prose";
import { arrangeSteps } from "../cleaning/steps";
import { convertTalMarkup } from "../cleaning/tal-markup";
import { readJsonLines } from "../files/read-json-lines";
import { formatOption } from "../import/format-content";
import type { ImportEntry } from "../import/import-types";

const FILES: [InterfaceLanguage, string][] = [
  ["zh", "ch_single_choice_constructed_5K/ch_single_choice_train_3K.jsonl"],
  ["zh", "ch_single_choice_constructed_5K/ch_single_choice_test_2K.jsonl"],
  ["en", "en_single_choice_constructed_5K/en_single_choice_train_3K.jsonl"],
  ["en", "en_single_choice_constructed_5K/en_single_choice_test_2K.jsonl"],
];
const GRADE_BANDS: Record<string, string> = { prime: "P1-P6", mid: "J1-J3", high: "S1-S3" };

const ABILITY_ROUTE = /能力|思想|素养/;
/** The first levels of a route name a course, a kind of label and a whole branch of math. */
const ROUTE_PREFIX_LENGTH = 3;

const STEM_REPLACEMENTS: Replacement[] = [
  // Labels that name the contest, lesson, marks or difficulty.
  [/^(?:【[^】]*】|[(（](?:[★☆⭐]+|[^()（）]{0,9}\p{sc=Han}[^()（）]{0,9})[)）])\s*/u, ""],
  [/^[(（][^()（）]*(?:19|20)\d\d[^()（）]*(?:[A-Za-z]{3}|[赛题杯])[^()（）]*[)）]\s*/, ""],
  [
    /[(（][^()（）]*(?:Question ?s? ?#|[Aa]dapted from|AMC|Kangaroo|\d年[^()（）]*[赛杯])[^()（）]*[)）]/g,
    "",
  ],
  [/^(?:\d{1,3}[.．] ?|（\d）(?![^]*（\d）))(?=\p{sc=Han})|（\d+分）$/gu, ""],
];

/** A note to the class, or a few words that name a method without applying it. */
const EMPTY_ANALYSIS = /^(?:[^=$]{0,8}|.{0,8}(?:答题[卡纸]|回放).{0,8})$/;

const recordSchema = z.object({
  queId: z.string(),
  dataset_name: z.string(),
  problem: z.string(),
  answer_option_list: z.array(z.array(z.object({ aoVal: z.string(), content: z.string() }))),
  answer_value: z.string(),
  answer_analysis: z.array(z.string()).nullable(),
  knowledge_point_routes: z.array(z.string()),
});

/** Lists the levels of each route, the most specific first. */
function listTopics(routes: string[]): string[] {
  return routes
    .filter((route) => !ABILITY_ROUTE.test(route))
    .flatMap((route) => route.split("->").slice(ROUTE_PREFIX_LENGTH).reverse());
}

export function convertTalRecord(
  source: z.infer<typeof recordSchema>,
  language: InterfaceLanguage,
): BankRecord {
  const convertField = (text: string) => convertTalMarkup(text, language === "zh");
  const body = transformProse(convertField(source.problem), (prose) =>
    applyReplacements(prose, STEM_REPLACEMENTS).trim(),
  );
  const options = source.answer_option_list
    .flat()
    .map(({ aoVal, content }) =>
      formatOption({ label: aoVal, text: convertField(content).replace(/\n|。$/g, " ") }),
    );
  const stem = [restoreAnswerSlot(body), ...options].join("\n");
  // Further analyses solve the question again by other methods.
  const analysis = source.answer_analysis?.find((text) => text.trim()) ?? "";
  const explanation = arrangeSteps(removeHeadings(convertField(analysis)));
  checkContent({ stem, answer: source.answer_value, explanation });
  return {
    id: `tal-scq5k:${source.queId}`,
    subject: "math",
    gradeBand: GRADE_BANDS[source.dataset_name.split("_")[0]],
    language,
    stem,
    answer: source.answer_value,
    explanation: EMPTY_ANALYSIS.test(explanation) ? "" : explanation,
    knowledgePoints: listTopics(source.knowledge_point_routes),
  };
}

export async function* readTalScq5k(directory: string): AsyncGenerator<ImportEntry> {
  for (const [language, fileName] of FILES) {
    yield* readJsonLines(path.join(directory, fileName), recordSchema, (source) =>
      convertTalRecord(source, language),
    );
  }
}
