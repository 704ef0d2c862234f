import { splitOptions } from "@dogear/text";
import { RecordError } from "../import/import-types";

const CONCLUDING_CHOICE =
  /(?:故选择?|答案[为是选]|[Tt]he answer is)[：: (（]*([A-H])[)）]?[。.．]?$/;

/**
 * Throws a `RecordError` when a single-choice record contradicts itself, which means that the
 * publisher's conversion damaged an option or the answer key.
 */
export function checkAnswerKey(stem: string, answer: string, explanation: string): void {
  const { options } = splitOptions(stem);
  const correctOption = options.find(({ label }) => label === answer);
  if (!correctOption?.text) return;

  const twin = options.find(({ label, text }) => label !== answer && text === correctOption.text);
  if (twin) throw new RecordError(`answer ${answer} has the same text as option ${twin.label}`);
  const concludedLabel = CONCLUDING_CHOICE.exec(explanation)?.[1];
  if (concludedLabel && concludedLabel !== answer)
    throw new RecordError(`answer is ${answer}, but explanation concludes ${concludedLabel}`);
}
