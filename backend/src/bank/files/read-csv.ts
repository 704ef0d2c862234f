import { type Options, parse } from "csv-parse";
import path from "node:path";
import { Readable } from "node:stream";
import type { ImportEntry } from "../import/import-types";
import type { FieldDefaults } from "./convert-fields";
import { parseHeader, readTable, reportMissingHeader, type TableRow } from "./read-table";
import { checkEncoding, decodeFile } from "./read-text";

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_ROWS_ABOVE_HEADER = 50;

function parseFile(filePath: string, options: Options): AsyncIterable<string[]> {
  return Readable.from(decodeFile(filePath)).compose(
    parse({
      record_delimiter: ["\r\n", "\n", "\r"],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      skip_records_with_error: true,
      ...options,
    }),
  );
}

/** The delimiter is the one with which a header row appears. */
async function findDelimiter(filePath: string): Promise<string> {
  for (const delimiter of DELIMITERS) {
    for await (const cells of parseFile(filePath, { delimiter, to: MAX_ROWS_ABOVE_HEADER + 1 })) {
      if (parseHeader(cells)) return delimiter;
    }
  }
  return DELIMITERS[0];
}

export async function* readCsv(
  filePath: string,
  defaults: FieldDefaults,
): AsyncGenerator<ImportEntry> {
  await checkEncoding(filePath);
  const fileName = path.basename(filePath);
  let lineNumber = 1;
  let hasUnclosedQuote = false;
  const records = parseFile(filePath, {
    delimiter: await findDelimiter(filePath),
    // With relaxed quotes and column counts, this is the only fault that the parser reports.
    on_skip: () => {
      hasUnclosedQuote = true;
      return undefined;
    },
  });

  async function* readRows(): AsyncGenerator<TableRow> {
    for await (const cells of records) {
      yield { location: `${fileName} line ${lineNumber}`, cells };
      lineNumber += cells.join(" ").split(/\r\n?|\n/).length;
    }
  }

  const hasHeader = yield* readTable(readRows(), defaults);
  if (!hasHeader) yield reportMissingHeader(fileName);
  if (hasUnclosedQuote) {
    const message = "opens a double quote that is never closed, so the rest of the file is unread";
    yield { location: `${fileName} line ${lineNumber}`, rejection: "invalid", message };
  }
}
