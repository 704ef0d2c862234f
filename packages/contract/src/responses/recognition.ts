import { z } from "zod";
import { LANGUAGES } from "../languages";
import { rectangleSchema } from "./geometry";

export const ocrLineSchema = z.object({
  text: z.string(),
  confidence: z.number(),
  minConfidence: z
    .number()
    .optional()
    .describe("The confidence of the least certain letter or digit."),
  box: rectangleSchema.describe("In fractions of the photo's width and height."),
});
export type OcrLine = z.infer<typeof ocrLineSchema>;

export const ocrResponseSchema = z.object({
  text: z.string(),
  lang: z.enum(LANGUAGES),
  lines: z.array(ocrLineSchema),
});
export type OcrResponse = z.infer<typeof ocrResponseSchema>;
