import type { TranslateRequest } from "@dogear/contract";
import { LoggableError } from "../common/logging/loggable-error";
import type { GenerateText } from "../model-server/model-server.service";
import { findTranslationFault } from "./find-translation-fault";
import { groupIntoBatches, joinPieces, type Piece, splitIntoPieces } from "./pieces";
import { createTranslationPrompt } from "./translation-prompt";

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;

/** Sends one piece a line. If the model merges or adds lines, each half is sent on its own. */
async function translateBatch(
  batch: Piece[],
  request: TranslateRequest,
  generateText: GenerateText,
): Promise<Piece[]> {
  const text = batch.map((piece) => piece.text).join("\n");
  const reply = (await generateText(createTranslationPrompt({ ...request, text }))).normalize();
  const fault = await findTranslationFault(reply, text, request.targetLang);
  if (fault)
    throw new LoggableError(
      `The reply for targetLang "${request.targetLang}" is invalid: ${fault}.`,
    );

  const lines = reply.split(LINE_BREAK).filter((line) => line.trim() !== "");
  if (lines.length === batch.length)
    return batch.map((piece, index) => ({ ...piece, text: lines[index].trim() }));
  if (batch.length === 1)
    throw new LoggableError(`The reply to one line has ${lines.length} lines.`);

  const middleIndex = Math.ceil(batch.length / 2);
  return [
    ...(await translateBatch(batch.slice(0, middleIndex), request, generateText)),
    ...(await translateBatch(batch.slice(middleIndex), request, generateText)),
  ];
}

/** Returns the translation with the line breaks of `request.text`, or throws if any batch fails. */
export async function translateInBatches(
  request: TranslateRequest,
  generateText: GenerateText,
): Promise<string> {
  const lines = request.text.split(LINE_BREAK);
  const translatedPieces: Piece[] = [];
  // One batch at a time, so that a long text does not fill the queue ahead of other callers.
  for (const batch of groupIntoBatches(splitIntoPieces(lines)))
    translatedPieces.push(...(await translateBatch(batch, request, generateText)));
  return joinPieces(lines, translatedPieces, request.targetLang);
}
