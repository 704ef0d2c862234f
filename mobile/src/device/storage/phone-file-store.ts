import { Directory, File, Paths } from "expo-file-system";
import { ApiError } from "../../api/api-error";
import type { FileStore } from "./storage-services";

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Creates missing parent directories. A failed write leaves no partial file. */
export function writeWholeFile(file: File, bytes: Uint8Array): void {
  try {
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    // When the disk fills, Android writes what fits and reports no error.
    if (file.size !== bytes.length)
      throw new Error(`Wrote ${file.size} of ${bytes.length} bytes to "${file.name}".`);
  } catch (error) {
    // iOS reports a full disk only in a localized message.
    const isDiskFull = Paths.availableDiskSpace < bytes.length;
    deleteEntry(file);
    throw isDiskFull ? new ApiError("DEVICE_STORAGE_FULL", String(error)) : error;
  }
}

export const phoneFileStore: FileStore = {
  writeFile: async (path, bytes) => writeWholeFile(getFile(path), bytes),

  readUri: (uri) => new File(uri).bytes(),

  getFileUri: async (path) => getFile(path).uri,

  async appendFormFile(form, field, path, contentType) {
    // React Native's XMLHttpRequest reads a part of this shape from disk in native code.
    // The DOM's FormData type does not list it.
    const { uri, name } = getFile(path);
    form.append(field, { uri, name, type: contentType } as unknown as Blob);
  },

  deleteFile: async (path) => deleteEntry(getFile(path)),

  deleteDirectory: async (path) => deleteEntry(new Directory(Paths.document, path)),
};
