import type { TextRange } from "@dogear/contract";
import { foldCharacters } from "../fold-characters";
import type { PrintedRun } from "../tex/printed-runs";

/** Printed text in canonical characters. */
export interface FoldedText {
  text: string;
  /** The source range of each UTF-16 code unit of `text`. */
  sources: TextRange[];
}

/** Most characters fold to themselves, and testing for them is faster than NFKC. */
const CANONICAL_CHARACTER = /[\w ,.\u4e00-\u9fff]/;
/** These keep a change of level visible once NFKC has flattened it. */
const LEVEL_OPENERS = { superscript: "^(", subscript: "_(", baseline: "" };
type Level = keyof typeof LEVEL_OPENERS;

function getLevel(character: string): Level {
  if (/[¹²³⁰-ⁿʰ-ʸˡ-ˣᴬ-ᵡᶜᶠᶻ]/.test(character)) return "superscript";
  return /[₀-ₜ]/.test(character) ? "subscript" : "baseline";
}

/** Folds `runs` character by character. `x²` becomes `x^(2)`, and `a₁` becomes `a_(1)`. */
export function foldRuns(runs: PrintedRun[]): FoldedText {
  const folded: FoldedText = { text: "", sources: [] };
  const appendText = (text: string, source: TextRange) => {
    folded.text += text;
    while (folded.sources.length < folded.text.length) folded.sources.push(source);
  };

  let previousLevel: Level = "baseline";
  for (const run of runs) {
    const isVerbatim = run.end - run.start === run.text.length;
    let start = run.start;
    for (const character of run.text) {
      const source = isVerbatim ? { start, end: start + character.length } : run;
      const isCanonical = CANONICAL_CHARACTER.test(character);
      const level = isCanonical ? "baseline" : getLevel(character);
      if (level !== previousLevel) {
        if (previousLevel !== "baseline") appendText(")", folded.sources[folded.text.length - 1]);
        appendText(LEVEL_OPENERS[level], source);
      }
      appendText(isCanonical ? character : foldCharacters(character), source);
      start += character.length;
      previousLevel = level;
    }
  }
  if (previousLevel !== "baseline") appendText(")", folded.sources[folded.text.length - 1]);
  return folded;
}
