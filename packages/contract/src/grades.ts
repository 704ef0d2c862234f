/** Primary, junior secondary and senior secondary grades, in ascending order. */
export const SCHOOL_GRADES = [
  "P1",
  "P2",
  "P3",
  "P4",
  "P5",
  "P6",
  "J1",
  "J2",
  "J3",
  "S1",
  "S2",
  "S3",
] as const;

export const GRADES = [...SCHOOL_GRADES, "teacher"] as const;
export type Grade = (typeof GRADES)[number];

/** Inclusive indexes into `SCHOOL_GRADES`. */
export interface GradeRange {
  firstIndex: number;
  lastIndex: number;
}

/** Parses a grade (`P3`) or an ascending range (`J1-J3`). Returns null for any other value. */
export function parseGradeBand(gradeBand: string): GradeRange | null {
  const indexes = gradeBand
    .split("-")
    .map((part) => SCHOOL_GRADES.findIndex((grade) => grade === part));
  const [firstIndex, lastIndex = firstIndex] = indexes;
  if (indexes.length > 2 || firstIndex < 0 || lastIndex < firstIndex) return null;
  return { firstIndex, lastIndex };
}
