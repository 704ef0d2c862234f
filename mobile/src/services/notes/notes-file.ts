import type { SharedFile } from "../../device/sharing/sharing-service";
import type { Scope } from "../../offline/scope";
import { buildNotesPdf } from "../export/notes/notes-pdf";
import { buildNotesWord } from "../export/notes/notes-word";
import type { BuildContext } from "../pdf/build-context";
import { formatPlainText } from "./plain-text";
import { readNotes } from "./read-notes";

/** Without it, some viewers decode Chinese text in a legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";

export interface NotesFileOptions {
  documentId: string;
  format: "pdf" | "word" | "text";
  includesPhotos: boolean;
}

export async function buildNotesFile(
  scope: Scope,
  { documentId, format, includesPhotos }: NotesFileOptions,
  context: BuildContext,
): Promise<SharedFile> {
  const notes = await readNotes(scope, documentId);
  if (format === "text") {
    const bytes = new TextEncoder().encode(BYTE_ORDER_MARK + formatPlainText(notes));
    return { fileName: `${notes.title}.txt`, mimeType: "text/plain", bytes };
  }
  const pages = notes.pages.map((page) => ({
    ...page,
    photo: includesPhotos ? { readJpeg: () => scope.media.readBytes(page.photoKey) } : undefined,
  }));
  const buildFile = format === "word" ? buildNotesWord : buildNotesPdf;
  return buildFile({ title: notes.title, pages }, context);
}
