import type { ExportSource } from "../../services/export/export-source";
import type { StudyItem } from "../../services/search/study-item";
import { ShareQuestionScreen } from "../share/ShareQuestionScreen";
import { ExportScreen } from "./ExportScreen";
import { RecentExportsScreen } from "./RecentExportsScreen";

export type ExportParamList = {
  Export: ExportSource;
  RecentExports: undefined;
  ShareQuestion: { item: StudyItem };
};

export const exportScreens = {
  Export: () => ExportScreen,
  RecentExports: () => RecentExportsScreen,
  ShareQuestion: () => ShareQuestionScreen,
};
