import type { InterfaceLanguage } from "@dogear/contract";
import type { Method, Task } from "../problem";
import { removeQuestionNumbers } from "./question-number";

interface Phrase {
  /** A regular expression. Its capture group, if any, is the variable that is asked for. */
  source: string;
  task?: Task;
  method?: Method;
}

const FOLLOWING = "(?:下列|下面的?)?各?";
const ARTICLE = "(?: (?:the|this|these|each))?(?: following)?";
const EXPRESSION = `${ARTICLE}(?: (?:expressions?|fractions?|ratios?|brackets))?`;
const EQUATIONS =
  "(?: (?:pair|system) of)?(?: simultaneous)?(?: linear| quadratic)?" +
  "(?: equations?| inequality| system| proportion)?";

/**
 * Every instruction that the solver understands. Any other word is left in the math, which then
 * fails to parse: that is what keeps word problems, rounding and estimating out.
 */
const PHRASES: Phrase[] = [
  { source: "[(（\\[]\\s*(?:本题|共)?\\d+\\s*(?:分|marks?|points?)\\s*[)）\\]]" },
  {
    source: "用(?:求根)?公式法|(?:by )?(?:using|use|with|by) the (?:quadratic )?formula(?: to)?",
    method: "formula",
  },
  { source: "用配方法|by completing the square", method: "completeSquare" },
  { source: "用代入(?:消元)?法|(?:by|using) substitution", method: "substitution" },
  { source: "用加减(?:消元)?法|(?:by|using) elimination", method: "elimination" },
  { source: "用(?:因式分解|直接开平方|适当的方|你喜欢的方)法|by factori[sz]ing|by factoring" },
  { source: `(?:把${FOLLOWING}式)?(?:因式分解|分解因式)`, task: "factor" },
  { source: `factor(?:i[sz]e)?${EXPRESSION}`, task: "factor" },
  { source: `展开|去括号|(?:expand|multiply out)${EXPRESSION}`, task: "expand" },
  {
    source: `化简${FOLLOWING}[式比]?|合并同类项|约分|化成最简(?:单的)?(?:整数比|分数)`,
    task: "simplify",
  },
  { source: `simplify${EXPRESSION}|(?:collect|combine)(?: the)? like terms`, task: "simplify" },
  { source: "(?:give your answer )?in (?:its )?(?:simplest form|lowest terms)", task: "simplify" },
  { source: `求?解${FOLLOWING}(?:[一二]元[一二]次)?(?:方程组?|不等式|比例)|求解`, task: "solve" },
  { source: "求(?:未知数)?\\s*([a-z])\\s*(?:的值|$|(?=[:：。.\\n]))", task: "solve" },
  { source: "(?:则|那么)\\s*([a-z])\\s*[=＝]\\s*(?:[(（]\\s*[)）]|[_＿]+)?", task: "solve" },
  { source: "[,，;；\\s]([a-z])\\s*[=＝]\\s*(?:[(（]\\s*[)）]|[_＿]+|[?？])?$", task: "solve" },
  { source: "(?:solve )?for ([a-z])(?: and [a-z])?", task: "solve" },
  {
    source:
      "(?:find|what is|work out)(?: the values? of)? ([a-z])(?: and [a-z])?(?=$|[:,.?\\n]| if| when)",
    task: "solve",
  },
  { source: `solve${ARTICLE}${EQUATIONS}`, task: "solve" },
  {
    source: `[用列]?(?:竖式|脱式|递等式|简便方法|简便)?(?:计算|运算)${FOLLOWING}[题式]?`,
    task: "calculate",
  },
  {
    source: `[口笔简巧]算|算一算|直接写出?得数|求(?:${FOLLOWING}[式比]的)?比?值`,
    task: "calculate",
  },
  {
    source: `(?:work out|calculate|evaluate|compute|find|what is|what's)(?: the value of)?${EXPRESSION}`,
    task: "calculate",
  },
  {
    source: "填空题?|填一填|在(?:括号|方框|横线|□|[(（]\\s*[)）])[里上中内]填上?(?:合适|适当)的数",
  },
  { source: "(?:fill in|fill|find) the (?:blanks?|box|gap|missing (?:number|value)s?)|fill in" },
  { source: "请|已知|如果|若|并|(?:等于|是)(?:多少|几)|等于$|能简算的要简算|检验|验算" },
  { source: "[把将](?:它的|其)?解集(?:在数轴上表示(?:出来)?|表示在数轴上)" },
  {
    source:
      "please|fully|completely|and|if|when|show (?:all )?your work(?:ing)?|without (?:using )?a calculator",
  },
];

const SEPARATORS = "[\\s:：,，;；。]";
/** A period before a digit may be a decimal point, so it stays with the math. */
const AFTER_LEADING_PHRASE = `(?:(?<![a-z])|(?![a-z]))(?:${SEPARATORS}|[.．](?!\\d))*`;

const PATTERNS = PHRASES.flatMap((phrase) =>
  [
    // An instruction beside the brace of a system is read between its two equations.
    `(?<=^|\\n)(?:[(（]?\\d+[)）.]\\s*)?(?:${phrase.source})${AFTER_LEADING_PHRASE}`,
    `(?:(?<![a-z])|(?![a-z]))(?:${phrase.source})[?？]?$`,
    // Recognition often loses the spaces between words.
  ].map((source) => ({ phrase, pattern: new RegExp(source.replaceAll(" ", "\\s*"), "i") })),
);

/** An ellipsis marks a recurring decimal and a question mark after a sign is a blank, so both stay. */
const FINAL_PUNCTUATION = /(?:[\s,，;；。]|(?<![.．])[.．]|(?<=[\p{N}%％)）]\s?)[?？])+$/u;
const SPACE_BETWEEN_HAN = /(?<=\p{Script=Han})\s+(?=\p{Script=Han})/gu;

export interface InstructedMath {
  math: string;
  tasks: Task[];
  method?: Method;
  /** The variable that the instruction asks for. */
  unknown?: string;
  /** Undefined if the text has no words. */
  language?: InterfaceLanguage;
}

/** Returns the longest phrase at either end of `text`. */
function findPhrase(text: string): { phrase: Phrase; match: RegExpExecArray } | undefined {
  return PATTERNS.flatMap(({ phrase, pattern }) => {
    const match = pattern.exec(text);
    return match ? [{ phrase, match }] : [];
  })
    .sort((first, second) => second.match[0].length - first.match[0].length)
    .at(0);
}

/** Separates the question number and the instruction from the math of `text`. */
export function splitInstructions(text: string): InstructedMath {
  const result: InstructedMath = { math: text.replace(SPACE_BETWEEN_HAN, ""), tasks: [] };
  for (;;) {
    result.math = removeQuestionNumbers(result.math).replace(FINAL_PUNCTUATION, "");
    const found = findPhrase(result.math);
    if (!found) return result;
    const { phrase, match } = found;
    result.math =
      result.math.slice(0, match.index) + result.math.slice(match.index + match[0].length);
    if (phrase.task) result.tasks.push(phrase.task);
    result.method ??= phrase.method;
    result.unknown ??= match.at(1)?.toLowerCase();
    result.language ??= /\p{Script=Han}/u.test(match[0]) ? "zh" : "en";
  }
}
