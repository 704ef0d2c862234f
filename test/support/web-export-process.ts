import { DEV_APP_DIRECTORY, runExpo } from "@dogear/dev-server/expo-cli";
import { prepareAppAssets } from "@dogear/dev-server/models/prepare-app-assets";

async function main() {
  await prepareAppAssets();
  await runExpo(DEV_APP_DIRECTORY, ["export", "--platform", "web", "--no-minify"]);
}

main().catch((error) => {
  console.error(error);
  process.exit(1);
});
