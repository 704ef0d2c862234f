import { fitSize, type Language, type TextRange } from "@dogear/contract";
import { splitParagraphs } from "@dogear/text/layout";
import { i18n } from "../../../i18n";
import { inspectPagePhoto, type PagePhoto } from "../../pdf/jpeg-image";
import type { DecoratedRun } from "../../pdf/layout/text-style";

/** In points. It keeps handwriting legible, and leaves room for text on the same page. */
const PHOTO_BOUNDS = { width: 450, height: 420 };

export interface NotesPage {
  text: string;
  highlights?: TextRange[];
  /** Ranges of `text` that may have been misread. */
  doubtfulRanges?: TextRange[];
  language?: Language;
  photo?: PagePhoto;
}

export interface Notes {
  title: string;
  pages: NotesPage[];
}

function containsOffset(ranges: TextRange[], offset: number): boolean {
  return ranges.some(({ start, end }) => start <= offset && offset < end);
}

/** Splits a page's text into the runs of each line. An empty line has no runs. */
export function splitNotesParagraphs(page: NotesPage): DecoratedRun[][] {
  const { text, highlights = [], doubtfulRanges = [] } = page;
  const marks = [...highlights, ...doubtfulRanges];
  let offset = 0;
  return splitParagraphs(text, { marks, isPlainText: true }).map((runs) => {
    const decoratedRuns = runs.map((run) => {
      const isMarked = containsOffset(highlights, offset);
      const isDoubtful = containsOffset(doubtfulRanges, offset);
      offset += run.value.length;
      return { ...run, isMarked, isDoubtful };
    });
    offset = text.indexOf("\n", offset) + 1;
    return decoratedRuns;
  });
}

/** Returns the sentence that explains the dotted underline, or null if nothing has one. */
export function getDoubtfulLegend({ pages }: Notes): string | null {
  const hasDoubtfulText = pages.some((page) => page.doubtfulRanges?.length);
  return hasDoubtfulText ? i18n.t("export:print.doubtfulLegend") : null;
}

/** Returns the heading of a page, or null if it is the only one. */
export function getPageHeading({ pages }: Notes, pageIndex: number): string | null {
  return pages.length > 1 ? i18n.t("export:print.notesPage", { number: pageIndex + 1 }) : null;
}

/** Returns the photo's image, with its printed `width` and `height` in points. */
export async function measureNotesPhoto(photo: PagePhoto, pageIndex: number) {
  const { image, rotation, ...photoSize } = await inspectPagePhoto(photo, pageIndex);
  return { image, rotation, ...fitSize(photoSize, PHOTO_BOUNDS) };
}
