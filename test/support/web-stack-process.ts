import { loadCurriculum } from "@dogear/backend/bank/load-curriculum";
import { loadEnvironment } from "@dogear/backend/common/settings";
import { DEV_APP_DIRECTORY, runExpo } from "@dogear/dev-server/expo-cli";
import { listenOnLoopback } from "@dogear/dev-server/listen-on-loopback";
import { DEV_MODELS_DIRECTORY, ensureOfflineModels } from "@dogear/dev-server/models/dev-models";
import { startTemporaryServer } from "@dogear/dev-server/start-temporary-server";
import { buildRecognizerAssets } from "@dogear/mobile/recognizer/build-assets";
import express from "express";
import { once } from "node:events";
import path from "node:path";

async function exportWebApp(modelsDirectory: string) {
  if (process.env.SKIP_WEB_EXPORT) return;
  await buildRecognizerAssets(modelsDirectory);
  await runExpo(DEV_APP_DIRECTORY, ["export", "--platform", "web", "--no-minify"]);
}

async function serveUntilDisconnected() {
  const disconnected = once(process, "disconnect");
  const modelsDirectory = loadEnvironment().MODELS_DIR || DEV_MODELS_DIRECTORY;
  await ensureOfflineModels(modelsDirectory);
  const fileServer = express().use(express.static(path.join(DEV_APP_DIRECTORY, "dist")));
  const appOrigin = `http://${await listenOnLoopback(fileServer)}`;

  const server = await startTemporaryServer({ CORS_ORIGINS: appOrigin });
  try {
    await Promise.all([exportWebApp(modelsDirectory), loadCurriculum(server.app)]);
    const appUrl = `${appOrigin}/?apiPort=${new URL(server.url).port}`;
    process.send?.({ apiUrl: server.url, appUrl, databaseUrl: server.databaseUrl });
    await disconnected;
  } finally {
    await server.stop();
  }
}

serveUntilDisconnected().then(
  () => process.exit(0),
  (error) => {
    console.error(error);
    process.exit(1);
  },
);
