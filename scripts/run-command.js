// Runs an operator's command: from source in a development checkout, and otherwise from the output
// of `npm run build`, which needs no dev dependency.
const { spawnSync } = require("node:child_process");
const { existsSync } = require("node:fs");

const ENTRY_POINTS = {
  "bank:import": {
    source: "dev/tools/import-bank.ts",
    compiled: "backend/dist/bank/import/import-bank.cli.js",
  },
  migrate: {
    source: "backend/src/database/migrate.cli.ts",
    compiled: "backend/dist/database/migrate.cli.js",
  },
  models: {
    source: "backend/src/recognition/models/download-models.cli.ts",
    compiled: "backend/dist/recognition/models/download-models.cli.js",
  },
};

const [commandName, ...commandArguments] = process.argv.slice(2);
const { source, compiled } = ENTRY_POINTS[commandName];
const canRunSource = existsSync(source) && existsSync("node_modules/@swc-node/register");
const nodeArguments = canRunSource
  ? ["--require", "@swc-node/register", source]
  : ["--conditions=compiled", compiled];

const { status } = spawnSync(process.execPath, [...nodeArguments, ...commandArguments], {
  stdio: "inherit",
});
process.exitCode = status ?? 1;
