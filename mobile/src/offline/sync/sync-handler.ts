import { createJobHandler } from "../jobs/job-type";
import { requestThumbnailPrefetch } from "../media/prefetch-thumbnails";
import { resumeBlockedUploads } from "../media/upload-queue";
import { requeueOutboxEntries } from "./outbox";
import { pullChanges } from "./pull-changes";
import { pushChanges } from "./push-changes";
import { syncJob } from "./sync-job";

export const syncHandler = createJobHandler(syncJob, async (_payload, context) => {
  const { scope } = context;
  // Pulling first corrects the clock and detects a restored backup before anything is sent.
  await pullChanges(context);
  // A sent entry that this pull did not confirm was lost by the server.
  await requeueOutboxEntries(scope.db, "sent");
  const pushedCount = await pushChanges(context);
  if (pushedCount > 0) await pullChanges(context);

  await resumeBlockedUploads(scope);
  await requestThumbnailPrefetch(scope);
  scope.events.emit("synced");
});
