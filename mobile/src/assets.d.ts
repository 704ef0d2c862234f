// Metro resolves an imported asset to its module id.
declare module "*.png" {
  const moduleId: number;
  export default moduleId;
}

declare module "*.ttf" {
  const moduleId: number;
  export default moduleId;
}
