import { Logger } from "@nestjs/common";
import path from "node:path";
import Piscina from "piscina";

type PoolOptions = ConstructorParameters<typeof Piscina>[0];

/** Runs `runTask` of `<workerName>.worker` on threads that start with the first task. */
export class WorkerPool<Task, Result> {
  private readonly logger = new Logger(WorkerPool.name);
  private pool?: Piscina<Task, Result>;

  constructor(
    private readonly workerName: string,
    private readonly options: PoolOptions,
  ) {}

  run(task: Task): Promise<Result> {
    this.pool ??= this.createPool();
    return this.pool.run(task);
  }

  async close(): Promise<void> {
    await this.pool?.close();
  }

  private createPool(): Piscina<Task, Result> {
    // The extension is .ts when the server runs from source, and .js when it is compiled.
    const filename = path.join(__dirname, `${this.workerName}.worker${path.extname(__filename)}`);
    const pool = new Piscina<Task, Result>({ ...this.options, filename, name: "runTask" });
    // Piscina replaces a crashed worker. Without a listener, the event would end the process.
    pool.on("error", (error) => this.logger.error(error));
    return pool;
  }
}
