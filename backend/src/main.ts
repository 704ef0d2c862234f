import { warmUpSearch } from "./search/warm-up-search";
import { startServer } from "./start-server";

async function main(): Promise<void> {
  const app = await startServer({});
  app.enableShutdownHooks();
  await warmUpSearch(app);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
