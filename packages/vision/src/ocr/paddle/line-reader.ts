import { clampValue } from "../../statistics";
import { normalizeContrast } from "../contrast";
import type { LineReader } from "../engine";
import { fadePenStrokes } from "../pen-strokes";
import { getAspectRatio } from "../region";
import { sampleRegion } from "../sample-region";
import { decodeCtc } from "./ctc-decoding";
import type { ModelRunner } from "./onnx-model";
import { separateQuestionNumber } from "./question-number";

const NORMALIZATION = { mean: 127.5, deviation: 127.5 };
const INPUT_HEIGHT = 48;
/** Input columns for each output frame. */
const FRAME_WIDTH = 8;
/** Slightly narrowed text reads as accurately, keeps more of its spaces, and costs less. */
const HORIZONTAL_SCALE = 0.85;
const MAX_CONTRAST_GAIN = 3;
/** Erasing a stroke damages the print under it, and would hide colored text that it touches. */
const PEN_STROKE_OPACITY = 0.55;
const MIN_FRAME_COUNT = 4;
const MAX_FRAME_COUNT = 400;

/** Reads one line a run: on a CPU, a batch is slower than its lines one by one, and needs padding. */
export function createPaddleLineReader(runModel: ModelRunner, dictionary: string[]): LineReader {
  return async (image, regions) => {
    const lines = [];
    for (const region of regions) {
      const frameCount = Math.round(
        (getAspectRatio(region) * INPUT_HEIGHT * HORIZONTAL_SCALE) / FRAME_WIDTH,
      );
      const width = clampValue(frameCount, MIN_FRAME_COUNT, MAX_FRAME_COUNT) * FRAME_WIDTH;
      const input = sampleRegion(image, region, width, INPUT_HEIGHT);
      fadePenStrokes(input, { lineHeight: INPUT_HEIGHT, opacity: PEN_STROKE_OPACITY });
      normalizeContrast(input.data, MAX_CONTRAST_GAIN);
      const output = await runModel(input, NORMALIZATION);
      lines.push(separateQuestionNumber(decodeCtc(output, dictionary), input));
    }
    return lines;
  };
}
