import { z } from "zod";
import { LANGUAGES, SOURCE_LANGUAGES } from "../languages";
import { mediaKeySchema } from "./fields";
import { defineRecord } from "./record-definition";

export const translationRecord = defineRecord(
  z.object({
    sourceLang: z.enum(SOURCE_LANGUAGES),
    targetLang: z.enum(LANGUAGES),
    /** Empty until the photo has been read. */
    sourceText: z.string().default(""),
    /** Empty until the server has answered. */
    resultText: z.string().default(""),
    /** The source language that the server answered with. */
    detectedLang: z.enum(LANGUAGES).nullish(),
    photoKey: mediaKeySchema,
    /** True when `sourceText` is the photo's text, unedited. */
    isTextRecognized: z.boolean().optional(),
  }),
  { mediaFields: { photoKey: "local" }, typedTextFields: ["sourceText"] },
);
