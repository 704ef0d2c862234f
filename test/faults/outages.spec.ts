import { runScenario, startFaultEnvironment } from "./fault-environment";
import { OUTAGE_SCENARIOS } from "./outage-scenarios";

let environment;
beforeAll(async () => (environment = await startFaultEnvironment()));
afterAll(() => environment.stop());

test.each(Object.entries(OUTAGE_SCENARIOS))("%s", (_title, scenario) =>
  runScenario(environment, scenario),
);
