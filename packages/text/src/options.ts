import type { TextRange } from "@dogear/contract";
import { splitSegments } from "./segments";

/** `start` and `end` locate the option, label included, in the stem. */
export interface StemOption extends TextRange {
  label: string;
  text: string;
}

export interface SplitStem {
  body: string;
  options: StemOption[];
}

const OPTION_LABEL = /(?<=^|[\s)）。？])(?:([A-H])\s?[.．)）]|[(（]([A-H])[)）])/g;
/** Options begin on a new line, or directly after the question's blank or final punctuation. */
const BODY_END = /[\n)）?？。:：_][^\S\n]*$/;
const LABELS = "ABCDEFGH";

function findLabels(stem: string): Omit<StemOption, "text">[] {
  const formulas = splitSegments(stem).filter((segment) => segment.kind === "math");
  return Array.from(stem.matchAll(OPTION_LABEL), (match) => ({
    label: match[1] ?? match[2],
    start: match.index,
    end: match.index + match[0].length,
  })).filter(({ start }) => !formulas.some((range) => range.start <= start && start < range.end));
}

/**
 * Splits the options (`A. …`, one a line or several on a line) from the end of a stem. A stem with
 * several option lists, such as a reading passage, has no options of its own.
 */
export function splitOptions(stem: string): SplitStem {
  const labels = findLabels(stem);
  const listStarts = labels.filter(
    ({ label, start }) => label === "A" && BODY_END.test(stem.slice(0, start)),
  );
  if (listStarts.length !== 1) return { body: stem, options: [] };

  const sequence = [listStarts[0]];
  for (const candidate of labels.slice(labels.indexOf(listStarts[0]))) {
    if (candidate.label === LABELS[sequence.length]) sequence.push(candidate);
  }
  if (sequence.length < 2) return { body: stem, options: [] };

  const options = sequence.map(({ label, start, end: textStart }, index) => {
    const text = stem.slice(textStart, sequence[index + 1]?.start).trimEnd();
    return { label, text: text.trimStart(), start, end: textStart + text.length };
  });
  return { body: stem.slice(0, options[0].start).trimEnd(), options };
}
