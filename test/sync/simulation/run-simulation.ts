import type { DevServer } from "@dogear/dev-server/start-dev-server";
import { setImmediate as waitForNextTurn } from "node:timers/promises";
import { MersenneTwister19937, Random } from "random-js";
import { SimulatedPhone } from "../../support/simulated-phone";
import { type ApiUser, createApiUser, HOUR_MS, YEAR_MS } from "../sync-api";
import { FaultyNetwork } from "./faulty-network";
import { findViolations } from "./find-violations";
import { SimulatedUser } from "./simulated-user";
import { WorkLedger } from "./work-ledger";

const PHONE_COUNT = 3;
const STEP_COUNT = 30;
const CLOCK_ERRORS_MS = [0, -HOUR_MS, HOUR_MS, -YEAR_MS, YEAR_MS];

interface StepContext {
  user: SimulatedUser;
  network: FaultyNetwork;
  random: Random;
}

const STEPS: { name: string; weight: number; runStep: (context: StepContext) => unknown }[] = [
  { name: "text edit", weight: 14, runStep: ({ user }) => user.typeText() },
  { name: "deletion", weight: 4, runStep: ({ user }) => user.deleteRecord() },
  { name: "undo", weight: 2, runStep: ({ user }) => user.undoDeletion() },
  { name: "creation", weight: 4, runStep: ({ user }) => user.addPage() },
  { name: "creation", weight: 1, runStep: ({ user }) => user.addMistake() },
  { name: "creation", weight: 1, runStep: ({ user }) => user.addDocument() },
  { name: "creation", weight: 1, runStep: ({ user }) => user.addExport() },
  { name: "sync", weight: 5, runStep: ({ user }) => user.phone.runSync() },
  // Not awaited, so that the following steps race with it.
  { name: "sync", weight: 3, runStep: ({ user }) => user.phone.scope.requestSync() },
  { name: "restart", weight: 1, runStep: ({ user }) => user.phone.restartApp() },
  { name: "late delivery", weight: 1, runStep: ({ network }) => network.deliverDelayedRequests() },
  {
    name: "connectivity change",
    weight: 2,
    runStep: ({ user: { phone } }) => phone.setOnline(!phone.storage.network.isConnected),
  },
  {
    name: "clock change",
    weight: 2,
    runStep: ({ user, random }) => (user.phone.clockErrorMs = random.pick(CLOCK_ERRORS_MS)),
  },
];
const WEIGHTED_STEPS = STEPS.flatMap((step) => Array.from({ length: step.weight }, () => step));

async function startPhone(server: DevServer, account: ApiUser, network: FaultyNetwork) {
  const phone = new SimulatedPhone(server.url);
  phone.transport = network.transport;
  phone.setOnline(false);
  await phone.startApp();
  await phone.client.startSession(account.session);
  return phone;
}

/** Gives every phone the same first records, so that the steps can conflict on them. */
async function shareFirstRecords(users: SimulatedUser[], network: FaultyNetwork) {
  await users[0].addMistake();
  await users[0].addDocument();
  await users[0].addTranslation();
  network.isReliable = true;
  for (const { phone } of users) await phone.reconnectAndSync();
  network.isReliable = false;
}

/** On a reliable network, each phone syncs once to push and once more to pull. */
async function settlePhones(phones: SimulatedPhone[], network: FaultyNetwork) {
  network.isReliable = true;
  for (const phone of phones) await phone.reconnectAndSync();
  await network.deliverDelayedRequests();
  for (const phone of phones) await phone.runSync();
}

/**
 * Runs three phones of one new user through random steps on a faulty network. `seed` fixes the
 * random choices; the timing of concurrent requests still varies between runs.
 */
export async function runSimulation(server: DevServer, seed: number) {
  const events: string[] = [];
  const random = new Random(MersenneTwister19937.seed(seed));
  const networkRandom = new Random(MersenneTwister19937.seed(random.int32()));
  const network = new FaultyNetwork(networkRandom, (name) => events.push(name));
  const ledger = new WorkLedger();
  const account = await createApiUser(server);
  const phones = await Promise.all(
    Array.from({ length: PHONE_COUNT }, () => startPhone(server, account, network)),
  );
  const users = phones.map((phone) => new SimulatedUser(phone, random, ledger));
  try {
    for (const phone of phones) phone.clockErrorMs = random.pick(CLOCK_ERRORS_MS);
    await shareFirstRecords(users, network);
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const { name, runStep } = random.pick(WEIGHTED_STEPS);
      events.push(name);
      await runStep({ user: random.pick(users), network, random });
      await waitForNextTurn();
    }
    await settlePhones(phones, network);

    const liveRecords = (await account.pullChanges()).filter(({ deleted }) => !deleted);
    const violations = await findViolations(account, phones, ledger, liveRecords);
    return { violations, events, liveRecords };
  } finally {
    await Promise.all(phones.map((phone) => phone.dispose()));
  }
}
