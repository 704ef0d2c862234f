import { pageRecord } from "@dogear/contract";
import type { z } from "zod";
import { matchJob } from "../../offline/jobs/job-rows";
import { defineJob } from "../../offline/jobs/job-type";
import { queuedJobs } from "../../offline/jobs/jobs.schema";
import type { Scope } from "../../offline/scope";

const pageEditSchema = pageRecord.schema.pick({
  originalKey: true,
  corners: true,
  filter: true,
  rotation: true,
});

/** The page fields to change. They are written together with the image that they produce. */
export type PageEdit = z.infer<typeof pageEditSchema>;

/** The job's key is the page's id. */
export const processPageJob = defineJob({
  name: "scanner.processPage",
  lane: "scanner",
  needsNetwork: false,
  payloadSchema: pageEditSchema,
});

/** Returns the queued edit of a page, which is empty when there is none. */
export async function readPendingEdit(
  { db }: Pick<Scope, "db">,
  pageId: string,
): Promise<PageEdit> {
  const job = await db.select().from(queuedJobs).where(matchJob(processPageJob.name, pageId)).get();
  return pageEditSchema.parse(job?.payload ?? {});
}
