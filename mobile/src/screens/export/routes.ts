export type ExportParamList = Record<never, undefined>;

export const exportScreens = {};
