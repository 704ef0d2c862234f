import { type BankRecord, SUBJECTS } from "@dogear/contract";
import { hash } from "node:crypto";
import { convertAuthoredMarkup } from "../../markup/authored-markup";
import { hasChinese } from "../../markup/prose";
import { splitLongSteps } from "../cleaning/steps";
import { formatOption } from "../import/format-content";
import { RecordError } from "../import/import-types";
import {
  type Field,
  findLanguage,
  findSubject,
  normalizeGradeBand,
  OPTION_FIELDS,
} from "./synonyms";

const GENERATED_ID_LENGTH = 16;
const INVISIBLE_REPLACEMENTS: Record<string, string> = { "\r\n": "\n", "\r": "\n", "\u00a0": " " };

/** The non-empty values of one row or line. A list has one item a line. */
export type FieldValues = Partial<Record<Field, string>>;

/** Values for the records that give none of their own. */
export type FieldDefaults = Pick<FieldValues, "subject" | "gradeBand">;

/** Sets `field` to `text` without its invisible variations, unless that leaves it empty. */
export function setFieldValue(values: FieldValues, field: Field, text: string): void {
  const value = text
    .replace(/\r\n?|[\u00a0\u200b\ufeff]/g, (match) => INVISIBLE_REPLACEMENTS[match] ?? "")
    .trim();
  if (value) values[field] = value.normalize("NFC");
}

function splitList(text = ""): string[] {
  return text.split(/[;；|\n]/).flatMap((item) => item.trim() || []);
}

function listOptionLines(values: FieldValues): string[] {
  const listedOptions = values.options?.split("\n") ?? [];
  if (listedOptions.length > OPTION_FIELDS.length)
    throw new RecordError(`options has more than ${OPTION_FIELDS.length} lines`);
  return OPTION_FIELDS.flatMap((label, index) => {
    const text = values[label] ?? listedOptions.at(index);
    if (!text) return [];
    const hasLabel = text.startsWith(label) && /^.[.．、)）]/.test(text);
    return formatOption({ label, text: hasLabel ? text.slice(2).trim() : text });
  });
}

function parseSubject(label: string | undefined): BankRecord["subject"] {
  if (!label) throw new RecordError("subject is missing; fill it in, or pass --subject");
  const subject = findSubject(label);
  if (!subject) throw new RecordError(`subject "${label}" is not one of ${SUBJECTS.join(", ")}`);
  return subject;
}

function parseLanguage(label: string | undefined, content: string): BankRecord["language"] {
  if (!label) return hasChinese(content) ? "zh" : "en";
  const language = findLanguage(label);
  if (!language) throw new RecordError(`language "${label}" is not zh or en`);
  return language;
}

export function convertFields(values: FieldValues, defaults: FieldDefaults): BankRecord {
  if (!values.stem) throw new RecordError("stem is empty");
  const gradeBand = values.gradeBand ?? defaults.gradeBand;
  if (!gradeBand) throw new RecordError("gradeBand is missing; fill it in, or pass --grade");

  const stem = [values.stem, ...listOptionLines(values)].map(convertAuthoredMarkup).join("\n");
  const explanation = convertAuthoredMarkup(values.explanation ?? "");
  const imageUrls = splitList(values.imageUrls);
  return {
    // A generated id survives reordered rows and a corrected answer or explanation.
    id: values.id ?? hash("sha256", [stem, ...imageUrls].join("\n")).slice(0, GENERATED_ID_LENGTH),
    subject: parseSubject(values.subject ?? defaults.subject),
    gradeBand: normalizeGradeBand(gradeBand),
    language: parseLanguage(values.language, stem + explanation),
    stem,
    answer: convertAuthoredMarkup(values.answer ?? ""),
    explanation: explanation.includes("\n") ? explanation : splitLongSteps(explanation),
    knowledgePoints: splitList(values.knowledgePoints),
    imageUrls,
    familyId: values.familyId,
  };
}
