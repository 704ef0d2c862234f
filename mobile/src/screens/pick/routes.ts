export type PickParamList = Record<never, undefined>;

export const pickScreens = {};
