import { once } from "node:events";
import { z } from "zod";
import { setUpFakeTimers } from "../../../../test/support/fake-timers";
import { setUpSimulatedPhones } from "../../../../test/support/simulated-phones";
import { ApiError } from "../../api/api-error";
import { listQueuedJobs } from "./job-state";
import { createJobHandler, defineJob } from "./job-type";

const payloadSchema = z.string();
const sendJob = defineJob({ name: "send", lane: "send", needsNetwork: true, payloadSchema });
const scanJob = defineJob({ name: "scan", lane: "scan", needsNetwork: false, payloadSchema });

const startPhone = setUpSimulatedPhones();
const advanceTime = setUpFakeTimers();
const runSend = jest.fn();
const runScan = jest.fn();
const jobHandlers = [createJobHandler(sendJob, runSend), createJobHandler(scanJob, runScan)];
const listPayloads = (runJob) => runJob.mock.calls.map(([payload]) => payload);
const waitForAbort = (_payload, { signal }) => once(signal, "abort");

let phone;

async function enqueueJob(type, key, payload = key) {
  await phone.scope.jobs.enqueueJob(type, key, payload);
  await advanceTime(0);
}

beforeEach(async () => {
  jest.resetAllMocks();
  phone = await startPhone({ jobHandlers });
});

test("a network job survives a restart offline and runs once on reconnect", async () => {
  phone.setOnline(false);
  await enqueueJob(sendJob, "first");
  await phone.restartApp();
  expect(runSend).not.toHaveBeenCalled();
  await phone.reconnectAndSync();
  await phone.reconnectAndSync();
  expect(listPayloads(runSend)).toEqual(["first"]);
});

test("a local job runs offline", async () => {
  phone.setOnline(false);
  await enqueueJob(scanJob, "page");
  expect(listPayloads(runScan)).toEqual(["page"]);
});

test("a job that a restart interrupts runs again", async () => {
  runScan.mockImplementationOnce(() => new Promise(() => undefined));
  await enqueueJob(scanJob, "page");
  await phone.restartApp();
  await phone.waitUntilIdle();
  expect(listPayloads(runScan)).toEqual(["page", "page"]);
});

test("jobs with one key run once, with the latest payload", async () => {
  phone.setOnline(false);
  await enqueueJob(sendJob, "key", "old");
  await enqueueJob(sendJob, "key", "new");
  await phone.reconnectAndSync();
  expect(listPayloads(runSend)).toEqual(["new"]);
});

test("a job enqueued while it runs is run again", async () => {
  runSend.mockImplementationOnce(() => phone.scope.jobs.enqueueJob(sendJob, "key", "new"));
  await enqueueJob(sendJob, "key", "old");
  expect(listPayloads(runSend)).toEqual(["old", "new"]);
});

test("a job of a rolled-back transaction never runs", async () => {
  const transaction = phone.scope.runTransaction(async ({ jobs }) => {
    await jobs.enqueueJob(scanJob, "page", "page");
    throw new Error("interrupted");
  });
  await expect(transaction).rejects.toThrow("interrupted");
  await phone.waitUntilIdle();
  expect(runScan).not.toHaveBeenCalled();
});

test("a slow job delays its own lane and no other", async () => {
  runScan.mockImplementation(waitForAbort);
  await enqueueJob(scanJob, "first");
  await enqueueJob(scanJob, "second");
  await enqueueJob(sendJob, "search");
  expect(listPayloads(runScan)).toEqual(["first"]);
  expect(listPayloads(runSend)).toEqual(["search"]);
});

test("canceling a running job aborts it and frees its lane", async () => {
  runScan.mockImplementationOnce(waitForAbort);
  await enqueueJob(scanJob, "first");
  await enqueueJob(scanJob, "second");
  await phone.scope.jobs.cancelJob(scanJob, "first");
  await phone.waitUntilIdle();
  expect(listPayloads(runScan)).toEqual(["first", "second"]);
});

test("a transient failure is retried with a doubling delay", async () => {
  runSend.mockRejectedValue(new ApiError("NETWORK_UNAVAILABLE", "unreachable"));
  await enqueueJob(sendJob, "key");
  // Delays of 1, 2, 4 and 8 s, each with up to 25% jitter, fit; the next one of 16 s does not.
  await advanceTime(20_000);
  expect(runSend).toHaveBeenCalledTimes(5);
});

test("entering the foreground ends a back-off", async () => {
  runSend.mockRejectedValueOnce(new ApiError("NETWORK_TIMEOUT", "timeout"));
  await enqueueJob(sendJob, "key");
  phone.storage.network.enterForeground();
  await phone.waitUntilIdle();
  expect(runSend).toHaveBeenCalledTimes(2);
});

test("Retry-After holds the lane, even through a reconnect", async () => {
  runSend.mockRejectedValueOnce(new ApiError("BUSY", "busy", { retryAfterSeconds: 20 }));
  await enqueueJob(sendJob, "key");
  await phone.reconnectAndSync();
  await advanceTime(19_999);
  expect(runSend).toHaveBeenCalledTimes(1);
  await advanceTime(5_001);
  expect(runSend).toHaveBeenCalledTimes(2);
});

test("a job that keeps failing does not block its lane", async () => {
  runSend.mockImplementation(async (payload) => {
    if (payload === "failing") throw new ApiError("INTERNAL_ERROR", "server fault");
  });
  await enqueueJob(sendJob, "failing");
  await enqueueJob(sendJob, "valid");
  expect(await listQueuedJobs(phone.scope, "send")).toMatchObject([{ key: "failing" }]);
});

test("a refused job keeps its error code until it is retried", async () => {
  runSend.mockRejectedValueOnce(new ApiError("DAILY_LIMIT_REACHED", "limit"));
  await enqueueJob(sendJob, "key");
  await phone.reconnectAndSync();
  expect(await listQueuedJobs(phone.scope, "send")).toMatchObject([
    { isFailed: true, errorCode: "DAILY_LIMIT_REACHED" },
  ]);
  await phone.scope.jobs.retryJob(sendJob, "key");
  await phone.waitUntilIdle();
  expect(await listQueuedJobs(phone.scope, "send")).toEqual([]);
});

test("a job that throws an unexpected error is reported and fails after three attempts", async () => {
  runScan.mockRejectedValue(new TypeError("defect"));
  await enqueueJob(scanJob, "page");
  await advanceTime(60_000);
  expect(phone.reportedErrors.splice(0)).toHaveLength(3);
  expect(await listQueuedJobs(phone.scope, "scan")).toMatchObject([{ isFailed: true }]);
});
