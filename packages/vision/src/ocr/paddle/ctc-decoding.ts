import type { RecognizedCharacter } from "../../recognized-page";
import type { ModelOutput } from "./onnx-model";

const BLANK_CLASS = 0;
/** Models trained mostly on Chinese often rank the space between two words below the blank. */
const MIN_WORD_SPACE_PROBABILITY = 0.02;
/** Two characters that a weak space may separate. It never splits a number. */
const WORD_BOUNDARY = /^(?:[a-z\d.,;:?!)%][A-Za-z]|[A-Z][a-z]|[a-z][\d$(])$/;

/** Consecutive frames with the same most probable class. */
interface FrameRun {
  classIndex: number;
  startFrame: number;
  endFrame: number;
  probability: number;
  spaceProbability: number;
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
    const probabilities = data.subarray(frame * classCount, (frame + 1) * classCount);
    const classIndex = findBestClass(probabilities);
    if (classIndex !== runs[runs.length - 1]?.classIndex)
      runs.push({
        classIndex,
        startFrame: frame,
        endFrame: frame,
        probability: 0,
        spaceProbability: 0,
      });
    const run = runs[runs.length - 1];
    run.endFrame = frame + 1;
    run.probability = Math.max(run.probability, probabilities[classIndex]);
    run.spaceProbability = Math.max(run.spaceProbability, probabilities[classCount - 1]);
  }
  return runs;
}

/** Greedy CTC decoding. The classes are the blank, then `dictionary`, then the space. */
export function decodeCtc(output: ModelOutput, dictionary: string[]): RecognizedCharacter[] {
  const [, frameCount, classCount] = output.dims;
  if (classCount !== dictionary.length + 2) {
    throw new Error(
      `The model has ${classCount} classes, but the dictionary implies ${dictionary.length + 2}.`,
    );
  }
  const getText = (run?: FrameRun) => (run ? (dictionary[run.classIndex - 1] ?? " ") : "");
  return listFrameRuns(output).flatMap((run, index, runs) => {
    const position = (run.startFrame + run.endFrame) / 2 / frameCount;
    if (run.classIndex !== BLANK_CLASS)
      return [{ text: getText(run), confidence: run.probability, position }];
    const isWordSpace =
      run.spaceProbability >= MIN_WORD_SPACE_PROBABILITY &&
      WORD_BOUNDARY.test(getText(runs[index - 1]) + getText(runs[index + 1]));
    return isWordSpace ? [{ text: " ", confidence: run.spaceProbability, position }] : [];
  });
}
