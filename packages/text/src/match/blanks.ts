import type { Boundary, BoundarySide } from "./boundaries";

export const BLANK = /\(\s*\)|__/;

/** A blank as it is printed or typed. A lone `_` or `?` is one only where an operand is expected. */
const ANY_BLANK =
  /\(\s*\)|_{2,}|(?<=[,:=+×÷-] ?)[_?]|[_?](?= ?[=+×÷,])|(?<![\w)])[_?](?=\d)|(?<=,) *(?=,)/g;
const BLANK_MARKER = "\ufffc";
const REQUIRED_BLANKS = [
  // An item of a list, or a line of a poem: `2, 4, __, 8` and `举头望明月，____。`.
  /,\s*\ufffc\s*(?:[,.。;"]|$)/,
  /[:"。]\s*\ufffc\s*,(?! [a-z]{2})/,
  // A digit of a number.
  /\ufffc\d/,
];

function markBlanks({ text, textBefore, textAfter }: BoundarySide): string {
  const paddedText = (textBefore.slice(-1) || " ") + text + (textAfter.charAt(0) || " ");
  return paddedText.replace(ANY_BLANK, BLANK_MARKER).slice(1, -1);
}

function countBlanks(side: BoundarySide): number {
  return side.text === "" ? 0 : markBlanks(side).split(BLANK_MARKER).length - 1;
}

/** True when the rest of the text would not show that a blank was here. */
function hasRequiredBlank(side: BoundarySide): boolean {
  const text = (side.textBefore === "" ? ":" : "") + markBlanks(side) + side.textAfter;
  return REQUIRED_BLANKS.some((pattern) => pattern.test(text));
}

/** A blank has no token, and may be left out. Lists the boundaries where one may have moved. */
export function listChangedBlanks(boundaries: Boundary[], isPhoto: boolean): Boundary[] {
  const counts = boundaries.map((boundary) => ({
    boundary,
    stemCount: countBlanks(boundary.stem),
    queryCount: countBlanks(boundary.query),
  }));
  const changes = counts.filter(({ stemCount, queryCount }) => stemCount !== queryCount);
  const hasMoved =
    changes.some(({ stemCount }) => stemCount === 0) &&
    changes.some(({ queryCount }) => queryCount === 0);
  // Recognition loses some blanks and not others, whereas whoever types one blank types them all.
  const areBlanksTyped =
    !isPhoto && counts.some(({ stemCount, queryCount }) => stemCount > 0 && queryCount > 0);
  return changes
    .map(({ boundary }) => boundary)
    .filter(
      ({ stem, query }) => hasMoved || areBlanksTyped || [stem, query].some(hasRequiredBlank),
    );
}
