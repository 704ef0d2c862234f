import type { QuestionSource } from "@dogear/contract";
import type { INestApplicationContext } from "@nestjs/common";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { FieldDefaults } from "../files/convert-fields";
import { readBankFile } from "../files/read-bank-file";
import { CURRICULUM_SOURCE } from "../load-curriculum";
import { downloadSet } from "../sets/download-set";
import { PUBLIC_SETS, type PublicSetName } from "../sets/public-sets";
import { BankImportService } from "./bank-import.service";
import type { ImportCounts, ImportListeners } from "./import-types";

/** Imports a public set from a copy of its repository. */
export function importPublicSet(
  app: INestApplicationContext,
  setName: PublicSetName,
  directory: string,
  listeners: ImportListeners = {},
): Promise<ImportCounts> {
  const { source, readEntries } = PUBLIC_SETS[setName];
  return app
    .get(BankImportService)
    .importRecords(readEntries(directory), { source, figureDirectory: directory, ...listeners });
}

export async function downloadAndImportPublicSet(
  app: INestApplicationContext,
  setName: PublicSetName,
  archiveBaseUrl: string,
  listeners: ImportListeners = {},
): Promise<ImportCounts> {
  const directory = await mkdtemp(path.join(tmpdir(), "dogear-bank-"));
  try {
    await downloadSet(PUBLIC_SETS[setName], directory, archiveBaseUrl);
    return await importPublicSet(app, setName, directory, listeners);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

export interface FileImportOptions extends ImportListeners {
  /** The name defaults to the file's. */
  source?: Partial<QuestionSource>;
  defaults?: FieldDefaults;
  replacesSource?: boolean;
}

/** Imports a `.jsonl`, `.csv` or `.xlsx` file, with figures from the file's directory. */
export async function importFile(
  app: INestApplicationContext,
  filePath: string,
  { source, defaults, ...options }: FileImportOptions = {},
): Promise<ImportCounts> {
  const name = source?.name ?? path.parse(filePath).name;
  if (name === CURRICULUM_SOURCE.name)
    throw new Error(`The source name "${name}" is reserved. Pass another with --source.`);
  return app.get(BankImportService).importRecords(readBankFile(filePath, defaults), {
    source: { name, license: source?.license ?? null },
    figureDirectory: path.dirname(filePath),
    ...options,
  });
}
