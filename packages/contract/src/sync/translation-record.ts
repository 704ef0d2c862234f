import { z } from "zod";
import { LANGUAGES, SOURCE_LANGUAGES } from "../languages";
import { defineRecord } from "./record-definition";

export const translationRecord = defineRecord(
  z.object({
    sourceLang: z.enum(SOURCE_LANGUAGES),
    targetLang: z.enum(LANGUAGES),
    sourceText: z.string().default(""),
    resultText: z.string().default(""),
  }),
  { typedTextFields: ["sourceText"] },
);
