import { convertToPlainText } from "@dogear/text";
import { splitWords } from "@dogear/text/layout";
import type { OutlinedFormula } from "@dogear/text/typeset";
import { CJK_CHARACTER, type Cluster } from "../fonts/font-set";
import type { DecoratedRun, TextStyle } from "./text-style";

/** Matches the digit height of the math font to that of Noto Sans. */
const MATH_FONT_SCALE = 1.08;
const PUNCTUATION_PAIR = /^[，。、）》」”][，。、）》」”]$/;
const THIN_SPACE = "\u2009";

export interface FormulaItem {
  run: DecoratedRun;
  width: number;
  formula: OutlinedFormula;
  emSize: number;
}

/** The smallest unit of a line. */
export type InlineItem = FormulaItem | { run: DecoratedRun; width: number; cluster: Cluster };

export function measureWidth(items: InlineItem[]): number {
  return items.reduce((width, item) => width + item.width, 0);
}

/** Chinese has no spaces, so a thin one is added between a character and a formula. */
function addFormulaSpacing(runs: DecoratedRun[]): DecoratedRun[] {
  const getSpace = (character: string, neighbor?: DecoratedRun) =>
    neighbor?.kind === "math" && CJK_CHARACTER.test(character) ? THIN_SPACE : "";
  return runs.map((run, index) => {
    if (run.kind === "math") return run;
    const leadingSpace = getSpace(run.value.slice(0, 1), runs[index - 1]);
    const trailingSpace = getSpace(run.value.slice(-1), runs[index + 1]);
    return { ...run, value: leadingSpace + run.value + trailingSpace };
  });
}

/** Closing punctuation fills half of its em, so before more punctuation the other half is dropped. */
function compressPunctuation(cluster: Cluster, index: number, clusters: Cluster[]): Cluster {
  if (!PUNCTUATION_PAIR.test(cluster.text + (clusters[index + 1]?.text ?? ""))) return cluster;
  const glyphs = cluster.glyphs.map((glyph) => ({ ...glyph, advance: glyph.advance / 2 }));
  return { ...cluster, glyphs, widthEm: cluster.widthEm / 2 };
}

function measureRun(run: DecoratedRun, style: TextStyle, isCjk: boolean): InlineItem[] {
  const formula = run.kind === "math" ? style.fonts.shapeFormula(run.value) : null;
  if (formula) {
    // A formula shrinks to fit its line, with one em left for the punctuation that follows it.
    const emSize = Math.min(style.size * MATH_FONT_SCALE, style.width / (formula.widthEm + 1));
    return [{ run, formula, emSize, width: formula.widthEm * emSize }];
  }
  const text = run.kind === "math" ? convertToPlainText(`$${run.value}$`) : run.value;
  const clusters = style.fonts.shapeText(text, { isBold: style.isBold, isCjk });
  return (isCjk ? clusters.map(compressPunctuation) : clusters).map((cluster) => ({
    run,
    cluster,
    width: cluster.widthEm * style.size,
  }));
}

/** Returns the items of each word of a paragraph. */
export function measureWords(runs: DecoratedRun[], style: TextStyle): InlineItem[][] {
  const isCjk = runs.some((run) => CJK_CHARACTER.test(run.value));
  return splitWords(addFormulaSpacing(runs)).map((word) =>
    word.flatMap((run) => measureRun(run, style, isCjk)),
  );
}

function trimTrailingSpaces(items: InlineItem[]): InlineItem[] {
  const lastIndex = items.findLastIndex((item) => "formula" in item || item.cluster.text.trim());
  return items.slice(0, lastIndex + 1);
}

/** Fills lines of `maxWidth` with words. Only a word that is wider than a line is divided. */
export function wrapWords(words: InlineItem[][], maxWidth: number): InlineItem[][] {
  const measureVisibleWidth = (word: InlineItem[]) => measureWidth(trimTrailingSpaces(word));
  const fittingWords = words.flatMap((word) =>
    measureVisibleWidth(word) > maxWidth ? word.map((item) => [item]) : [word],
  );
  const lines: InlineItem[][] = [[]];
  let lineWidth = 0;
  for (const word of fittingWords) {
    if (lineWidth > 0 && lineWidth + measureVisibleWidth(word) > maxWidth) {
      lines.push([]);
      lineWidth = 0;
    }
    lines[lines.length - 1].push(...word);
    lineWidth += measureWidth(word);
  }
  return lines.map(trimTrailingSpaces);
}
