import { LineBreaker } from "css-line-break";
import type { Run } from "./paragraphs";
import { findThaiWordOffsets } from "./thai-words";

/** Represents a formula in the Unicode line breaking algorithm. */
const OBJECT_REPLACEMENT_CHARACTER = "\uFFFC";

function getBreakableText(run: Run): string {
  return run.kind === "math" ? OBJECT_REPLACEMENT_CHARACTER : run.value;
}

function findLineBreakOffsets(text: string): Set<number> {
  const offsets = new Set([0, ...findThaiWordOffsets(text)]);
  const breaker = LineBreaker(text, { lineBreak: "strict", wordBreak: "normal" });
  let offset = 0;
  for (let result = breaker.next(); !result.done; result = breaker.next()) {
    offset += result.value.slice().length;
    offsets.add(offset);
  }
  return offsets;
}

/** Groups a paragraph's runs into words: the units between which a line may break. */
export function splitWords<StyledRun extends Run>(paragraph: StyledRun[]): StyledRun[][] {
  const breakOffsets = findLineBreakOffsets(paragraph.map(getBreakableText).join(""));
  const words: StyledRun[][] = [];
  let runOffset = 0;
  for (const run of paragraph) {
    const { length } = getBreakableText(run);
    let start = 0;
    for (let end = 1; end <= length; end++) {
      if (end < length && !breakOffsets.has(runOffset + end)) continue;
      if (breakOffsets.has(runOffset + start)) words.push([]);
      words[words.length - 1].push(
        run.kind === "math" ? run : { ...run, value: run.value.slice(start, end) },
      );
      start = end;
    }
    runOffset += length;
  }
  return words;
}
