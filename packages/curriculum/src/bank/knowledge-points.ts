import type { InterfaceLanguage, LocalizedText, Subject } from "@dogear/contract";
import { loadCurriculum } from "../data/load-curriculum";
import { mapLanguages } from "../map-languages";

export interface CurriculumKnowledgePoint {
  id: string;
  subject: Subject;
  gradeBand: string;
  /** Unique within the subject. */
  name: LocalizedText;
  /** Three lines (idea, worked example, usual slip), each starting with its label and a colon. */
  summary: LocalizedText;
  /** Terms that mark a question or its explanation as belonging to this point. */
  keywords: Record<InterfaceLanguage, string[]>;
}

const SUMMARY_FIELDS = ["idea", "example", "slip"] as const;
const SUMMARY_LABELS = {
  zh: { idea: "要点：", example: "例子：", slip: "易错：" },
  en: { idea: "Idea: ", example: "Example: ", slip: "Watch out: " },
};

export function listKnowledgePoints(): CurriculumKnowledgePoint[] {
  return loadCurriculum().map((point) => ({
    id: point.id,
    subject: point.subject,
    gradeBand: point.gradeBand,
    name: mapLanguages((language) => point[language].name),
    summary: mapLanguages((language) =>
      SUMMARY_FIELDS.map((field) => SUMMARY_LABELS[language][field] + point[language][field]).join(
        "\n",
      ),
    ),
    keywords: mapLanguages((language) => point[language].keywords),
  }));
}
