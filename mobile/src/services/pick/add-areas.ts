import type { Rotation, Subject } from "@dogear/contract";
import type { Scope } from "../../offline/scope";
import { findMistakeBySource } from "../mistakes/add-result";
import { attachMatch, createMistake } from "../mistakes/create-mistake";
import type { SavedPhoto } from "../photos/save-photo";
import { inferPageSubject } from "./found-question";
import { formatAreaKey, type PageArea } from "./page-area";
import { readSearchedPage } from "./page-search";
import { findSolutionsJob } from "./solution-job";

export type CropSaver = (scope: Scope, area: PageArea, rotation: Rotation) => Promise<SavedPhoto>;

async function prepareEntry(scope: Scope, area: PageArea, saveCrop: CropSaver) {
  const { imageKey } = area;
  const sourceKey = formatAreaKey(area);
  const page = await readSearchedPage(scope, imageKey);
  // An adjusted box has another key, so it never takes an answer that was found for other text.
  const question = page?.questions.find(
    ({ box }) => formatAreaKey({ imageKey, box }) === sourceKey,
  );
  const photoKeys = await saveCrop(scope, area, page?.photoRotation ?? 0);
  return { imageKey, sourceKey, question, photoKeys };
}

/** Adds each of `areas` to the mistake book once, with or without a network. */
export async function addAreasToBook(
  scope: Scope,
  areas: PageArea[],
  subject: Subject,
  saveCrop: CropSaver,
): Promise<void> {
  const entries: Awaited<ReturnType<typeof prepareEntry>>[] = [];
  // One at a time, since each crop decodes a whole page.
  for (const area of areas) entries.push(await prepareEntry(scope, area, saveCrop));

  // The book lists the newest entry first, so this keeps the order of `areas`.
  entries.reverse();
  await scope.runTransaction(async ({ records, jobs }) => {
    for (const { imageKey, sourceKey, question, photoKeys } of entries) {
      if (await findMistakeBySource(records, sourceKey)) continue;
      const mistakeId = await createMistake(records, { subject, sourceKey, ...photoKeys });
      if (question) await attachMatch(records, mistakeId, question);
      else await jobs.enqueueJob(findSolutionsJob, imageKey, { isApproved: false });
    }
  });
}

/** Returns the subject of most of the questions that were found on these images. */
export async function suggestSubject(scope: Scope, imageKeys: string[]): Promise<Subject | null> {
  const pages = await Promise.all(imageKeys.map((imageKey) => readSearchedPage(scope, imageKey)));
  return inferPageSubject(pages.flatMap((page) => page?.questions ?? []));
}
