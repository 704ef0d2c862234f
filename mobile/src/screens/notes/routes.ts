import { NotesScreen } from "./NotesScreen";

export type NotesParamList = {
  Notes: { documentId: string; pageId?: string };
};

export const notesScreens = {
  Notes: () => NotesScreen,
};
