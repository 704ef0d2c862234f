import type { StudyItem } from "../../services/search/study-item";

export function ResultActions(_props: { item: StudyItem }) {
  return null;
}
