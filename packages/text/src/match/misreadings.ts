import type { Comparison } from "./comparison";
import { hasDecidingWord } from "./deciding-words";
import { type Edit, getEditedWords } from "./edits";
import { getWord, joinTokens, type Token } from "./tokens";

/** Each printed character, with the readings that look like it and make no sense in its position. */
const LOOKALIKES = new Map(
  Object.entries({
    "+": "十",
    "-": "一",
    一: "-",
    "→": "一",
    "0": "Oo",
    O: "0",
    o: "0",
    "1": "lI",
    I: "l1|",
    l: "I|",
    "°": "o",
    "√": "V",
    "∠": "LZ<",
    "⊙": "O",
    $: "S",
    "£": "f",
    "…": "×.",
    a: "α",
    ρ: "p",
    干: "千于",
    于: "干",
    入: "人",
    已: "己",
    己: "已",
    几: "儿",
    像: "象",
    象: "像",
  }),
);

/** Recognition often drops these, and the text around them means the same without them. */
const REDUNDANT_SIGNS = /^[£€¥∠⊙△…]$/;
const MAX_MISREADING_CONFIDENCE = 0.85;
const MIN_WORD_LENGTH = 4;

function isLookalike(stemToken: Token, reading: string): boolean {
  return LOOKALIKES.get(stemToken.character)?.includes(reading) ?? false;
}

/** An italic `x` is read as `c`, which is harmless only when the stem has no `c` of its own. */
function isItalicX({ stemTokens, queryTokens }: Edit, { stem }: Comparison): boolean {
  return (
    joinTokens(stemTokens) === "x" &&
    joinTokens(queryTokens) === "c" &&
    queryTokens[0].confidence < MAX_MISREADING_CONFIDENCE &&
    !stem.tokens.some((token) => token.character === "c" && getWord(stem, token).length < 3)
  );
}

/** A period read as a raised dot, or one bracket of a blank. */
function isStrayPunctuation({ stemTokens, queryTokens, stemText }: Edit): boolean {
  if (stemTokens.length > 0) return false;
  return queryTokens.every(({ character }) =>
    character === "×"
      ? /[.。]/.test(stemText)
      : "()".includes(character) && stemText.includes(character),
  );
}

/** One letter dropped inside a word, or read with low confidence. Endings, which inflect, must agree. */
function isMisspelledWord(edit: Edit, comparison: Comparison): boolean {
  const { stemTokens, queryTokens } = edit;
  if (stemTokens.length !== 1 || !/^[a-z]?$/i.test(joinTokens(queryTokens))) return false;
  if (queryTokens.some((token) => token.confidence >= MAX_MISREADING_CONFIDENCE)) return false;

  const { offset } = stemTokens[0];
  const isInterior = /^[A-Za-z][a-z]{2}$/.test(
    comparison.stem.foldedText.slice(offset - 1, offset + 2),
  );
  const [stemWord, queryWord] = getEditedWords(edit, comparison);
  return (
    isInterior && stemWord.length >= MIN_WORD_LENGTH && !hasDecidingWord(`${stemWord} ${queryWord}`)
  );
}

/** True when `edit` is a known fault of recognition that cannot hide a different question. */
export function isHarmlessMisreading(edit: Edit, comparison: Comparison): boolean {
  if (!comparison.query.isPhoto || edit.kind === "variant") return false;
  const { stemTokens, queryTokens } = edit;
  const hasOnlyLookalikes =
    stemTokens.length === queryTokens.length &&
    stemTokens.every((token, index) => isLookalike(token, queryTokens[index].character));
  return (
    hasOnlyLookalikes ||
    (queryTokens.length === 0 && REDUNDANT_SIGNS.test(joinTokens(stemTokens))) ||
    isItalicX(edit, comparison) ||
    isStrayPunctuation(edit) ||
    isMisspelledWord(edit, comparison)
  );
}
