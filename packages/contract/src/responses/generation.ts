import { z } from "zod";
import { LANGUAGES } from "../languages";

export const translateResponseSchema = z.object({
  sourceLang: z.enum(LANGUAGES).describe("The request's language, or the detected one for `auto`."),
  resultText: z.string(),
});
export type TranslateResponse = z.infer<typeof translateResponseSchema>;

export const explainResponseSchema = z.object({
  explanation: z.string().describe("Text with TeX between `$…$`."),
});
export type ExplainResponse = z.infer<typeof explainResponseSchema>;
