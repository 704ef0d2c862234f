import { z } from "zod";
import { MAX_DOCUMENT_PAGE_COUNT, MAX_DOCUMENT_TITLE_LENGTH } from "../limits";
import { recordIdSchema } from "./fields";
import { defineRecord } from "./record-definition";

export const DOCUMENT_KINDS = ["pages", "ebook", "notes"] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const documentTitleSchema = z
  .string()
  .trim()
  .min(1)
  .refine(
    (title) => [...title].length <= MAX_DOCUMENT_TITLE_LENGTH,
    `title must have at most ${MAX_DOCUMENT_TITLE_LENGTH} characters`,
  );

export const documentRecord = defineRecord(
  z.object({
    kind: z.enum(DOCUMENT_KINDS),
    title: documentTitleSchema,
    /** As its last writer knew it. The live page records are the exact count. */
    pageCount: z.int().min(0).max(MAX_DOCUMENT_PAGE_COUNT).default(0),
    bytes: z.int().min(0).default(0),
    /** Page ids in reading order; see `sortPages`. */
    pageOrder: z.array(recordIdSchema).optional(),
    /** Set by the server on a document that holds pages of a deleted or full one. */
    recoveryReason: z.enum(["deleted", "page_limit"]).optional(),
  }),
  { storageKind: "documents", typedTextFields: ["title"] },
);
