import type { TextRange } from "@dogear/contract";
import type { RecordPatch } from "../../../offline/records/record-store";
import type { PageRecord } from "../../documents/read-document";
import type { RecognitionRecord } from "../recognition-job";
import { findDoubtfulRanges } from "./recognized-lines";
import { listTextChanges, moveRanges } from "./text-changes";
import { alignToGraphemes, overlapsAnyRange } from "./text-ranges";

/** The text of a page with its marks. The fields are those of the page record. */
export interface PageText {
  text: string;
  highlights: TextRange[];
  doubtfulRanges: TextRange[];
  seenRecognitionAt?: string;
}

export interface MarkedSpan {
  text: string;
  isHighlighted: boolean;
  isDoubtful: boolean;
}

/** The first edit or highlight copies the text into the page, where no recognition changes it. */
export function getPageText(page: PageRecord, recognition: RecognitionRecord | null): PageText {
  const { ocrText, highlights, doubtfulRanges = [], seenRecognitionAt } = page;
  if (typeof ocrText !== "string" && recognition)
    return { ...getRecognizedText(recognition), highlights };
  return { text: ocrText ?? "", highlights, doubtfulRanges, seenRecognitionAt };
}

function getRecognizedText(recognition: RecognitionRecord): PageText {
  return {
    text: recognition.text,
    highlights: [],
    doubtfulRanges: findDoubtfulRanges(recognition),
    seenRecognitionAt: recognition.createdAt,
  };
}

export function createPagePatch({ text, ...marks }: PageText): RecordPatch<"page"> {
  return { ocrText: text, ...marks };
}

/** Moves the marks to `text`. A doubtful line that was edited counts as checked. */
export function editPageText(content: PageText, text: string, caretOffset?: number): PageText {
  const changes = listTextChanges(content.text, text, caretOffset);
  const uncheckedRanges = content.doubtfulRanges.filter(
    (range) => !overlapsAnyRange(range, changes),
  );
  return {
    ...content,
    text,
    highlights: alignToGraphemes(text, moveRanges(content.highlights, changes)),
    doubtfulRanges: alignToGraphemes(text, moveRanges(uncheckedRanges, changes)),
  };
}

export function hasUnseenText(content: PageText, { text, createdAt }: RecognitionRecord): boolean {
  return content.seenRecognitionAt !== createdAt && !content.text.includes(text);
}

/** Highlights stay on the words that both texts share. */
export function replaceWithRecognition(
  content: PageText,
  recognition: RecognitionRecord,
): PageText {
  const { highlights } = editPageText(content, recognition.text);
  return { ...getRecognizedText(recognition), highlights };
}

export function appendRecognition(content: PageText, recognition: RecognitionRecord): PageText {
  const recognized = getRecognizedText(recognition);
  const prefix = content.text && `${content.text}\n\n`;
  const insertion = { start: 0, end: 0, insertedLength: prefix.length };
  return {
    ...recognized,
    text: prefix + recognized.text,
    highlights: content.highlights,
    doubtfulRanges: [
      ...content.doubtfulRanges,
      ...moveRanges(recognized.doubtfulRanges, [insertion]),
    ],
  };
}

/** Splits the text wherever a mark starts or ends. */
export function splitMarkedSpans({ text, highlights, doubtfulRanges }: PageText): MarkedSpan[] {
  const markOffsets = [...highlights, ...doubtfulRanges].flatMap(({ start, end }) => [start, end]);
  const startOffsets = [...new Set([0, ...markOffsets])]
    .filter((offset) => offset < text.length)
    .sort((first, second) => first - second);
  return startOffsets.map((start, index) => {
    const range = { start, end: startOffsets[index + 1] ?? text.length };
    return {
      text: text.slice(range.start, range.end),
      isHighlighted: overlapsAnyRange(range, highlights),
      isDoubtful: overlapsAnyRange(range, doubtfulRanges),
    };
  });
}
