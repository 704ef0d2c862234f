import { build } from "esbuild";
import path from "node:path";

/** Blob and data URLs are local, so the page and its workers can reach no network. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:",
  "worker-src blob:",
  "connect-src blob: data:",
].join("; ");

export async function bundleScript(entryFileName: string): Promise<Buffer> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, "page", entryFileName)],
    bundle: true,
    minify: true,
    format: "iife",
    target: ["chrome97", "safari16.4"],
    loader: { ".png": "base64" },
    write: false,
  });
  return Buffer.from(outputFiles[0].contents);
}

export async function bundlePage(): Promise<Buffer> {
  return Buffer.from(
    `<!doctype html><meta charset="utf-8">` +
      `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">` +
      `<script>${await bundleScript("main.ts")}</script>`,
  );
}
