import {
  startTemporaryServer,
  type TemporaryServer,
} from "@dogear/dev-server/start-temporary-server";

/** Runs a server for the enclosing Jest scope. The result is populated before its first test. */
export function setUpTestServer(
  ...[environment, services]: Parameters<typeof startTemporaryServer>
) {
  const server = {} as TemporaryServer;
  beforeAll(async () => {
    Object.assign(
      server,
      await startTemporaryServer({ RECOGNITION_THREADS: "1", ...environment }, services),
    );
  });
  afterAll(() => server.stop());
  return server;
}
