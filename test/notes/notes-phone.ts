import type { DocumentKind, Language } from "@dogear/contract";
import type { Scope } from "@dogear/mobile/src/offline/scope";
import { enqueuePageRecognition } from "@dogear/mobile/src/services/notes/recognition-job";
import { createPdf } from "../sync/sync-data";

interface PageOptions {
  kind?: DocumentKind;
  /** The default is a small file for tests that never decode it. */
  image?: Buffer;
  language?: Language;
}

/** Adds a document of one finished page, and queues its recognition as the scanner does. */
export async function addPage(
  scope: Scope,
  { kind = "notes", image = createPdf(), language }: PageOptions = {},
) {
  const imageKey = await scope.media.saveBytes(image);
  return scope.runTransaction(async (transaction) => {
    const documentId = await transaction.records.createRecord("document", {
      kind,
      title: "Biology",
    });
    const pageId = await transaction.records.createRecord("page", { documentId, imageKey });
    await enqueuePageRecognition(transaction, pageId, language);
    return pageId;
  });
}

export function createOcrResponse(text: string, lang: Language = "en") {
  return { text, lang, lines: [] };
}
