import { z } from "zod";
import { VERDICTS } from "../search";
import { questionDetailSchema } from "./bank";
import { rectangleSchema, rotationSchema } from "./geometry";

export const textRangeSchema = z
  .object({ start: z.int(), end: z.int() })
  .describe("A half-open range of UTF-16 offsets.");
export type TextRange = z.infer<typeof textRangeSchema>;

export const verdictReasonSchema = z
  .enum([
    "values_differ",
    "wording_differs",
    "extra_parts",
    "missing_parts",
    "figure",
    "emphasis",
    "unreadable",
  ])
  .describe("Why a verdict is not `same`.");
export type VerdictReason = z.infer<typeof verdictReasonSchema>;

export const matchDifferencesSchema = z.object({
  query: z.array(textRangeSchema).describe("Ranges of the searched text (`ocrText`)."),
  stem: z.array(textRangeSchema).describe("Ranges of `question.stem`, TeX source included."),
});
export type MatchDifferences = z.infer<typeof matchDifferencesSchema>;

export const matchSchema = questionDetailSchema.extend({
  score: z.number(),
  verdict: z.enum(VERDICTS),
  reason: verdictReasonSchema.nullable().describe("Null when the verdict is `same`."),
  differences: matchDifferencesSchema,
});
export type Match = z.infer<typeof matchSchema>;

export const solutionSchema = z
  .object({
    readAs: z.string().describe("The problem as the solver parsed it."),
    answer: z.string(),
    steps: z.array(z.string()),
    needsConfirmation: z
      .boolean()
      .describe("True when a digit or sign was read with doubt: the user confirms `readAs` first."),
  })
  .describe("A computed and checked solution of the searched text. Math is TeX between `$…$`.");
export type Solution = z.infer<typeof solutionSchema>;

export const searchAllowanceSchema = z.object({
  remainingToday: z.int().nullable().describe("Null for members, who have no daily limit."),
});
export type SearchAllowance = z.infer<typeof searchAllowanceSchema>;

export const searchResponseSchema = searchAllowanceSchema.extend({
  ocrText: z.string(),
  photoRotation: rotationSchema.describe("Makes the photo's text upright. 0 for a text search."),
  solution: solutionSchema.nullable(),
  matches: z.array(matchSchema),
});
export type SearchResponse = z.infer<typeof searchResponseSchema>;

export const pageQuestionSchema = z.object({
  label: z
    .string()
    .nullable()
    .describe("The printed number, such as `3`, `(2)` or `三`. Null for a box without one."),
  box: rectangleSchema.describe("In fractions of the uploaded photo's width and height."),
  text: z.string().describe("Without the number."),
  solution: solutionSchema.nullable(),
  matches: z.array(matchSchema),
});
export type PageQuestion = z.infer<typeof pageQuestionSchema>;

export const pageSearchResponseSchema = searchAllowanceSchema.extend({
  photoRotation: rotationSchema.describe("Makes the photo's text upright."),
  questions: z
    .array(pageQuestionSchema)
    .describe("In reading order, or one for each of the request's `boxes`."),
});
export type PageSearchResponse = z.infer<typeof pageSearchResponseSchema>;
