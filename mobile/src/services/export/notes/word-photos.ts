import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate } from "fflate";
import { mapWithProgress, type ProgressReporter } from "../../pdf/build-context";
import { mergeUint8Arrays } from "../../pdf/pdf-lib";
import type { NotesPage } from "./notes";

const MEDIA_DIRECTORY = "word/media/";

/** Returns the bytes that stand for a page's photo until `insertPhotos` replaces them. */
export function createPhotoPlaceholder(pageIndex: number): Uint8Array {
  return strToU8(String(pageIndex));
}

/**
 * Copies a Word file with its placeholders replaced, one photo at a time. Given the photos, docx
 * would hash and deflate all of them in one step, which freezes a phone for seconds a megabyte.
 */
export async function insertPhotos(
  wordFile: Uint8Array,
  pages: NotesPage[],
  reportProgress: ProgressReporter,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const parts = Object.entries(unzipSync(wordFile));
  await mapWithProgress(parts, reportProgress, async ([path, content]) => {
    const photo = path.startsWith(MEDIA_DIRECTORY) && pages[Number(strFromU8(content))].photo;
    const entry = new ZipDeflate(path, { level: photo ? 0 : 6 });
    zip.add(entry);
    entry.push(photo ? await photo.readJpeg() : content, true);
  });
  zip.end();
  return mergeUint8Arrays(chunks);
}
