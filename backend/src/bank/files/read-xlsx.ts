import { type CellValue, type RichText, Workbook, type Worksheet } from "exceljs";
import { stat } from "node:fs/promises";
import path from "node:path";
import { BYTES_PER_MB } from "@dogear/contract";
import { format } from "numfmt";
import type { ImportEntry } from "../import/import-types";
import type { FieldDefaults } from "./convert-fields";
import { type Cell, readTable, reportMissingHeader, type TableRow } from "./read-table";
import { RETYPE_ADVICE } from "./spreadsheet-damage";

/** A workbook keeps all its text in one shared table, so it cannot be read in constant memory. */
const MAX_WORKBOOK_MB = 20;

function formatRun({ text, font }: RichText): string {
  if (font?.vertAlign === "superscript") return `\\(^{${text}}\\)`;
  if (font?.vertAlign === "subscript") return `\\(_{${text}}\\)`;
  return text;
}

/** Returns a cell's text as the spreadsheet shows it: `50%` or `1/2`, not the stored 0.5. */
function formatCell(value: CellValue, numberFormat: string | undefined): Cell {
  if (value === null || value === undefined) return "";
  if (typeof value === "number") {
    const isGeneral = !numberFormat || numberFormat === "General" || numberFormat === "@";
    return isGeneral ? String(Number(value.toPrecision(15))) : format(numberFormat, value);
  }
  if (typeof value === "boolean") return value ? "True" : "False";
  if (typeof value === "string") return value;
  if (value instanceof Date) {
    return {
      fault: `is a date or time, which is what a spreadsheet makes of 1/2 or 3:4; ${RETYPE_ADVICE}`,
    };
  }
  if ("richText" in value) return value.richText.map(formatRun).join("");
  if ("hyperlink" in value) return formatCell(value.text, numberFormat);
  if ("error" in value) return value.error;
  return { fault: "is a formula with no saved result; open the workbook and save it again" };
}

function* listRows(sheet: Worksheet, tableName: string): Generator<TableRow> {
  const { rowCount, columnCount } = sheet;
  for (let rowNumber = 1; rowNumber <= rowCount; rowNumber++) {
    const row = sheet.findRow(rowNumber);
    if (!row?.hasValues) continue;
    const cells = Array.from({ length: columnCount }, (_, index) => {
      const cell = row.findCell(index + 1)?.master;
      // `value` omits a formula's result when that is 0, and `result` does not.
      return formatCell(cell?.result ?? cell?.value, cell?.numFmt);
    });
    yield { location: `${tableName} row ${rowNumber}`, cells };
  }
}

async function openWorkbook(filePath: string): Promise<Workbook> {
  const fileName = path.basename(filePath);
  if ((await stat(filePath)).size > MAX_WORKBOOK_MB * BYTES_PER_MB) {
    throw new Error(
      `${fileName} is larger than ${MAX_WORKBOOK_MB} MB. Save it as "CSV UTF-8", which has no limit.`,
    );
  }
  return new Workbook().xlsx.readFile(filePath).catch((cause: unknown) => {
    throw new Error(`${fileName} is not readable. Save it as .xlsx, without a password.`, {
      cause,
    });
  });
}

export async function* readXlsx(
  filePath: string,
  defaults: FieldDefaults,
): AsyncGenerator<ImportEntry> {
  const workbook = await openWorkbook(filePath);
  const fileName = path.basename(filePath);
  let tableCount = 0;
  for (const sheet of workbook.worksheets.filter(({ state }) => state === "visible")) {
    const rows = listRows(sheet, `${fileName} sheet "${sheet.name}"`);
    const hasHeader = yield* readTable(rows, defaults);
    if (hasHeader) tableCount++;
  }
  if (tableCount === 0) yield reportMissingHeader(fileName);
}
