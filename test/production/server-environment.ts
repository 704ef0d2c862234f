import { createTemporaryDatabase } from "@dogear/dev-server/local-database";
import { DEV_MODELS_DIRECTORY } from "@dogear/dev-server/models/dev-models";
import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { Client } from "pg";

export const SAMPLE_PHOTO_PATH = path.join(__dirname, "../../dev/samples/question-english.jpg");

/** Creates a migrated database, a media directory and the settings that production requires. */
export async function createServerEnvironment() {
  const database = await createTemporaryDatabase();
  const variables = {
    DATABASE_URL: database.url,
    AUTH_SECRET: randomBytes(32).toString("hex"),
    MEDIA_DIR: await mkdtemp(path.join(tmpdir(), "dogear-media-")),
    MODELS_DIR: path.resolve(process.env.MODELS_DIR || DEV_MODELS_DIRECTORY),
  };

  async function runQuery(sql: string) {
    const client = new Client(database.url);
    await client.connect();
    return client.query(sql).finally(() => client.end());
  }

  async function dispose() {
    await database.drop();
    await rm(variables.MEDIA_DIR, { recursive: true });
  }

  return { variables, runQuery, dispose };
}
