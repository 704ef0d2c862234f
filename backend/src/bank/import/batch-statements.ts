/** Serializes the transactions of concurrent imports. */
export const BEGIN_EXCLUSIVELY =
  "begin; select pg_advisory_xact_lock(hashtext('dogear_bank_import'))";

export const SELECT_STORED_QUESTIONS = `
  select requested.id, alias.id is not null as "isAlias", question.fingerprint,
    coalesce(alias.source_name, question.source_name) as "sourceName",
    normalized_stem as "normalizedStem", content_hash as "contentHash",
    is_withdrawn as "isWithdrawn"
  from unnest($1::text[]) requested(id)
  left join bank_question_aliases alias on alias.id = requested.id
  join bank_questions question on question.id = coalesce(alias.question_id, requested.id)`;

/** Completes a statement whose `questions` are the rows that leave the index. */
const UNLINK_QUESTIONS = `
  links as (
    delete from bank_question_points using questions, unnest(knowledge_point_ids) point(id)
    where point_id = point.id and question_key = questions.key
  )
  select key, normalized_stem as "normalizedStem" from questions`;

export const DELETE_QUESTIONS = `
  with questions as (
    delete from bank_questions where id = any($1) returning *
  ), ${UNLINK_QUESTIONS}`;

/** Excludes a question that stands for a duplicate in this import or in another source. */
export const WITHDRAW_QUESTIONS = `
  with questions as (
    update bank_questions set is_withdrawn = true where key in (
      select key from bank_questions question
      where source_name = $1 and not is_withdrawn
        and not exists (select from imported_records where id = question.id)
        and id not in (
          select question_id from bank_question_aliases alias
          where source_name <> $1 or exists (select from imported_records where id = alias.id)
        )
      limit 20000
    ) returning *
  ), ${UNLINK_QUESTIONS}`;

export const INSERT_QUESTIONS = `
  with questions as (
    insert into bank_questions (
      id, subject, grade_band, language, stem, normalized_stem, answer, explanation, image_urls,
      knowledge_point_ids, source_name, source_license, similarity_key, fingerprint, content_hash
    )
    select * from json_to_recordset($1) question(
      id text, subject text, "gradeBand" text, language text, stem text, "normalizedStem" text,
      answer text, explanation text, "imageUrls" text[], "knowledgePointIds" text[],
      "sourceName" text, "sourceLicense" text, "similarityKey" bigint, fingerprint bigint,
      "contentHash" integer
    )
    returning id, key, knowledge_point_ids, similarity_key
  ), links as (
    insert into bank_question_points (point_id, question_key, similarity_key)
    select unnest(knowledge_point_ids), key, similarity_key from questions
  )
  select id, key from questions`;

export const DELETE_ALIASES = "delete from bank_question_aliases where id = any($1)";

export const INSERT_ALIASES = `
  insert into bank_question_aliases (id, question_id, source_name, source_license, fingerprint)
  select * from json_to_recordset($1) alias(
    id text, "questionId" text, "sourceName" text, "sourceLicense" text, fingerprint bigint
  )`;

/** Before a question is rewritten, one of its duplicates takes over the row, so it loses nothing. */
export const PROMOTE_ALIASES = `
  with promoted as (
    select distinct on (alias.question_id) alias.* from bank_question_aliases alias
    join bank_questions question
      on question.id = alias.question_id and question.fingerprint = alias.fingerprint
    where alias.question_id = any($1)
  ), renamed_questions as (
    update bank_questions question
    set id = promoted.id, source_name = promoted.source_name, source_license = promoted.source_license
    from promoted where question.id = promoted.question_id
  ), other_aliases as (
    update bank_question_aliases alias set question_id = promoted.id from promoted
    where (alias.question_id, alias.fingerprint) = (promoted.question_id, promoted.fingerprint)
      and alias.id <> promoted.id
  )
  delete from bank_question_aliases where id in (select id from promoted)`;
