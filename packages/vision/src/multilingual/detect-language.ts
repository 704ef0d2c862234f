import type { Language } from "@dogear/contract";
import type { PixelImage } from "../image";
import { isLegible, readUpright, selectSampleRegions } from "../ocr/orientation";
import { flipRegion, type Region } from "../ocr/region";
import {
  getMeanConfidence,
  getText,
  listCharacters,
  readTextLines,
  type TextLine,
} from "../ocr/text-line";
import type { MultilingualEngine } from "./multilingual-engine";
import { THAI_MARK } from "./tesseract-line-reader";

const HAN = /\p{Script=Han}/gu;
const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/gu;
const CYRILLIC = /\p{Script=Cyrillic}/gu;
const VIETNAMESE_ONLY = /[ăđĩơư\u1ea0-\u1ef9]/giu;
/** PP-OCR reads lower-case Cyrillic as look-alike capitals: "открывается" as "OTKpbIBaeTCA". */
const CAPITAL_INSIDE_WORD = /[a-z][A-Z]/g;
const LATIN_LANGUAGES = ["en", "fr", "de"] as const;

/** PP-OCR reaches this only on a script that it knows. */
const MIN_PADDLE_CONFIDENCE = 0.9;
const MIN_TESSERACT_CONFIDENCE = 0.6;
/** Tesseract's Thai model gives up to about this confidence to any script. */
const MIN_THAI_CONFIDENCE = 0.8;

interface Reading {
  text: string;
  confidence: number;
  isLegible: boolean;
}

function summarizeLines(lines: TextLine[]): Reading {
  const text = lines.map(({ characters }) => getText(characters)).join(" ");
  return {
    text,
    confidence: getMeanConfidence(listCharacters(lines)),
    isLegible: isLegible(lines),
  };
}

/** Returns the matches of `pattern` for each letter of the reading. */
function getRatio({ text }: Reading, pattern: RegExp): number {
  return (text.match(pattern)?.length ?? 0) / (text.match(/\p{L}/gu)?.length ?? 1);
}

function isWrittenIn(reading: Reading, pattern: RegExp, minRatio: number): boolean {
  return reading.confidence >= MIN_TESSERACT_CONFIDENCE && getRatio(reading, pattern) >= minRatio;
}

async function identifyLatinLanguage(text: string): Promise<Language> {
  // Loading builds its profiles, which the worker threads that import this package never use.
  const { detect } = await import("tinyld");
  const code = detect(text, { only: [...LATIN_LANGUAGES] });
  return LATIN_LANGUAGES.find((language) => language === code) ?? "en";
}

/** Decides from PP-OCR's reading where it can, and else asks Tesseract, likeliest language first. */
async function identifyLanguage(
  paddle: Reading,
  readAs: (language: Language) => Promise<Reading>,
): Promise<Language> {
  const isJapanese = async () => isWrittenIn(await readAs("ja"), KANA, 0.2);
  if (getRatio(paddle, KANA) >= 0.1 && paddle.confidence >= MIN_PADDLE_CONFIDENCE) return "ja";
  const hasHan = getRatio(paddle, HAN) >= 0.15;
  if (hasHan && (await isJapanese())) return "ja";
  if (isWrittenIn(paddle, HAN, 0.15)) return "zh";

  const vietnamese = await readAs("vi");
  if (isWrittenIn(vietnamese, VIETNAMESE_ONLY, 0.07)) return "vi";
  const looksCyrillic = getRatio(paddle, CAPITAL_INSIDE_WORD) >= 0.07;
  if (paddle.isLegible && paddle.confidence >= MIN_PADDLE_CONFIDENCE && !looksCyrillic)
    return identifyLatinLanguage(paddle.text);

  const russian = await readAs("ru");
  if (isWrittenIn(russian, CYRILLIC, 0.5) && russian.confidence > vietnamese.confidence)
    return "ru";
  const thai = await readAs("th");
  if (thai.confidence >= MIN_THAI_CONFIDENCE && getRatio(thai, THAI_MARK) >= 0.06) return "th";
  if (hasHan) return "zh";
  if (await isJapanese()) return "ja";
  return looksCyrillic ? "ru" : identifyLatinLanguage(paddle.text);
}

/** Returns the main language of the text in `regions`, from a few of its longest lines. */
export async function detectLanguage(
  image: PixelImage,
  regions: Region[],
  engine: MultilingualEngine,
): Promise<Language> {
  const paddleLines = await readUpright(
    image,
    selectSampleRegions(regions, 4, 24),
    engine.readLines,
    (samples) => readTextLines(image, samples, engine.readLines),
  );
  const samples = selectSampleRegions(
    paddleLines.map(({ region }) => region),
    2,
    14,
  );
  return identifyLanguage(summarizeLines(paddleLines), async (language) => {
    if (engine.paddleLanguages.includes(language)) return summarizeLines(paddleLines);
    const readLines = engine.tesseractReaders[language];
    if (!readLines) return summarizeLines([]);
    const reading = summarizeLines(await readTextLines(image, samples, readLines));
    if (isLegible(paddleLines)) return reading;
    // PP-OCR cannot tell which way up a script is that it cannot read.
    const flippedReading = summarizeLines(
      await readTextLines(image, samples.map(flipRegion), readLines),
    );
    return flippedReading.confidence > reading.confidence ? flippedReading : reading;
  });
}
