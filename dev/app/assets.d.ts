declare module "*.wasm" {
  const moduleId: number;
  export default moduleId;
}
