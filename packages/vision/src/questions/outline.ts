import { continuesRow, type LineBox } from "../ocr/layout/line-boxes";
import { findColumns } from "./columns";
import { findNumberSequence, type NumberedLine } from "./number-sequence";
import type { PageGeometry } from "./page-geometry";
import { NUMBER_STYLES, parseNumbers } from "./parse-number";
import { listRows, type Row } from "./rows";
import { findUnreadList, findUnreadNumbers } from "./unread-numbers";

const NOTICE_HEADING = /^(?:注意事项|考生须知|答题须知|Instructions)/i;
const BRACKETED_TEXT = /[(（][^)）]*[)）]?/g;
const SECTION_WORDING = /每小?[题空]|小题|^\p{Script=Han}{2,5}题(?!\p{Script=Han})/u;
/** Instructions that the questions under them do not need, unlike "Solve" or "Simplify". */
const GENERIC_INSTRUCTION = /^(?:填空|选择|判断|应用|解答|解决问题|填一填|选一选)题?[。.:：]?$/;
const UNNUMBERED_HEADING =
  /^[^\p{L}\d]{0,2}(?:(?:选择|填空|判断|计算|解答|应用|实验)题|(?:基础|能力|思维|拓展|综合)(?:巩固|练习|提升|拓展|训练|探究|应用))(?:[(（】]|$)/u;
const MAX_HEADING_LENGTH = 16;
const MIN_SENTENCE_LENGTH = 10;

/** The first line of a question, or of a section heading, which belongs to no question. */
export interface OutlineItem extends NumberedLine {
  isHeading: boolean;
}

function getDepth({ style }: NumberedLine): number {
  return NUMBER_STYLES.indexOf(style);
}

/** Leaves out a number that follows its predecessor in the same row, as in a grid of sums. */
export function selectColumnStarts(numbers: Omit<NumberedLine, "row">[]): LineBox[] {
  return numbers
    .filter(
      ({ style, value, box }) =>
        !numbers.some(
          (other) =>
            other.style === style && other.value === value - 1 && continuesRow(other.box, box),
        ),
    )
    .map(({ box }) => box);
}

function interruptsSequence({ row }: NumberedLine, numbers: NumberedLine[]): boolean {
  const nextIndex = numbers.findIndex((number) => number.row.index >= row.index);
  return nextIndex > 0 && numbers[nextIndex].value === numbers[nextIndex - 1].value + 1;
}

function sortNumbers(numbers: NumberedLine[]): NumberedLine[] {
  return numbers.sort(
    (first, second) => first.row.index - second.row.index || first.box.start.x - second.box.start.x,
  );
}

/** Workbooks often print headings without a number. Such a heading gets an empty `label`. */
function findUnnumberedHeadings(rows: Row[]): NumberedLine[] {
  const heading = {
    style: "section",
    value: 1,
    label: "",
    certainty: "clear",
    prefixLength: 0,
  } as const;
  return rows
    .filter(({ text }) => UNNUMBERED_HEADING.test(text))
    .map((row) => ({ ...heading, row, box: row.lines[0] }));
}

/** Returns the numbers of every style, in reading order. */
function findNumbers(rows: Row[], lineHeight: number): NumberedLine[] {
  const sections = [
    ...findNumberSequence(rows, "section", [], lineHeight).numbers,
    ...findUnnumberedHeadings(rows),
  ];
  const arabic = findNumberSequence(rows, "arabic", sections, lineHeight);
  const outerNumbers = [...sections, ...arabic.numbers];
  const parts = findNumberSequence(rows, "parenthesized", outerNumbers, lineHeight).numbers;
  const circled = findNumberSequence(rows, "circled", [], lineHeight).numbers;
  // Under any other number, circled ones list options or statements.
  if (outerNumbers.length === 0 && sortNumbers([...parts, ...circled]).at(0)?.style === "circled")
    return circled;
  // A spurious `12.` between `(3)` and `(4)` would make every later question its sub-question.
  const isSpurious =
    !arabic.isReliable && arabic.numbers.some((number) => interruptsSequence(number, parts));
  return sortNumbers([...(isSpurious ? sections : outerNumbers), ...parts]);
}

/** An exam's numbered rules stand between their heading and the first section. */
function removeExamRules(numbers: NumberedLine[], rows: Row[]): NumberedLine[] {
  const notice = rows.find(({ text }) => NOTICE_HEADING.test(text));
  const restartIndex = numbers.findIndex(
    ({ style, value }, index) =>
      value === 1 && (style === "section" || (style === "arabic" && index > 0)),
  );
  const hasRules = notice && restartIndex > 0 && notice.index <= numbers[0].row.index;
  return hasRules ? numbers.slice(restartIndex) : numbers;
}

function isHeading(number: NumberedLine, next: NumberedLine | undefined, rows: Row[]): boolean {
  const { style, label, row, box, prefixLength } = number;
  const text = row.text.slice(row.text.indexOf(box.line.text) + prefixLength).trim();
  const title = text.replace(BRACKETED_TEXT, "").trim();
  const childStyle = next && getDepth(next) > getDepth(number) ? next.style : null;
  if (style !== "section") return childStyle !== null && GENERIC_INSTRUCTION.test(title);
  if (childStyle === "arabic" || label === "") return true;

  const namesSection = SECTION_WORDING.test(text) || /^\w/.test(label);
  if (childStyle)
    return namesSection || (title.length <= MAX_HEADING_LENGTH && !/[\d?？=]/.test(title));
  const hasBody = (next?.row.index ?? rows.length) > row.index + 1;
  return !hasBody && (namesSection || GENERIC_INSTRUCTION.test(title));
}

function removeSubQuestions(numbers: NumberedLine[], rows: Row[]): OutlineItem[] {
  const items: OutlineItem[] = [];
  for (const [index, number] of numbers.entries()) {
    const previous = items.at(-1);
    const isSubQuestion = previous && !previous.isHeading && getDepth(number) > getDepth(previous);
    if (!isSubQuestion)
      items.push({ ...number, isHeading: isHeading(number, numbers.at(index + 1), rows) });
  }
  return items;
}

/** Lists the page's questions and section headings in reading order, without sub-questions. */
export function findOutline(geometry: PageGeometry): OutlineItem[] {
  const legibleNumbers = geometry.lines.flatMap((box) =>
    parseNumbers(box.line.text)
      .filter(
        ({ certainty }) =>
          certainty === "clear" ||
          (certainty === "doubtful" && box.line.text.length >= MIN_SENTENCE_LENGTH),
      )
      .map((number) => ({ ...number, box })),
  );
  const rows = listRows(geometry, findColumns(geometry, selectColumnStarts(legibleNumbers)));
  const numbers = removeExamRules(findNumbers(rows, geometry.lineHeight), rows);
  const questions = removeSubQuestions(numbers, rows).filter((item) => !item.isHeading);
  const style = (questions.find((item) => item.style === "arabic") ?? questions.at(-1))?.style;
  const unreadNumbers = style
    ? findUnreadNumbers(numbers, style, rows, geometry)
    : findUnreadList(numbers, rows, geometry);
  // No question starts between the `(1)` and `(2)` of another.
  const parts = numbers.filter(
    (number) => number.style === "parenthesized" && number.style !== style,
  );
  const inferredNumbers = unreadNumbers.filter((number) => !interruptsSequence(number, parts));
  return removeSubQuestions(sortNumbers([...numbers, ...inferredNumbers]), rows);
}
