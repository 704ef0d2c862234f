export type TranslateParamList = {
  /** With `photoKey`, that photo is read and translated. Without it, the user types. */
  Translate: { photoKey: string } | undefined;
};

export const translateScreens = { Translate: () => () => null };
