import type { QuestionSource } from "@dogear/contract";
import { convertToPlainText, escapeDollarSigns, normalizeForSearch } from "@dogear/text";
import { hash } from "node:crypto";
import { crc32 } from "node:zlib";
import type { bankQuestions } from "../bank.schema";
import type { KnowledgePointClassifier } from "../classification/knowledge-point-classifier";
import { getStemHashes } from "../search-index/index-hashes";
import { createSimilarityKey } from "../similarity-key";
import { formatContent } from "./format-content";
import { RecordError } from "./import-types";
import { getLocalizedPointId } from "./save-knowledge-points";
import type { ValidRecord } from "./validate-record";

/** A row of `bank_questions`, with its 64-bit fingerprint as a decimal string. */
export interface QuestionRow extends Omit<
  typeof bankQuestions.$inferSelect,
  "key" | "fingerprint" | "isWithdrawn"
> {
  fingerprint: string;
}

export interface PreparedQuestion {
  row: QuestionRow;
  hashes: number[];
  location: string;
}

/** Answer slots, and spacing or sentence punctuation unless it separates two digits. */
const LAYOUT =
  /[(（]\s*[)）]|[\s,，。;；:：?？_]+(?:(?!\d)|(?<!\d[\s,，。;；:：?？_]+))|[.．](?!\d)/g;

/** Signs, brackets, exponents and case all count, since each can change a question's answer. */
function getFingerprint(plainTexts: string[]): string {
  const digest = hash("sha1", plainTexts.join("\0").replace(LAYOUT, ""));
  return BigInt.asIntN(64, BigInt(`0x${digest.slice(0, 16)}`)).toString();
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

  const points = classifier.classifyQuestion({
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
    fingerprint: getFingerprint([language, plainStem, plainAnswer, ...imageUrls]),
  };
  const hashes = getStemHashes(normalizedStem);
  // Including `hashes` makes an import rebuild the index after a change to how stems are hashed.
  const contentHash = crc32(Object.values(columns).join("\0"), crc32(new Int32Array(hashes))) | 0;
  return { row: { contentHash, ...columns }, hashes };
}
