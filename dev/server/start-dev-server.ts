import type { ServerServices } from "@dogear/backend/app.module";
import type { Environment } from "@dogear/backend/common/settings";
import { startServer } from "@dogear/backend/start-server";
import type { NestExpressApplication } from "@nestjs/platform-express";
import { startAccountStandIns } from "./accounts/account-stand-ins";
import { AdjustableClock } from "./clock/adjustable-clock";
import { createClockStandIn } from "./clock/clock-stand-in";
import { startModelServerStandIn } from "./model-server/model-server-stand-in";
import { DEV_MODELS_DIRECTORY } from "./models/dev-models";
import type { StandIn } from "./stand-in";

const DEFAULT_ENVIRONMENT = {
  HOST: "127.0.0.1",
  LOG_LEVEL: "warn",
  MODELS_DIR: DEV_MODELS_DIRECTORY,
};

export interface DevServer {
  app: NestExpressApplication;
  url: string;
  clock: AdjustableClock;
  stop: () => Promise<void>;
}

function mergeServices(serviceSets: ServerServices[]): ServerServices {
  const extraModules = serviceSets.flatMap((services) => services.extraModules ?? []);
  return Object.assign({}, ...serviceSets, { extraModules });
}

/** Later environments take precedence. An empty variable counts as unset. */
function mergeEnvironments(environments: Environment[]): Environment {
  return Object.fromEntries(environments.flatMap(Object.entries).filter(([, value]) => value));
}

/** Starts the API with stand-ins. `environment` and `services` take precedence over theirs. */
export async function startDevServer(
  environment: Environment,
  services: ServerServices = {},
): Promise<DevServer> {
  const clock = new AdjustableClock();
  const standIns: StandIn[] = [createClockStandIn(clock), await startAccountStandIns(clock)];
  if (!environment.MODEL_SERVER_URL) standIns.push(await startModelServerStandIn());
  const app = await startServer(
    mergeServices([...standIns.map((standIn) => standIn.services ?? {}), services]),
    mergeEnvironments([
      DEFAULT_ENVIRONMENT,
      ...standIns.map((standIn) => standIn.environment ?? {}),
      environment,
    ]),
  );
  return {
    app,
    url: await app.getUrl(),
    clock,
    stop: async () => {
      await app.close();
      for (const standIn of standIns) await standIn.stop?.();
    },
  };
}
