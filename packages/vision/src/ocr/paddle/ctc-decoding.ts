import type { RecognizedCharacter } from "../../recognized-page";
import type { ModelOutput } from "./onnx-model";

const BLANK_CLASS = 0;
/** Models trained mostly on Chinese often rank the space between two words below the blank. */
const MIN_WORD_SPACE_PROBABILITY = 0.02;
/** Two characters that a weak space may separate. It never splits a number. */
const WORD_BOUNDARY = /^(?:[a-z\d.,;:?!)%][A-Za-z]|[A-Z][a-z]|[a-z][\d$(])$/;
/** The round italic x of math fonts narrowly loses to these. A true c gives x under 0.001. */
const ITALIC_X_MISREADING = /^[acerzα∞]$/;
const MIN_ITALIC_X_PROBABILITY = 0.12;

/** Consecutive frames with the same most probable class. */
interface FrameRun {
  classIndex: number;
  startFrame: number;
  endFrame: number;
}

function findBestClass(probabilities: Float32Array): number {
  let bestClass = 0;
  // The probabilities sum to 1, so no later class can beat one above 0.5.
  for (let index = 1; index < probabilities.length && probabilities[bestClass] <= 0.5; index++) {
    if (probabilities[index] > probabilities[bestClass]) bestClass = index;
  }
  return bestClass;
}

function listFrameRuns({ data, dims: [, frameCount, classCount] }: ModelOutput): FrameRun[] {
  const runs: FrameRun[] = [];
  for (let frame = 0; frame < frameCount; frame++) {
    const classIndex = findBestClass(data.subarray(frame * classCount, (frame + 1) * classCount));
    const lastRun = runs[runs.length - 1];
    if (classIndex === lastRun?.classIndex) lastRun.endFrame++;
    else runs.push({ classIndex, startFrame: frame, endFrame: frame + 1 });
  }
  return runs;
}

function getPeakProbability(
  { data, dims }: ModelOutput,
  run: FrameRun,
  classIndex: number,
): number {
  let peak = 0;
  for (let frame = run.startFrame; frame < run.endFrame; frame++)
    peak = Math.max(peak, data[frame * dims[2] + classIndex]);
  return peak;
}

/** Greedy CTC decoding. The classes are the blank, then `dictionary`, then the space. */
export function decodeCtc(output: ModelOutput, dictionary: string[]): RecognizedCharacter[] {
  const [, frameCount, classCount] = output.dims;
  if (classCount !== dictionary.length + 2) {
    throw new Error(
      `The model has ${classCount} classes, but the dictionary implies ${dictionary.length + 2}.`,
    );
  }
  const spaceClass = classCount - 1;
  const xClass = dictionary.indexOf("x") + 1;
  const getText = (classIndex = BLANK_CLASS) =>
    classIndex === BLANK_CLASS ? "" : (dictionary[classIndex - 1] ?? " ");

  const chooseClass = (run: FrameRun, neighborText: string): number => {
    const isBlank = run.classIndex === BLANK_CLASS;
    const mayBeItalicX = isBlank
      ? !/[\dA-Za-zα∞×]/.test(neighborText)
      : ITALIC_X_MISREADING.test(getText(run.classIndex));
    if (mayBeItalicX && getPeakProbability(output, run, xClass) >= MIN_ITALIC_X_PROBABILITY)
      return xClass;
    const mayBeSpace = isBlank && WORD_BOUNDARY.test(neighborText);
    if (mayBeSpace && getPeakProbability(output, run, spaceClass) >= MIN_WORD_SPACE_PROBABILITY)
      return spaceClass;
    return run.classIndex;
  };

  return listFrameRuns(output).flatMap((run, index, runs) => {
    const classIndex = chooseClass(
      run,
      getText(runs[index - 1]?.classIndex) + getText(runs[index + 1]?.classIndex),
    );
    if (classIndex === BLANK_CLASS) return [];
    return {
      text: getText(classIndex),
      confidence: getPeakProbability(output, run, classIndex),
      position: (run.startFrame + run.endFrame) / 2 / frameCount,
    };
  });
}
