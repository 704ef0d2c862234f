import type { Rectangle } from "@dogear/contract";
import { type SQL, sql } from "drizzle-orm";
import { mistakeRecords } from "../../offline/records/tables/mistake.schema";
import type { Scope } from "../../offline/scope";

/** Finer than a pixel of the largest page. */
const FRACTION_DIGITS = 4;

/** A box on the image of a page, in fractions of its size. */
export interface PageArea {
  imageKey: string;
  box: Rectangle;
}

/** Returns the `sourceKey` of the mistake that is cropped from an area. */
export function formatAreaKey({ imageKey, box: { x, y, width, height } }: PageArea): string {
  const values = [x, y, width, height].map((value) => value.toFixed(FRACTION_DIGITS));
  return ["page", imageKey, ...values].join("/");
}

export function parseAreaKey(areaKey: string): PageArea {
  const [, imageKey, ...values] = areaKey.split("/");
  const [x, y, width, height] = values.map(Number);
  return { imageKey, box: { x, y, width, height } };
}

/** The condition that a mistake was cropped from `imageKey`, or by default from any page. */
export function matchPickedMistakes(imageKey = "*"): SQL {
  return sql`${mistakeRecords.sourceKey} glob ${`page/${imageKey}/*`}`;
}

/** Returns the boxes of a page that are in the mistake book. */
export async function listAddedBoxes({ db }: Scope, imageKey: string): Promise<Rectangle[]> {
  const rows = await db
    .select({ areaKey: sql<string>`${mistakeRecords.sourceKey}` })
    .from(mistakeRecords)
    .where(matchPickedMistakes(imageKey));
  return rows.map(({ areaKey }) => parseAreaKey(areaKey).box);
}
