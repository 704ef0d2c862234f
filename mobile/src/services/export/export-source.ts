import type { StudyItem } from "../search/study-item";

/** The questions that a worksheet starts with. Ids are record ids, in print order. */
export type ExportSource =
  | { kind: "mistakes"; ids: string[] }
  | { kind: "favorites"; ids: string[] }
  | { kind: "item"; item: StudyItem };
