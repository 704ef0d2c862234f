import { existsSync } from "node:fs";
import { buildRecognizerAssets } from "./build-assets";

if (existsSync(".env")) process.loadEnvFile();

buildRecognizerAssets(process.env.MODELS_DIR || "models").catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
