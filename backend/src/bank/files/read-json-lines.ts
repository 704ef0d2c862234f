import path from "node:path";
import { createInterface } from "node:readline";
import { Readable } from "node:stream";
import type { z } from "zod";
import {
  createEntry,
  type ImportEntry,
  RecordError,
  type SourceRecord,
} from "../import/import-types";
import { parseWithSchema } from "../import/validate-record";
import { checkEncoding, decodeFile } from "./read-text";

function parseJson(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch (error) {
    throw new RecordError(`is not one JSON object (${String(error)})`);
  }
}

/** Yields what `convert` returns for each line that matches `schema`. `lineIndex` starts at 0. */
export async function* readJsonLines<Value>(
  filePath: string,
  schema: z.ZodType<Value>,
  convert: (value: Value, lineIndex: number) => SourceRecord,
): AsyncGenerator<ImportEntry> {
  await checkEncoding(filePath);
  const lines = createInterface({
    input: Readable.from(decodeFile(filePath)),
    crlfDelay: Infinity,
  });
  let lineNumber = 0;
  for await (const line of lines) {
    lineNumber++;
    if (!line.trim()) continue;
    yield createEntry(`${path.basename(filePath)} line ${lineNumber}`, () =>
      convert(parseWithSchema(schema, parseJson(line)), lineNumber - 1),
    );
  }
}
