import type { JobHandler } from "@dogear/mobile/src/offline/jobs/job-type";
import type { OfflineClient } from "@dogear/mobile/src/offline/offline-client";
import type { Scope } from "@dogear/mobile/src/offline/scope";
import { startOfflineClient } from "@dogear/mobile/src/offline/start-offline-client";
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";
import { setImmediate as waitForNextTurn } from "node:timers/promises";
import { SimulatedStorage } from "./simulated-phone-storage";

/** Sits between the app and the server. Each call of `sendRequest` reaches the server. */
export type Transport = (
  sendRequest: () => Promise<AxiosResponse>,
  request: InternalAxiosRequestConfig,
) => Promise<AxiosResponse>;

export const reliableTransport: Transport = (sendRequest) => sendRequest();

export function createNetworkError() {
  return new AxiosError("Network Error", AxiosError.ERR_NETWORK);
}

/** Runs the app's real offline client in Node, on in-memory storage and an adjustable clock. */
export class SimulatedPhone {
  readonly storage = new SimulatedStorage();
  readonly reportedErrors: unknown[] = [];
  clockErrorMs = 0;
  transport = reliableTransport;
  private runningClient: OfflineClient | null = null;

  constructor(
    private readonly apiUrl: string,
    private readonly jobHandlers: JobHandler[] = [],
  ) {}

  get client(): OfflineClient {
    if (!this.runningClient) throw new Error("The app is not running; call startApp first.");
    return this.runningClient;
  }

  get scope(): Scope {
    return this.client.getScope();
  }

  get records() {
    return this.scope.records;
  }

  async startApp() {
    this.runningClient = await startOfflineClient({
      storage: this.storage,
      apiUrl: this.apiUrl,
      jobHandlers: this.jobHandlers,
      getLanguage: () => "en",
      getDeviceTime: () => Date.now() + this.clockErrorMs,
      reportError: (error) => this.reportedErrors.push(error),
    });
    this.installTransport(this.scope);
    this.client.sessionStore.subscribe(({ scope }) => this.installTransport(scope));
  }

  /** Running jobs can store nothing afterwards, as when the system ends the app. */
  async restartApp() {
    await this.client.close();
    await this.startApp();
  }

  setOnline(isOnline: boolean) {
    this.storage.network.setConnected(isOnline);
  }

  /** Waits until no job is running or about to start, without ending any back-off. */
  async waitUntilIdle() {
    await waitForNextTurn();
    await this.scope.jobs.waitUntilIdle();
  }

  /** Runs a sync and every other runnable job now. */
  async runSync() {
    this.scope.jobs.startJobs();
    await this.scope.requestSync();
    await this.waitUntilIdle();
  }

  async reconnectAndSync() {
    this.setOnline(true);
    await this.waitUntilIdle();
  }

  async dispose() {
    await this.runningClient?.close();
    const { sqlite } = this.storage;
    for (const name of sqlite.databases.keys()) await sqlite.deleteDatabase(name);
  }

  private installTransport(scope: Scope) {
    scope.api.defaults.adapter = async (request) => {
      if (!this.storage.network.isConnected) throw createNetworkError();
      return this.transport(() => axios.getAdapter("http")(request), request);
    };
  }
}
