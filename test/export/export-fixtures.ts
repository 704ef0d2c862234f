import type { Answer, Question, QuestionDetail, Verdict } from "@dogear/contract";
import sharp from "sharp";

export function createDetail(fields: Partial<Question> & { stem: string }): QuestionDetail {
  const question: Question = {
    id: fields.stem,
    subject: "math",
    gradeBand: "P4",
    language: "en",
    answer: "Twelve",
    explanation: "",
    steps: ["Multiply the two numbers."],
    imageUrls: [],
    source: { name: "Workbook", license: "CC0" },
    ...fields,
  };
  return { question, knowledgePoints: [], similar: [] };
}

export function createMatchAnswer(verdict: Verdict, detail: QuestionDetail): Answer {
  const reason = verdict === "same" ? null : "values_differ";
  const differences = { query: [], stem: [] };
  return { kind: "match", detail: { ...detail, score: 0.9, verdict, reason, differences } };
}

/** A dark gray JPEG with a red square in its top left corner. */
export function createMarkedJpeg(width = 200, height = 100) {
  const mark = { create: { width: 32, height: 32, channels: 3, background: "red" } } as const;
  return sharp({ create: { width, height, channels: 3, background: "#606060" } })
    .composite([{ input: mark, left: 0, top: 0 }])
    .jpeg()
    .toBuffer();
}

export const SENTENCES = {
  zh: "已知三角形ABC，求面积。",
  en: "Find the area of the triangle.",
  ja: "駅まで自転車で十分かかります。",
  th: "น้ำเดือดที่หนึ่งร้อยองศา",
  vi: "Nước sôi ở một trăm độ.",
  ru: "Найдите площадь треугольника.",
  fr: "Où est le cœur de la leçon ?",
  de: "Die Größe der Fläche.",
};
