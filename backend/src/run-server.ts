import { type INestApplication, Logger } from "@nestjs/common";
import { collectDefaultMetrics } from "prom-client";
import type { ServerServices } from "./app.module";
import { MetricsService } from "./metrics/metrics.service";
import { warmUpSearch } from "./search/warm-up-search";
import { startServer } from "./start-server";

const SHUTDOWN_TIMEOUT_MS = 30_000;

const logger = new Logger("Server");

function exitAfterCrash(error: unknown): never {
  // Node's own report would print the error's message, which can quote a user's input.
  logger.fatal(error);
  process.exit(1);
}

function waitForStopSignal(): Promise<NodeJS.Signals> {
  // The listeners stay, because npm forwards a signal that the terminal has also sent.
  return new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
}

async function stopServer(app: INestApplication): Promise<void> {
  logger.log("Stopping after the requests in progress.");
  setTimeout(() => {
    logger.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms.`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await app.close();
}

async function serveUntilStopped(services: ServerServices): Promise<void> {
  const app = await startServer(services);
  const stopSignal = waitForStopSignal();
  process.on("uncaughtException", exitAfterCrash);
  collectDefaultMetrics({ register: app.get(MetricsService).registry });
  await warmUpSearch(app);
  logger.log(`The Dogear API is ready at ${await app.getUrl()}`);
  await stopSignal;
  await stopServer(app);
}

/** Runs the server as this process's only work. Exits on a failed start, SIGTERM or SIGINT. */
export function runServer(services: ServerServices): void {
  serveUntilStopped(services).then(
    () => process.exit(0),
    (error: Error) => {
      console.error(error.message);
      process.exit(1);
    },
  );
}
