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
  const source = markup.replace(PLACEHOLDER, "");
  const formulas: string[] = [];
  let prose = "";
  let offset = 0;
  for (const { kind, value, start, end } of splitSegments(source)) {
    if (kind !== "math") continue;
    prose += source.slice(offset, start - 1);
    prose += String.fromCharCode(FIRST_PLACEHOLDER_CODE + formulas.length);
    formulas.push(`$${value}$`);
    offset = end + 1;
  }
  const restoreFormulas = (text: string) =>
    text.replace(PLACEHOLDER, (match) => formulas[match.charCodeAt(0) - FIRST_PLACEHOLDER_CODE]);
  return restoreFormulas(transform(prose + source.slice(offset), restoreFormulas));
}

/** Replaces each formula, delimiters included, with what `transform` returns for its TeX. */
export function replaceFormulas(markup: string, transform: (tex: string) => string): string {
  return transformProse(markup, (prose, restoreFormulas) =>
    prose.replace(PLACEHOLDER, (match) => transform(restoreFormulas(match).slice(1, -1))),
  );
}

export type Replacement = readonly [pattern: RegExp, replacement: string];

export function applyReplacements(text: string, replacements: readonly Replacement[]): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

export function hasChinese(text: string): boolean {
  return /\p{Script=Han}/u.test(text);
}

/** Returns the width of `text` in columns, of which a full-width character takes two. */
export function getColumnWidth(text: string): number {
  return 2 * text.length - text.replace(/[\u2e80-\uffef]+/g, "").length;
}
