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
const VULGAR_FRACTION = /[¼-¾⅐-⅞]/;
const UNIT_WITH_EXPONENT = /[㎟-㎦]/;
/** These keep a change of level visible once NFKC has flattened it. */
const LEVEL_OPENERS = { superscript: "^(", subscript: "_(", circled: "(", baseline: "" };
type Level = keyof typeof LEVEL_OPENERS;

/** Signs that a keyboard lacks, each with what is typed for it. */
const SIGN_SPELLINGS: [string, RegExp][] = [
  ["≤", /<=(?= ?[\w(|√α-ω-])/g],
  ["≥", />=(?= ?[\w(|√α-ω-])/g],
  ["≠", /=\u0338/g],
  ["√", /sqrt|根号/g],
  ["π", /(?<![A-Za-z])pi(?![a-z])/g],
  ["∥", /\/\//g],
  ["|", /[丨∣]/g],
];

function getLevel(character: string): Level {
  if (/[¹²³⁰-ⁿʰ-ʸˡ-ˣᴬ-ᵡᶜᶠᶻ]/.test(character)) return "superscript";
  if (/[₀-ₜ]/.test(character)) return "subscript";
  return /[①-⑳]/.test(character) ? "circled" : "baseline";
}

/** NFKC alone would turn `2½` into `21/2`, `30º` into `30o` and `㎡` into `m2`. */
function foldCharacter(character: string): string {
  if (character === "º") return "°";
  const text = foldCharacters(character.replace(VULGAR_FRACTION, " $& "));
  return UNIT_WITH_EXPONENT.test(character) ? text.replace(/\d/, "^($&)") : text;
}

function replaceSignSpellings({ text, sources }: FoldedText): FoldedText {
  for (const [sign, spelling] of SIGN_SPELLINGS) {
    let removedCount = 0;
    text = text.replace(spelling, ({ length }, offset: number) => {
      const index = offset - removedCount;
      const source = { start: sources[index].start, end: sources[index + length - 1].end };
      sources.splice(index, length, source);
      removedCount += length - 1;
      return sign;
    });
  }
  return { text, sources };
}

/** Folds `runs` character by character: `x²` to `x^(2)`, `a₁` to `a_(1)` and `①` to `(1)`. */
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
      appendText(isCanonical ? character : foldCharacter(character), source);
      start += character.length;
      previousLevel = level;
    }
  }
  if (previousLevel !== "baseline") appendText(")", folded.sources[folded.text.length - 1]);
  return replaceSignSpellings(folded);
}
