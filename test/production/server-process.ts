import type { Environment } from "@dogear/backend/common/settings";
import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { waitUntil } from "../support/wait-until";

const READY_PATTERN = /The Dogear API is ready at (http:[^"]+)/;

export const COMPILED_SERVER_ARGUMENTS = ["--conditions=compiled", "backend/dist/main.js"];
export const TEST_SERVER_ARGUMENTS = [
  "--require",
  "@swc-node/register",
  path.join(__dirname, "test-entry-point.ts"),
];

const DEFAULT_ENVIRONMENT = {
  HOST: "127.0.0.1",
  LOG_LEVEL: "info",
  // As in `npm start`.
  MALLOC_ARENA_MAX: "2",
  // Empty values keep a developer's `.env` from connecting a test server to real services.
  MODEL_SERVER_URL: "",
  S3_ENDPOINT: "",
  SMTP_URL: "",
};

/** A server in a process of its own. After a restart it has the same URL. */
export class ServerProcess {
  url = "";
  /** What the current process has written to stdout and stderr. */
  output = "";
  private child?: ChildProcess;

  constructor(
    private readonly nodeArguments: string[],
    private readonly environment: Environment,
    private readonly workingDirectory = path.join(__dirname, "../.."),
  ) {}

  async start(): Promise<void> {
    const PORT = this.url ? new URL(this.url).port : "0";
    this.output = "";
    this.child = spawn(process.execPath, this.nodeArguments, {
      cwd: this.workingDirectory,
      env: { ...DEFAULT_ENVIRONMENT, PORT, ...this.environment },
      stdio: ["ignore", "pipe", "pipe", "ipc"],
    });
    for (const stream of [this.child.stdout, this.child.stderr])
      stream?.setEncoding("utf8").on("data", (text: string) => (this.output += text));

    await waitUntil(() => READY_PATTERN.test(this.output) || !this.isRunning());
    const match = READY_PATTERN.exec(this.output);
    if (!match) throw new Error(`The server exited before it was ready:\n${this.output}`);
    this.url = match[1];
  }

  sendMessage(message: string): void {
    this.child?.send(message);
  }

  /** Returns the exit code, which is null when `signal` killed the process. */
  async stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
    if (this.child?.kill(signal)) await once(this.child, "close");
    return this.child?.exitCode ?? null;
  }

  private isRunning(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }
}
