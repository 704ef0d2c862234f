import type { ServerServices } from "@dogear/backend/app.module";
import type { Environment } from "@dogear/backend/common/settings";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createTemporaryDatabase } from "./local-database";
import { type DevServer, startDevServer } from "./start-dev-server";

export interface TemporaryServer extends DevServer {
  databaseUrl: string;
  mediaDirectory: string;
}

/** Starts a dev server on a free port, with a database and media directory that `stop` deletes. */
export async function startTemporaryServer(
  environment: Environment = {},
  services: ServerServices = {},
): Promise<TemporaryServer> {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "dogear-media-"));
  const server = await startDevServer(
    {
      PORT: "0",
      DATABASE_URL: database.url,
      MEDIA_DIR: mediaDirectory,
      MODELS_DIR: process.env.MODELS_DIR,
      ...environment,
    },
    services,
  );
  return {
    ...server,
    databaseUrl: database.url,
    mediaDirectory,
    stop: async () => {
      await server.stop();
      await database.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
