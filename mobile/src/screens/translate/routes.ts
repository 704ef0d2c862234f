export type TranslateParamList = Record<never, undefined>;

export const translateScreens = {};
