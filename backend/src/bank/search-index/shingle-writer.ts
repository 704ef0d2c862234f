import { pipeline } from "node:stream/promises";
import type { ClientBase } from "pg";
import { from as copyFrom } from "pg-copy-streams";

/** A segment's part of the index is about 300 MB. Each segment costs a query one probe a hash. */
const QUESTIONS_PER_SEGMENT = 2 ** 18;

const COPY_HEADER = Buffer.from("PGCOPY\n\xff\r\n\0\0\0\0\0\0\0\0\0", "latin1");
const COPY_TRAILER = Buffer.from([0xff, 0xff]);
const COPY_ROW_BYTES = 30;

export interface IndexedQuestion {
  key: number;
  hashes: number[];
}

function getSegment(questionKey: number): number {
  return Math.floor(questionKey / QUESTIONS_PER_SEGMENT);
}

/** Packs each hash and its question's index into one number, which allows a native sort. */
function sortEntries(questions: IndexedQuestion[]): Float64Array {
  const entries: number[] = [];
  questions.forEach(({ hashes }, index) => {
    for (const hash of hashes) entries.push(hash * questions.length + index);
  });
  return new Float64Array(entries).sort();
}

/** In binary COPY, a row is its field count and then each field's byte length and value. */
function writeRow(view: DataView, offset: number, hash: number, question: IndexedQuestion): void {
  view.setInt16(offset, 4);
  view.setInt32(offset + 2, 4);
  view.setInt32(offset + 6, hash);
  view.setInt32(offset + 10, 4);
  view.setInt32(offset + 14, question.key);
  view.setInt32(offset + 18, 2);
  view.setInt16(offset + 22, getSegment(question.key));
  view.setInt32(offset + 24, 2);
  view.setInt16(offset + 28, question.hashes.length);
}

/** Encodes rows in hash order, so that a batch visits each index page once. */
function encodeSortedRows(questions: IndexedQuestion[]): Buffer {
  const entries = sortEntries(questions);
  const view = new DataView(new ArrayBuffer(entries.length * COPY_ROW_BYTES));
  entries.forEach((entry, rowIndex) => {
    const hash = Math.floor(entry / questions.length);
    writeRow(view, rowIndex * COPY_ROW_BYTES, hash, questions[entry - hash * questions.length]);
  });
  return Buffer.from(view.buffer);
}

export async function insertShingles(
  client: ClientBase,
  questions: IndexedQuestion[],
): Promise<void> {
  await pipeline(
    [COPY_HEADER, encodeSortedRows(questions), COPY_TRAILER],
    client.query(
      copyFrom("copy bank_shingles (hash, question_key, segment, hash_count) from stdin binary"),
    ),
  );
}

export async function deleteShingles(
  client: ClientBase,
  questions: IndexedQuestion[],
): Promise<void> {
  const rows = questions.map(({ key, hashes }) => ({ key, hashes, segment: getSegment(key) }));
  await client.query(
    `delete from bank_shingles shingle
     using json_to_recordset($1) question(key integer, hashes integer[], segment smallint),
       unnest(question.hashes) stale(hash)
     where (shingle.segment, shingle.hash, shingle.question_key)
       = (question.segment, stale.hash, question.key)`,
    [JSON.stringify(rows)],
  );
}
