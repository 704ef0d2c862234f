// build-assets.ts has esbuild inline images as base64.
declare module "*.png" {
  const base64: string;
  export default base64;
}
