import type { FileStore } from "@dogear/mobile/src/device/storage/storage-services";

/** Returns the directory that contains `path`, creating it if needed, and the entry's name. */
async function resolvePath(path: string) {
  const segments = path.split("/");
  let directory = await navigator.storage.getDirectory();
  for (const segment of segments.slice(0, -1)) {
    directory = await directory.getDirectoryHandle(segment, { create: true });
  }
  return { directory, name: segments[segments.length - 1] };
}

async function getFile(path: string): Promise<File> {
  const { directory, name } = await resolvePath(path);
  return (await directory.getFileHandle(name)).getFile();
}

/** Stores files in the origin private file system. */
export function createBrowserFileStore(): FileStore {
  const objectUrls = new Map<string, string>();
  const filesByUrl = new Map<string, File>();

  async function deleteEntry(path: string): Promise<void> {
    const { directory, name } = await resolvePath(path);
    await directory.removeEntry(name, { recursive: true }).catch((error: DOMException) => {
      if (error.name !== "NotFoundError") throw error;
    });
  }

  return {
    async writeFile(path, bytes: Uint8Array<ArrayBuffer>) {
      const { directory, name } = await resolvePath(path);
      const handle = await directory.getFileHandle(name, { create: true });
      const stream = await handle.createWritable();
      await stream.write(bytes);
      await stream.close();
      // An object URL refers to a snapshot, which a write invalidates.
      objectUrls.delete(path);
    },

    async readUri(uri) {
      // Each fetch holds extra buffers until a garbage collection, which adds up over a long book.
      const source = filesByUrl.get(uri) ?? (await fetch(uri));
      return new Uint8Array(await source.arrayBuffer());
    },

    async getFileUri(path) {
      const existingUrl = objectUrls.get(path);
      if (existingUrl) return existingUrl;
      const file = await getFile(path);
      const objectUrl = URL.createObjectURL(file);
      filesByUrl.set(objectUrl, file);
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },

    appendFormFile: async (form, field, path) => form.append(field, await getFile(path)),
    deleteFile: deleteEntry,
    deleteDirectory: deleteEntry,
  };
}
