import { splitSegments } from "@dogear/text";

const FIRST_PLACEHOLDER_CODE = 0xe000;
const PLACEHOLDER = /\p{Private_Use}/gu;

export const BLANK = "____";

/**
 * Applies `transform` to `markup` with each formula replaced by one private-use character, so that
 * its patterns cannot match inside TeX. `\p{Co}` matches such a placeholder, and `restoreFormulas`
 * expands the placeholders in a piece of the prose.
 */
export function transformProse(
  markup: string,
  transform: (prose: string, restoreFormulas: (prose: string) => string) => string,
): string {
  const formulas: string[] = [];
  const prose = replaceFormulas(markup, (tex) => {
    formulas.push(`$${tex}$`);
    return String.fromCharCode(FIRST_PLACEHOLDER_CODE + formulas.length - 1);
  });
  const restoreFormulas = (text: string) =>
    text.replace(PLACEHOLDER, (match) => formulas[match.charCodeAt(0) - FIRST_PLACEHOLDER_CODE]);
  return restoreFormulas(transform(prose, restoreFormulas));
}

/** Replaces each formula, delimiters included, with what `transform` returns for its TeX. */
export function replaceFormulas(markup: string, transform: (tex: string) => string): string {
  const source = markup.replace(PLACEHOLDER, "");
  let result = "";
  let offset = 0;
  for (const { kind, value, start, end } of splitSegments(source)) {
    if (kind !== "math") continue;
    result += source.slice(offset, start - 1) + transform(value);
    offset = end + 1;
  }
  return result + source.slice(offset);
}

export type Replacement = readonly [pattern: RegExp, replacement: string];

export function applyReplacements(text: string, replacements: readonly Replacement[]): string {
  let result = text;
  for (const [pattern, replacement] of replacements) {
    // Few patterns match, and `test` fails faster than `replace`, which resets `lastIndex` after a match.
    if (pattern.test(result)) result = result.replace(pattern, replacement);
  }
  return result;
}

export function hasChinese(text: string): boolean {
  return /\p{Script=Han}/u.test(text);
}

/** Returns the width of `text` in columns, of which a full-width character takes two. */
export function getColumnWidth(text: string): number {
  let width = text.length;
  for (let index = 0; index < text.length; index++) {
    const characterCode = text.charCodeAt(index);
    if (characterCode >= 0x2e80 && characterCode <= 0xffef) width++;
  }
  return width;
}
