import type { PixelImage } from "../image";
import type { RecognizedCharacter } from "../recognized-page";
import type { MathLayout } from "../math-layout/math-layout";
import type { Region } from "./region";

/** Finds the text lines inside `area`, which is resized by `scale` for the detector. */
export type LineDetector = (image: PixelImage, area: Region, scale: number) => Promise<Region[]>;

/** Returns the characters of each region, in the order of `regions`. */
export type LineReader = (image: PixelImage, regions: Region[]) => Promise<RecognizedCharacter[][]>;

/** The steps that touch pixels. The server runs them on worker threads. */
export interface OcrEngine {
  detectLines: LineDetector;
  readLines: LineReader;
  findMathLayout: (image: PixelImage, regions: Region[]) => MathLayout | Promise<MathLayout>;
}
