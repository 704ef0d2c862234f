import { i18n } from "../../i18n";
import { getPageHeading, type Notes, type NotesPage } from "../export/notes/notes";

const DOUBTFUL_MARK = "[?]";

function markDoubtfulLines({ text, doubtfulRanges = [] }: NotesPage): string {
  return doubtfulRanges.reduceRight(
    (markedText, { end }) => markedText.slice(0, end) + DOUBTFUL_MARK + markedText.slice(end),
    text,
  );
}

export function formatPlainText(notes: Notes): string {
  const hasDoubtfulLines = notes.pages.some((page) => page.doubtfulRanges?.length);
  const blocks = [
    notes.title,
    ...notes.pages.flatMap((page, index) => [
      getPageHeading(notes, index),
      markDoubtfulLines(page),
    ]),
    hasDoubtfulLines && i18n.t("notes:share.textLegend", { mark: DOUBTFUL_MARK }),
  ];
  return blocks.filter(Boolean).join("\n\n");
}
