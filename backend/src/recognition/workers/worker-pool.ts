import { Logger } from "@nestjs/common";
import path from "node:path";
import Piscina from "piscina";

/** A small young generation is collected often, which frees tensors and photos sooner. */
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 4 };

type PoolOptions = ConstructorParameters<typeof Piscina>[0];
/** The functions that a worker module exports. */
type WorkerExports<Worker> = { [Name in keyof Worker]: (task: never) => Promise<unknown> };

/** Calls the exports of `<workerName>.worker` on threads that start with the first task. */
export class WorkerPool<Worker extends WorkerExports<Worker>> {
  private readonly logger = new Logger(WorkerPool.name);
  private pool?: Piscina;

  constructor(
    private readonly workerName: string,
    private readonly options: PoolOptions,
  ) {}

  /** A failed task runs once more, because its worker may have crashed and been replaced. */
  async runTask<Name extends keyof Worker & string>(
    name: Name,
    task: Parameters<Worker[Name]>[0],
  ): Promise<Awaited<ReturnType<Worker[Name]>>> {
    // The extension is .ts when the server runs from source, and .js when it is compiled.
    const filename = path.join(__dirname, `${this.workerName}.worker${path.extname(__filename)}`);
    this.pool ??= this.createPool();
    try {
      return await this.pool.run(task, { filename, name });
    } catch (err) {
      this.logger.warn({ err }, `The ${this.workerName} task ${name} failed and is retried.`);
      return this.pool.run(task, { filename, name });
    }
  }

  async close(): Promise<void> {
    await this.pool?.close();
  }

  private createPool(): Piscina {
    const pool = new Piscina({
      ...this.options,
      resourceLimits: RESOURCE_LIMITS,
      stricterFIFO: true,
    });
    // Piscina replaces a crashed worker. Without a listener, the event would end the process.
    pool.on("error", (error) => this.logger.error(error));
    return pool;
  }
}
