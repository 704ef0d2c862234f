import { RecordError } from "../import/import-types";
import type { FieldValues } from "./convert-fields";

export const RETYPE_ADVICE = "format the column as Text and type the value again";

const MONTH = "(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)";
const DATE = new RegExp(
  String.raw`^(?:\d\d?[-.] ?${MONTH}|${MONTH}-\d\d|\d\d?月\d\d?日|\d{4}[/-]\d\d?[/-]\d\d?|\d\d?/\d\d?/\d{4})$`,
);
const ASKS_FOR_DATE =
  /[几哪某本同这那上下\d一二三四五六七八九十][月号]|哪一?天|日期|时间|节|生日|\b(?:date|when|birthday|wh\w+ day)\b/i;
const FORMULA_ERROR = /^#(?:NAME\?|VALUE!|REF!|DIV\/0!|NUM!|N\/A|#{3,})$/;
const ROUNDED_NUMBER = /^\d(?:[.,]\d+)?E\+[1-9]\d$/;

function findDamage(value: string, stem: string): string | null {
  if (FORMULA_ERROR.test(value)) return "a formula error";
  if (ROUNDED_NUMBER.test(value)) return "a long number that the spreadsheet rounded";
  if (DATE.test(value) && !ASKS_FOR_DATE.test(stem))
    return "a date, which is what a spreadsheet makes of 1/2";
  return null;
}

/** Throws a `RecordError` when a spreadsheet has replaced what the author typed. */
export function checkSpreadsheetDamage(values: FieldValues): void {
  for (const [field, value] of Object.entries(values)) {
    const damage = findDamage(value, values.stem ?? "");
    if (damage) throw new RecordError(`${field} "${value}" is ${damage}; ${RETYPE_ADVICE}`);
  }
}
