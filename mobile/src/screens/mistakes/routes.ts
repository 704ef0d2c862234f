export type MistakesParamList = Record<never, undefined>;

export const mistakesScreens = {};
