import { createEntry, type ImportEntry, RecordError } from "../import/import-types";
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

/** Returns each column's field if `cells` is a header row, and null otherwise. */
export function parseHeader(cells: Cell[]): Columns | null {
  const columns = cells.map((cell) => (typeof cell === "string" ? findField(cell) : undefined));
  return REQUIRED_FIELDS.every((field) => columns.includes(field)) ? columns : null;
}

function checkColumns(columns: Columns, location: string): void {
  const repeatedField = columns.find((field, index) => field && columns.indexOf(field) < index);
  if (repeatedField)
    throw new Error(`${location}: two columns hold ${repeatedField}; rename or delete one.`);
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

/** Yields the records below the header row, skipping titles, empty rows and repeats of the header. */
export async function* readTable(
  tableName: string,
  rows: Iterable<TableRow> | AsyncIterable<TableRow>,
  defaults: FieldDefaults,
): AsyncGenerator<ImportEntry> {
  let header: { cells: Cell[]; columns: Columns } | undefined;
  for await (const { location, cells } of rows) {
    if (!header) {
      const columns = parseHeader(cells);
      if (!columns) continue;
      checkColumns(columns, location);
      header = { cells, columns };
    }
    const { columns, cells: headerCells } = header;
    const isEmpty = cells.every((cell) => typeof cell === "string" && !cell.trim());
    if (isEmpty || cells.every((cell, index) => cell === headerCells[index])) continue;
    yield createEntry(location, () => convertFields(getFieldValues(cells, columns), defaults));
  }
  if (!header) {
    const message =
      "has no header row with the columns stem, answer and explanation (题目, 答案, 解析)";
    yield { location: tableName, rejection: "invalid", message };
  }
}
