export const RECORD_TYPES = [
  "search",
  "mistake",
  "favorite",
  "document",
  "page",
  "translation",
] as const;
export type RecordType = (typeof RECORD_TYPES)[number];
