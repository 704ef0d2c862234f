import { isObject } from "class-validator";
import path from "node:path";
import { z } from "zod";
import { type ImportEntry, RecordError } from "../import/import-types";
import {
  convertFields,
  type FieldDefaults,
  type FieldValues,
  setFieldValue,
} from "./convert-fields";
import { readCsv } from "./read-csv";
import { readJsonLines } from "./read-json-lines";
import { readXlsx } from "./read-xlsx";
import { type Field, findField } from "./synonyms";

const lineSchema = z.custom<object>(isObject, "is not a JSON object");

function formatJsonValue(value: unknown, field: Field): string {
  if (Array.isArray(value)) return value.map((item) => formatJsonValue(item, field)).join("\n");
  if (isObject(value)) throw new RecordError(`${field} is an object, not text`);
  return String(value ?? "");
}

function readJsonRecords(filePath: string, defaults: FieldDefaults): AsyncIterable<ImportEntry> {
  return readJsonLines(filePath, lineSchema, (line) => {
    const values: FieldValues = {};
    for (const [key, value] of Object.entries(line)) {
      const field = findField(key);
      if (field) setFieldValue(values, field, formatJsonValue(value, field));
    }
    return convertFields(values, defaults);
  });
}

/** Reads a teacher's or publisher's own file. */
export function readBankFile(
  filePath: string,
  defaults: FieldDefaults = {},
): AsyncIterable<ImportEntry> {
  switch (path.extname(filePath).toLowerCase()) {
    case ".jsonl":
      return readJsonRecords(filePath, defaults);
    case ".csv":
    case ".tsv":
      return readCsv(filePath, defaults);
    case ".xlsx":
      return readXlsx(filePath, defaults);
    default:
      throw new Error(`${filePath} is not a .jsonl, .csv or .xlsx file.`);
  }
}
