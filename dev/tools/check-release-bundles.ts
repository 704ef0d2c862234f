import { BYTES_PER_MB } from "@dogear/contract";
import { runExpo } from "@dogear/dev-server/expo-cli";
import { prepareAppAssets } from "@dogear/dev-server/models/prepare-app-assets";
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const MOBILE_DIRECTORY = path.join(__dirname, "../../mobile");
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, "dist");
const PLATFORMS = ["ios", "android"] as const;

const BUNDLE_BUDGET_MB = 12;
const ASSET_BUDGET_MB = 70;
/** Source map paths are relative to the repository root. */
const NON_RELEASE_SOURCE = /^\/(dev|test|bench)\/|\.spec\.tsx?$/;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

function readOutputJson<T>(relativePath: string): T {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

function sumMegabytes(relativePaths: string[]): number {
  const sizes = relativePaths.map(
    (relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size,
  );
  return sizes.reduce((sum, size) => sum + size, 0) / BYTES_PER_MB;
}

function checkBundle(platform: Platform): void {
  const { bundle, assets } = readOutputJson<ExportMetadata>("metadata.json").fileMetadata[platform];
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  const bundleSize = sumMegabytes([bundle]);
  const assetSize = sumMegabytes(assets.map((asset) => asset.path));
  console.log(
    `${platform}: ${sources.length} modules, bundle ${bundleSize.toFixed(1)} MB, assets ${assetSize.toFixed(1)} MB`,
  );

  assert(
    sources.includes("/mobile/index.ts"),
    `The ${platform} source map does not list /mobile/index.ts.`,
  );
  const nonReleaseSources = sources.filter((source) => NON_RELEASE_SOURCE.test(source));
  assert(
    nonReleaseSources.length === 0,
    `The ${platform} bundle contains ${nonReleaseSources.join(", ")}.`,
  );
  assert(bundleSize <= BUNDLE_BUDGET_MB, `The ${platform} bundle exceeds ${BUNDLE_BUDGET_MB} MB.`);
  assert(assetSize <= ASSET_BUDGET_MB, `The ${platform} assets exceed ${ASSET_BUDGET_MB} MB.`);
}

async function main(): Promise<void> {
  await prepareAppAssets();
  const platformArgs = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  // hermesc has no build for Linux on Arm.
  const bytecodeArgs =
    process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  await runExpo(MOBILE_DIRECTORY, ["export", "--source-maps", ...platformArgs, ...bytecodeArgs], {
    EXPO_PUBLIC_API_URL: "https://api.example.com",
  });
  PLATFORMS.forEach(checkBundle);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
