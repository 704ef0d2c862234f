/** Hands a TypeScript file to the CommonJS loader, where @swc-node/register compiles it. */
export function load(url, context, loadNext) {
  const isTypeScript = new URL(url).pathname.endsWith(".ts");
  return isTypeScript ? { format: "commonjs", shortCircuit: true } : loadNext(url, context);
}
