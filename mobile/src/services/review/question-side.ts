import type { MistakeEntry } from "../mistakes/mistake-entry";

/** Returns the part of an entry that may show the student's earlier working, if it can be spared. */
export function selectHiddenPart({
  question,
  photoKey,
  coveredPhotoKey,
}: MistakeEntry): "text" | "photo" | null {
  if (!photoKey || !question.text) return null;
  if (question.origin === "recognized") return "text";
  return coveredPhotoKey ? null : "photo";
}
