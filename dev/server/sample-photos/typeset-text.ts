import { splitSegments } from "@dogear/text";
import { outlineFormula } from "./formula-outlines";
import { type Outline, outlineWord } from "./text-outlines";

const LINE_GAP_EM = 0.5;

/** SVG shapes with their origin at the top left. All lengths are in ems. */
export interface TypesetText {
  svg: string;
  height: number;
}

const wordSegmenter = new Intl.Segmenter("en", { granularity: "word" });

function outlineParagraph(paragraph: string): Outline[] {
  return splitSegments(paragraph).flatMap(({ kind, value }) => {
    if (kind === "math") return [outlineFormula(value)];
    const words = [...wordSegmenter.segment(value.replace(/\s/g, " "))];
    return words.flatMap(({ segment }) => outlineWord(segment));
  });
}

function wrapOutlines(outlines: Outline[], maxWidth: number): Outline[][] {
  const rows: Outline[][] = [[]];
  let rowWidth = 0;
  for (const outline of outlines) {
    // A space or a narrow punctuation mark may overhang, so that no row starts with one.
    const canStartRow = outline.svg !== "" && outline.width > 0.45;
    if (canStartRow && rowWidth > 0 && rowWidth + outline.width > maxWidth) {
      rows.push([]);
      rowWidth = 0;
    }
    rows[rows.length - 1].push(outline);
    rowWidth += outline.width;
  }
  return rows;
}

/** Typesets text with `$…$` formulas into rows of at most `maxWidth` ems. */
export function typesetText(source: string, maxWidth: number): TypesetText {
  const rows = source
    .split("\n")
    .flatMap((paragraph) => wrapOutlines(outlineParagraph(paragraph || " "), maxWidth));
  let svg = "";
  let top = 0;
  for (const row of rows) {
    const baseline = top + Math.max(...row.map((outline) => outline.ascent));
    let left = 0;
    for (const outline of row) {
      svg += `<g transform="translate(${left} ${baseline})">${outline.svg}</g>`;
      left += outline.width;
    }
    top = baseline + Math.max(...row.map((outline) => outline.descent)) + LINE_GAP_EM;
  }
  return { svg, height: top - LINE_GAP_EM };
}
