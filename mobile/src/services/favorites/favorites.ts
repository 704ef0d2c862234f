import { deriveRecordId, type QuestionDetail } from "@dogear/contract";
import { eq } from "drizzle-orm";
import { listIds } from "../../offline/records/record-rows";
import type { DeletedRecords } from "../../offline/records/record-store";
import { favoriteRecords } from "../../offline/records/tables/favorite.schema";
import type { Scope } from "../../offline/scope";

export async function isFavorite(scope: Scope, questionId: string): Promise<boolean> {
  const where = eq(favoriteRecords.questionId, questionId);
  return (await scope.records.countRecords("favorite", where)) > 0;
}

/** Saves the bank's question itself, so the verdict of a match is not kept. */
export function addFavorite(
  scope: Scope,
  { question, knowledgePoints, similar }: QuestionDetail,
): Promise<string> {
  const answer = { kind: "question", detail: { question, knowledgePoints, similar } } as const;
  const id = deriveRecordId("favorite", question.id);
  return scope.records.createRecord("favorite", { questionId: question.id, answer }, id);
}

/** Deletes every record of the question, since another client can choose its own record ids. */
export async function removeFavorite(scope: Scope, questionId: string): Promise<DeletedRecords> {
  const where = eq(favoriteRecords.questionId, questionId);
  const favorites = await scope.records.listRecords("favorite", { where });
  return scope.records.deleteRecords("favorite", listIds(favorites));
}
