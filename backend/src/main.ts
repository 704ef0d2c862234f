import { RecognitionService } from "./recognition/recognition.service";
import { startServer } from "./start-server";

async function main(): Promise<void> {
  const app = await startServer({});
  app.enableShutdownHooks();
  await app.get(RecognitionService).warmUp();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
