import { loadCurriculum } from "@dogear/backend/bank/load-curriculum";
import { loadEnvironment } from "@dogear/backend/common/settings";
import { warmUpSearch } from "@dogear/backend/search/warm-up-search";
import { buildRecognizerAssets } from "@dogear/mobile/recognizer/build-assets";
import { once } from "node:events";
import path from "node:path";
import { parseArgs } from "node:util";
import { compileBrowserApp } from "./compile-browser-app";
import { DEV_APP_DIRECTORY, spawnExpo } from "./expo-cli";
import { prepareDevDatabase } from "./local-database";
import { DEV_MODELS_DIRECTORY, ensureModels } from "./models/dev-models";
import { startDevServer } from "./start-dev-server";

const APP_PORT = "8081";
const DEV_MEDIA_DIRECTORY = path.join(__dirname, "../../.data/media");

async function prepareApp(modelsDirectory: string): Promise<void> {
  console.log("Compiling the app. The first time takes a minute or two.");
  await buildRecognizerAssets(modelsDirectory);
  await compileBrowserApp();
}

/** Runs Expo's dev server until it exits. It accepts other hosts only when the API does. */
async function serveApp(apiUrl: URL): Promise<void> {
  const hostMode = process.env.HOST ? "lan" : "localhost";
  const expo = spawnExpo(
    DEV_APP_DIRECTORY,
    ["start", "--web", "--port", APP_PORT, "--host", hostMode],
    { EXPO_PUBLIC_API_PORT: apiUrl.port },
  );
  process.once("exit", () => expo.kill());
  await once(expo, "exit");
}

async function main(): Promise<void> {
  const { values: options } = parseArgs({ options: { "with-app": { type: "boolean" } } });
  const environment = loadEnvironment();
  const databaseUrl = await prepareDevDatabase(environment);
  const modelsDirectory = environment.MODELS_DIR || DEV_MODELS_DIRECTORY;
  await ensureModels(modelsDirectory);

  const server = await startDevServer({
    ...environment,
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: environment.MEDIA_DIR || (environment.S3_ENDPOINT ? undefined : DEV_MEDIA_DIRECTORY),
    CORS_ORIGINS:
      environment.CORS_ORIGINS || `http://localhost:${APP_PORT},http://127.0.0.1:${APP_PORT}`,
  });
  await Promise.all([
    loadCurriculum(server.app),
    warmUpSearch(server.app),
    options["with-app"] && prepareApp(modelsDirectory),
  ]);
  console.log(`The Dogear API is ready at ${server.url}`);

  const stopEvents: Promise<unknown>[] = [once(process, "SIGINT"), once(process, "SIGTERM")];
  if (options["with-app"]) stopEvents.push(serveApp(new URL(server.url)));
  await Promise.race(stopEvents);
  await server.stop();
}

main().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
