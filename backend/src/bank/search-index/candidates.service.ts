import { normalizeForSearch } from "@dogear/text";
import { Injectable } from "@nestjs/common";
import { DatabaseService } from "../../database/database.service";
import { getQueryHashes } from "./index-hashes";

const MAX_CANDIDATE_COUNT = 200;
/** Together, these two limits make the cost of a query independent of the bank's size. */
const MAX_POSTINGS_PER_HASH = 250;
const MAX_VOTE_COUNT = 3_000;

/**
 * The rarest hashes vote first, until `MAX_VOTE_COUNT` is reached. A vote weighs more when its hash
 * is rare and when its question has few hashes, so a short stem can outrank a long one.
 */
const CANDIDATES_QUERY = `
  with posting_lists as (
    select list.*, sum(list.length) over (order by list.length rows unbounded preceding) as total
    from unnest($1::integer[]) query(hash), lateral (
      select array_agg(question_key) as keys, array_agg(hash_count) as hash_counts,
        count(*)::integer as length
      from (
        select question_key, hash_count from bank_shingles
        where segment = any(array(select generate_series(0, max(segment)) from bank_shingles))
          and hash = query.hash
        limit ${MAX_POSTINGS_PER_HASH}
      ) postings
    ) list
    where list.length > 0
  ), votes as (
    select posting.key, sum(1 / sqrt(length * posting.hash_count)) as weight
    from posting_lists, unnest(keys, hash_counts) posting(key, hash_count)
    where total <= ${MAX_VOTE_COUNT}
    group by posting.key
    order by weight desc, posting.key
    limit ${MAX_CANDIDATE_COUNT}
  )
  select question.* from votes, lateral (
    select id, stem, normalized_stem as "normalizedStem", image_urls <> '{}' as "hasFigure"
    from bank_questions where key = votes.key and not is_withdrawn limit 1
  ) question
  order by votes.weight desc, votes.key`;

export interface Candidate {
  id: string;
  stem: string;
  /** `normalizeForSearch(stem)`. */
  normalizedStem: string;
  hasFigure: boolean;
}

@Injectable()
export class CandidatesService {
  constructor(private readonly database: DatabaseService) {}

  /** Returns the questions that share the most shingles with `text`, best first. */
  async findCandidates(text: string): Promise<Candidate[]> {
    const { rows } = await this.database.pool.query<Candidate>({
      name: "find_bank_candidates",
      text: CANDIDATES_QUERY,
      values: [getQueryHashes(normalizeForSearch(text))],
    });
    return rows;
  }
}
