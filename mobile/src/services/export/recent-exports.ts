import { deriveRecordId } from "@dogear/contract";
import type { SharedFile } from "../../device/sharing/sharing-service";
import type { LocalRecord } from "../../offline/records/local-record";
import type { Scope } from "../../offline/scope";
import { createPdfFile } from "../pdf/writer/write-pdf";
import type { Worksheet } from "./worksheet/worksheet";

export type ExportRecord = LocalRecord<"export">;

/** Keeps a worksheet's PDF, which the media queue then uploads. An identical one is kept once. */
export async function saveExport(scope: Scope, worksheet: Worksheet, bytes: Uint8Array) {
  const { title, hasAnswers, questions } = worksheet;
  const fileKey = await scope.media.saveBytes(bytes);
  await scope.records.createRecord(
    "export",
    { title, fileKey, hasAnswers, questionCount: questions.length },
    deriveRecordId("export", fileKey),
  );
}

export function listRecentExports(scope: Scope): Promise<ExportRecord[]> {
  return scope.records.listRecords("export");
}

export async function readExportFile(scope: Scope, record: ExportRecord): Promise<SharedFile> {
  return createPdfFile(record.title, await scope.media.readBytes(record.fileKey ?? ""));
}
