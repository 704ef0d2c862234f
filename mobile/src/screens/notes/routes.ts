export type NotesParamList = Record<never, undefined>;

export const notesScreens = {};
