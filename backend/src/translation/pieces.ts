import { hasWords, type Language } from "@dogear/contract";

/** In UTF-8 bytes, which follow a model's tokens across scripts better than characters do. */
export const MAX_BATCH_BYTES = 900;

const UNSPACED_LANGUAGES: Language[] = ["zh", "ja"];
/** Intl.Segmenter ends a sentence at any full stop before a capital. */
const ABBREVIATION_AT_END = /(?<!\p{L})(?:\p{Lu}|Mrs?|Ms|Dr|Prof|St|Mme|Nr)\.\s*$/u;

const sentenceSegmenter = new Intl.Segmenter("en", { granularity: "sentence" });
const wordSegmenter = new Intl.Segmenter("en", { granularity: "word" });

/** Consecutive sentences of one line. */
export interface Piece {
  lineIndex: number;
  text: string;
}

function splitSentences(text: string): string[] {
  const sentences = [""];
  for (const { segment } of sentenceSegmenter.segment(text)) {
    sentences[sentences.length - 1] += segment;
    if (!ABBREVIATION_AT_END.test(segment)) sentences.push("");
  }
  return sentences;
}

/** Thai has no full stop: a space ends its sentences and clauses. */
function splitClauses(text: string): string[] {
  return text.split(/(?<=[，；、]|[,;:\p{sc=Thai}] )/u);
}

function splitWords(text: string): string[] {
  return Array.from(wordSegmenter.segment(text), ({ segment }) => segment);
}

/** Applies each of `splitters` in turn to the parts that are still too long. */
function splitLongText(text: string, splitters: ((text: string) => string[])[]): string[] {
  if (Buffer.byteLength(text) <= MAX_BATCH_BYTES || splitters.length === 0) return [text];
  return splitters[0](text).flatMap((part) => splitLongText(part, splitters.slice(1)));
}

/** Groups consecutive items into batches of at most MAX_BATCH_BYTES. */
export function groupIntoBatches<Item extends { text: string }>(items: Item[]): Item[][] {
  const batches: Item[][] = [];
  let batchBytes = Infinity;
  for (const item of items) {
    const itemBytes = Buffer.byteLength(item.text);
    if (batchBytes + itemBytes > MAX_BATCH_BYTES) {
      batches.push([]);
      batchBytes = 0;
    }
    batches[batches.length - 1].push(item);
    batchBytes += itemBytes;
  }
  return batches;
}

/** A line without words, such as an empty one or a formula, has no pieces. */
export function splitIntoPieces(lines: string[]): Piece[] {
  return lines.flatMap((line, lineIndex) => {
    if (!hasWords(line)) return [];
    const parts = splitLongText(line.trim(), [splitSentences, splitClauses, splitWords]);
    return groupIntoBatches(parts.map((text) => ({ text })))
      .map((batch) => batch.map(({ text }) => text).join(""))
      .map((text) => ({ lineIndex, text: text.trim() }))
      .filter(({ text }) => text !== "");
  });
}

/** Replaces each of `lines` with its translated pieces, and keeps the lines that have none. */
export function joinPieces(lines: string[], pieces: Piece[], targetLang: Language): string {
  const separator = UNSPACED_LANGUAGES.includes(targetLang) ? "" : " ";
  const translatedLines = lines.map((line, lineIndex) => {
    const texts = pieces.filter((piece) => piece.lineIndex === lineIndex).map(({ text }) => text);
    return texts.length > 0 ? texts.join(separator) : line;
  });
  return translatedLines.join("\n");
}
