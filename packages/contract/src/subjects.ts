export const SUBJECTS = [
  "math",
  "chinese",
  "english",
  "physics",
  "chemistry",
  "biology",
  "history",
  "geography",
  "politics",
  "science",
] as const;
export type Subject = (typeof SUBJECTS)[number];
