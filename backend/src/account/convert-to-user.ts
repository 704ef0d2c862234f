import type { User } from "@dogear/contract";
import type { users } from "./users.schema";

export function convertToUser(row: typeof users.$inferSelect): User {
  return {
    id: row.id,
    displayName: row.displayName,
    grade: row.grade,
    role: row.grade === "teacher" ? "teacher" : "student",
    createdAt: row.createdAt.toISOString(),
    trialGrantedAt: row.trialGrantedAt?.toISOString() ?? null,
  };
}
