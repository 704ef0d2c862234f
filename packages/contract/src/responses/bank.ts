import { z } from "zod";
import { INTERFACE_LANGUAGES } from "../languages";
import { SUBJECTS } from "../subjects";

export const questionSourceSchema = z.object({ name: z.string(), license: z.string().nullable() });
export type QuestionSource = z.infer<typeof questionSourceSchema>;

export const questionSchema = z
  .object({
    id: z.string(),
    subject: z.enum(SUBJECTS),
    gradeBand: z.string().describe("A grade or a range: `P3`, `J1-J3`."),
    language: z.enum(INTERFACE_LANGUAGES),
    stem: z.string().describe("Options are its last lines (`A. …`)."),
    answer: z.string(),
    explanation: z.string().describe("Each line is one step."),
    steps: z.array(z.string()),
    imageUrls: z
      .array(z.string())
      .describe("Paths of the figures, relative to the API's base URL."),
    source: questionSourceSchema,
  })
  .describe("In its texts, math is TeX between `$…$` and a literal dollar sign is `\\$`.");
export type Question = z.infer<typeof questionSchema>;

export const knowledgePointSchema = z.object({
  id: z.string(),
  subject: z.enum(SUBJECTS),
  name: z.string(),
  summary: z.string(),
});
export type KnowledgePoint = z.infer<typeof knowledgePointSchema>;

export const questionPreviewSchema = z.object({ id: z.string(), stem: z.string() });
export type QuestionPreview = z.infer<typeof questionPreviewSchema>;

export const questionDetailSchema = z.object({
  question: questionSchema,
  knowledgePoints: z.array(knowledgePointSchema),
  similar: z.array(questionPreviewSchema),
});
export type QuestionDetail = z.infer<typeof questionDetailSchema>;

export const questionListResponseSchema = z.object({
  questions: z.array(questionPreviewSchema),
  nextCursor: z.string().nullable(),
});
export type QuestionListResponse = z.infer<typeof questionListResponseSchema>;
