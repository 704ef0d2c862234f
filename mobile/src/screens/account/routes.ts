export type AccountParamList = Record<never, undefined>;

export const accountScreens = {};
