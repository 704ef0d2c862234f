import { PickQuestionsScreen } from "./PickQuestionsScreen";

export type PickParamList = {
  /** Opens at this page, and moves through the other pages of its document. */
  PickQuestions: { pageId: string };
};

export const pickScreens = {
  PickQuestions: () => PickQuestionsScreen,
};
