import type { SearchRecord } from "../../services/search/searches";

export function ExplanationOffer(_props: { search: SearchRecord }) {
  return null;
}
