import { listKnowledgePoints } from "@dogear/curriculum";
import { Injectable } from "@nestjs/common";
import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";
import { DatabaseService } from "../../database/database.service";
import { KnowledgePointClassifier } from "../classification/knowledge-point-classifier";
import { FiguresService } from "../figures.service";
import { BatchWriter } from "./batch-writer";
import {
  convertToRejectedRecord,
  type ImportCounts,
  type ImportEntries,
  type ImportOptions,
  type ImportOutcome,
  isRejectedRecord,
  type RejectedRecord,
  type SourceRecord,
} from "./import-types";
import { type PreparedQuestion, prepareQuestion } from "./prepare-question";
import { readFigure } from "./read-figure";
import { saveKnowledgePoints } from "./save-knowledge-points";
import { validateRecord } from "./validate-record";

export const BATCH_SIZE = 5_000;
const FIRST_BATCH_SIZE = 500;
/** Preparation is synchronous. It yields this often, so that the previous batch can be written. */
const RECORDS_PER_EVENT_LOOP_TURN = 25;
/** Smaller imports leave the vacuum to PostgreSQL's own schedule. */
const MIN_VACUUM_ROW_COUNT = 1_000;

interface Batch {
  questions: PreparedQuestion[];
  rejections: RejectedRecord[];
}

const ZERO_COUNTS: ImportCounts = {
  read: 0,
  added: 0,
  updated: 0,
  unchanged: 0,
  merged: 0,
  unexplained: 0,
  invalid: 0,
  withdrawn: 0,
};

/** Nothing overlaps the last write, so a batch stays a small part of the records before it. */
function getBatchSize(previousRecordCount: number): number {
  return Math.min(BATCH_SIZE, Math.max(FIRST_BATCH_SIZE, Math.floor(previousRecordCount / 5)));
}

function reportResults(
  results: (ImportOutcome | RejectedRecord)[],
  counts: ImportCounts,
  { onProgress, onRejected }: ImportOptions,
): void {
  counts.read += results.length;
  for (const result of results) {
    counts[typeof result === "string" ? result : result.rejection]++;
    if (typeof result !== "string") onRejected?.(result);
  }
  onProgress?.(counts);
}

@Injectable()
export class BankImportService {
  private classifier?: KnowledgePointClassifier;

  constructor(
    private readonly database: DatabaseService,
    private readonly figures: FiguresService,
  ) {}

  /**
   * Imports `entries` in batches, each searchable once it commits. Repeating an import, complete or
   * interrupted, writes only what is missing or changed.
   */
  async importRecords(entries: ImportEntries, options: ImportOptions): Promise<ImportCounts> {
    await saveKnowledgePoints(this.database.db, listKnowledgePoints());
    const counts = { ...ZERO_COUNTS };
    await BatchWriter.runWithWriter(this.database.pool, async (writer) => {
      // The stream prepares one batch ahead while PostgreSQL writes the current one.
      const batches: AsyncIterable<Batch> = Readable.from(this.prepareBatches(entries, options), {
        highWaterMark: 1,
      });
      for await (const { questions, rejections } of batches)
        reportResults([...rejections, ...(await writer.writeBatch(questions))], counts, options);

      if (options.replacesSource && counts.read > 0 && counts.invalid === 0)
        counts.withdrawn = await writer.withdrawMissingQuestions(options.source.name);
      if (counts.added + counts.updated >= MIN_VACUUM_ROW_COUNT) await writer.vacuumTables();
    });
    return counts;
  }

  private async *prepareBatches(
    entries: ImportEntries,
    options: ImportOptions,
  ): AsyncGenerator<Batch> {
    let batch: Batch = { questions: [], rejections: [] };
    let recordCount = 0;
    let batchStart = 0;
    for await (const entry of entries) {
      const result = isRejectedRecord(entry) ? entry : await this.prepareRecord(entry, options);
      if (isRejectedRecord(result)) batch.rejections.push(result);
      else batch.questions.push(result);

      recordCount++;
      if (recordCount % RECORDS_PER_EVENT_LOOP_TURN === 0) await setImmediate();
      if (recordCount === batchStart + getBatchSize(batchStart)) {
        yield batch;
        batchStart = recordCount;
        batch = { questions: [], rejections: [] };
      }
    }
    if (recordCount > batchStart) yield batch;
  }

  private async prepareRecord(
    sourceRecord: SourceRecord,
    { source, figureDirectory }: ImportOptions,
  ): Promise<PreparedQuestion | RejectedRecord> {
    const location = sourceRecord.location ?? sourceRecord.id;
    this.classifier ??= new KnowledgePointClassifier(listKnowledgePoints());
    try {
      const record = validateRecord(sourceRecord);
      if (figureDirectory)
        record.imageUrls = await this.importFigures(figureDirectory, record.imageUrls);
      return { location, ...prepareQuestion(record, source, this.classifier) };
    } catch (error) {
      return convertToRejectedRecord(error, location);
    }
  }

  private async importFigures(directory: string, relativePaths: string[]): Promise<string[]> {
    const figures = await Promise.all(
      relativePaths.map((relativePath) => readFigure(directory, relativePath)),
    );
    return Promise.all(figures.map((figure) => this.figures.saveFigure(figure)));
  }
}
