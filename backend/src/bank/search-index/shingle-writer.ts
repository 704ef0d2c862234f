import { pipeline } from "node:stream/promises";
import type { ClientBase } from "pg";
import { from as copyFrom } from "pg-copy-streams";

/** A segment's part of the index is about 300 MB. Each segment costs a query one probe a hash. */
const QUESTIONS_PER_SEGMENT = 2 ** 18;

export interface IndexedQuestion {
  key: number;
  hashes: number[];
}

function getSegment(questionKey: number): number {
  return Math.floor(questionKey / QUESTIONS_PER_SEGMENT);
}

/** Returns COPY rows in hash order, so that a batch visits each index page once. */
function formatSortedRows(questions: IndexedQuestion[]): string {
  const questionCount = questions.length;
  // Packing each hash and question index into one number allows a native numeric sort.
  const entries = Float64Array.from(
    questions.flatMap(({ hashes }, index) => hashes.map((hash) => hash * questionCount + index)),
  ).sort();
  const rowEndings = questions.map(
    ({ key, hashes }) => `\t${key}\t${getSegment(key)}\t${hashes.length}\n`,
  );
  let rows = "";
  for (const entry of entries) {
    const hash = Math.floor(entry / questionCount);
    rows += hash + rowEndings[entry - hash * questionCount];
  }
  return rows;
}

export async function insertShingles(
  client: ClientBase,
  questions: IndexedQuestion[],
): Promise<void> {
  await pipeline(
    [formatSortedRows(questions)],
    client.query(
      copyFrom("copy bank_shingles (hash, question_key, segment, hash_count) from stdin"),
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
