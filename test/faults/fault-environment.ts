import { MailCatcher } from "@dogear/dev-server/accounts/mail-catcher";
import { TEST_APP, TestAppStore } from "@dogear/dev-server/accounts/store/test-app-store";
import { startModelServerStandIn } from "@dogear/dev-server/model-server/model-server-stand-in";
import assert from "node:assert/strict";
import { createServerEnvironment } from "../production/server-environment";
import { ServerProcess, TEST_SERVER_ARGUMENTS } from "../production/server-process";
import { SimulatedPhone } from "../support/simulated-phone";
import { type SignedInUser, signInUser } from "../support/test-accounts";
import { getS3Environment, startS3StandIn } from "./s3-stand-in";
import { startDatabaseProxy, startProxy } from "./tcp-proxy";

async function startDependencies(databaseUrl: string) {
  const s3Server = await startS3StandIn();
  const mailCatcher = new MailCatcher();
  const modelServer = await startModelServerStandIn();
  const database = await startDatabaseProxy(databaseUrl);
  const storage = await startProxy(process.env.TEST_S3_URL ?? s3Server.url);
  const mail = await startProxy(await mailCatcher.startServer());
  const model = await startProxy(modelServer.environment?.MODEL_SERVER_URL ?? "");
  return {
    mailCatcher,
    proxies: {
      database: database.proxy,
      storage: storage.proxy,
      mail: mail.proxy,
      modelServer: model.proxy,
    },
    variables: {
      ...getS3Environment(storage.url),
      ...modelServer.environment,
      DATABASE_URL: database.url,
      MODEL_SERVER_URL: model.url,
      SMTP_URL: mail.url,
      MAIL_FROM: "server@dogear.test",
      MAIL_TO: "team@dogear.test",
    },
    stop: () => Promise.all([s3Server.stop(), mailCatcher.stopServer(), modelServer.stop?.()]),
  };
}

/** Starts a server process with a proxy in front of it and of each service that it depends on. */
export async function startFaultEnvironment() {
  const environment = await createServerEnvironment();
  const dependencies = await startDependencies(environment.variables.DATABASE_URL);
  const appStore = new TestAppStore();
  const [, , root] = await appStore.getChain();
  const preloadArguments = ["--require", require.resolve("./crashable-workers.js")];
  const server = new ServerProcess([...preloadArguments, ...TEST_SERVER_ARGUMENTS], {
    ...environment.variables,
    ...dependencies.variables,
    APP_STORE_ENVIRONMENT: TEST_APP.environment,
    RECOGNITION_QUEUE_SIZE: "2",
    RECOGNITION_THREADS: "1",
    TEST_ROOT_FINGERPRINT: root.certificate.fingerprint256,
  });
  await server.start();
  const api = await startProxy(server.url);
  const proxies = { ...dependencies.proxies, api: api.proxy };

  async function stop() {
    await server.stop("SIGKILL");
    for (const proxy of Object.values(proxies)) proxy.stop();
    await Promise.all([dependencies.stop(), environment.dispose()]);
  }

  const { mailCatcher } = dependencies;
  return { ...environment, server, apiUrl: api.url, proxies, appStore, mailCatcher, stop };
}

export type FaultEnvironment = Awaited<ReturnType<typeof startFaultEnvironment>>;

export interface ScenarioContext extends FaultEnvironment {
  /** A new user, whose client bypasses the API's proxy. */
  user: SignedInUser;
  /** Runs the app's offline client, signed in as `user`. */
  phone: SimulatedPhone;
}

/** Scenarios by title. Each causes a fault, and rejects unless the system recovers from it. */
export type Scenarios = Record<string, (context: ScenarioContext) => Promise<void>>;

export async function runScenario(environment: FaultEnvironment, scenario: Scenarios[string]) {
  const user = await signInUser(environment.server);
  const phone = new SimulatedPhone(environment.apiUrl);
  try {
    await phone.startApp();
    await phone.client.startSession(user);
    await phone.waitUntilIdle();
    await scenario({ ...environment, user, phone });
    assert.equal(phone.reportedErrors.join(), "");
  } finally {
    await phone.dispose();
    for (const proxy of Object.values(environment.proxies)) proxy.reconnect();
  }
}
