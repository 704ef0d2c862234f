import { convertToPlainText } from "@dogear/text";
import type { Scope } from "../expression/exact-numbers";
import { Fraction } from "../fraction";
import { listPlaceholders, type Template, type TemplatePart } from "../template/template";
import { canonicalizeText } from "./canonical-text";

/** Reads the value of each placeholder, keyed by its source. Returns null for another wording. */
export type StemPattern = (canonicalText: string) => Scope | null;

/** A number that no stem contains. It passes through TeX printing as a parameter's value would. */
const NUMBER_SENTINEL = "918273645";
const INFLECTION_SENTINEL = "\uE000";

const UNSIGNED_NUMBER = String.raw`\d{1,12}(?:\.\d{1,6})?`;
/** The digits are optional because a coefficient of 1 is not printed. */
const NUMBER_GROUP = String.raw`([+-]?(?:\(-${UNSIGNED_NUMBER}\)|${UNSIGNED_NUMBER})?)`;

/**
 * The pattern is more permissive than the stem, so the caller must render the stem with the values
 * that it returns and compare the result with the text.
 */
export function compileStemPattern(stem: Template): StemPattern {
  const markup = stem.map((line) => line.parts.map(printSentinel).join("")).join("\n");
  const source = canonicalizeText(convertToPlainText(markup))
    .replaceAll(`+${NUMBER_SENTINEL}`, NUMBER_SENTINEL)
    .replace(/[\\^$.*+?()[\]{}|]/g, "\\$&")
    .replaceAll(NUMBER_SENTINEL, NUMBER_GROUP)
    .replaceAll(INFLECTION_SENTINEL, "[a-z]{0,12}?");
  const expression = new RegExp(`^${source}$`);
  const placeholders = listPlaceholders(stem);

  return (canonicalText) => {
    const match = expression.exec(canonicalText);
    if (!match) return null;
    return Object.fromEntries(
      placeholders.map((placeholder, index) => [placeholder.source, parseNumber(match[index + 1])]),
    );
  };
}

function printSentinel(part: TemplatePart): string {
  if (part.kind === "text") return part.text;
  if (part.kind === "inflection") return INFLECTION_SENTINEL;
  return `${part.formatName === "term" ? "+" : ""}${NUMBER_SENTINEL}${part.symbol}`;
}

function parseNumber(text: string): Fraction {
  const magnitude = new Fraction(text.replace(/[^\d.]/g, "") || "1");
  return text.includes("-") ? magnitude.neg() : magnitude;
}
