import { ApiError } from "../../api/api-error";
import type { Scope } from "../../offline/scope";
import { readDocument } from "../documents/read-document";
import { readRecognition } from "./recognition-job";
import { getPageText } from "./text/page-text";

export type StoredNotes = Awaited<ReturnType<typeof readNotes>>;

/** Returns the title of a document, and the text and photo of each page as the editor shows them. */
export async function readNotes(scope: Scope, documentId: string) {
  const content = await readDocument(scope, documentId);
  if (!content) throw new ApiError("NOT_FOUND", `No document has the id "${documentId}".`);
  const pages = await Promise.all(
    content.pages.map(async (page) => {
      const recognition = await readRecognition(scope, page.id);
      const photoKey = page.imageKey || page.originalKey || "";
      return {
        id: page.id,
        photoKey,
        language: recognition?.lang,
        ...getPageText(page, recognition),
      };
    }),
  );
  return { title: content.document.title, pages };
}
