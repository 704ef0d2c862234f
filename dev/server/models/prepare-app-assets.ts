import { loadEnvironment } from "@dogear/backend/common/settings";
import { buildRecognizerAssets } from "@dogear/mobile/recognizer/build-assets";
import { DEV_MODELS_DIRECTORY, ensureOfflineModels } from "./dev-models";

/** Generates the recognizer assets that an export of the app needs, without network access. */
export async function prepareAppAssets(): Promise<void> {
  const modelsDirectory = loadEnvironment().MODELS_DIR || DEV_MODELS_DIRECTORY;
  await ensureOfflineModels(modelsDirectory);
  await buildRecognizerAssets(modelsDirectory);
}
