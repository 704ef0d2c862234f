import type { Language, OcrResponse, SourceLanguage } from "@dogear/contract";
import type { PixelImage } from "../image";
import { assemblePage, getPhotoBox } from "../ocr/assemble-page";
import type { LineReader } from "../ocr/engine";
import { formatPageText } from "../ocr/layout/page-text";
import { locateLines } from "../ocr/locate-lines";
import { readUpright } from "../ocr/orientation";
import type { ReadingProfile } from "../ocr/reading-profiles";
import { readWithPaddle } from "../ocr/recognize-page";
import { padRegion, type Region } from "../ocr/region";
import { getMeanConfidence, readTextLines, readWithRetries, type TextLine } from "../ocr/text-line";
import type { RecognizedLine } from "../recognized-page";
import { detectLanguage } from "./detect-language";
import { LanguageUnavailableError, type MultilingualEngine } from "./multilingual-engine";

const MIN_CERTAIN_TESSERACT_CONFIDENCE = 0.82;
/** In line heights. The first and last strokes of handwriting reach past the detector's box. */
const LINE_END_MARGIN = 0.15;
const DOUBTFUL_CONFIDENCE = 0.55;
const MIN_FALLBACK_CONFIDENCE = 0.8;

/** Lets PP-OCR try the lines that Tesseract cannot read, which are mostly handwriting and formulas. */
async function rereadDoubtfulLines(
  image: PixelImage,
  lines: TextLine[],
  readLines: LineReader,
): Promise<TextLine[]> {
  const doubtfulLines = lines.filter(
    ({ characters }) => getMeanConfidence(characters) < DOUBTFUL_CONFIDENCE,
  );
  const rereadLines = await readTextLines(
    image,
    doubtfulLines.map(({ region }) => region),
    readLines,
  );
  return lines.map((line) => {
    const { characters = [] } = rereadLines.find(({ region }) => region === line.region) ?? {};
    if (
      getMeanConfidence(characters) < MIN_FALLBACK_CONFIDENCE ||
      characters.length < line.characters.length / 2
    )
      return line;
    // PP-OCR is confident while it drops the letters that it lacks, so the line stays doubtful.
    return {
      ...line,
      characters: characters.map((character) => ({
        ...character,
        confidence: DOUBTFUL_CONFIDENCE,
      })),
    };
  });
}

async function readInLanguage(
  image: PixelImage,
  regions: Region[],
  language: Language,
  engine: MultilingualEngine,
  profile: ReadingProfile,
): Promise<TextLine[]> {
  if (engine.paddleLanguages.includes(language)) {
    const paddedRegions = regions.map((region) => padRegion(region, LINE_END_MARGIN, 0));
    return readWithPaddle(image, paddedRegions, engine, profile);
  }
  const readLines = engine.tesseractReaders[language];
  if (!readLines) throw new LanguageUnavailableError(language);
  const lines = await readUpright(image, regions, readLines, (uprightRegions) =>
    readWithRetries(image, uprightRegions, readLines, (line) =>
      getMeanConfidence(line.characters) < MIN_CERTAIN_TESSERACT_CONFIDENCE
        ? profile.getRereadHeightFactors(line)
        : [],
    ),
  );
  return rereadDoubtfulLines(image, lines, engine.readLines);
}

function getMinConfidence({ characters, confidence }: RecognizedLine): number {
  const lettersAndDigits = characters.filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
  return Math.min(confidence, ...lettersAndDigits.map((character) => character.confidence));
}

async function readRegions(
  image: PixelImage,
  regions: Region[],
  lang: Language,
  engine: MultilingualEngine,
  profile: ReadingProfile,
): Promise<OcrResponse> {
  const page = assemblePage(image, await readInLanguage(image, regions, lang, engine, profile));
  const lines = page.lines.map((line) => ({
    text: line.text,
    confidence: line.confidence,
    minConfidence: getMinConfidence(line),
    box: getPhotoBox(page, [line]),
  }));
  return { text: formatPageText(page.lines), lang, lines };
}

/** Reads a page of running text. Throws LanguageUnavailableError if no engine can spell it. */
export async function recognizeText(
  image: PixelImage,
  sourceLanguage: SourceLanguage,
  engine: MultilingualEngine,
  profile: ReadingProfile,
): Promise<OcrResponse> {
  const regions = await locateLines(image, engine.detectLines, profile.detectionPixelCount);
  const lang =
    sourceLanguage === "auto" ? await detectLanguage(image, regions, engine) : sourceLanguage;
  return readRegions(image, regions, lang, engine, profile);
}

/** `recognizeText` without `auto`, so that a bundle can leave out the language detector's data. */
export async function recognizeTextInLanguage(
  image: PixelImage,
  language: Language,
  engine: MultilingualEngine,
  profile: ReadingProfile,
): Promise<OcrResponse> {
  const regions = await locateLines(image, engine.detectLines, profile.detectionPixelCount);
  return readRegions(image, regions, language, engine, profile);
}
