import type { RecognizedCharacter } from "../../recognized-page";
import type { ModelOutput } from "./onnx-model";

const BLANK_CLASS = 0;

function findBestClass(probabilities: Float32Array): number {
  let bestClass = 0;
  // The probabilities sum to 1, so no later class can beat one above 0.5.
  for (let index = 1; index < probabilities.length && probabilities[bestClass] <= 0.5; index++) {
    if (probabilities[index] > probabilities[bestClass]) bestClass = index;
  }
  return bestClass;
}

/** Greedy CTC decoding. The classes are the blank, then `dictionary`, then the space. */
export function decodeCtc(
  { data, dims }: ModelOutput,
  dictionary: string[],
): RecognizedCharacter[] {
  const [, frameCount, classCount] = dims;
  if (classCount !== dictionary.length + 2) {
    throw new Error(
      `The model has ${classCount} classes, but the dictionary implies ${dictionary.length + 2}.`,
    );
  }
  const characters: RecognizedCharacter[] = [];
  let previousClass = BLANK_CLASS;
  for (let frame = 0; frame < frameCount; frame++) {
    const probabilities = data.subarray(frame * classCount, (frame + 1) * classCount);
    const bestClass = findBestClass(probabilities);
    const confidence = probabilities[bestClass];
    if (bestClass !== BLANK_CLASS && bestClass === previousClass) {
      const character = characters[characters.length - 1];
      character.confidence = Math.max(character.confidence, confidence);
      character.position += 0.5 / frameCount;
    } else if (bestClass !== BLANK_CLASS) {
      const text = dictionary[bestClass - 1] ?? " ";
      characters.push({ text, confidence, position: (frame + 0.5) / frameCount });
    }
    previousClass = bestClass;
  }
  return characters;
}
