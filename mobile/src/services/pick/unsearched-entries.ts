import { and, eq, isNull, sql } from "drizzle-orm";
import { mistakeMatchRecords, mistakeRecords } from "../../offline/records/tables/mistake.schema";
import type { Scope } from "../../offline/scope";
import { WHOLE_PHOTO } from "../photos/photo";
import { matchPickedMistakes, type PageArea, parseAreaKey } from "./page-area";

export interface UnsearchedEntry {
  mistakeId: string;
  pageArea: PageArea;
  /** The same question in the entry's own photo, which outlasts an edited or deleted page. */
  cropArea: PageArea;
}

/** Lists the picked mistakes that no search has answered yet, oldest first. */
export async function listUnsearchedEntries({ db }: Scope): Promise<UnsearchedEntry[]> {
  const { id, sourceKey, data, createdAt } = mistakeRecords;
  const rows = await db
    .select({
      mistakeId: id,
      areaKey: sql<string>`${sourceKey}`,
      photoKey: sql<string>`${data} ->> 'photoKey'`,
    })
    .from(mistakeRecords)
    .leftJoin(mistakeMatchRecords, eq(mistakeMatchRecords.parentId, id))
    .where(and(matchPickedMistakes(), isNull(mistakeMatchRecords.id)))
    .orderBy(createdAt);
  return rows.map(({ mistakeId, areaKey, photoKey }) => ({
    mistakeId,
    pageArea: parseAreaKey(areaKey),
    cropArea: { imageKey: photoKey, box: WHOLE_PHOTO },
  }));
}

/** Returns where the entry's question is on the image `imageKey`, if it is on it. */
export function findEntryArea(entry: UnsearchedEntry, imageKey: string): PageArea | undefined {
  return [entry.pageArea, entry.cropArea].find((area) => area.imageKey === imageKey);
}
