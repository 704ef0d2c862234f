// These declarations let the app type-check before `npm run build:recognizer` has run.
declare module "*/generated/recognizer-assets" {
  export const assetModuleIds: Record<string, number>;
}

declare module "*.bin" {
  const moduleId: number;
  export default moduleId;
}
