import { PracticeScreen } from "../review/PracticeScreen";
import { ReviewScreen } from "../review/ReviewScreen";
import { EditMistakeScreen, NewMistakeScreen } from "./editor/MistakeEditorScreens";
import { MistakeScreen } from "./entry/MistakeScreen";
import { CoverPhotoScreen } from "./photo/CoverPhotoScreen";

export type MistakesParamList = {
  Mistake: { mistakeId: string };
  NewMistake: undefined;
  EditMistake: { mistakeId: string; focusedField?: "mySolution" | "myNote" };
  CoverPhoto: { mistakeId: string };
  Review: undefined;
  /** Bank questions to try one at a time, each with its answer hidden at first. */
  Practice: { questionIds: string[] };
};

export const mistakesScreens = {
  Mistake: () => MistakeScreen,
  NewMistake: () => NewMistakeScreen,
  EditMistake: () => EditMistakeScreen,
  CoverPhoto: () => CoverPhotoScreen,
  Review: () => ReviewScreen,
  Practice: () => PracticeScreen,
};
