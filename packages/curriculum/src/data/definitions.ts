import { parseGradeBand } from "@dogear/contract";
import { z } from "zod";

export const OPTION_LETTERS = ["A", "B", "C", "D"] as const;

/** YAML reads `answer: 12` as a number, which a teacher means as text. */
const text = z
  .union([z.string(), z.number()], { error: "expected text" })
  .transform(String)
  .pipe(z.string().trim().min(1));
const singleLine = text.refine((value) => !value.includes("\n"), "expected a single line");
const id = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, "expected a kebab-case id");
const name = z.string().regex(/^[A-Za-z][A-Za-z0-9]*$/, "expected letters and digits");
const gradeBand = z
  .string()
  .refine((value) => parseGradeBand(value) !== null, "expected a grade or range, such as P3-P4");

const variantValue = z.union([z.number(), z.string(), z.strictObject({ zh: text, en: text })]);
const wording = z.strictObject({ stem: text, steps: text, answer: text });

const familyDefinition = z.strictObject({
  id,
  gradeBand: gradeBand.optional(),
  variants: z.record(id, z.record(name, variantValue)).default({ default: {} }),
  given: z.record(name, text),
  let: z.record(name, text),
  require: z.array(text).default([]),
  check: z.array(text).min(1),
  bank: z.record(name, z.union([z.array(z.number()).min(1), text])),
  bankFilter: z.array(text).default([]),
  zh: wording,
  en: wording,
});

const openQuestion = z.strictObject({
  id,
  correct: z.undefined().optional(),
  zh: wording,
  en: wording,
});
const choiceWording = wording
  .omit({ answer: true })
  .extend({ options: z.array(singleLine).length(OPTION_LETTERS.length) });
const choiceQuestion = z.strictObject({
  id,
  correct: z.enum(OPTION_LETTERS),
  zh: choiceWording,
  en: choiceWording,
});
const questionDefinition = z.discriminatedUnion("correct", [openQuestion, choiceQuestion]);

const pointWording = z.strictObject({
  name: singleLine,
  idea: singleLine,
  example: singleLine,
  slip: singleLine,
  keywords: singleLine.transform((value) => value.split(/\s*[,，]\s*/)),
});

const pointDefinition = z
  .strictObject({
    gradeBand,
    zh: pointWording,
    en: pointWording,
    families: z.array(familyDefinition).default([]),
    questions: z.array(questionDefinition).default([]),
  })
  .refine((point) => point.families.length + point.questions.length > 0, {
    path: ["questions"],
    error: "expected at least one family or question",
  });

export type Wording = z.infer<typeof wording>;
export type FamilyDefinition = z.infer<typeof familyDefinition>;
export type QuestionDefinition = z.infer<typeof questionDefinition>;
export type PointDefinition = z.infer<typeof pointDefinition>;

/** Validates a parsed data file. The error message names each invalid field. */
export function parsePointDefinition(document: unknown): PointDefinition {
  const result = pointDefinition.safeParse(document);
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path, message }) =>
    path.length > 0 ? `${path.join(".")}: ${message}` : message,
  );
  throw new Error(messages.join("; "));
}
