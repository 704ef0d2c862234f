import { splitOptions } from "../options";
import { printMarkup } from "../plain-text";
import { alignTexts } from "./alignment";
import { type AlignedTexts, type Edit, listEdits } from "./edits";
import type { PreparedQuery } from "./query";
import { findQuestionBlock } from "./question-block";
import { tokenizeRuns } from "./tokens";

/** A stem aligned with a query: the common input of the score and the verdict. */
export interface Comparison extends AlignedTexts {
  stemSource: string;
  /** How many of the stem's tokens precede its options. */
  bodyTokenCount: number;
  edits: Edit[];
}

/** Returns null when the texts have nothing in common. */
export function compareStem(stemSource: string, query: PreparedQuery): Comparison | null {
  const stem = tokenizeRuns(printMarkup(stemSource));
  const alignment = alignTexts(stem, query);
  if (alignment.runs.length === 0) return null;
  const texts = { ...alignment, stem, query, block: findQuestionBlock(query, alignment.runs) };
  const bodyEnd = splitOptions(stemSource).body.length;
  const bodyTokenCount = stem.tokens.filter((token) => token.start < bodyEnd).length;
  return { ...texts, stemSource, bodyTokenCount, edits: listEdits(texts) };
}
