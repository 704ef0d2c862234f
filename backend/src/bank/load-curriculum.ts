import type { BankRecord, QuestionSource } from "@dogear/contract";
import { getCurriculumVersion, listBankRecords } from "@dogear/curriculum";
import type { INestApplicationContext } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { crc32 } from "node:zlib";
import { DatabaseService } from "../database/database.service";
import { bankSourceVersions } from "./bank.schema";
import { BankImportService } from "./import/bank-import.service";
import type { ImportCounts, ImportListeners } from "./import/import-types";

export const CURRICULUM_SOURCE: QuestionSource = { name: "Dogear", license: null };

/** A point lists its questions in import order, which should mix its families. */
function shuffleById(records: BankRecord[]): BankRecord[] {
  return records
    .map((record) => ({ record, position: crc32(record.id) }))
    .sort((first, second) => first.position - second.position)
    .map(({ record }) => record);
}

/**
 * Loads Dogear's own questions and knowledge points. Returns null, without reading them, when the
 * database already has this version.
 */
export async function loadCurriculum(
  app: INestApplicationContext,
  listeners: ImportListeners = {},
  listRecords: () => Iterable<BankRecord> = listBankRecords,
): Promise<ImportCounts | null> {
  const { db } = app.get(DatabaseService);
  const version = getCurriculumVersion();
  const [loaded] = await db
    .select()
    .from(bankSourceVersions)
    .where(eq(bankSourceVersions.sourceName, CURRICULUM_SOURCE.name));
  if (loaded?.version === version) return null;

  const counts = await app.get(BankImportService).importRecords(shuffleById([...listRecords()]), {
    source: CURRICULUM_SOURCE,
    replacesSource: true,
    ...listeners,
  });
  await db
    .insert(bankSourceVersions)
    .values({ sourceName: CURRICULUM_SOURCE.name, version })
    .onConflictDoUpdate({ target: bankSourceVersions.sourceName, set: { version } });
  return counts;
}
