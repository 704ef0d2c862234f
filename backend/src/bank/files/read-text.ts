import { createReadStream } from "node:fs";
import path from "node:path";
import { Readable } from "node:stream";
import { finished } from "node:stream/promises";

/** Decodes UTF-8 without its byte order mark, and throws at the first invalid sequence. */
export async function* decodeFile(filePath: string): AsyncGenerator<string> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  try {
    for await (const chunk of createReadStream(filePath))
      yield decoder.decode(chunk as Buffer, { stream: true });
    decoder.decode();
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).code !== "ERR_ENCODING_INVALID_ENCODED_DATA") throw cause;
    throw new Error(
      `${path.basename(filePath)} is not UTF-8, so nothing was imported. In Excel or WPS, choose ` +
        'Save As and then "CSV UTF-8" or .xlsx; in a text editor, save with the UTF-8 encoding.',
      { cause },
    );
  }
}

/** Reads the whole file once, so that one in another encoding is refused before any is imported. */
export async function checkEncoding(filePath: string): Promise<void> {
  await finished(Readable.from(decodeFile(filePath)).resume());
}
