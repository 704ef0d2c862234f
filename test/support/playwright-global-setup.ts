import { startWebStack } from "./web-stack";

export default async function setUpPlaywright() {
  const stack = await startWebStack();
  process.env.E2E_API_URL = stack.apiUrl;
  process.env.E2E_APP_URL = stack.appUrl;
  process.env.E2E_DATABASE_URL = stack.databaseUrl;
  return stack.stop;
}
