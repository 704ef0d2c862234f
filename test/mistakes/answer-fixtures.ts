import type { Answer, Match, Question, QuestionDetail, Verdict } from "@dogear/contract";

export const BANK_STEM = "A box holds $12$ pencils. How many pencils are in 5 boxes?";

export function createDetail(
  fields: Partial<Question> = {},
  knowledgePointNames = ["Multiplication"],
): QuestionDetail {
  return {
    question: {
      id: "pencils",
      subject: "math",
      gradeBand: "P3",
      language: "en",
      stem: BANK_STEM,
      answer: "60 pencils",
      explanation: "$12 \\times 5 = 60$",
      steps: ["$12 \\times 5 = 60$"],
      imageUrls: [],
      source: { name: "Workbook", license: null },
      ...fields,
    },
    knowledgePoints: knowledgePointNames.map((name) => ({
      id: name,
      subject: "math",
      name,
      summary: "",
    })),
    similar: [],
  };
}

export function createMatch(verdict: Verdict): Match {
  const reason = verdict === "same" ? null : "values_differ";
  return { ...createDetail(), score: 0.9, verdict, reason, differences: { query: [], stem: [] } };
}

export function createMatchAnswer(verdict: Verdict): Answer {
  return { kind: "match", detail: createMatch(verdict) };
}

export const PHOTO_KEY = `${"a".repeat(64)}.jpg`;
