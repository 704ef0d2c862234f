import { createGap, type Line, measureHeight } from "./lines";

/** Lines that stay on one page, unless they are taller than a page. */
export interface Block {
  lines: Line[];
  /** Blank space that must follow the lines on their page, as far as a page allows. */
  reservedHeight?: number;
  /** Blank space that is dropped at the end of a page. */
  gapAfter?: number;
}

/** Distributes `blocks` over pages whose content is `pageHeight` tall. */
export function paginateBlocks(blocks: Block[], pageHeight: number): Line[][] {
  const pages: Line[][] = [[]];
  let usedHeight = 0;
  const ensureFreeHeight = (height: number) => {
    if (usedHeight === 0 || usedHeight + height <= pageHeight) return;
    pages.push([]);
    usedHeight = 0;
  };
  const appendLine = (line: Line) => {
    pages[pages.length - 1].push(line);
    usedHeight += line.height;
  };

  for (const { lines, reservedHeight = 0, gapAfter = 0 } of blocks) {
    const groups = measureHeight(lines) <= pageHeight ? [lines] : lines.map((line) => [line]);
    groups.forEach((group, index) => {
      const isLastGroup = index === groups.length - 1;
      ensureFreeHeight(measureHeight(group) + (isLastGroup ? reservedHeight : 0));
      group.forEach(appendLine);
    });
    appendLine(createGap(reservedHeight + gapAfter));
  }
  return pages;
}
