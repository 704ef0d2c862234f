import { doBoxesOverlap, padBox } from "../math-layout/box";
import type { LineBox } from "../ocr/layout/line-boxes";
import type { RecognizedPage } from "../recognized-page";
import { getLineBounds, isFigure, type PageGeometry } from "./page-geometry";

const FOOTER =
  /[第共]\s*\d+\s*页|^Page\s*\d+|Turn\s?over$|^[-—·•\s]*\d{1,3}(?:\s?\/\s?\d{1,3})?[-—·•\s]*$/i;
const NAME_FIELD = /^(?:姓名|班级|学号|考号|得分|日期|Name|Class|Date|Score)\s*(?:[:：_]|$)/;
/** A question may also mention a page, as in `从第5页看到第9页，…`. */
const SENTENCE_PUNCTUATION = /[，。？?=]/;
/** Of the page's height. */
const MIN_FOOTER_POSITION = 0.88;

/** Returns the bottom row of the page if it holds a page number. */
function findFooter({ lines, lineHeight }: PageGeometry, page: RecognizedPage): LineBox[] {
  const bottomY = Math.max(...lines.map(({ centerY }) => centerY));
  const bottomRow = lines.filter(({ centerY }) => bottomY - centerY < lineHeight / 2);
  const hasPageNumber = bottomRow.some(
    ({ line }) => FOOTER.test(line.text) && line.corners[7] > MIN_FOOTER_POSITION * page.height,
  );
  const isProse = bottomRow.some(({ line }) => SENTENCE_PUNCTUATION.test(line.text));
  return hasPageNumber && !isProse ? bottomRow : [];
}

/** Removes the footer and the name fields, which would otherwise join the nearest question. */
export function removeHeaderAndFooter(geometry: PageGeometry, page: RecognizedPage): PageGeometry {
  const { lines, marks, lineHeight } = geometry;
  const nameFields = lines.filter(({ line }) => NAME_FIELD.test(line.text));
  const removedLines = [...findFooter(geometry, page), ...nameFields];
  const areas = removedLines.map((line) => padBox(getLineBounds(line), lineHeight, 0));
  return {
    ...geometry,
    lines: lines.filter((line) => !removedLines.includes(line)),
    marks: marks.filter(
      (mark) => isFigure(mark, lineHeight) || !areas.some((area) => doBoxesOverlap(area, mark)),
    ),
  };
}
