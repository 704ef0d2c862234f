import { DEV_APP_DIRECTORY, runExpo } from "@dogear/dev-server/expo-cli";
import { prepareAppAssets } from "@dogear/dev-server/models/prepare-app-assets";
import { build } from "esbuild";
import path from "node:path";

/** Removes a third of what the browser parses at each launch. Metro's own minifier is much slower. */
async function minifyBundles() {
  const bundleDirectory = path.join(DEV_APP_DIRECTORY, "dist/_expo/static/js/web");
  await build({
    entryPoints: [path.join(bundleDirectory, "*.js")],
    outdir: bundleDirectory,
    allowOverwrite: true,
    minifyWhitespace: true,
    tsconfigRaw: {},
    logLevel: "error",
  });
}

async function main() {
  await prepareAppAssets();
  await runExpo(DEV_APP_DIRECTORY, ["export", "--platform", "web", "--no-minify"]);
  await minifyBundles();
}

main().catch((error) => {
  console.error(error);
  process.exit(1);
});
