import { type BeforeApplicationShutdown, Injectable } from "@nestjs/common";
import { HttpAdapterHost } from "@nestjs/core";
import type { Server } from "node:http";

const IDLE_CHECK_INTERVAL_MS = 50;

/**
 * Closes each connection after its last response during shutdown. `Server.close` closes only
 * those that are idle at that moment, and a proxy would keep sending requests on the others.
 */
@Injectable()
export class ConnectionDrainService implements BeforeApplicationShutdown {
  constructor(private readonly adapterHost: HttpAdapterHost) {}

  beforeApplicationShutdown(): void {
    const server: Server = this.adapterHost.httpAdapter.getHttpServer();
    server.prependListener("request", (_request, response) =>
      response.setHeader("Connection", "close"),
    );
    const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
    server.once("close", () => clearInterval(timer));
  }
}
