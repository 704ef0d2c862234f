import type { BankRecord } from "@dogear/contract";
import { splitOptions, splitSegments } from "@dogear/text";
import { RecordError } from "../import/import-types";

const CONCLUDING_CHOICE =
  /(?:(?:^|[故以应题\n，。])选择?|答案[为是选]|[Tt]he answer is)[：: (（$]*([A-H])[$)）]*[。.]?$/;

type Content = Pick<BankRecord, "stem" | "answer" | "explanation">;

function checkAnswerKey({ stem, answer, explanation }: Content, hasFigure: boolean): void {
  if (!/^[A-H]$/.test(answer)) return;
  const concludedLabel = CONCLUDING_CHOICE.exec(explanation)?.[1];
  if (concludedLabel && concludedLabel !== answer)
    throw new RecordError(`answer is ${answer}, but explanation concludes ${concludedLabel}`);

  const { options } = splitOptions(stem);
  const correctOption = options.find(({ label }) => label === answer);
  if (!correctOption?.text) {
    if (hasFigure || stem.includes(`\n${answer}. `)) return;
    throw new RecordError(`option ${answer} has neither text nor a figure`);
  }
  const duplicate = options.find(
    ({ label, text }) => label !== answer && text === correctOption.text,
  );
  if (duplicate)
    throw new RecordError(`answer ${answer} has the same text as option ${duplicate.label}`);
}

function isDamagedFormula(tex: string): boolean {
  const hasUnpairedBrace = tex.split(/(?<!\\)\{/).length !== tex.split(/(?<!\\)\}/).length;
  const hasLostRowBreak = tex.includes("\\begin{cases}") && !tex.includes("\\\\");
  return hasUnpairedBrace || hasLostRowBreak;
}

function hasDamagedMath(markup: string): boolean {
  return splitSegments(markup.replaceAll("\\$", "¤")).some(({ kind, value }) =>
    kind === "math" ? isDamagedFormula(value) : value.includes("$"),
  );
}

/** Throws a `RecordError` when the publisher's conversion damaged a record beyond repair. */
export function checkContent(content: Content, hasFigure = false): void {
  checkAnswerKey(content, hasFigure);
  for (const [field, markup] of Object.entries(content)) {
    if (hasDamagedMath(markup)) throw new RecordError(`${field} has a damaged formula`);
  }
}
