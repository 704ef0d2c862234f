import type { Rectangle } from "@dogear/contract";
import type { PixelImage } from "../image";
import { type Box, doBoxesOverlap, mergeBoxes, padBox } from "../math-layout/box";
import { getPhotoBox } from "../ocr/assemble-page";
import type { LineBox } from "../ocr/layout/line-boxes";
import type { RecognizedPage } from "../recognized-page";
import { applyFigureCaptions } from "./figures";
import { createOwnerFinder, type Ownership } from "./find-owner";
import { removeHeaderAndFooter } from "./header-footer";
import { findOutline, type OutlineItem } from "./outline";
import { getLineBounds, getPageCorners, isFigure, measurePage } from "./page-geometry";
import { removeNumber } from "./parse-number";
import type { QuestionRegion } from "./question-region";

// These lengths are in line heights.
const MAX_MARK_GAP = 2;
const BOX_PADDING = 0.15;

type OwnedInk<Ink> = Partial<Ownership> & { box: Ink };

/** One rectangle cannot hold the part of a question that runs on in the next column. */
function selectBoxedInk<Ink>(ownedInk: OwnedInk<Ink>[], question: OutlineItem): Ink[] {
  return ownedInk
    .filter(({ item, isOverflow }) => item === question && !isOverflow)
    .map(({ box }) => box);
}

/** Returns the figures, and the small marks that connect to them or to `lines`. Others are specks. */
function selectAttachedMarks(lines: LineBox[], marks: Box[], lineHeight: number): Box[] {
  const gap = MAX_MARK_GAP * lineHeight;
  let attachedMarks = marks.filter((mark) => isFigure(mark, lineHeight));
  for (;;) {
    const reach = padBox(mergeBoxes([...lines.map(getLineBounds), ...attachedMarks]), gap, gap);
    const reachedMarks = marks.filter((mark) => doBoxesOverlap(mark, reach));
    if (reachedMarks.length === attachedMarks.length) return attachedMarks;
    attachedMarks = reachedMarks;
  }
}

function padPhotoBox(box: Rectangle, image: PixelImage, padding: number): Rectangle {
  const x = Math.max(0, box.x - padding / image.width);
  const y = Math.max(0, box.y - padding / image.height);
  const right = Math.min(1, box.x + box.width + padding / image.width);
  const bottom = Math.min(1, box.y + box.height + padding / image.height);
  return { x, y, width: right - x, height: bottom - y };
}

/** Returns the numbered questions of `page`, which was recognized from `image`, in reading order. */
export function splitPage(image: PixelImage, page: RecognizedPage): QuestionRegion[] {
  const geometry = removeHeaderAndFooter(measurePage(image, page), page);
  const { skewAngle, lineHeight } = geometry;
  const items = findOutline(geometry);
  const findOwner = applyFigureCaptions(geometry, items, createOwnerFinder(geometry, items));
  const ownedLines = geometry.lines
    .filter((box) => !items.some((item) => item.box === box))
    .map((box) => ({ box, ...findOwner(getLineBounds(box)) }));
  const ownedMarks = geometry.marks.map((box) => ({ box, ...findOwner(box) }));

  return items
    .filter(({ isHeading }) => !isHeading)
    .map((question) => {
      const boxedLines = [question.box, ...selectBoxedInk(ownedLines, question)];
      const marks = selectAttachedMarks(
        boxedLines,
        selectBoxedInk(ownedMarks, question),
        lineHeight,
      );
      if (question.mark) marks.push(question.mark);
      const inkBox = getPhotoBox(page, [
        ...boxedLines.map(({ line }) => line),
        ...marks.map((mark) => ({ corners: getPageCorners(mark, skewAngle) })),
      ]);
      return {
        label: question.label,
        box: padPhotoBox(inkBox, image, BOX_PADDING * lineHeight),
        lines: [
          ...removeNumber(question.box.line, question),
          ...ownedLines.filter(({ item }) => item === question).map(({ box }) => box.line),
        ],
        hasFigure: ownedMarks.some(
          ({ item, box }) => item === question && isFigure(box, lineHeight),
        ),
      };
    });
}
