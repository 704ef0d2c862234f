import type { Rotation } from "@dogear/contract";
import { getFullFrameCorners } from "@dogear/vision/edges";
import { createJobHandler, type JobHandler } from "../../offline/jobs/job-type";
import type { RecordPatch } from "../../offline/records/record-store";
import type { Scope } from "../../offline/scope";
import type { PageRecord } from "../documents/read-document";
import { enqueuePageRecognition } from "../notes/recognition-job";
import { hasLocalOriginal } from "./edit-pages";
import { locatePage } from "./imaging/locate-page";
import { type RenderedPage, renderPage } from "./imaging/render-page";
import {
  getImageSize,
  runInSkiaWorkspace,
  type SkiaModule,
  type SkiaWorkspace,
} from "./imaging/skia-workspace";
import { type PageEdit, processPageJob } from "./page-job";

async function saveImages({ media }: Scope, { imageBytes, thumbnailBytes }: RenderedPage) {
  return {
    imageKey: await media.saveBytes(imageBytes),
    thumbnailKey: await media.saveBytes(thumbnailBytes),
    byteCount: imageBytes.length + thumbnailBytes.length,
  };
}

async function renderFromOriginal(
  scope: Scope,
  workspace: SkiaWorkspace,
  page: PageRecord,
): Promise<RecordPatch<"page">> {
  const { originalKey, spreadIndex, filter = "original", rotation = 0 } = page;
  const photo = workspace.decodeImage(await scope.media.readBytes(originalKey ?? ""));
  const fields: RecordPatch<"page"> = { originalKey, spreadIndex, filter, rotation };
  let { corners } = page;
  if (!corners) {
    const edges = locatePage(workspace, photo, spreadIndex);
    corners = edges.corners;
    fields.needsReview = !edges.isConfident;
  }
  const images = await renderPage(workspace, photo, { corners, filter, rotation });
  return { ...fields, corners, ...(await saveImages(scope, images)) };
}

/** A phone without the original can only rotate the finished image. */
async function rotateFinishedImage(
  scope: Scope,
  workspace: SkiaWorkspace,
  page: PageRecord,
  rotation: Rotation,
): Promise<RecordPatch<"page">> {
  const image = workspace.decodeImage(await scope.media.readBytes(page.imageKey ?? ""));
  const images = await renderPage(workspace, image, {
    corners: getFullFrameCorners(getImageSize(image)),
    filter: "original",
    rotation: ((360 + rotation - (page.rotation ?? 0)) % 360) as Rotation,
  });
  return { rotation, ...(await saveImages(scope, images)) };
}

function applyEdit(page: PageRecord, edit: PageEdit): PageRecord {
  const isRetake = edit.originalKey && edit.originalKey !== page.originalKey;
  return { ...page, ...(isRetake && { corners: undefined, spreadIndex: undefined }), ...edit };
}

export function createProcessPageHandler(loadSkia: () => Promise<SkiaModule>): JobHandler {
  return createJobHandler(processPageJob, async (edit, { scope, key: pageId, signal }) => {
    const page = await scope.records.getRecord("page", pageId);
    if (!page) return;
    const editedPage = applyEdit(page, edit);
    const hasOriginal = await hasLocalOriginal(scope, editedPage.originalKey);
    const patch = await runInSkiaWorkspace(await loadSkia(), (workspace) =>
      hasOriginal
        ? renderFromOriginal(scope, workspace, editedPage)
        : rotateFinishedImage(scope, workspace, page, editedPage.rotation ?? 0),
    );
    await scope.runTransaction(async (transaction) => {
      if (signal.aborted) return;
      const updatedPage = await transaction.records.updateRecord("page", pageId, patch);
      if (updatedPage) await enqueuePageRecognition(transaction, pageId);
    });
  });
}
