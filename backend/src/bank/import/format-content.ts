import { normalizeForSearch, splitOptions, splitSegments, type StemOption } from "@dogear/text";
import { RecordError } from "./import-types";

interface QuestionContent {
  stem: string;
  answer: string;
  explanation: string;
}

const CHOICE_LETTERS = /^(?:答案:?|故?选:?)?[\s(]*([A-H](?:[\s,、;和]*[A-H])*)[\s).。]*$/i;
const MAX_PLACEHOLDER_LENGTH = 60;
/** Words of an explanation, in normalized form, that only announce the answer or an omission. */
const FILLER_WORDS =
  /省?略|暂?无|见?(?:解析|解答|答案)|分析|详解|所以|正确|选[择项]?|[故应为是解答]|^(?:n\/?a|nil|null|none|omitted|tbd)$|the|correct|answer|option|choose|is|so/g;

function splitLines(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Trims lines and drops empty ones. A formula stays on one line, since each line is shown alone. */
function normalizeLines(markup: string): string {
  if (!/[\r\n]/.test(markup)) return markup;
  let result = markup;
  for (const { kind, value, start, end } of splitSegments(markup)) {
    if (kind === "math" && /[\r\n]/.test(value))
      result = result.slice(0, start) + value.replace(/[\r\n]/g, " ") + result.slice(end);
  }
  return splitLines(result).join("\n");
}

export function formatOption({ label, text }: Pick<StemOption, "label" | "text">): string {
  return `${label}. ${text}`.trimEnd();
}

/** Adds each option's text to an answer that consists of option letters. */
function expandChoiceAnswer(answer: string, options: StemOption[]): string {
  const letters = CHOICE_LETTERS.exec(answer.normalize("NFKC"))?.[1].match(/[A-H]/gi);
  if (!letters || options.length === 0) return answer;
  // An answer such as "AB" or "bad" can be an option's text instead of a list of letters.
  const quotedOption = options.find(({ text }) => text === answer);
  if (quotedOption && !/^[A-H]$/.test(answer)) return formatOption(quotedOption);

  const lines = letters.map((letter) => {
    const option = options.find(({ label }) => label === letter.toUpperCase());
    if (!option) throw new RecordError(`answer "${answer}" names an option that the stem lacks`);
    return option.text ? formatOption(option) : option.label;
  });
  return lines.join("\n");
}

function isRealExplanation(explanation: string, answer: string): boolean {
  if (explanation.length > MAX_PLACEHOLDER_LENGTH) return true;
  const content = normalizeForSearch(explanation).replace(FILLER_WORDS, "");
  const isBareResult = /^[a-h]?$|^[-/]*$/.test(content) || /^[$\d.．。]*$/.test(explanation);
  return !isBareResult && (content !== normalizeForSearch(answer) || content.includes("="));
}

/** Puts content in the form that `BankRecord` describes. Throws a `RecordError` if it is unusable. */
export function formatContent(content: QuestionContent): QuestionContent {
  const { body, options } = splitOptions(normalizeLines(content.stem));
  const answer = normalizeLines(content.answer);
  const explanation = normalizeLines(content.explanation);
  if (!isRealExplanation(explanation, answer))
    throw new RecordError("explanation is empty or only repeats the answer", "unexplained");
  return {
    stem: [body, ...options.map(formatOption)].join("\n"),
    answer: expandChoiceAnswer(answer, options),
    explanation,
  };
}
