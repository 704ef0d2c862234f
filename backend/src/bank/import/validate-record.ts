import { type BankRecord, INTERFACE_LANGUAGES, parseGradeBand, SUBJECTS } from "@dogear/contract";
import { z } from "zod";
import { isStorableText } from "../../common/validation";
import { RecordError } from "./import-types";

const MAX_ID_LENGTH = 200;
const MAX_TEXT_LENGTH = 20_000;
const MAX_FIGURE_COUNT = 12;

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `is longer than ${maxLength} characters`)
    .refine(isStorableText, "contains NUL or a lone surrogate");
}

function createEnumSchema<const Values extends readonly string[]>(values: Values) {
  return z.enum(values, {
    error: ({ input }) => `"${String(input)}" is not one of ${values.join(", ")}`,
  });
}

const gradeBandSchema = z.string().transform((name, context) => {
  const range = parseGradeBand(name);
  if (range) return { name, range };
  context.addIssue(`"${name}" is not a grade (P1-P6, J1-J3, S1-S3) or a range of grades`);
  return z.NEVER;
});

const recordSchema = z.object({
  id: createTextSchema(MAX_ID_LENGTH).min(1, "is empty"),
  subject: createEnumSchema(SUBJECTS),
  gradeBand: gradeBandSchema,
  language: createEnumSchema(INTERFACE_LANGUAGES),
  stem: createTextSchema(MAX_TEXT_LENGTH).min(1, "is empty"),
  answer: createTextSchema(MAX_TEXT_LENGTH).min(1, "is empty"),
  explanation: createTextSchema(MAX_TEXT_LENGTH),
  knowledgePoints: z.array(z.string()),
  imageUrls: z
    .array(z.string())
    .max(MAX_FIGURE_COUNT, `has more than ${MAX_FIGURE_COUNT} figures`)
    .default([]),
  familyId: z.string().optional(),
});

export type ValidRecord = z.output<typeof recordSchema>;

/** Throws a `RecordError` that names each invalid field. */
export function parseWithSchema<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new RecordError(
    result.error.issues
      .map(({ path, message }) => `${path.join(".")} ${message}`.trim())
      .join("; "),
  );
}

export function validateRecord(record: BankRecord): ValidRecord {
  return parseWithSchema(recordSchema, record);
}
