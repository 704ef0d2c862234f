import { z } from "zod";
import { defineJob } from "../jobs/job-type";

export const syncJob = defineJob({
  name: "sync",
  lane: "sync",
  needsNetwork: true,
  payloadSchema: z.null(),
});
