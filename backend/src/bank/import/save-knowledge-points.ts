import { INTERFACE_LANGUAGES, type InterfaceLanguage } from "@dogear/contract";
import { sql } from "drizzle-orm";
import type { Queryable } from "../../database/database.service";
import { bankKnowledgePoints } from "../bank.schema";
import type { CurriculumKnowledgePoint } from "@dogear/curriculum";

/** A point has one id for each language, so that its id alone selects the text to show. */
export function getLocalizedPointId(pointId: string, language: InterfaceLanguage): string {
  return `${pointId}:${language}`;
}

export async function saveKnowledgePoints(
  db: Queryable,
  points: CurriculumKnowledgePoint[],
): Promise<void> {
  const rows = points.flatMap(({ id, subject, name, summary }) =>
    INTERFACE_LANGUAGES.map((language) => ({
      id: getLocalizedPointId(id, language),
      subject,
      name: name[language],
      summary: summary[language],
    })),
  );
  await db
    .insert(bankKnowledgePoints)
    .values(rows)
    .onConflictDoUpdate({
      target: bankKnowledgePoints.id,
      set: {
        subject: sql`excluded.subject`,
        name: sql`excluded.name`,
        summary: sql`excluded.summary`,
      },
    });
}
