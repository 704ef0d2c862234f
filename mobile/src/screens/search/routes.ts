import type { KnowledgePoint, QuestionDetail } from "@dogear/contract";
import { CaptureQuestionScreen } from "../capture/CaptureQuestionScreen";
import { HistoryScreen } from "../history/HistoryScreen";
import { KnowledgePointScreen } from "../knowledge/KnowledgePointScreen";
import { PhotoViewerScreen } from "../photo/PhotoViewerScreen";
import { EditQuestionScreen } from "./EditQuestionScreen";
import { QuestionScreen } from "./QuestionScreen";
import { SearchResultScreen } from "./SearchResultScreen";

export type SearchParamList = {
  CaptureQuestion: undefined;
  /** Without parameters, the user types a new question. */
  EditQuestion: { searchId: string; text: string; photoKey?: string | null } | undefined;
  SearchResult: { searchId: string };
  /** `storedDetail` is shown until the server answers, so a saved question opens offline. */
  Question: { questionId: string; storedDetail?: QuestionDetail };
  KnowledgePoint: { knowledgePoint: KnowledgePoint };
  History: undefined;
  PhotoViewer: { mediaKey: string; title?: string };
};

export const searchScreens = {
  CaptureQuestion: () => CaptureQuestionScreen,
  EditQuestion: () => EditQuestionScreen,
  SearchResult: () => SearchResultScreen,
  Question: () => QuestionScreen,
  KnowledgePoint: () => KnowledgePointScreen,
  History: () => HistoryScreen,
  PhotoViewer: () => PhotoViewerScreen,
};
