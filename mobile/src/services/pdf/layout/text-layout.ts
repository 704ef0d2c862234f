import { splitParagraphs } from "@dogear/text/layout";
import { moveGraphics } from "./graphics";
import { drawInlineItems } from "./inline-graphics";
import { type InlineItem, measureWidth, measureWords, wrapWords } from "./inline-items";
import { type Line, stackLines } from "./lines";
import type { DecoratedRun, TextStyle } from "./text-style";

/** Together they make a line of 1.6 ems, which clears stacked Thai and Vietnamese marks. */
const TEXT_ASCENT_EM = 1.16;
const TEXT_DESCENT_EM = 0.44;
const FORMULA_PADDING_EM = 0.2;

function createLine(items: InlineItem[], style: TextStyle): Line {
  let ascent = TEXT_ASCENT_EM * style.size;
  let descent = TEXT_DESCENT_EM * style.size;
  for (const item of items) {
    if (!("formula" in item)) continue;
    ascent = Math.max(ascent, (item.formula.ascentEm + FORMULA_PADDING_EM) * item.emSize);
    descent = Math.max(descent, (item.formula.descentEm + FORMULA_PADDING_EM) * item.emSize);
  }
  return {
    height: ascent + descent,
    baseline: ascent,
    width: measureWidth(items),
    graphics: moveGraphics(drawInlineItems(items, style), 0, ascent),
  };
}

/** Wraps each paragraph. An empty paragraph becomes an empty line. */
export function layOutParagraphs(paragraphs: DecoratedRun[][], style: TextStyle): Line[] {
  return paragraphs
    .flatMap((runs) => wrapWords(measureWords(runs, style), style.width))
    .map((items) => createLine(items, style));
}

/** Lays out text with TeX between `$…$`. */
export function layOutMarkup(markup: string, style: TextStyle): Line[] {
  return layOutParagraphs(splitParagraphs(markup), style);
}

/** Lays out text in which `$` and `\` have no special meaning. */
export function layOutPlainText(text: string, style: TextStyle): Line[] {
  return layOutParagraphs(splitParagraphs(text, { isPlainText: true }), style);
}

/** Lays out a short plain text as a single band. */
export function layOutLabel(text: string, style: TextStyle): Line {
  return stackLines(layOutPlainText(text, style));
}
