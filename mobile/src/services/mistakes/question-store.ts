import type { QuestionDetail } from "@dogear/contract";
import { eq } from "drizzle-orm";
import { z } from "zod";
import { fetchQuestion } from "../../api/bank";
import { createJobHandler, defineJob } from "../../offline/jobs/job-type";
import type { Scope } from "../../offline/scope";
import { prefetchFigures } from "../figures/figure-store";
import { storedQuestions } from "./stored-questions.schema";

/** Returns a bank question, downloading it on first use. */
export async function loadQuestion(scope: Scope, questionId: string): Promise<QuestionDetail> {
  const [storedQuestion] = await scope.db
    .select()
    .from(storedQuestions)
    .where(eq(storedQuestions.questionId, questionId));
  if (storedQuestion) return storedQuestion.detail;

  const detail = await fetchQuestion(scope.api, questionId);
  await prefetchFigures(scope, detail.question.imageUrls);
  await scope.db.insert(storedQuestions).values({ questionId, detail }).onConflictDoNothing();
  return detail;
}

/** The job's key is the question's id. */
export const downloadQuestionJob = defineJob({
  name: "download-question",
  lane: "questions",
  needsNetwork: true,
  payloadSchema: z.null(),
});

export const downloadQuestionHandler = createJobHandler(
  downloadQuestionJob,
  async (_payload, { scope, key }) => {
    await loadQuestion(scope, key);
  },
);
