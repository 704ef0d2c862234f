import type { QuestionSource } from "@dogear/contract";
import { convertToPlainText, escapeDollarSigns, normalizeForSearch } from "@dogear/text";
import { hash } from "node:crypto";
import type { bankQuestions } from "../bank.schema";
import type { KnowledgePointClassifier } from "../classification/knowledge-point-classifier";
import { getStemHashes } from "../search-index/index-hashes";
import { createSimilarityKey } from "../similarity-key";
import { formatContent } from "./format-content";
import { RecordError } from "./import-types";
import { getLocalizedPointId } from "./save-knowledge-points";
import type { ValidRecord } from "./validate-record";

type HashColumn = "fingerprint" | "contentHash";

/** A row of `bank_questions`, with its 64-bit hashes as decimal strings. */
export type QuestionRow = Omit<typeof bankQuestions.$inferSelect, "key" | HashColumn> &
  Record<HashColumn, string>;

export interface PreparedQuestion {
  row: QuestionRow;
  hashes: number[];
  location: string;
}

/** Spacing, sentence punctuation and blanks, except where they separate two digits. */
const LAYOUT_CHARACTERS = /(?<!\d)[\s,，。;；:：?？_]+|[\s,，。;；:：?？_.．]+(?![\s\d])/g;

function hashToInt64(values: unknown): string {
  return hash("sha1", JSON.stringify(values), "buffer").readBigInt64BE().toString();
}

/** Keeps signs, brackets, exponents and case, all of which can change a question's answer. */
function removeLayout(plainText: string): string {
  return plainText
    .replace(LAYOUT_CHARACTERS, "")
    .replaceAll("（", "(")
    .replaceAll("）", ")")
    .replaceAll("()", "");
}

/** Computes all that the database stores for `record`. Throws a `RecordError` if it is unusable. */
export function prepareQuestion(
  record: ValidRecord,
  source: QuestionSource,
  classifier: KnowledgePointClassifier,
): Omit<PreparedQuestion, "location"> {
  const { id, subject, gradeBand, language, imageUrls, knowledgePoints: topics } = record;
  const content = formatContent(record);
  const plainStem = convertToPlainText(content.stem);
  const normalizedStem = normalizeForSearch(escapeDollarSigns(plainStem));
  if (!normalizedStem) throw new RecordError("stem has no letter or digit");

  const points = classifier.classify({
    subject,
    grades: gradeBand.range,
    topics,
    stem: plainStem,
    explanation: content.explanation,
  });
  const wording = record.familyId ?? normalizedStem.replace(/[\d.]+/g, "0");
  const plainAnswer = convertToPlainText(content.answer);
  const columns = {
    id,
    subject,
    gradeBand: gradeBand.name,
    language,
    ...content,
    normalizedStem,
    imageUrls,
    knowledgePointIds: points.map((point) => getLocalizedPointId(point.id, language)),
    sourceName: source.name,
    sourceLicense: source.license,
    similarityKey: createSimilarityKey(gradeBand.range, topics.at(0) ?? "", wording),
    fingerprint: hashToInt64([
      language,
      removeLayout(plainStem),
      removeLayout(plainAnswer),
      imageUrls,
    ]),
  };
  const hashes = getStemHashes(normalizedStem);
  return { row: { ...columns, contentHash: hashToInt64([columns, hashes]) }, hashes };
}
