import type { INestApplicationContext } from "@nestjs/common";
import { NestFactory } from "@nestjs/core";
import path from "node:path";
import { parseArgs } from "node:util";
import { CoreModule } from "../../common/core.module";
import type { Environment } from "../../common/settings";
import { DatabaseModule } from "../../database/database.module";
import { BankModule } from "../bank.module";
import { loadCurriculum } from "../load-curriculum";
import { GITHUB_ARCHIVE_URL } from "../sets/download-set";
import { isPublicSetName, PUBLIC_SETS } from "../sets/public-sets";
import { downloadAndImportPublicSet, importFile, importPublicSet } from "./import-sources";
import type { ImportCounts, ImportListeners } from "./import-types";

const CURRICULUM_SET_NAME = "dogear";
const SET_NAMES = [CURRICULUM_SET_NAME, ...Object.keys(PUBLIC_SETS)];

const USAGE = `Usage:
  npm run bank:import -- FILE [--source NAME] [--license NAME] [--subject SUBJECT] [--grade BAND]
                              [--replace]
  npm run bank:import -- SET [--from DIR]
FILE is a .jsonl, .csv or .xlsx file. SET is one of ${SET_NAMES.join(", ")}.`;

function parseCommand(args: string[]) {
  const text = { type: "string" } as const;
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      from: text,
      source: text,
      license: text,
      subject: text,
      grade: text,
      replace: { type: "boolean" },
      help: { type: "boolean" },
    },
  });
  const [target] = positionals;
  if (positionals.length !== 1 || !(SET_NAMES.includes(target) || path.extname(target)))
    throw new Error(USAGE);
  return { target, ...values };
}

function formatCounts(counts: ImportCounts): string {
  return (
    `Read ${counts.read} records: ${counts.added} added, ${counts.updated} updated, ` +
    `${counts.unchanged} unchanged, ${counts.merged} merged as duplicates, ` +
    `${counts.unexplained} skipped without an explanation, ${counts.invalid} invalid.` +
    (counts.withdrawn > 0 ? ` Withdrew ${counts.withdrawn} questions that the source dropped.` : "")
  );
}

function createListeners(target: string): ImportListeners {
  return {
    onProgress: (counts) => console.log(`${target}: ${counts.read} records…`),
    onRejected: ({ location, rejection, message }) => {
      // A public set has thousands of these, and its operator cannot correct them.
      if (rejection === "unexplained" && isPublicSetName(target)) return;
      console.error(`${location}: ${message}`);
    },
  };
}

function importTarget(
  app: INestApplicationContext,
  { target, ...options }: ReturnType<typeof parseCommand>,
  workingDirectory: string,
): Promise<ImportCounts | null> {
  const listeners = createListeners(target);
  if (target === CURRICULUM_SET_NAME) return loadCurriculum(app, listeners);
  if (!isPublicSetName(target)) {
    return importFile(app, path.resolve(workingDirectory, target), {
      source: { name: options.source, license: options.license },
      defaults: { subject: options.subject, gradeBand: options.grade },
      replacesSource: options.replace,
      ...listeners,
    });
  }
  if (options.from)
    return importPublicSet(app, target, path.resolve(workingDirectory, options.from), listeners);
  console.log(`Downloading ${PUBLIC_SETS[target].repository}…`);
  return downloadAndImportPublicSet(app, target, GITHUB_ARCHIVE_URL, listeners);
}

/** Returns false when a file has no records, or has invalid ones. */
function reportResult(target: string, counts: ImportCounts | null): boolean {
  console.log(counts ? formatCounts(counts) : "Dogear's own bank is already up to date.");
  if (!counts || isPublicSetName(target)) return true;
  return counts.read > 0 && counts.invalid === 0;
}

/** Returns the exit code. `prepareDatabase` returns the URL of a migrated database. */
export async function runImportCommand(
  args: string[],
  environment: Environment,
  prepareDatabase: (environment: Environment) => Promise<string>,
): Promise<number> {
  let app: INestApplicationContext | undefined;
  try {
    const command = parseCommand(args);
    const DATABASE_URL = await prepareDatabase(environment);
    // An import waits for another one to finish, however long that takes.
    const coreModule = CoreModule.register({ DATABASE_URL, DATABASE_QUERY_TIMEOUT_MS: "0" });
    app = await NestFactory.createApplicationContext(
      { module: BankModule, imports: [coreModule, DatabaseModule] },
      { logger: false, abortOnError: false },
    );
    // npm runs scripts in the project's root, and sets INIT_CWD to the caller's directory.
    const counts = await importTarget(app, command, environment.INIT_CWD ?? ".");
    return reportResult(command.target, counts) ? 0 : 1;
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    return 1;
  } finally {
    await app?.close();
  }
}
