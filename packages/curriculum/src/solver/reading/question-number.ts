import { assertSupported } from "../unsupported-problem";

const NUMBER = "[1-9１-９][0-9０-９]{0,2}";

const QUESTION_NUMBER = new RegExp(
  `^(?:${[
    `第\\s*${NUMBER}\\s*题\\s*[.．:：、]?`,
    `(?:例|Q|Question|Exercise|Problem|No\\.)\\s*${NUMBER}(?:[.．](?!\\d)|[:：、)）]|(?=\\s|\\p{Script=Han}))`,
    `[一二三四五六七八九十]+\\s*[、.．]`,
    `[①-⑳⑴-⒛]`,
    `${NUMBER}\\s*[、)）]`,
    // A period directly before a digit is a decimal point.
    `${NUMBER}[.．](?![0-9０-９])`,
    `${NUMBER}(?=\\s+(?:[A-Z][a-z]{2}|[(（][a-h][)）]))`,
    // `(3) + 4` and `(3) - (-2)` are calculations, but `(3) -2+5` starts with a question number.
    `[(（](?:${NUMBER}|[a-h]|i{1,3}|iv|v)[)）](?![-−－][(（]|\\s*[+＋]|\\s+[-−－]\\s)[.．、]?`,
    `[a-h](?:[)）]|\\.\\s)`,
  ].join("|")})\\s*`,
  "u",
);

/** A full-width period ends a question number, but an input method also types it in decimals. */
const NUMBER_OR_DECIMAL = /^\d{1,2}．\d/;

const NUMBER_OR_MINUEND = /^[(（]\d{1,2}[)）][-−－][(（]/;

/** Without its "number", `(a)(a+1)` or `(2)(x+3)=10` would have brackets that serve no purpose. */
const NUMBER_OR_FACTOR = /^\s*\((?:\d+|[a-z])\) ?\([^()]*\)\s*(?:[=＝]|$)/;

/** Below `1.x+y=5`, the line `2.3x-y=1` may start with its own number. */
const SECOND_NUMBER_OR_DECIMAL = /^\s*1[.．]\D.*\n\s*2[.．]\d/;

/** Removes leading question numbers, such as `3.`, `(2)` and `3. (a)`. */
export function removeQuestionNumbers(text: string): string {
  assertSupported(!NUMBER_OR_FACTOR.test(text), "A question number could be a factor.");
  assertSupported(!SECOND_NUMBER_OR_DECIMAL.test(text), "A decimal could be a question number.");
  const remainder = text.trim().replace(QUESTION_NUMBER, "").replace(QUESTION_NUMBER, "");
  assertSupported(!NUMBER_OR_DECIMAL.test(remainder), "A question number could be a decimal.");
  assertSupported(!NUMBER_OR_MINUEND.test(remainder), "A question number could be a minuend.");
  return remainder;
}
