import {
  createEntry,
  type ImportEntry,
  RecordError,
  type RejectedRecord,
} from "../import/import-types";
import {
  convertFields,
  type FieldDefaults,
  type FieldValues,
  setFieldValue,
} from "./convert-fields";
import { checkSpreadsheetDamage } from "./spreadsheet-damage";
import { type Field, findField } from "./synonyms";

const REQUIRED_FIELDS: Field[] = ["stem", "answer", "explanation"];

/** A cell's text, or why it has none. The fault matters only in a column that is imported. */
export type Cell = string | { fault: string };

export interface TableRow {
  location: string;
  cells: Cell[];
}

type Columns = (Field | undefined)[];

/** Returns each column's field if `cells` is a header row, even an incomplete one, or else null. */
export function parseHeader(cells: Cell[]): Columns | null {
  const columns = cells.map((cell) => (typeof cell === "string" ? findField(cell) : undefined));
  return REQUIRED_FIELDS.filter((field) => columns.includes(field)).length >= 2 ? columns : null;
}

function findHeaderFault(columns: Columns): string | null {
  const missingField = REQUIRED_FIELDS.find((field) => !columns.includes(field));
  if (missingField) return `the header has no ${missingField} column`;
  const repeatedField = columns.find((field, index) => field && columns.indexOf(field) < index);
  return repeatedField ? `two columns hold ${repeatedField}; rename or delete one` : null;
}

export function reportMissingHeader(fileName: string): RejectedRecord {
  const message =
    "has no header row with the columns stem, answer and explanation (题目, 答案, 解析)";
  return { location: fileName, rejection: "invalid", message };
}

function getFieldValues(cells: Cell[], columns: Columns): FieldValues {
  if (cells.length > columns.length) {
    throw new RecordError(
      `has ${cells.length} cells, but the header has ${columns.length}; ` +
        "put double quotes around a cell that contains the separator",
    );
  }
  const values: FieldValues = {};
  cells.forEach((cell, index) => {
    const field = columns[index];
    if (!field) return;
    if (typeof cell !== "string") throw new RecordError(`${field} ${cell.fault}`);
    setFieldValue(values, field, cell);
  });
  checkSpreadsheetDamage(values);
  return values;
}

/**
 * Yields the records below the header row, skipping titles, empty rows and repeats of the header.
 * Returns whether there was a header row.
 */
export async function* readTable(
  rows: Iterable<TableRow> | AsyncIterable<TableRow>,
  defaults: FieldDefaults,
): AsyncGenerator<ImportEntry, boolean> {
  let header: { cells: Cell[]; columns: Columns } | undefined;
  for await (const { location, cells } of rows) {
    if (!header) {
      const columns = parseHeader(cells);
      if (!columns) continue;
      header = { cells, columns };
      const message = findHeaderFault(columns);
      if (message) {
        yield { location, rejection: "invalid", message };
        break;
      }
    }
    const { columns, cells: headerCells } = header;
    const isEmpty = cells.every((cell) => typeof cell === "string" && !cell.trim());
    if (isEmpty || cells.every((cell, index) => cell === headerCells[index])) continue;
    yield createEntry(location, () => convertFields(getFieldValues(cells, columns), defaults));
  }
  return header !== undefined;
}
