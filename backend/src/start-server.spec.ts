import { createServerEnvironment } from "../../test/production/server-environment";
import { startServer } from "./start-server";

let environment;
beforeEach(async () => (environment = await createServerEnvironment()));
afterEach(() => environment.dispose());

test("one error names every missing or invalid setting", async () => {
  const variables = { S3_ENDPOINT: "http://127.0.0.1:9", PORT: "eighty" };
  await expect(startServer({}, variables)).rejects.toThrow(
    /DATABASE_URL.+AUTH_SECRET.+S3_BUCKET.+S3_ACCESS_KEY.+S3_SECRET_KEY.+PORT/s,
  );
});

test("a database that was never migrated is refused", async () => {
  await environment.runQuery("drop schema drizzle cascade");
  await expect(startServer({}, environment.variables)).rejects.toThrow("npm run migrate");
});

test("a database that lacks the latest migration is refused", async () => {
  await environment.runQuery("update drizzle.__drizzle_migrations set created_at = 1");
  await expect(startServer({}, environment.variables)).rejects.toThrow("npm run migrate");
});
