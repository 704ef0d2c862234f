import { loadCurriculum } from "@dogear/backend/bank/load-curriculum";
import { DEV_APP_DIRECTORY } from "@dogear/dev-server/expo-cli";
import { listenOnLoopback } from "@dogear/dev-server/listen-on-loopback";
import { startTemporaryServer } from "@dogear/dev-server/start-temporary-server";
import express from "express";
import { once } from "node:events";
import path from "node:path";

async function serveUntilDisconnected() {
  const disconnected = once(process, "disconnect");
  const fileServer = express().use(
    express.static(path.join(DEV_APP_DIRECTORY, "dist"), { maxAge: "1h" }),
  );
  const appOrigin = `http://${await listenOnLoopback(fileServer)}`;

  const server = await startTemporaryServer({ CORS_ORIGINS: appOrigin });
  try {
    await loadCurriculum(server.app);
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
