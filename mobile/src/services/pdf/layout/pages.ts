import { i18n } from "../../../i18n";
import type { FontSet } from "../fonts/font-set";
import { type Drawing, moveGraphics } from "./graphics";
import { indentLines, type Line, overlayLines, stackLines } from "./lines";
import { type Block, paginateBlocks } from "./pagination";
import { PAPER_SIZES, type PaperSize } from "./paper-sizes";
import { layOutLabel } from "./text-layout";
import { narrowStyle, PRINT_COLORS, type TextStyle } from "./text-style";

const MARGINS = { top: 54, side: 56, bottom: 66 };
const BODY_FONT_SIZE = 11;
const FOOTER = { fontSize: 8, gapAbove: 14, columnGap: 24 };

export function createBodyStyle(fonts: FontSet, paperSize: PaperSize): TextStyle {
  const width = PAPER_SIZES[paperSize].width - 2 * MARGINS.side;
  return { fonts, width, size: BODY_FONT_SIZE, color: PRINT_COLORS.text };
}

export function createCaptionStyle(bodyStyle: TextStyle): TextStyle {
  return { ...bodyStyle, size: FOOTER.fontSize, color: PRINT_COLORS.secondary };
}

function layOutFooter(text: string, pageLabel: string, style: TextStyle): Line {
  const pageLine = layOutLabel(pageLabel, style);
  const textLine = layOutLabel(text, narrowStyle(style, pageLine.width + FOOTER.columnGap));
  return overlayLines([textLine, ...indentLines([pageLine], style.width - pageLine.width)]);
}

interface PageOptions {
  footerText: string;
  paperSize: PaperSize;
  fonts: FontSet;
}

/** Flows `blocks` over numbered pages. */
export function layOutPages(blocks: Block[], { footerText, paperSize, fonts }: PageOptions) {
  const paper = PAPER_SIZES[paperSize];
  const contentBottom = paper.height - MARGINS.bottom;
  const footerStyle = createCaptionStyle(createBodyStyle(fonts, paperSize));
  return paginateBlocks(blocks, contentBottom - MARGINS.top).map((lines, index, pages): Drawing => {
    const pageLabel = i18n.t("export:print.pageNumber", { number: index + 1, total: pages.length });
    const footer = layOutFooter(footerText, pageLabel, footerStyle);
    const graphics = [
      ...moveGraphics(stackLines(lines).graphics, MARGINS.side, MARGINS.top),
      ...moveGraphics(footer.graphics, MARGINS.side, contentBottom + FOOTER.gapAbove),
    ];
    return { ...paper, graphics };
  });
}
