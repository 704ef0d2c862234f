import { NestFactory } from "@nestjs/core";
import type { NestExpressApplication } from "@nestjs/platform-express";
import helmet from "helmet";
import { Logger } from "nestjs-pino";
import { AppModule, type ServerServices } from "./app.module";
import { ServerSettings } from "./common/server.settings";
import { type Environment, loadEnvironment, parseSettings } from "./common/settings";

const MAX_JSON_BODY_SIZE = "4mb";

export async function startServer(
  services: ServerServices,
  environment: Environment = loadEnvironment(),
): Promise<NestExpressApplication> {
  const settings = parseSettings(ServerSettings, environment);
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.register(services, environment),
    {
      abortOnError: false,
      bufferLogs: true,
    },
  );
  app.useLogger(app.get(Logger));
  app.set("trust proxy", settings.TRUSTED_PROXY_COUNT);
  app.use(helmet({ crossOriginResourcePolicy: { policy: "cross-origin" } }));
  if (settings.CORS_ORIGINS) {
    app.enableCors({
      origin: settings.CORS_ORIGINS.split(","),
      exposedHeaders: ["Date"],
      maxAge: 3_600,
    });
  }
  app.useBodyParser("json", { limit: MAX_JSON_BODY_SIZE });
  await app.listen(settings.PORT, settings.HOST);
  return app;
}
