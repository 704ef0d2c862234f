import { NestFactory } from "@nestjs/core";
import type { NestExpressApplication } from "@nestjs/platform-express";
import helmet from "helmet";
import { Logger } from "nestjs-pino";
import { AppModule, FEATURE_MODULES, type ServerServices } from "./app.module";
import { createRequestLogger } from "./common/logging/request-logger";
import { ServerSettings } from "./common/server.settings";
import { checkSettings, type Environment, loadEnvironment, parseSettings } from "./common/settings";
import { DatabaseSettings } from "./database/database.settings";
import { assertDatabaseMigrated } from "./database/migrate-database";
import { MetricsService } from "./metrics/metrics.service";
import { publishOpenApiDocument } from "./openapi/openapi-document";
import { listSettingsClasses } from "./settings-classes";

const MAX_JSON_BODY_SIZE = "4mb";
/** Node's default of five minutes would abort a 200 MB upload on a slow connection. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;

function configureHttp(app: NestExpressApplication, settings: ServerSettings): void {
  app.getHttpServer().requestTimeout = REQUEST_TIMEOUT_MS;
  // No client revalidates a response, so hashing each body would be wasted.
  app.set("etag", false);
  app.set("trust proxy", settings.TRUSTED_PROXY_COUNT);
  // These two come first, so that they also see the requests that the body parser refuses.
  app.use(createRequestLogger(settings));
  app.use(app.get(MetricsService).measureRequest);
  app.use(helmet({ crossOriginResourcePolicy: { policy: "cross-origin" } }));
  if (settings.CORS_ORIGINS) {
    app.enableCors({
      origin: settings.CORS_ORIGINS.split(",").map((origin) => origin.trim()),
      exposedHeaders: ["Date"],
      maxAge: 3_600,
    });
  }
  app.useBodyParser("json", { limit: MAX_JSON_BODY_SIZE });
}

export async function startServer(
  services: ServerServices,
  environment: Environment = loadEnvironment(),
): Promise<NestExpressApplication> {
  checkSettings(listSettingsClasses(services, environment), environment);
  await assertDatabaseMigrated(parseSettings(DatabaseSettings, environment).DATABASE_URL);

  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.register(services, environment),
    { abortOnError: false, bufferLogs: true },
  );
  const settings = parseSettings(ServerSettings, environment);
  app.useLogger(app.get(Logger));
  configureHttp(app, settings);
  publishOpenApiDocument(app, FEATURE_MODULES);
  await app.listen(settings.PORT, settings.HOST);
  return app;
}
