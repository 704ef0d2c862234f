import type { Scope } from "../../offline/scope";
import { listFavoriteEntries } from "../favorites/list-favorites";
import { listMistakeEntries } from "../mistakes/mistake-entry";
import type { StudyItem } from "../search/study-item";
import {
  convertBankQuestion,
  convertMistake,
  convertStudyItem,
  type ExportQuestion,
} from "./questions/export-question";

/** The questions that a worksheet starts with. Ids are record ids, in print order. */
export type ExportSource =
  | { kind: "mistakes"; ids: string[] }
  | { kind: "favorites"; ids: string[] }
  | { kind: "item"; item: StudyItem };

/** Leaves out a record that was deleted, or whose question has not been downloaded. */
export async function listExportQuestions(
  scope: Scope,
  source: ExportSource,
): Promise<ExportQuestion[]> {
  if (source.kind === "item") return [convertStudyItem(source.item)];
  if (source.kind === "mistakes")
    return (await listMistakeEntries(scope, source.ids)).map(convertMistake);
  const favorites = await listFavoriteEntries(scope, source.ids);
  return favorites.flatMap(({ detail }) => (detail ? convertBankQuestion(detail) : []));
}
