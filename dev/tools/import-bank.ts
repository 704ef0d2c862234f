import { runImportCommand } from "@dogear/backend/bank/import/import-command";
import { loadEnvironment } from "@dogear/backend/common/settings";
import { prepareDevDatabase } from "@dogear/dev-server/local-database";

runImportCommand(process.argv.slice(2), loadEnvironment(), prepareDevDatabase).then((exitCode) => {
  process.exitCode = exitCode;
});
