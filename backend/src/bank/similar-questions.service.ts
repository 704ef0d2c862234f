import {
  type InterfaceLanguage,
  type QuestionPreview,
  SIMILAR_QUESTION_COUNT,
  type Subject,
  SUBJECTS,
} from "@dogear/contract";
import { Injectable } from "@nestjs/common";
import { DatabaseService } from "../database/database.service";
import { getLevel, getWordingHash } from "./similarity-key";

const MAX_QUESTIONS_PER_WORDING = 2;

interface Origin {
  key: number;
  language: InterfaceLanguage;
  subject: Subject;
  knowledgePointIds: string[];
  similarityKey: number;
}

interface Neighbor extends QuestionPreview {
  similarityKey: number;
  /** 1 for the first question of a wording, 2 for the second. */
  ordinal: number;
}

interface Scope {
  name: string;
  text: string;
  values: string[];
}

/**
 * Builds a loose index scan that steps from similarity key $1 to the nearest distinct keys on both
 * sides, however many questions share each, and omits question $2. `scopeQuery` selects
 * `key` and `similarity_key`, and numbers its parameters from $3.
 */
function buildNeighborsQuery(scopeQuery: string): string {
  const buildWalk = (name: string, aggregate: "min" | "max", operator: ">" | "<") => `
    ${name}(position, distance) as (
      select $1::bigint, 0
      union all
      select (select ${aggregate}(similarity_key) from scope where similarity_key ${operator} position),
        distance + 1
      from ${name} where distance < ${SIMILAR_QUESTION_COUNT} and position is not null
    )`;
  return `
    with recursive scope as not materialized (${scopeQuery}),
      ${buildWalk("above", "min", ">")}, ${buildWalk("below", "max", "<")}
    select question.*, position::float8 as "similarityKey", ordinal::integer
    from (select position from above union select position from below) positions, lateral (
      select key, row_number() over () as ordinal from scope
      where similarity_key = position and key <> $2 limit ${MAX_QUESTIONS_PER_WORDING}
    ) neighbor, lateral (select id, stem from bank_questions where key = neighbor.key limit 1) question`;
}

const POINT_NEIGHBORS = {
  name: "find_point_neighbors",
  text: buildNeighborsQuery(
    "select question_key as key, similarity_key from bank_question_points where point_id = $3",
  ),
};
const SUBJECT_NEIGHBORS = {
  name: "find_subject_neighbors",
  text: buildNeighborsQuery(
    `select key, similarity_key from bank_questions
     where language = $3 and subject = $4 and not is_withdrawn`,
  ),
};

/** Lists where to look, in order of preference. Other subjects matter only in a very small bank. */
function listScopes({ knowledgePointIds, language, subject }: Origin): Scope[] {
  const subjects = [...new Set([subject, ...SUBJECTS])];
  return [
    ...knowledgePointIds.map((pointId) => ({ ...POINT_NEIGHBORS, values: [pointId] })),
    ...subjects.map((name) => ({ ...SUBJECT_NEIGHBORS, values: [language, name] })),
  ];
}

/** Orders by nearest band; within a band, each wording appears once before any repeats. */
function sortByPreference(neighbors: Neighbor[], originKey: number): Neighbor[] {
  const getLevelDistance = (neighbor: Neighbor) =>
    Math.abs(getLevel(neighbor.similarityKey) - getLevel(originKey));
  const getKeyDistance = (neighbor: Neighbor) => Math.abs(neighbor.similarityKey - originKey);
  return neighbors.toSorted(
    (first, second) =>
      getLevelDistance(first) - getLevelDistance(second) ||
      first.ordinal - second.ordinal ||
      getKeyDistance(first) - getKeyDistance(second),
  );
}

function canAddNeighbor(selection: Neighbor[], neighbor: Neighbor): boolean {
  const sameWording = selection.filter(
    ({ similarityKey }) => getWordingHash(similarityKey) === getWordingHash(neighbor.similarityKey),
  );
  return (
    selection.length < SIMILAR_QUESTION_COUNT &&
    sameWording.length < MAX_QUESTIONS_PER_WORDING &&
    sameWording.every(({ id }) => id !== neighbor.id)
  );
}

@Injectable()
export class SimilarQuestionsService {
  constructor(private readonly database: DatabaseService) {}

  async findSimilarQuestions(origin: Origin): Promise<QuestionPreview[]> {
    const selection: Neighbor[] = [];
    for (const scope of listScopes(origin)) {
      const { rows } = await this.database.pool.query<Neighbor>({
        ...scope,
        values: [origin.similarityKey, origin.key, ...scope.values],
      });
      for (const neighbor of sortByPreference(rows, origin.similarityKey)) {
        if (canAddNeighbor(selection, neighbor)) selection.push(neighbor);
      }
      if (selection.length === SIMILAR_QUESTION_COUNT) break;
    }
    return selection.map(({ id, stem }) => ({ id, stem }));
  }
}
