import { startServer } from "./start-server";

startServer({}).then(
  (app) => app.enableShutdownHooks(),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
