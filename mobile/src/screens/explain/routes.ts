import type { ExplainedSearch } from "../../services/explain/request-explanation";
import { ExplainScreen } from "./ExplainScreen";

export type ExplainParamList = {
  Explain: { search: ExplainedSearch; photoKey?: string | null };
};

export const explainScreens = { Explain: () => ExplainScreen };
