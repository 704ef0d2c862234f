import type { TextRange } from "@dogear/contract";
import { splitWords } from "@dogear/text/layout";
import { findGraphemeBoundaries } from "./text-ranges";

/** What the highlight tool selects: a word or a Chinese character, with its punctuation and space. */
export interface Word extends TextRange {
  text: string;
}

/** The words cover all of `text`. A line break ends its word, and an empty line is a word. */
export function listWords(text: string): Word[] {
  const boundaries = findGraphemeBoundaries(text);
  const words: Word[] = [];
  let [start, end] = [0, 0];
  for (const [run] of splitWords([{ kind: "text", value: text, isMarked: false }])) {
    end += run.value.length;
    // The line breaker predates some emoji sequences.
    if (!boundaries.has(end)) continue;
    words.push({ start, end, text: text.slice(start, end) });
    start = end;
  }
  return words;
}
