import type { Rotation, SearchResponse } from "@dogear/contract";
import { z } from "zod";
import { postPhotoSearch, postTextSearch } from "../../api/search";
import { createJobHandler, defineJob, type JobContext } from "../../offline/jobs/job-type";
import { recordAllowance } from "../../stores/daily-counter";
import { prefetchFigures } from "../figures/figure-store";
import { renderPhoto } from "../photos/render-photo";
import { savePhoto } from "../photos/save-photo";

const querySchema = z.union([z.object({ photoKey: z.string() }), z.object({ text: z.string() })]);
type SearchQuery = z.infer<typeof querySchema>;

/** The job's key is the id of its search record. */
export const searchJob = defineJob({
  name: "search",
  lane: "search",
  needsNetwork: true,
  payloadSchema: querySchema,
});

async function sendQuery(
  query: SearchQuery,
  { scope, key, signal }: JobContext,
): Promise<SearchResponse> {
  if ("text" in query) return postTextSearch(scope.api, query.text, signal);
  return postPhotoSearch(
    scope.api,
    await scope.media.createFormData("photo", query.photoKey),
    key,
    signal,
  );
}

async function storeUprightPhoto(
  photoKey: string,
  rotation: Rotation,
  { scope, key }: JobContext,
): Promise<void> {
  const photo = await renderPhoto(await scope.media.getFileUri(photoKey), { rotation });
  const savedPhoto = await savePhoto(scope, photo);
  await scope.records.updateRecord("search", key, {
    fullPhotoKey: savedPhoto.photoKey,
    photoKey: savedPhoto.thumbnailKey,
  });
}

export const searchHandler = createJobHandler(searchJob, async (query, context) => {
  const { scope, key } = context;
  const search = await scope.records.getRecord("search", key);
  if (!search) return;

  const response = await sendQuery(query, context);
  const { ocrText, matches, solution, photoRotation } = response;
  const matchedQuestionIds = matches.map((match) => match.question.id);
  recordAllowance(scope.id, response);
  await scope.records.updateRecord("search", key, (current) => {
    // Text that was edited during the request has a job of its own.
    const isStale = current.ocrText !== search.ocrText;
    return isStale ? {} : { ocrText, matchedQuestionIds, result: { matches, solution } };
  });

  await prefetchFigures(
    scope,
    matches.flatMap((match) => match.question.imageUrls),
  );
  if ("photoKey" in query && photoRotation !== 0)
    await storeUprightPhoto(query.photoKey, photoRotation, context);
});
